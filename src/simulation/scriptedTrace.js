import { movePosition } from './geodesy';

const ORIGIN = { lat: 47.6, lon: 9.4 };
const ACCURACY_M = 5;
export const KMH_PER_MS = 3.6;

// Sine waves of unrelated wavelengths bend the route like a road.
function computeHeadingRad(distanceM) {
  return (
    1.3 + 0.7 * Math.sin(distanceM / 1900) + 0.45 * Math.sin(distanceM / 530)
  );
}

/** Turns one `{ speedMs, altM }` row a second into GPS fixes. */
export function convertRowsToFixes(rows) {
  let position = ORIGIN;
  let distanceM = 0;
  return rows.map(({ speedMs, altM }, t) => {
    const stepDistanceM = t === 0 ? 0 : (rows[t - 1].speedMs + speedMs) / 2;
    distanceM += stepDistanceM;
    position = movePosition(
      position,
      stepDistanceM,
      computeHeadingRad(distanceM),
    );
    return {
      t,
      lat: position.lat,
      lon: position.lon,
      speedMs,
      altM,
      accuracyM: ACCURACY_M,
    };
  });
}

/**
 * Expands phases `{ durationS, speedKmh, gradePct }` into one row a second. The
 * speed changes linearly and reaches `speedKmh` at the end of the phase.
 */
export function convertPhasesToRows(
  phases,
  { startSpeedKmh = 0, startAltM = 180 } = {},
) {
  const rows = [{ speedMs: startSpeedKmh / KMH_PER_MS, altM: startAltM }];
  phases.forEach(({ durationS, speedKmh, gradePct = 0 }) => {
    const startSpeedMs = rows[rows.length - 1].speedMs;
    const speedChangeMs = speedKmh / KMH_PER_MS - startSpeedMs;
    for (let elapsedS = 1; elapsedS <= durationS; elapsedS += 1) {
      const previousRow = rows[rows.length - 1];
      const speedMs = startSpeedMs + speedChangeMs * (elapsedS / durationS);
      const distanceM = (previousRow.speedMs + speedMs) / 2;
      rows.push({
        speedMs,
        altM: previousRow.altM + (distanceM * gradePct) / 100,
      });
    }
  });
  return rows;
}

export function computePhasesDistanceM(phases, startSpeedKmh) {
  let distanceM = 0;
  let previousSpeedKmh = startSpeedKmh;
  phases.forEach(({ durationS, speedKmh }) => {
    distanceM += ((previousSpeedKmh + speedKmh) / 2 / KMH_PER_MS) * durationS;
    previousSpeedKmh = speedKmh;
  });
  return distanceM;
}
