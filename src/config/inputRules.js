import { createScaledUnit } from '../utils/units';
import { findCurrency } from './currencies';

// Each number input's rule (see utils/numberRule), with limits in stored units.

const NO_UNIT = createScaledUnit('');
const FRACTION_AS_PERCENT = createScaledUnit('%', 0.01);
// A litre of fuel holds about 10 kWh, so its price limit is 10 times that of a kWh.
const FUEL_PRICE_LIMIT_FACTOR = 10;

export const CARBON_RULE = {
  label: 'Grid carbon',
  unit: createScaledUnit('g/kWh'),
  min: 0,
  max: 1500,
  decimalCount: 0,
};

export const BATTERY_START_RULE = {
  label: 'Start level',
  unit: createScaledUnit('%'),
  min: 1,
  max: 100,
  decimalCount: 0,
};

export function getOutsideTemperatureRule(units) {
  return {
    label: 'Outside temperature',
    unit: units.temperature,
    min: -30,
    max: 50,
    decimalCount: 1,
  };
}

export function getPriceRule(currency) {
  return {
    label: 'Electricity price',
    unit: createScaledUnit(`${currency}/kWh`),
    min: 0,
    max: findCurrency(currency).maxPricePerKwh,
    decimalCount: 4,
  };
}

export function getVehicleRules(units) {
  return {
    usableBatteryKwh: {
      label: 'Usable battery',
      unit: createScaledUnit('kWh'),
      min: 10,
      max: 250,
      decimalCount: 1,
    },
    massKg: {
      label: 'Mass',
      unit: units.mass,
      min: 500,
      max: 10000,
      decimalCount: 0,
    },
    cd: {
      label: 'Drag coefficient',
      unit: NO_UNIT,
      min: 0.15,
      max: 1.2,
      decimalCount: 3,
    },
    frontalAreaM2: {
      label: 'Frontal area',
      unit: units.area,
      min: 1,
      max: 12,
      decimalCount: 2,
    },
    crr: {
      label: 'Rolling resistance',
      unit: NO_UNIT,
      min: 0.003,
      max: 0.03,
      decimalCount: 5,
    },
    auxKw: {
      label: 'Auxiliary load',
      unit: createScaledUnit('kW'),
      min: 0,
      max: 10,
      decimalCount: 2,
    },
    drivetrainEff: {
      label: 'Drivetrain efficiency',
      unit: FRACTION_AS_PERCENT,
      min: 0.5,
      max: 0.99,
      decimalCount: 1,
    },
    regenEff: {
      label: 'Regeneration',
      unit: FRACTION_AS_PERCENT,
      min: 0,
      max: 0.9,
      decimalCount: 1,
    },
  };
}

export function getCurrentCarRules(units, currency) {
  return {
    litresPer100Km: {
      label: 'Fuel consumption',
      unit: units.fuelEconomy,
      min: 1,
      max: 50,
      decimalCount: 1,
    },
    pricePerLitre: {
      label: 'Fuel price',
      unit: { ...units.fuelPrice, label: currency + units.fuelPrice.label },
      min: 0,
      max: findCurrency(currency).maxPricePerKwh * FUEL_PRICE_LIMIT_FACTOR,
      decimalCount: 3,
    },
    yearlyDistanceKm: {
      label: 'Yearly distance',
      unit: units.distance,
      min: 100,
      max: 300000,
      decimalCount: 0,
    },
  };
}
