export const SETTINGS_KEY = 'settings';
export const VEHICLES_KEY = 'vehicles';
export const TRIP_INDEX_KEY = 'trips';

export const getTripKey = tripId => `trips:${tripId}`;
export const getChunkCountKey = tripId => `points:${tripId}`;
export const getChunkKey = (tripId, chunkIndex) =>
  `points:${tripId}:${chunkIndex}`;
export const getCorruptCopyKey = (key, timestampMillis) =>
  `corrupt:${key}:${timestampMillis}`;

/** The id of the trip that `key` belongs to, or undefined. */
export function parseTripId(key) {
  return /^(?:trips|points):([^:]+)/.exec(key)?.[1];
}
