import { computeEnergyTotals } from './energyTotals';
import { sumValues } from './numeric';
import { computeBatteryResult, computeCost } from './tripResult';

/** Returns a function that replays `steps` in one vehicle and gives its ComparisonResult. */
export function createVehicleReplayer(
  steps,
  { climate, batteryStartPct, pricePerKwh },
) {
  const distanceM = sumValues(steps, step => step.distanceM);

  return function replayVehicle(vehicle) {
    const { energyWh, peakEnergyWh } = computeEnergyTotals(
      steps,
      vehicle,
      climate,
    );
    const { whPerKm, batteryPct, fullRangeKm, insufficient } =
      computeBatteryResult(
        { distanceM, energyWh, peakEnergyWh },
        { vehicle, climate, batteryStartPct },
      );
    return {
      vehicleId: vehicle.id,
      energyWh,
      whPerKm,
      cost: computeCost(energyWh, pricePerKwh),
      batteryPct,
      fullRangeKm,
      insufficient,
    };
  };
}

/**
 * Stable sort, most efficient first. All results share one distance, so energy
 * orders them as `whPerKm` does, also when `whPerKm` is null.
 */
export function sortByConsumption(results) {
  return [...results].sort((a, b) => a.energyWh - b.energyWh);
}

export function compareVehicles(steps, vehicles, conditions) {
  return sortByConsumption(
    vehicles.map(createVehicleReplayer(steps, conditions)),
  );
}
