import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { Typography } from '../common/Typography';

const LABEL_HEIGHT = 16;
const X_LABEL_WIDTH = 72;

function AxisLabel(props) {
  // The chart's `description` serves readers who need larger text.
  return (
    <Typography
      variant="axis"
      color="onSurfaceVariant"
      maxFontSizeMultiplier={1}
      numberOfLines={1}
      {...props}
    />
  );
}

/** Centres a label on its position, except at the two ends of the axis. */
function getXLabelStyle(fraction) {
  if (fraction === 0) {
    return { left: 0 };
  }
  if (fraction === 1) {
    return { right: 0, textAlign: 'right' };
  }
  return {
    left: `${fraction * 100}%`,
    marginLeft: -X_LABEL_WIDTH / 2,
    textAlign: 'center',
  };
}

/**
 * Grid lines and labelled axes around a plot of `height`. `yLabels` ascend evenly;
 * `xLabels` are `{ fraction, label }`. `description` is the text alternative.
 */
export function ChartFrame({
  description,
  height,
  yLabels,
  xLabels,
  children,
}) {
  const { colors } = useTheme();
  return (
    <View accessible role="img" aria-label={description} style={styles.frame}>
      <View style={[styles.yAxis, { height: height + LABEL_HEIGHT }]}>
        {yLabels.map(label => (
          <AxisLabel key={label}>{label}</AxisLabel>
        ))}
      </View>
      <View style={styles.plotColumn}>
        <View style={{ height }}>
          <View style={styles.grid}>
            {yLabels.map(label => (
              <View
                key={label}
                style={[
                  styles.gridLine,
                  { backgroundColor: colors.outlineVariant },
                ]}
              />
            ))}
          </View>
          {children}
        </View>
        <View style={styles.xAxis}>
          {xLabels.map(({ fraction, label }) => (
            <AxisLabel
              key={fraction}
              style={[styles.xLabel, getXLabelStyle(fraction)]}
            >
              {label}
            </AxisLabel>
          ))}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flexDirection: 'row', gap: 8 },
  yAxis: {
    flexDirection: 'column-reverse',
    justifyContent: 'space-between',
    alignItems: 'flex-end',
  },
  plotColumn: { flex: 1, paddingTop: LABEL_HEIGHT / 2 },
  grid: { position: 'absolute', inset: 0, justifyContent: 'space-between' },
  gridLine: { height: 1 },
  xAxis: { height: LABEL_HEIGHT, marginTop: 8 },
  xLabel: { position: 'absolute', width: X_LABEL_WIDTH },
});
