import { clamp } from './numeric';

export const HEATING_THRESHOLD_C = 18;
const HEATING_W_PER_C = 250;
const MAX_HEATING_W = 5000;
export const AC_THRESHOLD_C = 22;
const AC_W_PER_C = 150;
const MAX_AC_W = 3000;
const CAPACITY_LOSS_PER_C = 0.007;
const MAX_CAPACITY_LOSS = 0.2;

export const CLIMATE_PRESETS = {
  winter: { outsideC: -10, heating: true, ac: false },
  mild: { outsideC: 20, heating: false, ac: false },
  summer: { outsideC: 35, heating: false, ac: true },
};

export function computeHeatingLoadW({ heating, outsideC }) {
  const demandW = (HEATING_THRESHOLD_C - outsideC) * HEATING_W_PER_C;
  return heating ? clamp(demandW, 0, MAX_HEATING_W) : 0;
}

export function computeAcLoadW({ ac, outsideC }) {
  const demandW = (outsideC - AC_THRESHOLD_C) * AC_W_PER_C;
  return ac ? clamp(demandW, 0, MAX_AC_W) : 0;
}

export function computeClimateLoadW(climate) {
  return computeHeatingLoadW(climate) + computeAcLoadW(climate);
}

/** Usable capacity after the reduction below 0 °C. */
export function computeCapacityKwh(vehicle, { outsideC }) {
  const capacityLoss = clamp(
    -outsideC * CAPACITY_LOSS_PER_C,
    0,
    MAX_CAPACITY_LOSS,
  );
  return vehicle.usableBatteryKwh * (1 - capacityLoss);
}
