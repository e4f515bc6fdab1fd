import { useCallback } from 'react';
import { useSelector } from 'react-redux';
import { useReplayCache } from '../components/suitability/ReplayCache';
import { CLIMATE_PRESETS } from '../simulation/climateLoad';
import { assessVehicle, rankAssessments } from '../simulation/suitability';
import { selectAllVehicles } from '../store/slices/customVehiclesSlice';
import { selectSettings } from '../store/slices/settingsSlice';
import { selectTrips } from '../store/slices/tripsSlice';
import { filterTripsByPeriod, replayDrivingDays } from '../trips/drivingDays';
import { useAsyncComputation } from './useAsyncTask';
import { useRuntime } from './useRuntime';
import { useTodayKey } from './useTodayKey';

/**
 * Ranks every vehicle over the trips of `period`. `result` is null while trips
 * are being replayed; other changes keep the previous result until the next is ready.
 */
export function useSuitability({ period, weather }) {
  const { loadPoints } = useRuntime();
  const replayCache = useReplayCache();
  const todayKey = useTodayKey();
  const allTrips = useSelector(selectTrips);
  const vehicles = useSelector(selectAllVehicles);
  const { batteryStartPct, reservePct } = useSelector(selectSettings);

  const { value, progress, retryTask } = useAsyncComputation(
    useCallback(
      async ({ slicer, reportProgress }) => {
        const trips = filterTripsByPeriod(allTrips, period, todayKey);
        const { drivingDays, unreadableTripCount } = await replayDrivingDays(
          trips,
          { vehicles, replayCache, loadPoints, slicer, reportProgress },
        );
        const options = {
          climateOverride: CLIMATE_PRESETS[weather],
          batteryStartPct,
          reservePct,
        };
        const assessments = await slicer.mapItems(vehicles, vehicle =>
          assessVehicle(drivingDays, vehicle, options),
        );
        return {
          period,
          weather,
          ...options,
          unreadableTripCount,
          drivingDays,
          dayCount: drivingDays.length,
          assessments: rankAssessments(assessments),
        };
      },
      [
        allTrips,
        batteryStartPct,
        loadPoints,
        period,
        replayCache,
        reservePct,
        todayKey,
        vehicles,
        weather,
      ],
    ),
  );

  return {
    result: value?.period === period ? value : null,
    progress,
    retryTask,
  };
}
