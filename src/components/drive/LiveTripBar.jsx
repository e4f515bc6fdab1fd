import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { MIN_TOUCH_SIZE, SCREEN_PADDING } from '../../config/theme';
import {
  selectHasLiveTrip,
  selectIsRecording,
} from '../../store/slices/liveTripSlice';
import { ActionButton } from '../common/ActionButton';
import { LIVE_TRIP_BAR_HEIGHT, TAB_CIRCLE_RISE } from '../layout/tabBarMetrics';

export function ReturnToTripButton(props) {
  const isRecording = useSelector(selectIsRecording);
  return (
    <ActionButton
      variant="accent"
      icon={isRecording ? 'record-circle-outline' : 'pause-circle-outline'}
      label="Return to trip"
      {...props}
    />
  );
}

/** Sits in the tab bar while a trip is in progress. */
export function LiveTripBar({ onPress }) {
  const hasLiveTrip = useSelector(selectHasLiveTrip);
  return (
    hasLiveTrip && <ReturnToTripButton style={styles.bar} onPress={onPress} />
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: MIN_TOUCH_SIZE,
    marginTop: LIVE_TRIP_BAR_HEIGHT - MIN_TOUCH_SIZE,
    marginHorizontal: SCREEN_PADDING,
    marginBottom: TAB_CIRCLE_RISE,
  },
});
