import dayjs from 'dayjs';
import isoWeek from 'dayjs/plugin/isoWeek';
import { sumValues } from '../simulation/numeric';
import { computeWhPerKm } from '../simulation/tripResult';
import { computeHistoryTotals } from './historyTotals';
import { getDayKey, getTripDayKey } from './tripTime';

dayjs.extend(isoWeek);

const MIN_RANKED_DISTANCE_M = 1000;

/** The Monday of the ISO week that lies `weekOffset` weeks after that of `dayKey`. */
export function getWeekStartKey(dayKey, weekOffset = 0) {
  return getDayKey(dayjs(dayKey).startOf('isoWeek').add(weekOffset, 'week'));
}

/** `bestTrip` and `worstTrip` are undefined without one, or two, trips of 1 km. */
export function summarizeWeek(allTrips, weekStartKey) {
  const monday = dayjs(weekStartKey);
  const dayKeys = Array.from({ length: 7 }, (_, index) =>
    getDayKey(monday.add(index, 'day')),
  );
  const trips = allTrips.filter(trip => dayKeys.includes(getTripDayKey(trip)));
  const [bestTrip, ...otherTrips] = trips
    .filter(trip => trip.distanceM >= MIN_RANKED_DISTANCE_M)
    .sort((a, b) => computeWhPerKm(a) - computeWhPerKm(b));

  return {
    isoWeek: monday.isoWeek(),
    isoWeekYear: monday.isoWeekYear(),
    totals: computeHistoryTotals(trips),
    days: dayKeys.map(dayKey => ({
      dayKey,
      energyWh: sumValues(
        trips.filter(trip => getTripDayKey(trip) === dayKey),
        trip => trip.energyWh,
      ),
    })),
    bestTrip,
    worstTrip: otherTrips.pop(),
  };
}

/** The nearest earlier and later weeks that have a trip or hold today; undefined where none does. */
export function findAdjacentWeekKeys(trips, weekStartKey, todayKey) {
  const dayKeys = [...new Set([todayKey, ...trips.map(getTripDayKey)])].sort();
  const nextWeekStartKey = getWeekStartKey(weekStartKey, 1);
  const earlierDayKey = dayKeys.filter(dayKey => dayKey < weekStartKey).pop();
  const laterDayKey = dayKeys.find(dayKey => dayKey >= nextWeekStartKey);
  return {
    earlierKey: earlierDayKey && getWeekStartKey(earlierDayKey),
    laterKey: laterDayKey && getWeekStartKey(laterDayKey),
  };
}
