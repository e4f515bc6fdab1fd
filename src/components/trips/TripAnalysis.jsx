import { useCallback, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useAsyncTask } from '../../hooks/useAsyncTask';
import { useRuntime } from '../../hooks/useRuntime';
import { analyzeTrip } from '../../trips/tripAnalysis';
import { RouteMap } from '../charts/RouteMap';
import { ActionButton } from '../common/ActionButton';
import { MessageCard } from '../common/MessageCard';
import { Skeleton } from '../common/Skeleton';
import { ElevationCard } from './ElevationCard';
import { EnergyBreakdownCard } from './EnergyBreakdownCard';

/** The cards of Trip Result that need the trip's points. */
export function TripAnalysis({ trip }) {
  const { loadPoints } = useRuntime();
  // Only the name of a finished trip can change, and that needs no new analysis.
  const [analyzedTrip] = useState(trip);
  const {
    status,
    value: analysis,
    retryTask,
  } = useAsyncTask(
    useCallback(
      async ({ slicer }) =>
        analyzeTrip(analyzedTrip, await loadPoints(analyzedTrip.id), slicer),
      [analyzedTrip, loadPoints],
    ),
  );

  if (status === 'running') {
    return (
      <Skeleton
        label="Loading the route"
        height={styles.map.height}
        count={2}
      />
    );
  }
  if (status === 'failed') {
    return (
      <MessageCard
        icon="map-marker-alert-outline"
        title="Couldn't read this trip's route"
        message="The totals above are not affected."
      >
        <ActionButton
          isCompact
          variant="tonal"
          label="Try again"
          onPress={retryTask}
        />
      </MessageCard>
    );
  }
  return (
    <>
      <RouteMap
        route={analysis.route}
        emptyText="No route was recorded"
        style={styles.map}
      />
      <ElevationCard trip={trip} profile={analysis.profile} />
      {trip.durationS > 0 && (
        <EnergyBreakdownCard
          breakdown={analysis.breakdown}
          climate={trip.climate}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ map: { height: 160 } });
