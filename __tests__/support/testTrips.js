import dayjs from 'dayjs';
import { saveDrives } from '../../dev/seed/seedHistory';
import {
  convertPhasesToRows,
  convertRowsToFixes,
} from '../../src/simulation/scriptedTrace';
import { NOW_MILLIS } from './testRuntime';

/** TEST_CAR on a level road at 90 km/h and 20 °C: (196.2 N + 241.5 N) × 25 m/s / 0.9 + 300 W. */
const CRUISE_POWER_KW = 12.458;

export function buildSteadyFixes({ durationS, speedKmh = 90, gradePct = 0 }) {
  return convertRowsToFixes(
    convertPhasesToRows([{ durationS, speedKmh, gradePct }], {
      startSpeedKmh: speedKmh,
      startAltM: 2000,
    }),
  );
}

/**
 * Saves one steady drive for each description, and returns the trips. `energyKwh`
 * sets the duration in which TEST_CAR uses that much at 90 km/h.
 */
export function saveTestTrips(runtime, descriptions) {
  return saveDrives(
    runtime,
    descriptions.map(
      ({ energyKwh = 1, daysAgo = 0, hour = 8, ...description }) => ({
        startMillis: dayjs(NOW_MILLIS)
          .subtract(daysAgo, 'day')
          .hour(hour)
          .valueOf(),
        fixes: buildSteadyFixes({
          durationS: Math.round((energyKwh / CRUISE_POWER_KW) * 3600),
          ...description,
        }),
        ...description,
      }),
    ),
  );
}
