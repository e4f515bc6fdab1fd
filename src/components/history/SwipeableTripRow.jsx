import { memo, useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { Pressable } from 'react-native-gesture-handler';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { useTheme } from 'react-native-paper';
import { CARD_RADIUS } from '../../config/theme';
import { useFormatter } from '../../hooks/useFormatter';
import { getWallTime } from '../../trips/tripTime';
import { Icon } from '../common/Icon';
import { Typography } from '../common/Typography';
import { TripSummary } from './TripSummary';

const ACCESSIBILITY_ACTIONS = [
  { name: 'activate' },
  { name: 'delete', label: 'Delete' },
];

/** Screen readers use the row's `delete` action, so this button is hidden from them. */
function DeleteButton({ onPress }) {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={styles.deleteArea}>
      <Pressable
        onPress={onPress}
        style={({ pressed }) => [
          styles.deleteButton,
          pressed && styles.pressed,
          { backgroundColor: colors.danger },
        ]}
      >
        <Icon name="trash-can-outline" color="onDanger" />
        <Typography
          variant="captionStrong"
          color="onDanger"
          maxFontSizeMultiplier={1.4}
        >
          Delete
        </Typography>
      </Pressable>
    </View>
  );
}

export const SwipeableTripRow = memo(function TripRow({
  trip,
  onOpen,
  onDelete,
  onSwipe,
}) {
  const { colors } = useTheme();
  const { formatClockTime } = useFormatter();
  const swipeableRef = useRef(null);

  // FlashList recycles an open row for another trip.
  useEffect(() => {
    swipeableRef.current.reset();
    // `reset` alone leaves the open row's tap-to-close gesture enabled.
    swipeableRef.current.close();
  }, [trip.id]);

  function handleAccessibilityAction({ nativeEvent }) {
    const handleAction =
      nativeEvent.actionName === 'delete' ? onDelete : onOpen;
    handleAction(trip);
  }

  // Gesture handler's Pressable, unlike Paper's, does not also fire after a swipe.
  return (
    <Swipeable
      ref={swipeableRef}
      overshootRight={false}
      onSwipeableOpenStartDrag={() => onSwipe(swipeableRef.current)}
      containerStyle={styles.container}
      renderRightActions={() => <DeleteButton onPress={() => onDelete(trip)} />}
    >
      <Pressable
        accessibilityRole="button"
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={handleAccessibilityAction}
        onPress={() => onOpen(trip)}
        style={({ pressed }) => [
          styles.row,
          { backgroundColor: pressed ? colors.surfaceVariant : colors.surface },
        ]}
      >
        <TripSummary
          trip={trip}
          timeText={formatClockTime(getWallTime(trip.startedAt))}
        />
      </Pressable>
    </Swipeable>
  );
});

const styles = StyleSheet.create({
  container: { overflow: 'visible' },
  row: { borderRadius: CARD_RADIUS },
  // The 1-point inset keeps the button from showing around a closed row's corners.
  deleteArea: { width: 88, padding: 1, paddingLeft: 8 },
  deleteButton: {
    flex: 1,
    borderRadius: CARD_RADIUS,
    alignItems: 'center',
    justifyContent: 'center',
  },
  pressed: { opacity: 0.7 },
});
