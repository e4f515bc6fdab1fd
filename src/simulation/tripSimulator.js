import { createEnergyAccumulator } from './energyTotals';
import { createStepBuilder } from './motionStep';
import { createMotionAccumulator } from './motionTotals';
import { roundToDecimals } from './numeric';

/** Runs accepted points, one at a time, through one vehicle. */
export function createTripSimulator(vehicle, climate) {
  const buildStep = createStepBuilder();
  const motion = createMotionAccumulator();
  const energy = createEnergyAccumulator(vehicle, climate);
  let step = null;
  let powerW = 0;

  /** Returns the track point to store: `point` with `powerW` and `cumWh`. */
  function addPoint(point) {
    step = buildStep(point);
    powerW = 0;
    if (step) {
      motion.addStep(step);
      powerW = energy.addStep(step);
    }
    // Object spread is several times slower on Hermes.
    return {
      t: point.t,
      lat: point.lat,
      lon: point.lon,
      speedMs: point.speedMs,
      altM: point.altM,
      accuracyM: point.accuracyM,
      segmentIndex: point.segmentIndex,
      powerW: roundToDecimals(powerW, 0),
      cumWh: roundToDecimals(energy.getTotals().energyWh, 1),
    };
  }

  /** Current `{ speedMs, powerW }`, or null at a segment's start and after a gap. */
  function getReading() {
    return step && !step.isGap ? { speedMs: step.speedMs, powerW } : null;
  }

  function getTotals() {
    return { ...motion.getTotals(), ...energy.getTotals() };
  }

  return { addPoint, getReading, getTotals };
}
