import { computeCo2G, computeCost, computeWhPerKm } from './tripResult';

/** Battery energy divided by energy at the wall: the median of US EPA certificates. */
export const CHARGING_EFFICIENCY = 0.885;

// Tailpipe only. US EIA: 19.64 lb for a gallon of petrol and 22.38 lb for diesel.
const FUEL_CO2_G_PER_LITRE = { petrol: 2353, diesel: 2682 };

/**
 * Yearly `{ cost, co2G }` of the `electric` vehicle, of the `fuel` car, and their
 * difference as `savings`. Null when the recorded driving gives no usable consumption.
 */
export function computeYearlySavings(
  { distanceM, recordedEnergyWh },
  { currentCar, pricePerKwh, carbonGPerKwh },
) {
  const whPerKm = computeWhPerKm({ distanceM, energyWh: recordedEnergyWh });
  if (whPerKm === null || whPerKm <= 0) {
    return null;
  }
  const gridEnergyWh =
    (whPerKm * currentCar.yearlyDistanceKm) / CHARGING_EFFICIENCY;
  const fuelLitres =
    (currentCar.litresPer100Km * currentCar.yearlyDistanceKm) / 100;
  const electric = {
    cost: computeCost(gridEnergyWh, pricePerKwh),
    co2G: computeCo2G(gridEnergyWh, carbonGPerKwh),
  };
  const fuel = {
    cost: fuelLitres * currentCar.pricePerLitre,
    co2G: fuelLitres * FUEL_CO2_G_PER_LITRE[currentCar.fuelType],
  };
  return {
    electric,
    fuel,
    savings: {
      cost: fuel.cost - electric.cost,
      co2G: fuel.co2G - electric.co2G,
    },
  };
}
