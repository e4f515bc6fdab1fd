import {
  DashPathEffect,
  LinearGradient,
  Path,
} from '@shopify/react-native-skia';
import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { clamp } from '../../simulation/numeric';
import { ChartFrame } from './ChartFrame';
import {
  buildPolylinePath,
  computeAxisTicks,
  createScale,
} from './chartGeometry';
import { ForegroundCanvas } from './ForegroundCanvas';

const MARKER_SIZE = 16;

function AreaPlot({ pixels, dividerFractions, width, height }) {
  const { colors } = useTheme();
  const linePath = buildPolylinePath(pixels);
  return (
    <ForegroundCanvas width={width} height={height + 2}>
      <Path path={`${linePath}V${height}H0Z`}>
        <LinearGradient
          start={{ x: 0, y: 0 }}
          end={{ x: 0, y: height }}
          colors={[`${colors.chartLine}66`, `${colors.chartLine}05`]}
        />
      </Path>
      {dividerFractions.map(fraction => (
        <Path
          key={fraction}
          path={`M${fraction * width} 0V${height}`}
          style="stroke"
          strokeWidth={1}
          color={colors.onSurfaceVariant}
        >
          <DashPathEffect intervals={[2, 4]} />
        </Path>
      ))}
      <Path
        path={linePath}
        style="stroke"
        strokeWidth={2.5}
        strokeJoin="round"
        color={colors.chartLine}
      />
    </ForegroundCanvas>
  );
}

/**
 * An area chart of `{ x, y }` points in ascending `x`. `marker` is a point to
 * highlight; `onScrub` receives the touched fraction of the width.
 */
export function LineChart({
  points,
  minYSpan,
  formatYLabel,
  marker,
  dividerFractions = [],
  height = 104,
  onScrub,
  ...frameProps
}) {
  const { colors } = useTheme();
  const [{ width }, handleLayout] = useLayoutSize();
  const plotLeftRef = useRef(0);
  const yTicks = computeAxisTicks(
    points.map(({ y }) => y),
    minYSpan,
  );
  const scaleX = createScale(points.map(({ x }) => x));
  const scaleY = createScale(yTicks);
  const convertToPixel = ({ x, y }) => ({
    x: scaleX(x) * width,
    y: (1 - scaleY(y)) * height,
  });
  const markerPixel = marker && convertToPixel(marker);

  function continueScrub({ nativeEvent }) {
    onScrub(clamp((nativeEvent.pageX - plotLeftRef.current) / width, 0, 1));
  }

  // On Android, a later `locationX` is relative to whichever view is under the finger.
  function startScrub(event) {
    plotLeftRef.current = event.nativeEvent.pageX - event.nativeEvent.locationX;
    continueScrub(event);
  }

  return (
    <ChartFrame
      height={height}
      yLabels={yTicks.map(tick => formatYLabel(tick))}
      {...frameProps}
    >
      <View
        style={styles.plot}
        onLayout={handleLayout}
        onStartShouldSetResponder={() => Boolean(onScrub)}
        onResponderGrant={startScrub}
        onResponderMove={continueScrub}
      >
        {width > 0 && (
          <AreaPlot
            pixels={points.map(convertToPixel)}
            dividerFractions={dividerFractions}
            width={width}
            height={height}
          />
        )}
        {width > 0 && markerPixel && (
          <View
            style={[
              styles.marker,
              {
                left: markerPixel.x,
                top: markerPixel.y,
                backgroundColor: colors.primary,
                borderColor: colors.surface,
              },
            ]}
          />
        )}
      </View>
    </ChartFrame>
  );
}

const styles = StyleSheet.create({
  plot: { flex: 1 },
  marker: {
    position: 'absolute',
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    margin: -MARKER_SIZE / 2,
    borderRadius: MARKER_SIZE / 2,
    borderWidth: 2,
    pointerEvents: 'none',
  },
});
