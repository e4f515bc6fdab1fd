import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';
import { useServices } from '../../hooks/useRuntime';
import { ListRow } from './ListRow';

const THUMB_TRAVEL = 20;

function SwitchIndicator({ isOn }) {
  const { colors } = useTheme();
  const thumbPosition = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: 150 }) },
    ],
  }));
  return (
    <View
      style={[
        styles.track,
        { backgroundColor: isOn ? colors.primary : colors.surfaceVariant },
      ]}
    >
      <Animated.View
        style={[
          styles.thumb,
          {
            backgroundColor: isOn ? colors.onPrimary : colors.onSurfaceVariant,
          },
          thumbPosition,
        ]}
      />
    </View>
  );
}

/** The whole row is the switch, for thumbs and for screen readers. */
export function SwitchRow({ isOn, onChange, ...rowProps }) {
  const { haptics } = useServices();

  function toggleValue() {
    haptics.triggerFeedback('selection');
    onChange(!isOn);
  }

  return (
    <ListRow
      role="switch"
      aria-checked={isOn}
      trailing={<SwitchIndicator isOn={isOn} />}
      onPress={toggleValue}
      {...rowProps}
    />
  );
}

const styles = StyleSheet.create({
  track: { width: 50, height: 30, borderRadius: 15, padding: 4 },
  thumb: { width: 22, height: 22, borderRadius: 11 },
});
