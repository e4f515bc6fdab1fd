import { createEnergyAccumulator } from './energyTotals';
import { computeBatteryResult } from './tripResult';

const SAMPLE_COUNT = 160;

/** Samples altitude, speed, power and battery level at even distances along a trip. */
export function createProfileSampler(totalDistanceM, conditions) {
  const energy = createEnergyAccumulator(
    conditions.vehicle,
    conditions.climate,
  );
  const samples = [];
  let distanceM = 0;
  let lastSampleIndex = -1;

  function addStep(step) {
    const powerW = energy.addStep(step);
    distanceM += step.distanceM;
    const sampleIndex = Math.floor((distanceM / totalDistanceM) * SAMPLE_COUNT);
    if (step.altitudeM !== null && sampleIndex > lastSampleIndex) {
      const { batteryLevelPct } = computeBatteryResult(
        { distanceM, ...energy.getTotals() },
        conditions,
      );
      samples.push({
        distanceM,
        altitudeM: step.altitudeM,
        speedMs: step.speedMs,
        powerW,
        batteryLevelPct,
      });
      lastSampleIndex = sampleIndex;
    }
  }

  return { addStep, getProfile: () => samples };
}
