import path from 'node:path';
import { parseArgs } from 'node:util';
import { getOutsideTemperatureRule } from '../../src/config/inputRules';
import referenceVehicles from '../../src/data/referenceVehicles.json';
import { parseDecimal } from '../../src/utils/decimalParser';
import { UNIT_SYSTEMS } from '../../src/utils/units';
import { getReferenceVehicle, readVehicleFile } from '../vehicleInput';

const USAGE =
  'npm run -s simulate -- TRACK.csv|TRACK.gpx [--vehicle ID_OR_JSON_FILE] [--outside-c=N] [--heating] [--ac]';
const OPTIONS = {
  vehicle: { type: 'string' },
  'outside-c': { type: 'string', default: '20' },
  heating: { type: 'boolean', default: false },
  ac: { type: 'boolean', default: false },
};

function parseOutsideC(text) {
  const { min, max } = getOutsideTemperatureRule(UNIT_SYSTEMS.metric);
  const outsideC = parseDecimal(text, '.');
  if (outsideC === null || outsideC < min || outsideC > max) {
    throw new Error(
      `--outside-c must be a number from ${min} to ${max}, got "${text}"`,
    );
  }
  return outsideC;
}

function resolveVehicles(idOrPath) {
  if (idOrPath === undefined) {
    return referenceVehicles;
  }
  const { dir, ext } = path.parse(idOrPath);
  return [
    dir || ext ? readVehicleFile(idOrPath) : getReferenceVehicle(idOrPath),
  ];
}

/** Turns command-line arguments into `{ trackPath, vehicles, climate }`. */
export function parseSimulateOptions(args) {
  const { values, positionals } = parseArgs({
    args,
    options: OPTIONS,
    allowPositionals: true,
  });
  if (positionals.length !== 1) {
    throw new Error(
      `Expected one track file, got ${JSON.stringify(positionals)}. Usage: ${USAGE}`,
    );
  }
  return {
    trackPath: positionals[0],
    vehicles: resolveVehicles(values.vehicle),
    climate: {
      outsideC: parseOutsideC(values['outside-c']),
      heating: values.heating,
      ac: values.ac,
    },
  };
}
