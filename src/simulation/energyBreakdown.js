import { computeClimateLoadW } from './climateLoad';
import { SECONDS_PER_HOUR } from './energyTotals';
import {
  computeDragForceN,
  computeGradeForceN,
  computeRollingForceN,
} from './powerModel';

/** Splits a trip's battery energy into parts that sum to it. `climbWh` is negative downhill. */
export function createBreakdownAccumulator({ vehicle, climate }) {
  let dragJ = 0;
  let rollingJ = 0;
  let climbJ = 0;

  function addStep(step) {
    dragJ += computeDragForceN(step, vehicle) * step.distanceM;
    rollingJ += computeRollingForceN(step, vehicle) * step.distanceM;
    climbJ += computeGradeForceN(step, vehicle) * step.distanceM;
  }

  function getBreakdown({ energyWh, durationS }) {
    const durationH = durationS / SECONDS_PER_HOUR;
    const dragWh = dragJ / SECONDS_PER_HOUR;
    const rollingWh = rollingJ / SECONDS_PER_HOUR;
    const climbWh = climbJ / SECONDS_PER_HOUR;
    const climateWh = computeClimateLoadW(climate) * durationH;
    const electronicsWh = vehicle.auxKw * 1000 * durationH;
    // The remainder includes any kinetic energy that is left when the recording ends.
    const lossesWh =
      energyWh - (dragWh + rollingWh + climbWh + climateWh + electronicsWh);
    return { dragWh, rollingWh, climbWh, lossesWh, climateWh, electronicsWh };
  }

  return { addStep, getBreakdown };
}
