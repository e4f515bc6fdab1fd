import { selectSelectedVehicle } from '../store/slices/customVehiclesSlice';
import {
  liveTripChanged,
  liveTripEnded,
  selectIsRecording,
  selectPauseReason,
} from '../store/slices/liveTripSlice';
import {
  checkLocationPermission,
  refreshLocationPermission,
} from '../store/slices/locationAccessSlice';
import { selectSettings } from '../store/slices/settingsSlice';
import { listTripsInHistory, purgeDeletedTrips } from '../store/tripThunks';
import { createTripDraft } from '../trips/tripRecord';
import { createCommandSerializer } from './commandSerializer';
import { createLiveTripPublisher } from './liveTripPublisher';
import { createRecordingResources } from './recordingResources';
import { openRecordingSession } from './recordingSession';

/**
 * The commands that start, pause and end a trip. They run one at a time and
 * check the trip's state first, so a repeated or early command does nothing.
 */
export function createTripRecorder({
  services,
  store,
  writeQueue,
  tripRepository,
  trackRepository,
}) {
  const { clock, recordingNotification } = services;
  const { dispatch, getState } = store;
  const serializeCommand = createCommandSerializer();
  /** `{ session, publisher }` of the trip in progress, or null. */
  let activeTrip = null;
  let isNotificationUpdateQueued = false;

  const isRecording = () =>
    activeTrip !== null && selectIsRecording(getState());

  const resources = createRecordingResources(services, {
    dispatch,
    onFix(fix) {
      if (isRecording()) {
        activeTrip.publisher.handleFix(fix);
      }
    },
    onTick() {
      if (isRecording()) {
        activeTrip.publisher.handleTick();
        verifyPermission();
      }
    },
  });

  // Serialized, because an update after Stop would restart the Android service.
  const updateNotification = serializeCommand(async () => {
    isNotificationUpdateQueued = false;
    const isPaused = selectPauseReason(getState()) === 'user';
    if (isRecording() || isPaused) {
      await recordingNotification
        .showNotification(
          activeTrip.publisher.getNotificationContent({ isPaused }),
        )
        .catch(() => dispatch(liveTripChanged({ isNotificationHidden: true })));
    }
  });

  // A burst of late fixes causes many saves, and Android drops rapid updates.
  function queueNotificationUpdate() {
    if (!isNotificationUpdateQueued) {
      isNotificationUpdateQueued = true;
      updateNotification();
    }
  }

  async function openTrip(draft, storedPoints) {
    const session = await openRecordingSession(draft, storedPoints, {
      clock,
      tripRepository,
      trackRepository,
    });
    const publisher = createLiveTripPublisher(session, {
      store,
      services,
      onSave: queueNotificationUpdate,
    });
    return { session, publisher };
  }

  /** Resolves to false without precise location: Android would crash the service. */
  async function prepareRecording() {
    const isNotificationAllowed =
      await recordingNotification.requestPermission();
    dispatch(liveTripChanged({ isNotificationHidden: !isNotificationAllowed }));
    await resources.waitUntilForeground();
    return dispatch(checkLocationPermission());
  }

  async function beginRecording(trip) {
    await resources.acquireResources(
      trip.publisher.getNotificationContent({ isPaused: false }),
    );
    activeTrip = trip;
    trip.publisher.setPauseReason(null);
  }

  async function closeTrip() {
    activeTrip = null;
    await Promise.all([writeQueue.flushWrites(), resources.releaseResources()]);
    dispatch(liveTripEnded());
  }

  /** Resolves to true when a trip is in progress afterwards. */
  const startRecording = serializeCommand(async () => {
    if (!activeTrip && (await prepareRecording())) {
      const draft = createTripDraft({
        startMillis: clock.getNowMillis(),
        vehicle: selectSelectedVehicle(getState()),
        settings: selectSettings(getState()),
      });
      await beginRecording(await openTrip(draft, []));
      tripRepository.markActive(draft.id);
    }
    return activeTrip !== null;
  });

  const pauseRecording = serializeCommand(async () => {
    if (isRecording()) {
      resources.suspendResources();
      activeTrip.publisher.setPauseReason('user');
      await writeQueue.flushWrites();
    }
  });

  const pauseForPermission = serializeCommand(async () => {
    if (isRecording()) {
      activeTrip.publisher.setPauseReason('permission');
      await resources.releaseResources();
    }
  });

  /** Rechecks the location permission, and pauses a recording that has lost it. */
  async function verifyPermission() {
    const { payload: permission, error } = await dispatch(
      refreshLocationPermission(),
    );
    if (!error && permission !== 'granted') {
      await pauseForPermission();
    }
  }

  /** Resolves to true when the trip is being recorded afterwards. */
  const resumeRecording = serializeCommand(async () => {
    if (activeTrip && !isRecording() && (await prepareRecording())) {
      await beginRecording(activeTrip);
    }
    return isRecording();
  });

  /** Resolves to the id of the saved trip, or null when none was in progress. */
  const stopRecording = serializeCommand(async () => {
    if (!activeTrip) {
      return null;
    }
    const trip = activeTrip.session.saveTrip(
      'finished',
      selectSettings(getState()),
    );
    dispatch(listTripsInHistory([trip]));
    await closeTrip();
    return trip.id;
  });

  const discardRecording = serializeCommand(async () => {
    if (activeTrip) {
      const trip = activeTrip.session.saveTrip(
        'discarded',
        selectSettings(getState()),
      );
      tripRepository.markDeleted(trip.id);
      await closeTrip();
      await dispatch(purgeDeletedTrips([trip.id]));
    }
  });

  /** Reopens, paused, a trip that the previous process did not finish. */
  const restoreRecording = serializeCommand(async (trip, storedPoints) => {
    activeTrip = await openTrip(trip, storedPoints);
    activeTrip.publisher.setPauseReason('restored');
  });

  return {
    startRecording,
    pauseRecording,
    resumeRecording,
    stopRecording,
    discardRecording,
    restoreRecording,
    verifyPermission,
  };
}
