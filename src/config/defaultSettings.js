import gridIntensity from '../data/gridIntensity.json';
import referenceVehicles from '../data/referenceVehicles.json';
import { findCurrency } from './currencies';

// Ember, Yearly Electricity Data, 2025.
const US_CARBON_G_PER_KWH = 384;
const WORLD_CARBON_G_PER_KWH = 458;

export const DEFAULT_SETTINGS = {
  units: 'metric',
  theme: 'system',
  pricePerKwh: 0.3,
  currency: 'EUR',
  carbonGPerKwh: WORLD_CARBON_G_PER_KWH,
  carbonZone: null,
  heating: false,
  ac: false,
  outsideC: 20,
  batteryStartPct: 100,
  selectedVehicleId: referenceVehicles[0].id,
  onboarded: false,
  safetyReminderDayKey: null,
  reservePct: 10,
  currentCar: null,
};

/** The settings of a first run, from the phone's region. */
export function createRegionalSettings({
  countryCode,
  currencyCode,
  usesMetric,
}) {
  const currency = findCurrency(currencyCode) ?? findCurrency('USD');
  const zone = gridIntensity.zones.find(entry => entry.zone === countryCode);
  const averageCarbonGPerKwh =
    countryCode === 'US' ? US_CARBON_G_PER_KWH : WORLD_CARBON_G_PER_KWH;
  return {
    ...DEFAULT_SETTINGS,
    units: usesMetric ? 'metric' : 'us',
    currency: currency.code,
    pricePerKwh: currency.startingPricePerKwh,
    carbonZone: zone?.zone ?? null,
    carbonGPerKwh: zone?.gPerKwh ?? averageCarbonGPerKwh,
  };
}
