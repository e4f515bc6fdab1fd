import * as yup from 'yup';
import { getVehicleRules } from '../src/config/inputRules';
import referenceVehicles from '../src/data/referenceVehicles.json';
import { mapValues } from '../src/utils/collections';
import { UNIT_SYSTEMS } from '../src/utils/units';
import { parseFile } from './inputFiles';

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
    ...mapValues(getVehicleRules(UNIT_SYSTEMS.metric), createFieldSchema),
  })
  .strict()
  .typeError(NOT_AN_OBJECT_MESSAGE)
  .required(NOT_AN_OBJECT_MESSAGE);

/** Reads a Vehicle from a JSON file, under the limits of the app's editor. */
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
