import { compareVehicles } from '../src/simulation/comparison';
import { computeMotionTotals } from '../src/simulation/motionTotals';
import { runCommand } from './runCommand';
import { parseSimulateOptions } from './simulation/simulateOptions';
import { readStepsPerTrip } from './simulation/trackFile';

// The printed fields of a trip and of its results, in order.
const OUTPUT_FIELDS = [
  'distanceM',
  'durationS',
  'stops',
  'elevGainM',
  'gapDistanceM',
  'results',
  'vehicleId',
  'energyWh',
  'whPerKm',
  'batteryPct',
  'fullRangeKm',
  'insufficient',
];

runCommand(async () => {
  const { trackPath, vehicles, climate } = parseSimulateOptions(
    process.argv.slice(2),
  );
  const conditions = { climate, batteryStartPct: 100, pricePerKwh: 0 };
  for (const steps of await readStepsPerTrip(trackPath)) {
    const trip = {
      ...computeMotionTotals(steps),
      results: compareVehicles(steps, vehicles, conditions),
    };
    console.log(JSON.stringify(trip, OUTPUT_FIELDS));
  }
});
