import { sumValues } from '../simulation/numeric';
import {
  computeCo2G,
  computeCost,
  computeWhPerKm,
} from '../simulation/tripResult';
import { groupItems } from '../utils/collections';

/** `costs` has one `{ currency, amount }` for each currency: they are never added. */
export function computeHistoryTotals(trips) {
  const distanceM = sumValues(trips, trip => trip.distanceM);
  const energyWh = sumValues(trips, trip => trip.energyWh);
  return {
    tripCount: trips.length,
    distanceM,
    energyWh,
    whPerKm: computeWhPerKm({ distanceM, energyWh }),
    co2G: sumValues(trips, trip =>
      computeCo2G(trip.energyWh, trip.carbonSnapshot),
    ),
    costs: [...groupItems(trips, trip => trip.currency)].map(
      ([currency, currencyTrips]) => ({
        currency,
        amount: sumValues(currencyTrips, trip =>
          computeCost(trip.energyWh, trip.priceSnapshot),
        ),
      }),
    ),
  };
}
