import dayjs from 'dayjs';

const DAY_KEY_FORMAT = 'YYYY-MM-DD';
const WALL_TIME_FORMAT = 'YYYY-MM-DDTHH:mm:ss';

/** ISO 8601 with the UTC offset, so that a trip keeps its local day in any later time zone. */
export function createTimestamp(timestampMillis) {
  return dayjs(timestampMillis).format(`${WALL_TIME_FORMAT}.SSSZ`);
}

/** The local day of a date or of epoch milliseconds, as YYYY-MM-DD. */
export function getDayKey(date) {
  return dayjs(date).format(DAY_KEY_FORMAT);
}

export function getTripDayKey(trip) {
  return trip.startedAt.slice(0, DAY_KEY_FORMAT.length);
}

/** The date and time that the phone's clock showed at `timestamp`. */
export function getWallTime(timestamp) {
  return dayjs(timestamp.slice(0, WALL_TIME_FORMAT.length));
}
