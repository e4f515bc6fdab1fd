import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { ChartFrame } from './ChartFrame';
import { createScale } from './chartGeometry';

const PLOT_HEIGHT = 116;
const MIN_BAR_HEIGHT = 3;

/**
 * `groups` are `{ label, bars: [{ value, color }] }`; a group may have no label.
 * Bars grow from zero in either direction. `threshold` draws a level line.
 */
export function BarChart({
  groups,
  yTicks,
  formatYLabel,
  threshold,
  description,
}) {
  const { colors } = useTheme();
  const scaleY = createScale(yTicks);
  const xLabels = groups
    .map(({ label }, index) => ({
      label,
      fraction: (index + 0.5) / groups.length,
    }))
    .filter(({ label }) => label);

  function getBarStyle({ value, color }) {
    return {
      backgroundColor: colors[color],
      marginBottom: scaleY(Math.min(value, 0)) * PLOT_HEIGHT,
      height: Math.max(
        Math.abs(scaleY(value) - scaleY(0)) * PLOT_HEIGHT,
        MIN_BAR_HEIGHT,
      ),
    };
  }

  return (
    <ChartFrame
      description={description}
      height={PLOT_HEIGHT}
      yLabels={yTicks.map(tick => formatYLabel(tick))}
      xLabels={xLabels}
    >
      <View style={styles.plot}>
        {groups.map((group, groupIndex) => (
          <View key={groupIndex} style={styles.group}>
            {group.bars.map((bar, barIndex) => (
              <View key={barIndex} style={[styles.bar, getBarStyle(bar)]} />
            ))}
          </View>
        ))}
        {threshold !== undefined && (
          <View
            style={[
              styles.threshold,
              {
                bottom: scaleY(threshold) * PLOT_HEIGHT,
                backgroundColor: colors.onSurface,
              },
            ]}
          />
        )}
      </View>
    </ChartFrame>
  );
}

const styles = StyleSheet.create({
  plot: { flex: 1, flexDirection: 'row' },
  group: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
  bar: { flex: 1, maxWidth: 13, marginHorizontal: 1, borderRadius: 5 },
  threshold: { position: 'absolute', left: 0, right: 0, height: 1.5 },
});
