import * as yup from 'yup';
import referenceVehicles from '../src/data/referenceVehicles.json';
import { mapValues } from '../src/utils/collections';
import { parseFile } from './inputFiles';

// Wider than the editor's limits, so that idealized vehicles can check the physics.
const FIELD_LIMITS = {
  usableBatteryKwh: { min: 0.1, max: 2000 },
  massKg: { min: 1, max: 100000 },
  cd: { min: 0, max: 2 },
  frontalAreaM2: { min: 0, max: 20 },
  crr: { min: 0, max: 1 },
  auxKw: { min: 0, max: 100 },
  drivetrainEff: { min: 0.01, max: 1 },
  regenEff: { min: 0, max: 1 },
};

function createFieldSchema({ min, max }, fieldName) {
  const formatMessage = ({ originalValue }) =>
    `${fieldName} must be a number from ${min} to ${max}, got ${JSON.stringify(originalValue)}`;
  return yup
    .number()
    .typeError(formatMessage)
    .required(formatMessage)
    .min(min, formatMessage)
    .max(max, formatMessage);
}

const NOT_AN_OBJECT_MESSAGE = 'expected one JSON object with vehicle fields';
const VEHICLE_FILE_SCHEMA = yup
  .object({
    id: yup.string().required(),
    ...mapValues(FIELD_LIMITS, createFieldSchema),
  })
  .strict()
  .typeError(NOT_AN_OBJECT_MESSAGE)
  .required(NOT_AN_OBJECT_MESSAGE);

export function readVehicleFile(filePath) {
  return parseFile(filePath, text =>
    VEHICLE_FILE_SCHEMA.validateSync(JSON.parse(text)),
  );
}

export function getReferenceVehicle(vehicleId) {
  const vehicle = referenceVehicles.find(({ id }) => id === vehicleId);
  if (!vehicle) {
    throw new Error(
      `Unknown vehicle id "${vehicleId}"; the ids are in src/data/referenceVehicles.json`,
    );
  }
  return vehicle;
}
