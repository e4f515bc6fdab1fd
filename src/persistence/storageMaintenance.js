import {
  getCorruptCopyKey,
  getTripKey,
  parseTripId,
  TRIP_INDEX_KEY,
} from './storageKeys';
import { EMPTY_TRIP_INDEX } from './tripRepository';
import { WRITE_STAGES } from './writeQueue';

async function rebuildTripIndex(writeQueue) {
  const keys = await writeQueue.listKeys();
  const finishedIds = keys
    .filter(key => key === getTripKey(parseTripId(key)))
    .map(parseTripId);
  writeQueue.writeValue(
    TRIP_INDEX_KEY,
    { ...EMPTY_TRIP_INDEX, finishedIds },
    WRITE_STAGES.index,
  );
}

/**
 * Moves the corrupt value of `key` to a copy, so that the app can open. The trip
 * index is rebuilt from the trip records; any other key starts empty.
 */
export async function quarantineValue(writeQueue, key, timestampMillis) {
  const [text] = await writeQueue.readTexts([key]);
  writeQueue.writeValue(
    getCorruptCopyKey(key, timestampMillis),
    text,
    WRITE_STAGES.data,
  );
  if (key === TRIP_INDEX_KEY) {
    await rebuildTripIndex(writeQueue);
  } else {
    writeQueue.removeValue(key);
  }
}

/** Removes every value. The index marks all trips deleted, in case the process dies midway. */
export async function clearStorage(writeQueue) {
  const keys = await writeQueue.listKeys();
  const deletedIds = [...new Set(keys.map(parseTripId).filter(Boolean))];
  writeQueue.writeValue(
    TRIP_INDEX_KEY,
    { ...EMPTY_TRIP_INDEX, deletedIds },
    WRITE_STAGES.index,
  );
  keys.filter(key => key !== TRIP_INDEX_KEY).forEach(writeQueue.removeValue);
}
