import dayjs from 'dayjs';
import { sumValues } from '../simulation/numeric';
import {
  computeEnergyCurveWh,
  splitIntoMinutes,
} from '../simulation/suitability';
import { groupItems } from '../utils/collections';
import { buildStepsInSlices } from './tripSteps';
import { getDayKey, getTripDayKey } from './tripTime';

const PERIOD_DAY_COUNTS = { month: 30, quarter: 90, all: null };

/** `period` is 'month', 'quarter' or 'all'. Today counts as one of its days. */
export function filterTripsByPeriod(trips, period, todayKey) {
  const dayCount = PERIOD_DAY_COUNTS[period];
  if (dayCount === null) {
    return trips;
  }
  const firstDayKey = getDayKey(dayjs(todayKey).subtract(dayCount - 1, 'day'));
  return trips.filter(trip => getTripDayKey(trip) >= firstDayKey);
}

export function findShortestPeriodWithTrips(trips, todayKey) {
  return (
    Object.keys(PERIOD_DAY_COUNTS).find(
      period => filterTripsByPeriod(trips, period, todayKey).length > 0,
    ) ?? 'all'
  );
}

async function replayTrip(trip, points, { vehicles, slicer }) {
  const minutes = splitIntoMinutes(await buildStepsInSlices(points, slicer));
  const curveEntries = await slicer.mapItems(vehicles, vehicle => [
    vehicle.id,
    computeEnergyCurveWh(minutes, vehicle, trip.climate),
  ]);
  return {
    dayKey: getTripDayKey(trip),
    distanceM: trip.distanceM,
    climate: trip.climate,
    elapsedS: minutes.map(minute => minute.elapsedS),
    energyCurvesWh: Object.fromEntries(curveEntries),
    vehicles,
  };
}

/**
 * Replays `trips` (newest first) in every vehicle and groups them by local day,
 * oldest first. `replayCache` maps trip ids to earlier replays.
 */
export async function replayDrivingDays(
  trips,
  { vehicles, replayCache, loadPoints, slicer, reportProgress },
) {
  const replayedTrips = [];
  for (const [index, trip] of trips.entries()) {
    if (replayCache.get(trip.id)?.vehicles !== vehicles) {
      // An unreadable trip is reported through `unreadableTripCount`.
      const points = await loadPoints(trip.id).catch(() => null);
      replayCache.set(
        trip.id,
        points && (await replayTrip(trip, points, { vehicles, slicer })),
      );
      reportProgress(Math.floor((100 * (index + 1)) / trips.length) / 100);
    }
    replayedTrips.push(replayCache.get(trip.id));
  }

  const readableTrips = replayedTrips.filter(Boolean).reverse();
  return {
    unreadableTripCount: trips.length - readableTrips.length,
    drivingDays: [...groupItems(readableTrips, trip => trip.dayKey)].map(
      ([dayKey, dayTrips]) => ({
        dayKey,
        distanceM: sumValues(dayTrips, trip => trip.distanceM),
        replayedTrips: dayTrips,
      }),
    ),
  };
}
