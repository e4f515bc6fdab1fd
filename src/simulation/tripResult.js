import { computeCapacityKwh } from './climateLoad';
import { clamp } from './numeric';

const MIN_CONSUMPTION_DISTANCE_M = 100;
const MIN_RANGE_DISTANCE_M = 1000;
const MIN_RANGE_WH_PER_KM = 30;

/** Null when the distance is too short for a meaningful figure. */
export function computeWhPerKm({ energyWh, distanceM }) {
  return distanceM < MIN_CONSUMPTION_DISTANCE_M
    ? null
    : energyWh / (distanceM / 1000);
}

export function hasNetRecovery({ energyWh }) {
  return energyWh < 0;
}

export function computeCost(energyWh, pricePerKwh) {
  return (energyWh / 1000) * pricePerKwh;
}

export function computeCo2G(energyWh, carbonGPerKwh) {
  return (energyWh / 1000) * carbonGPerKwh;
}

/**
 * Consumption, battery and range for `totals` `{ distanceM, energyWh, peakEnergyWh }`.
 * `batteryPct` is the share used and may exceed 100; `batteryLevelPct` is what is left.
 */
export function computeBatteryResult(
  totals,
  { vehicle, climate, batteryStartPct },
) {
  const capacityWh = computeCapacityKwh(vehicle, climate) * 1000;
  const batteryPct = (totals.energyWh / capacityWh) * 100;
  const insufficient =
    totals.peakEnergyWh > (capacityWh * batteryStartPct) / 100;
  const batteryLevelPct = insufficient
    ? 0
    : clamp(batteryStartPct - batteryPct, 0, 100);
  const remainingWh = (capacityWh * batteryLevelPct) / 100;
  const whPerKm = computeWhPerKm(totals);
  const hasRange =
    totals.distanceM >= MIN_RANGE_DISTANCE_M && whPerKm >= MIN_RANGE_WH_PER_KM;

  return {
    whPerKm,
    batteryPct,
    batteryLevelPct,
    remainingWh,
    rangeLeftKm: hasRange ? remainingWh / whPerKm : null,
    fullRangeKm: hasRange ? capacityWh / whPerKm : null,
    insufficient,
  };
}

/** The conditions that were fixed when `trip` started. */
export function getTripConditions({
  vehicleSnapshot,
  climate,
  batteryStartPct,
}) {
  return { vehicle: vehicleSnapshot, climate, batteryStartPct };
}

/** Every derived figure of a finished trip, from its snapshots. */
export function computeTripResult(trip) {
  return {
    ...computeBatteryResult(trip, getTripConditions(trip)),
    cost: computeCost(trip.energyWh, trip.priceSnapshot),
    co2G: computeCo2G(trip.energyWh, trip.carbonSnapshot),
  };
}
