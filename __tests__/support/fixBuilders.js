import { filterFixes } from '../../src/simulation/fixFilter';
import { TEST_CAR } from './testCar';
import { simulateTrip } from './simulateTrip';

// One degree of latitude on a sphere with a radius of 6,371 km.
const METRES_PER_DEGREE = 111194.93;

export const MILD_CLIMATE = { outsideC: 20, heating: false, ac: false };
export const WINTER_CLIMATE = { outsideC: -10, heating: true, ac: false };

/** A fix `northM` metres north of 48° N 11° E. `fields` override the defaults. */
export function buildFix({ northM = 0, ...fields } = {}) {
  return {
    t: 0,
    lat: 48 + northM / METRES_PER_DEGREE,
    lon: 11,
    speedMs: 0,
    altM: 500,
    accuracyM: 5,
    ...fields,
  };
}

/** One fix a second on a level road, at the positions that `speedsMs` imply. */
export function buildFixesFromSpeeds(
  speedsMs,
  { startT = 0, startNorthM = 0 } = {},
) {
  let northM = startNorthM;
  return speedsMs.map((speedMs, index) => {
    northM += index === 0 ? 0 : (speedsMs[index - 1] + speedMs) / 2;
    return buildFix({ t: startT + index, northM, speedMs });
  });
}

/** `durationS + 1` fixes at a constant speed. `grade` is the rise per metre. */
export function buildCruiseFixes({
  speedMs,
  durationS,
  grade = 0,
  startAltM = 500,
  ...start
}) {
  return buildFixesFromSpeeds(Array(durationS + 1).fill(speedMs), start).map(
    (fix, index) => ({ ...fix, altM: startAltM + index * speedMs * grade }),
  );
}

/** Returns `fixes` with `fields` replaced in the fix at time `t`. */
export function overrideFix(fixes, t, fields) {
  return fixes.map(fix => (fix.t === t ? { ...fix, ...fields } : fix));
}

/** Runs fixes through the whole pipeline. Returns `{ trackPoints, totals }`. */
export function simulateFixes(
  fixes,
  { vehicle = TEST_CAR, climate = MILD_CLIMATE } = {},
) {
  return simulateTrip(filterFixes(fixes), vehicle, climate);
}
