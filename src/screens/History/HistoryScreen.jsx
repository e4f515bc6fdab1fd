import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { ActionButton } from '../../components/common/ActionButton';
import { ButtonRow } from '../../components/common/ButtonRow';
import { EmptyState } from '../../components/common/EmptyState';
import { NoticeBanner } from '../../components/common/NoticeBanner';
import { PillButton } from '../../components/common/PillButton';
import { Row } from '../../components/common/Row';
import { Skeleton } from '../../components/common/Skeleton';
import { GpxImportDialog } from '../../components/history/GpxImportDialog';
import { HistoryHero } from '../../components/history/HistoryHero';
import { HistoryLink } from '../../components/history/HistoryLink';
import { ImportSetupDialog } from '../../components/history/ImportSetupDialog';
import { TripList } from '../../components/history/TripList';
import { Screen } from '../../components/layout/Screen';
import { ScrollBody } from '../../components/layout/ScreenBody';
import { TitleBar } from '../../components/layout/TopBar';
import { VehiclePanel } from '../../components/vehicles/VehicleArtwork';
import { useFormatter } from '../../hooks/useFormatter';
import { useGpxImport } from '../../hooks/useGpxImport';
import { useHistoryExport } from '../../hooks/useHistoryExport';
import {
  selectTrips,
  selectTripsLoadStatus,
  selectUnreadableTripCount,
} from '../../store/slices/tripsSlice';
import { loadFinishedTrips } from '../../store/tripThunks';

function UnreadableTripsBanner() {
  const tripCount = useSelector(selectUnreadableTripCount);
  const { formatCount } = useFormatter();
  return (
    tripCount > 0 && (
      <NoticeBanner
        icon="database-alert-outline"
        title={`${formatCount(tripCount, 'trip')} couldn't be read.`}
        message="Your other trips are not affected."
      />
    )
  );
}

function HistoryWithoutTrips({ navigation, onImport }) {
  const dispatch = useDispatch();
  const loadStatus = useSelector(selectTripsLoadStatus);
  return (
    <Screen hasTabBar topBar={<TitleBar title="History" />}>
      <ScrollBody>
        <UnreadableTripsBanner />
        {loadStatus === 'loading' && (
          <Skeleton label="Loading trips" height={72} count={6} />
        )}
        {loadStatus === 'failed' && (
          <EmptyState
            icon="database-alert-outline"
            title="Couldn't load your trips"
            message="Nothing has been changed or deleted."
          >
            <ActionButton
              label="Try again"
              onPress={() => dispatch(loadFinishedTrips())}
            />
          </EmptyState>
        )}
        {loadStatus === 'ready' && (
          <EmptyState
            artwork={<VehiclePanel bodyType="truck" />}
            title="No trips yet — start one from Drive."
            message="Your trips and their totals stay on this phone."
          >
            <ActionButton
              label="Go to Drive"
              onPress={() => navigation.navigate('DriveTab')}
            />
            <ActionButton
              variant="tonal"
              label="Import a GPX file"
              onPress={onImport}
            />
          </EmptyState>
        )}
      </ScrollBody>
    </Screen>
  );
}

function HistoryWithTrips({ navigation, onImport }) {
  const trips = useSelector(selectTrips);
  const { isExporting, exportHistory } = useHistoryExport(trips);
  const topBar = (
    <TitleBar title="History">
      <Row gap={8}>
        <PillButton label="Import GPX" onPress={onImport} />
        <PillButton
          label={isExporting ? 'Exporting…' : 'Export CSV'}
          disabled={isExporting}
          onPress={exportHistory}
        />
      </Row>
    </TitleBar>
  );
  return (
    <Screen hasHero hasTabBar topBar={topBar}>
      <TripList trips={trips} hero={<HistoryHero trips={trips} />}>
        <UnreadableTripsBanner />
        <ButtonRow>
          <HistoryLink
            icon="chart-bar"
            label="Weekly summary"
            onPress={() => navigation.navigate('WeeklySummary')}
          />
          <HistoryLink
            icon="check-decagram-outline"
            label="Which EV fits?"
            onPress={() => navigation.navigate('Suitability')}
          />
        </ButtonRow>
      </TripList>
    </Screen>
  );
}

export function HistoryScreen({ navigation }) {
  const hasTrips = useSelector(
    state =>
      selectTripsLoadStatus(state) === 'ready' && selectTrips(state).length > 0,
  );
  const { importState, startImport, closeImport } = useGpxImport();
  const [isSetupOpen, setIsSetupOpen] = useState(false);
  const Content = hasTrips ? HistoryWithTrips : HistoryWithoutTrips;
  return (
    <>
      <Content navigation={navigation} onImport={() => setIsSetupOpen(true)} />
      {isSetupOpen && (
        <ImportSetupDialog
          onChooseFile={startImport}
          onDismiss={() => setIsSetupOpen(false)}
        />
      )}
      {importState && (
        <GpxImportDialog importState={importState} onClose={closeImport} />
      )}
    </>
  );
}
