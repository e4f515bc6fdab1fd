import { CorruptValueError } from '../persistence/storageErrors';

/** Settles the trip that the index names as active when the app launches. */
export async function recoverActiveTrip(
  tripId,
  { recorder, tripRepository, trackRepository },
) {
  const [trip] = await tripRepository.loadTrips([tripId]);

  // The record is written before the index, so it may be one state ahead.
  if (trip?.state === 'discarded') {
    tripRepository.markDeleted(tripId);
    return;
  }
  if (!trip || trip.state === 'finished') {
    tripRepository.markFinished([tripId]);
    return;
  }

  try {
    await recorder.restoreRecording(
      trip,
      await trackRepository.loadPoints(tripId),
    );
  } catch (error) {
    if (!(error instanceof CorruptValueError)) {
      throw error;
    }
    // The trip cannot continue, but History can show its last saved totals.
    tripRepository.markFinished([tripId]);
  }
}
