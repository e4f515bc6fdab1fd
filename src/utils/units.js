import { KMH_PER_MS } from '../simulation/scriptedTrace';

const KM_PER_MILE = 1.609344;
const METRES_PER_FOOT = 0.3048;
const KG_PER_POUND = 0.45359237;
const LITRES_PER_US_GALLON = 3.785411784;
// The product defines US consumption with this rounded factor.
const US_CONSUMPTION_FACTOR = 1.609;

/** A unit converts between the stored (base) value and the value that users see. */
export function createScaledUnit(label, baseValuePerUnit = 1) {
  return {
    label,
    convertFromBase: baseValue => baseValue / baseValuePerUnit,
    convertToBase: value => value * baseValuePerUnit,
  };
}

// L/100 km and mpg are reciprocal, so one function converts in both directions.
const invertFuelEconomy = value =>
  (100 * LITRES_PER_US_GALLON) / KM_PER_MILE / value;

/** The comments name each quantity's base unit. */
export const UNIT_SYSTEMS = {
  metric: {
    distance: createScaledUnit('km'), // km
    length: createScaledUnit('m'), // m
    speed: createScaledUnit('km/h', 1 / KMH_PER_MS), // m/s
    consumption: createScaledUnit('kWh/100 km', 10), // Wh/km
    temperature: createScaledUnit('°C'), // °C
    mass: createScaledUnit('kg'), // kg
    area: createScaledUnit('m²'), // m²
    fuelEconomy: createScaledUnit('L/100 km'), // L/100 km
    fuelPrice: createScaledUnit('/L'), // price of a litre
  },
  us: {
    distance: createScaledUnit('mi', KM_PER_MILE),
    length: createScaledUnit('ft', METRES_PER_FOOT),
    speed: createScaledUnit('mph', KM_PER_MILE / KMH_PER_MS),
    consumption: createScaledUnit('kWh/100 mi', 10 / US_CONSUMPTION_FACTOR),
    temperature: {
      label: '°F',
      convertFromBase: celsius => celsius * 1.8 + 32,
      convertToBase: fahrenheit => (fahrenheit - 32) / 1.8,
    },
    mass: createScaledUnit('lb', KG_PER_POUND),
    area: createScaledUnit('ft²', METRES_PER_FOOT ** 2),
    fuelEconomy: {
      label: 'mpg',
      convertFromBase: invertFuelEconomy,
      convertToBase: invertFuelEconomy,
    },
    fuelPrice: createScaledUnit('/gal', 1 / LITRES_PER_US_GALLON),
  },
};
