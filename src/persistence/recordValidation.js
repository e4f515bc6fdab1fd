// Shape checks for stored records. They run on every trip at launch, so they are
// plain predicates and not yup schemas.

const VEHICLE_NUMBER_FIELDS = [
  'massKg',
  'cd',
  'frontalAreaM2',
  'crr',
  'drivetrainEff',
  'regenEff',
  'usableBatteryKwh',
  'auxKw',
];
const TRIP_NUMBER_FIELDS = [
  'distanceM',
  'durationS',
  'energyWh',
  'peakEnergyWh',
  'priceSnapshot',
  'carbonSnapshot',
  'batteryStartPct',
];
const TRIP_TEXT_FIELDS = [
  'id',
  'name',
  'startedAt',
  'currency',
  'routeThumbnail',
];
const SETTINGS_NUMBER_FIELDS = [
  'pricePerKwh',
  'carbonGPerKwh',
  'outsideC',
  'batteryStartPct',
];

function hasNumbers(record, fields) {
  return fields.every(field => Number.isFinite(record?.[field]));
}

function hasTexts(record, fields) {
  return fields.every(field => typeof record?.[field] === 'string');
}

function isVehicle(value) {
  return hasTexts(value, ['id']) && hasNumbers(value, VEHICLE_NUMBER_FIELDS);
}

export function isVehicleList(value) {
  return Array.isArray(value) && value.every(isVehicle);
}

export function isTrip(value) {
  return (
    hasTexts(value, TRIP_TEXT_FIELDS) &&
    hasNumbers(value, TRIP_NUMBER_FIELDS) &&
    hasNumbers(value.climate, ['outsideC']) &&
    isVehicle(value.vehicleSnapshot)
  );
}

export function isTripIndex(value) {
  return Array.isArray(value.finishedIds) && Array.isArray(value.deletedIds);
}

export function hasSchemaVersion(value) {
  return Number.isInteger(value.schemaVersion);
}

export function isSettings(value) {
  return (
    ['metric', 'us'].includes(value.units) &&
    hasTexts(value, ['theme', 'currency']) &&
    hasNumbers(value, SETTINGS_NUMBER_FIELDS)
  );
}
