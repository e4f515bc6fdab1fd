import { Path } from '@shopify/react-native-skia';
import { memo, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import {
  useDerivedValue,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useFormatter } from '../../hooks/useFormatter';
import { QuantityText } from '../common/Figure';
import { Typography } from '../common/Typography';
import { ForegroundCanvas } from './ForegroundCanvas';
import {
  buildRingPaths,
  convertPowerToFraction,
  ZERO_FRACTION,
} from './powerRingGeometry';
import { createPlainQuantity } from '../../utils/formatter';

const SWEEP_DURATION_MILLIS = 800;
const COMPACT_SIZE = 200;

const RingDial = memo(function RingDialCanvas({ size, fraction }) {
  const { colors } = useTheme();
  const { accent, chartLine } = colors;
  const { arcPath, ticksPath, zeroTickPath, strokeWidth } =
    buildRingPaths(size);
  const sweepStart = useDerivedValue(() =>
    Math.min(fraction.get(), ZERO_FRACTION),
  );
  const sweepEnd = useDerivedValue(() =>
    Math.max(fraction.get(), ZERO_FRACTION),
  );
  const sweepColor = useDerivedValue(() =>
    fraction.get() < ZERO_FRACTION ? accent : chartLine,
  );
  const strokeProps = { style: 'stroke', strokeCap: 'round' };

  return (
    <ForegroundCanvas width={size} height={size}>
      <Path
        {...strokeProps}
        path={arcPath}
        strokeWidth={strokeWidth}
        color={colors.surfaceVariant}
      />
      <Path
        {...strokeProps}
        path={ticksPath}
        strokeWidth={1.5}
        color={colors.outlineVariant}
      />
      <Path
        {...strokeProps}
        path={zeroTickPath}
        strokeWidth={2}
        color={colors.onSurface}
      />
      <Path
        {...strokeProps}
        path={arcPath}
        strokeWidth={strokeWidth}
        color={sweepColor}
        start={sweepStart}
        end={sweepEnd}
      />
    </ForegroundCanvas>
  );
});

/** Battery power: draw sweeps clockwise from zero, regeneration the other way. Null is unknown. */
export function PowerRing({ powerW, size }) {
  const { colors } = useTheme();
  const { formatPower } = useFormatter();
  const fraction = useSharedValue(ZERO_FRACTION);
  const isRegenerating = powerW < 0;
  const isCompact = size < COMPACT_SIZE;
  const { value } = formatPower(powerW, Math.abs(powerW) < 9950 ? 1 : 0);
  const unitText = isRegenerating ? 'kW recovering' : 'kW';

  useEffect(() => {
    fraction.set(
      withTiming(convertPowerToFraction(powerW ?? 0), {
        duration: SWEEP_DURATION_MILLIS,
      }),
    );
  }, [fraction, powerW]);

  return (
    <View
      accessible
      role="img"
      aria-label={
        powerW === null ? 'Power: no reading' : `Power: ${value} ${unitText}`
      }
      style={[
        styles.ring,
        { width: size, height: size, marginBottom: -size * 0.1 },
      ]}
    >
      <RingDial size={size} fraction={fraction} />
      <View
        style={[
          styles.badge,
          isCompact && styles.compactBadge,
          isRegenerating && { backgroundColor: colors.accent },
        ]}
      >
        {isRegenerating && (
          <Typography
            variant="bodyStrong"
            color="onAccent"
            maxFontSizeMultiplier={1}
          >
            R
          </Typography>
        )}
      </View>
      <QuantityText
        quantity={createPlainQuantity(value)}
        variant={isCompact ? 'headline' : 'display'}
        color={isRegenerating ? 'success' : 'onSurface'}
      />
      <Typography
        variant={isCompact ? 'axis' : 'body'}
        color="onSurfaceVariant"
        maxFontSizeMultiplier={1}
        style={styles.unit}
      >
        {unitText}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignSelf: 'center', alignItems: 'center', justifyContent: 'center' },
  badge: {
    width: 28,
    height: 28,
    borderRadius: 14,
    overflow: 'hidden',
    alignItems: 'center',
    justifyContent: 'center',
  },
  compactBadge: { width: 22, height: 22 },
  unit: { marginBottom: 10 },
});
