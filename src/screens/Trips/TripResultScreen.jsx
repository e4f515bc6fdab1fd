import { useState } from 'react';
import { ActionButton } from '../../components/common/ActionButton';
import { ButtonRow } from '../../components/common/ButtonRow';
import { ConfirmDialog } from '../../components/common/ConfirmDialog';
import { IconAction } from '../../components/common/IconAction';
import { NoticeBanner } from '../../components/common/NoticeBanner';
import { Caption } from '../../components/common/Typography';
import { ClimateSummary } from '../../components/drive/ClimateSummary';
import { Screen } from '../../components/layout/Screen';
import { ScrollBody } from '../../components/layout/ScreenBody';
import { TopBar } from '../../components/layout/TopBar';
import { RenameTripDialog } from '../../components/trips/RenameTripDialog';
import { TripAnalysis } from '../../components/trips/TripAnalysis';
import { TripFiguresCard } from '../../components/trips/TripFiguresCard';
import { TripGate } from '../../components/trips/TripGate';
import { TripResultHero } from '../../components/trips/TripResultHero';
import { WeatherEffectCard } from '../../components/trips/WeatherEffectCard';
import { useFormatter } from '../../hooks/useFormatter';
import { useTripDeletion } from '../../hooks/useTripDeletion';
import { computeTripResult } from '../../simulation/tripResult';
import { getWallTime } from '../../trips/tripTime';

const NOTABLE_GAP_FRACTION = 0.05;

function TripResult({ trip, navigation }) {
  const formatter = useFormatter();
  const deleteTripWithUndo = useTripDeletion();
  const [openDialog, setOpenDialog] = useState(null);
  const closeDialog = () => setOpenDialog(null);
  const result = computeTripResult(trip);
  const startTime = getWallTime(trip.startedAt);

  function confirmDeletion() {
    closeDialog();
    navigation.goBack();
    deleteTripWithUndo(trip);
  }

  return (
    <Screen
      hasHero
      topBar={
        <TopBar
          title={trip.name}
          subtitle={`${startTime.format('D MMM YYYY')}, ${formatter.formatClockTime(startTime)}`}
        >
          <IconAction
            icon="pencil-outline"
            label="Rename"
            onPress={() => setOpenDialog('rename')}
          />
          <IconAction
            icon="trash-can-outline"
            label="Delete"
            onPress={() => setOpenDialog('delete')}
          />
        </TopBar>
      }
      footer={
        <ButtonRow>
          <ActionButton
            icon="podium"
            label="Compare"
            onPress={() =>
              navigation.navigate('Comparison', { tripId: trip.id })
            }
          />
          <ActionButton
            variant="tonal"
            icon="share-variant"
            label="Share"
            onPress={() =>
              navigation.navigate('SharePreview', { tripId: trip.id })
            }
          />
        </ButtonRow>
      }
    >
      <ScrollBody hero={<TripResultHero trip={trip} result={result} />}>
        {trip.gapDistanceM > trip.distanceM * NOTABLE_GAP_FRACTION && (
          <NoticeBanner
            icon="crosshairs-question"
            title={`${formatter.formatDistance(trip.gapDistanceM).text} without GPS.`}
            message="That part counts as a straight, level road at steady speed."
          />
        )}
        <TripFiguresCard trip={trip} result={result} />
        <TripAnalysis trip={trip} />
        <WeatherEffectCard trip={trip} />
        <ClimateSummary climate={trip.climate} />
        <Caption align="center">
          Estimates. Tyres, payload and battery condition are not modelled. Cost
          is at {formatter.formatTariff(trip.priceSnapshot, trip.currency).text}{' '}
          per kWh and excludes charger losses.
        </Caption>
      </ScrollBody>
      {openDialog === 'rename' && (
        <RenameTripDialog trip={trip} onDismiss={closeDialog} />
      )}
      {openDialog === 'delete' && (
        <ConfirmDialog
          title="Delete this trip?"
          message="Its route and figures will be removed from this phone."
          confirmLabel="Delete trip"
          onConfirm={confirmDeletion}
          onDismiss={closeDialog}
        />
      )}
    </Screen>
  );
}

export function TripResultScreen({ navigation }) {
  return (
    <TripGate>
      {trip => <TripResult key={trip.id} trip={trip} navigation={navigation} />}
    </TripGate>
  );
}
