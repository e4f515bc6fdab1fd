import {
  getChunkKey,
  getTripKey,
  SETTINGS_KEY,
  TRIP_INDEX_KEY,
} from '../../src/persistence/storageKeys';

const MALFORMED_TEXT = '{"truncated';

async function corruptFirstTrip(storage, getKey) {
  const texts = await storage.getMany([TRIP_INDEX_KEY]);
  const tripId = JSON.parse(texts[TRIP_INDEX_KEY])?.finishedIds[0];
  await storage.setMany({ [getKey(tripId)]: MALFORMED_TEXT });
}

/** Ways to damage a key-value `storage`. */
export const STORAGE_CORRUPTIONS = {
  points: storage =>
    corruptFirstTrip(storage, tripId => getChunkKey(tripId, 0)),
  trip: storage => corruptFirstTrip(storage, getTripKey),
  tripIndex: storage => storage.setMany({ [TRIP_INDEX_KEY]: MALFORMED_TEXT }),
  settings: storage => storage.setMany({ [SETTINGS_KEY]: MALFORMED_TEXT }),
  newerSchema: storage =>
    storage.setMany({ [SETTINGS_KEY]: '{"schemaVersion":999}' }),
};
