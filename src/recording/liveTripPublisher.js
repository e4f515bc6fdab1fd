import {
  computeBatteryResult,
  getTripConditions,
} from '../simulation/tripResult';
import { liveTripChanged } from '../store/slices/liveTripSlice';
import { selectSettings } from '../store/slices/settingsSlice';
import { getFormatter } from '../utils/formatter';
import { createSignalMonitor } from './signalMonitor';

/** Feeds fixes and ticks to `session`, and publishes its figures to the store. */
export function createLiveTripPublisher(session, { store, services, onSave }) {
  let signalMonitor = createSignalMonitor(services.clock);

  const getCurrentSettings = () => selectSettings(store.getState());

  function publishFigures() {
    const totals = session.getTotals();
    store.dispatch(
      liveTripChanged({
        totals,
        reading: session.getReading(),
        signal: signalMonitor.getSignal(),
        elapsedS: totals.durationS + signalMonitor.getPendingDurationS(),
      }),
    );
  }

  function publishSave() {
    store.dispatch(
      liveTripChanged({ route: Object.freeze(session.getRoute()) }),
    );
    onSave();
  }

  function handleTick() {
    publishFigures();
    if (session.isSaveDue()) {
      session.saveProgress(getCurrentSettings());
      publishSave();
    }
  }

  function handleFix(fix) {
    signalMonitor.recordFix(fix, session.addFix(fix));
    handleTick();
  }

  /** Pauses the trip or, with a null `pauseReason`, starts a new segment. */
  function setPauseReason(pauseReason) {
    session.startSegment();
    signalMonitor = createSignalMonitor(services.clock);
    store.dispatch(
      liveTripChanged({
        trip: session.draft,
        totals: session.getTotals(),
        pauseReason,
      }),
    );
    publishFigures();
    session.saveTrip(
      pauseReason === null ? 'recording' : 'paused',
      getCurrentSettings(),
    );
    publishSave();
  }

  function getNotificationContent({ isPaused }) {
    const { draft } = session;
    const totals = session.getTotals();
    const { batteryLevelPct } = computeBatteryResult(
      totals,
      getTripConditions(draft),
    );
    const formatter = getFormatter(
      getCurrentSettings().units,
      services.deviceLocale,
    );
    return {
      title: `${isPaused ? 'Paused' : 'Recording'} · ${draft.vehicleName}`,
      body: [
        formatter.formatDistance(totals.distanceM).text,
        formatter.formatEnergy(totals.energyWh).text,
        `${formatter.formatPercent(batteryLevelPct).text} battery`,
      ].join(' · '),
    };
  }

  return { handleFix, handleTick, setPauseReason, getNotificationContent };
}
