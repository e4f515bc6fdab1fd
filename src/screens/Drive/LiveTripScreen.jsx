import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { RouteMap } from '../../components/charts/RouteMap';
import { Tag } from '../../components/common/Tag';
import { Dashboard } from '../../components/drive/Dashboard';
import { DashboardTopBar } from '../../components/drive/DashboardTopBar';
import { LiveTripBanner } from '../../components/drive/LiveTripBanner';
import { LiveTripControls } from '../../components/drive/LiveTripControls';
import { Screen } from '../../components/layout/Screen';
import { useScreenKeptAwake } from '../../hooks/useScreenKeptAwake';
import { getTripConditions } from '../../simulation/tripResult';
import {
  selectIsRecording,
  selectLiveTrip,
} from '../../store/slices/liveTripSlice';

const SIGNAL_TAGS = {
  waiting: { tone: 'primary', label: 'Waiting for GPS' },
  good: { tone: 'success', label: 'Recording', hasDot: true },
  weak: { tone: 'warning', label: 'Weak GPS' },
  lost: { tone: 'warning', label: 'No GPS' },
};

function StatusTag() {
  const isRecording = useSelector(selectIsRecording);
  const signal = useSelector(state => state.liveTrip.signal);
  return isRecording ? (
    <Tag {...SIGNAL_TAGS[signal]} />
  ) : (
    <Tag tone="warning" label="Paused" />
  );
}

/** The only component that renders on every fix. */
function LiveDashboard() {
  const liveTrip = useSelector(selectLiveTrip);
  const { trip, reading, totals, elapsedS, route } = liveTrip;
  return (
    <Dashboard
      banner={<LiveTripBanner liveTrip={liveTrip} />}
      conditions={getTripConditions(trip)}
      reading={reading}
      totals={totals}
      elapsedS={elapsedS}
    >
      <RouteMap
        route={route}
        emptyText="Your route appears here"
        style={styles.map}
      />
    </Dashboard>
  );
}

export function LiveTripScreen() {
  const trip = useSelector(state => state.liveTrip.trip);
  useScreenKeptAwake();

  // The trip ends a moment before the navigator replaces this screen.
  if (!trip) {
    return <Screen />;
  }
  return (
    <Screen
      topBar={
        <DashboardTopBar
          conditions={getTripConditions(trip)}
          backIcon="chevron-down"
          backLabel="Minimise trip"
        >
          <StatusTag />
        </DashboardTopBar>
      }
      footer={<LiveTripControls />}
    >
      <LiveDashboard />
    </Screen>
  );
}

const styles = StyleSheet.create({ map: { flexGrow: 1, minHeight: 120 } });
