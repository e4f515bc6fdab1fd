import { RADIANS_PER_DEGREE } from '../../simulation/geodesy';

// Angles run clockwise from three o'clock. The arc is open at the bottom.
const ARC_START_DEG = 135;
const ARC_SWEEP_DEG = 270;
const TICK_INTERVAL_COUNT = 36;
export const ZERO_FRACTION = 10 / TICK_INTERVAL_COUNT;
const FULL_DRAW_W = 120000;
const FULL_REGEN_W = 60000;

/** Position along the arc, 0–1. The square root gives everyday power a visible sweep. */
export function convertPowerToFraction(powerW) {
  if (powerW < 0) {
    return ZERO_FRACTION * (1 - Math.sqrt(Math.min(-powerW / FULL_REGEN_W, 1)));
  }
  return (
    ZERO_FRACTION +
    (1 - ZERO_FRACTION) * Math.sqrt(Math.min(powerW / FULL_DRAW_W, 1))
  );
}

export function buildRingPaths(size) {
  const strokeWidth = size * 0.08;
  const radius = (size - strokeWidth) / 2;
  const tickRadius = radius - strokeWidth;

  function formatPoint(fraction, pointRadius) {
    const angleRad =
      (ARC_START_DEG + ARC_SWEEP_DEG * fraction) * RADIANS_PER_DEGREE;
    return `${size / 2 + pointRadius * Math.cos(angleRad)} ${size / 2 + pointRadius * Math.sin(angleRad)}`;
  }

  function buildTickPath(fraction, length) {
    return `M${formatPoint(fraction, tickRadius)}L${formatPoint(fraction, tickRadius - length)}`;
  }

  return {
    strokeWidth,
    arcPath: `M${formatPoint(0, radius)}A${radius} ${radius} 0 1 1 ${formatPoint(1, radius)}`,
    ticksPath: Array.from({ length: TICK_INTERVAL_COUNT + 1 }, (_, index) =>
      buildTickPath(index / TICK_INTERVAL_COUNT, size * 0.015),
    ).join(''),
    zeroTickPath: buildTickPath(ZERO_FRACTION, size * 0.045),
  };
}
