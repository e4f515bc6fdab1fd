import { simulateFinishedTrip } from '../trips/tripRecord';
import { groupItems } from '../utils/collections';
import { readGpxDrives } from './gpxDrives';
import { ImportError } from './ImportError';

// Keeps the stored trip index under 1 MB.
const MAX_TRIP_COUNT = 25000;
// Another export of the same drive may round its positions differently.
const DUPLICATE_DISTANCE_TOLERANCE = 0.05;
// The share of an import's time that parsing takes.
const PARSING_SHARE = 0.85;

function getStartSecond(trip) {
  return Math.floor(Date.parse(trip.startedAt) / 1000);
}

function hasSameDistance(trip, otherTrip) {
  return (
    Math.abs(trip.distanceM - otherTrip.distanceM) <=
    trip.distanceM * DUPLICATE_DISTANCE_TOLERANCE
  );
}

/**
 * Simulates the drives of a GPX file that `existingTrips` lacks. Saves nothing:
 * returns `simulatedTrips` and the counts of what was left out.
 */
export async function simulateGpxFile(
  file,
  { existingTrips, vehicle, settings, slicer, reportProgress },
) {
  const { drives, ...skippedCounts } = await readGpxDrives(file, {
    slicer,
    reportProgress: fraction => reportProgress(fraction * PARSING_SHARE),
  });
  const tripsByStartSecond = groupItems(existingTrips, getStartSecond);
  const simulatedTrips = [];

  for (const [index, drive] of drives.entries()) {
    const simulatedTrip = await simulateFinishedTrip(drive, {
      vehicle,
      settings,
      slicer,
    });
    reportProgress(
      PARSING_SHARE + ((1 - PARSING_SHARE) * (index + 1)) / drives.length,
    );
    const { trip } = simulatedTrip;
    const simultaneousTrips =
      tripsByStartSecond.get(getStartSecond(trip)) ?? [];
    if (
      !simultaneousTrips.some(otherTrip => hasSameDistance(trip, otherTrip))
    ) {
      tripsByStartSecond.set(getStartSecond(trip), [
        ...simultaneousTrips,
        trip,
      ]);
      simulatedTrips.push(simulatedTrip);
    }
  }

  if (existingTrips.length + simulatedTrips.length > MAX_TRIP_COUNT) {
    throw new ImportError(
      `History holds up to ${MAX_TRIP_COUNT} trips. Delete some before importing more.`,
    );
  }
  return {
    simulatedTrips,
    duplicateCount: drives.length - simulatedTrips.length,
    ...skippedCounts,
  };
}
