import { useCallback, useState } from 'react';
import { shallowEqual, useSelector } from 'react-redux';
import { ActionButton } from '../../components/common/ActionButton';
import { EmptyState } from '../../components/common/EmptyState';
import { NoticeBanner } from '../../components/common/NoticeBanner';
import { Screen } from '../../components/layout/Screen';
import { ScrollBody } from '../../components/layout/ScreenBody';
import { TopBar } from '../../components/layout/TopBar';
import { ComparisonList } from '../../components/trips/ComparisonList';
import { TripGate } from '../../components/trips/TripGate';
import { WeatherControl } from '../../components/trips/WeatherControl';
import { useAsyncTask } from '../../hooks/useAsyncTask';
import { useFormatter } from '../../hooks/useFormatter';
import { useRuntime } from '../../hooks/useRuntime';
import { useVehicleSelection } from '../../hooks/useVehicleSelection';
import { CLIMATE_PRESETS } from '../../simulation/climateLoad';
import { selectVehicleById } from '../../store/slices/customVehiclesSlice';
import { buildStepsInSlices } from '../../trips/tripSteps';
import { describeConditions } from '../../utils/conditionsText';

function EditedVehicleBanner({ trip }) {
  const vehicle = useSelector(state =>
    selectVehicleById(state, trip.vehicleId),
  );
  const isEdited =
    Boolean(vehicle) && !shallowEqual(vehicle, trip.vehicleSnapshot);
  return (
    isEdited && (
      <NoticeBanner
        tone="primary"
        icon="information-outline"
        title={`${vehicle.name} has changed since this trip.`}
        message="Its row uses the current figures."
      />
    )
  );
}

function TripComparison({ trip, navigation }) {
  const formatter = useFormatter();
  const { loadPoints } = useRuntime();
  const selectVehicle = useVehicleSelection();
  const [weather, setWeather] = useState('asDriven');
  const climate = CLIMATE_PRESETS[weather] ?? trip.climate;
  const {
    status,
    value: steps,
    retryTask,
  } = useAsyncTask(
    useCallback(
      async ({ slicer }) =>
        buildStepsInSlices(await loadPoints(trip.id), slicer),
      [loadPoints, trip.id],
    ),
  );

  const handleSelect = useCallback(
    vehicle => {
      selectVehicle(vehicle, 'This trip keeps its vehicle.');
      navigation.goBack();
    },
    [navigation, selectVehicle],
  );

  return (
    <Screen
      topBar={
        <TopBar
          title="Compare"
          subtitle={`${formatter.formatDistance(trip.distanceM).text} · estimates at ${describeConditions({ ...trip, climate }, formatter)}`}
        />
      }
    >
      {status === 'failed' ? (
        <ScrollBody>
          <EmptyState
            icon="map-marker-alert-outline"
            title="Couldn't replay this trip"
            message="Its recorded points could not be read. Its totals are not affected."
          >
            <ActionButton label="Try again" onPress={retryTask} />
          </EmptyState>
        </ScrollBody>
      ) : (
        <ComparisonList
          steps={steps}
          climate={climate}
          batteryStartPct={trip.batteryStartPct}
          pricePerKwh={trip.priceSnapshot}
          currency={trip.currency}
          hint="Most efficient first. Tap to select."
          onSelect={handleSelect}
        >
          <WeatherControl value={weather} onChange={setWeather} />
          <EditedVehicleBanner trip={trip} />
        </ComparisonList>
      )}
    </Screen>
  );
}

export function ComparisonScreen({ navigation }) {
  return (
    <TripGate>
      {trip => <TripComparison trip={trip} navigation={navigation} />}
    </TripGate>
  );
}
