import { computeConstantLoadW, computeTractionPowerW } from './powerModel';

export const SECONDS_PER_HOUR = 3600;

/** Accumulates the battery energy of one vehicle over steps. */
export function createEnergyAccumulator(vehicle, climate) {
  const constantLoadW = computeConstantLoadW(vehicle, climate);
  let energyWh = 0;
  let regenWh = 0;
  let peakEnergyWh = 0;

  /** Returns the step's battery power in W. */
  function addStep(step) {
    const tractionPowerW = computeTractionPowerW(step, vehicle);
    const powerW = tractionPowerW + constantLoadW;
    const durationH = step.durationS / SECONDS_PER_HOUR;
    energyWh += powerW * durationH;
    if (tractionPowerW < 0) {
      regenWh -= tractionPowerW * durationH;
    }
    if (energyWh > peakEnergyWh) {
      peakEnergyWh = energyWh;
    }
    return powerW;
  }

  return { addStep, getTotals: () => ({ energyWh, regenWh, peakEnergyWh }) };
}

export function computeEnergyTotals(steps, vehicle, climate) {
  const accumulator = createEnergyAccumulator(vehicle, climate);
  steps.forEach(accumulator.addStep);
  return accumulator.getTotals();
}
