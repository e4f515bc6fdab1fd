import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { parseDirectoryArgument } from './accuracy/directoryArgument';
import { buildDynamometerSteps, readCycles } from './accuracy/driveCycles';
import { readPublishedFigures } from './accuracy/publishedFigures';
import { calibrateVehicle } from './accuracy/vehicleCalibration';
import { runCommand } from './runCommand';

const OUTPUT_PATH = 'src/data/referenceVehicles.json';

runCommand(() => {
  const cycleDirectory = parseDirectoryArgument(
    'npm run calibrate -- CYCLE_DIRECTORY',
  );
  const stepsByCycle = readCycles(
    cycleDirectory,
    ['udds', 'hwfet', 'wltc3b'],
    buildDynamometerSteps,
  );
  const vehicles = readPublishedFigures().map(figures =>
    calibrateVehicle(figures, stepsByCycle),
  );
  writeFileSync(
    path.join(__dirname, '..', OUTPUT_PATH),
    `${JSON.stringify(vehicles, null, 2)}\n`,
  );
  console.log(`Wrote ${vehicles.length} vehicles to ${OUTPUT_PATH}`);
});
