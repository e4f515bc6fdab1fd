import { getCorruptCopyKey, parseTripId, TRIP_INDEX_KEY } from './storageKeys';
import { WRITE_STAGES } from './writeQueue';

/** Moves the corrupt value of `key` to a copy, so that the next load finds `key` missing. */
export async function quarantineValue(writeQueue, key, timestampMillis) {
  const [text] = await writeQueue.readTexts([key]);
  writeQueue.writeValue(
    getCorruptCopyKey(key, timestampMillis),
    text,
    WRITE_STAGES.data,
  );
  writeQueue.removeValue(key);
}

/** Removes every value. The index marks all trips deleted, in case the process dies midway. */
export async function clearStorage(writeQueue, tripRepository) {
  const keys = await writeQueue.listKeys();
  tripRepository.markAllDeleted([
    ...new Set(keys.map(parseTripId).filter(Boolean)),
  ]);
  keys.filter(key => key !== TRIP_INDEX_KEY).forEach(writeQueue.removeValue);
}
