import { createFixFilter } from '../simulation/fixFilter';
import { createStepBuilder } from '../simulation/motionStep';
import {
  createMotionAccumulator,
  isShortTrip,
} from '../simulation/motionTotals';
import { splitIntoDrives } from './driveSplitter';
import { createGpxParser } from './gpxParser';
import { ImportError } from './ImportError';

const MAX_FILE_SIZE_MB = 50;
const CHUNK_LENGTH = 16384;

async function parseTracks(text, { slicer, reportProgress }) {
  const parser = createGpxParser();
  const chunkCount = Math.ceil(text.length / CHUNK_LENGTH);
  await slicer.mapItems(Array.from({ length: chunkCount }), (_, index) => {
    parser.parseChunk(
      text.slice(index * CHUNK_LENGTH, (index + 1) * CHUNK_LENGTH),
    );
    reportProgress?.((index + 1) / chunkCount);
  });

  const { tracks, pointCount, untimedPointCount, skippedPointCount } =
    parser.finishParsing();
  if (pointCount === 0) {
    throw new ImportError(
      'This file has no recorded track. Planned routes and waypoints have no speeds to simulate.',
    );
  }
  if (untimedPointCount === pointCount) {
    throw new ImportError(
      'This track has no readable times, so its speed is unknown. Export it with timestamps.',
    );
  }
  if (skippedPointCount === pointCount) {
    throw new ImportError(
      'This track has no readable positions. Export it again.',
    );
  }
  return { tracks, skippedPointCount };
}

/** Stops at the first point that makes the trip long enough. */
function isLongEnough(points) {
  const buildStep = createStepBuilder();
  const motion = createMotionAccumulator();
  return points.some(point => {
    const step = buildStep(point);
    if (step) {
      motion.addStep(step);
    }
    return !isShortTrip(motion.getTotals());
  });
}

async function filterDrive({ name, fixes }, slicer) {
  const startMillis = fixes[0].timestampMillis;
  const { filterFix } = createFixFilter();
  const points = await slicer.mapItems(
    fixes,
    ({ timestampMillis, lat, lon, speedMs, altM }) =>
      filterFix({
        t: (timestampMillis - startMillis) / 1000,
        lat,
        lon,
        speedMs,
        altM,
        accuracyM: null,
      }),
  );
  return { name, startMillis, points: points.filter(Boolean) };
}

/**
 * Reads the GPX `file` `{ sizeBytes, readText }` into drives `{ name, startMillis, points }`.
 * Rejects with an ImportError that names the cause.
 */
export async function readGpxDrives(file, { slicer, reportProgress }) {
  if (file.sizeBytes > MAX_FILE_SIZE_MB * 1e6) {
    throw new ImportError(
      `This file is larger than ${MAX_FILE_SIZE_MB} MB. Export fewer drives at a time.`,
    );
  }
  // XML allows nothing before its declaration, but saved files often start with a blank line.
  const text = (await file.readText()).trimStart();
  const { tracks, skippedPointCount } = await parseTracks(text, {
    slicer,
    reportProgress,
  });

  const fragments = [];
  for (const drive of splitIntoDrives(tracks)) {
    fragments.push(await filterDrive(drive, slicer));
  }
  const drives = fragments.filter(({ points }) => isLongEnough(points));
  return {
    drives,
    shortFragmentCount: fragments.length - drives.length,
    skippedPointCount,
  };
}
