import { computeClimateLoadW } from './climateLoad';
import { SECONDS_PER_HOUR } from './energyTotals';
import { computeBatteryResult, getTripConditions } from './tripResult';

/** Extra energy for each second driven in `climate` in place of `recordedClimate`. */
export function computeClimateChangeWhPerS(recordedClimate, climate) {
  return (
    (computeClimateLoadW(climate) - computeClimateLoadW(recordedClimate)) /
    SECONDS_PER_HOUR
  );
}

/**
 * The trip's `{ whPerKm, fullRangeKm }` at `outsideC`, with heating or AC as needed.
 * Climate load is constant power, so this needs no replay.
 */
export function computeTripAtTemperature(trip, outsideC) {
  const climate = { outsideC, heating: true, ac: true };
  const energyWh =
    trip.energyWh +
    computeClimateChangeWhPerS(trip.climate, climate) * trip.durationS;
  const { whPerKm, fullRangeKm } = computeBatteryResult(
    { ...trip, energyWh },
    { ...getTripConditions(trip), climate },
  );
  return { whPerKm, fullRangeKm };
}
