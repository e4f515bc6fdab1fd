import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { clamp } from '../../simulation/numeric';

/** A horizontal bar. Without `label` it repeats nearby text and is not announced. */
export function LevelBar({ percent, label, color = 'chartLine', height = 6 }) {
  const { colors } = useTheme();
  const widthPct = clamp(percent, 0, 100);
  const accessibilityProps = label && {
    accessible: true,
    role: 'progressbar',
    'aria-label': label,
    'aria-valuemin': 0,
    'aria-valuemax': 100,
    'aria-valuenow': Math.round(widthPct),
  };
  return (
    <View
      style={[styles.track, { height, backgroundColor: colors.surfaceVariant }]}
      {...accessibilityProps}
    >
      <View
        style={[
          styles.fill,
          { width: `${widthPct}%`, backgroundColor: colors[color] },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { borderRadius: 6, overflow: 'hidden' },
  fill: { height: '100%', borderRadius: 6 },
});
