import path from 'node:path';
import { parseTrackCsv } from '../../dev/trackCsv';
import { readGpxDrives } from '../../src/import/gpxDrives';
import { filterFixes } from '../../src/simulation/fixFilter';
import { buildSteps } from '../../src/simulation/motionStep';
import { createTimeSlicer } from '../../src/utils/timeSlicer';
import { parseFile } from '../inputFiles';

// Unix time passed this value in 1973 in milliseconds, and will in 5138 in seconds.
const MIN_EPOCH_MILLIS = 1e11;

/** Returns the steps of a CSV track, which is one trip. */
export function readCsvSteps(filePath) {
  return parseFile(filePath, text => {
    const fixes = parseTrackCsv(text);
    const points = filterFixes(fixes);
    const steps = buildSteps(points);
    if (steps.length === 0) {
      throw new Error(
        `no two consecutive fixes are usable (${points.length} of ${fixes.length} passed the time, position and accuracy checks)`,
      );
    }
    if (points[0].t > MIN_EPOCH_MILLIS && steps.every(step => step.isGap)) {
      throw new Error(
        `t must be in seconds, but ${points[0].t} is a time in milliseconds`,
      );
    }
    return steps;
  });
}

async function readGpxSteps(filePath) {
  const file = parseFile(filePath, text => ({
    sizeBytes: Buffer.byteLength(text),
    readText: async () => text,
  }));
  const { drives } = await readGpxDrives(file, { slicer: createTimeSlicer() });
  if (drives.length === 0) {
    throw new Error(`${filePath}: no drive is long enough to be a trip`);
  }
  return drives.map(({ points }) => buildSteps(points));
}

/** Returns one array of steps for each trip in a CSV or GPX file. */
export async function readStepsPerTrip(filePath) {
  const isGpx = path.extname(filePath).toLowerCase() === '.gpx';
  return isGpx ? readGpxSteps(filePath) : [readCsvSteps(filePath)];
}
