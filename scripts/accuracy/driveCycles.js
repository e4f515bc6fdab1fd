import path from 'node:path';
import * as yup from 'yup';
import { CLIMATE_PRESETS } from '../../src/simulation/climateLoad';
import { computeEnergyTotals } from '../../src/simulation/energyTotals';
import { filterFixes } from '../../src/simulation/fixFilter';
import { buildSteps } from '../../src/simulation/motionStep';
import { sumValues } from '../../src/simulation/numeric';
import { convertRowsToFixes } from '../../src/simulation/scriptedTrace';
import { computeWhPerKm } from '../../src/simulation/tripResult';
import { readTable } from '../inputFiles';

// Lights and ventilation are off on a dynamometer.
const LABORATORY_AUX_KW = 0.3;
const CYCLE_ROW_SCHEMA = yup.object({
  t: yup.number().required(),
  speedMs: yup.number().required().min(0),
});

/** Level steps at exactly `speedsMs`, one a second: no GPS filter applies. */
export function buildDynamometerSteps(speedsMs) {
  return speedsMs.slice(1).map((speedMs, previousIndex) => {
    const meanSpeedMs = (speedsMs[previousIndex] + speedMs) / 2;
    return {
      durationS: 1,
      distanceM: meanSpeedMs,
      meanSpeedMs,
      accelerationMs2: speedMs - speedsMs[previousIndex],
      slopeSin: 0,
      slopeCos: 1,
    };
  });
}

/** The steps that the app records on a level road at `speedsMs`, one a second. */
export function buildRecordedSteps(speedsMs) {
  const rows = speedsMs.map(speedMs => ({ speedMs, altM: null }));
  return buildSteps(filterFixes(convertRowsToFixes(rows)));
}

function readCycleSpeedsMs(cycleDirectory, cycleName) {
  const filePath = path.join(cycleDirectory, `${cycleName}.csv`);
  const rows = readTable(filePath, CYCLE_ROW_SCHEMA);
  const irregularRow = rows.find(({ t }, index) => t !== rows[0].t + index);
  if (irregularRow) {
    throw new Error(
      `${filePath}: t must increase by 1 s a row, got t = ${irregularRow.t}`,
    );
  }
  return rows.map(row => row.speedMs);
}

/** Returns `convertToSteps(speedsMs)` of each `<cycleName>.csv`, by cycle name. */
export function readCycles(cycleDirectory, cycleNames, convertToSteps) {
  return Object.fromEntries(
    cycleNames.map(name => [
      name,
      convertToSteps(readCycleSpeedsMs(cycleDirectory, name)),
    ]),
  );
}

/** Battery consumption without heating or AC. */
export function simulateWhPerKm(steps, vehicle) {
  return computeWhPerKm({
    ...computeEnergyTotals(steps, vehicle, CLIMATE_PRESETS.mild),
    distanceM: sumValues(steps, step => step.distanceM),
  });
}

export function simulateLaboratoryWhPerKm(steps, vehicle) {
  return simulateWhPerKm(steps, { ...vehicle, auxKw: LABORATORY_AUX_KW });
}
