import { selectLiveTrip } from '../../src/store/slices/liveTripSlice';
import { selectLaunchStatus } from '../../src/store/slices/storageSlice';
import {
  selectTripById,
  selectTrips,
  selectUnreadableTripCount,
} from '../../src/store/slices/tripsSlice';
import { createTestRuntime, flushPromises } from './testRuntime';
import { simulateTrip } from './simulateTrip';

export const ALL_RESOURCES = {
  watchCount: 1,
  intervalCount: 1,
  hasNotification: true,
};
export const NO_RESOURCES = {
  watchCount: 0,
  intervalCount: 0,
  hasNotification: false,
};

export const getLaunchStatus = ({ store }) =>
  selectLaunchStatus(store.getState());
export const getLiveTrip = ({ store }) => selectLiveTrip(store.getState());
export const getFinishedTrips = ({ store }) => selectTrips(store.getState());
export const countUnreadableTrips = ({ store }) =>
  selectUnreadableTripCount(store.getState());

export function getHeldResources({ services }) {
  return {
    watchCount: services.locationSource.countWatches(),
    intervalCount: services.backgroundTimer.countIntervals(),
    hasNotification: services.recordingNotification.content.getValue() !== null,
  };
}

export function listTripKeys({ entries }, tripId) {
  return [...entries.keys()].filter(key => key.includes(tripId));
}

/** Makes an async method of a fake service reject. Returns the spy. */
export function rejectCalls(service, methodName) {
  return jest
    .spyOn(service, methodName)
    .mockRejectedValue(new Error(`Simulated failure of ${methodName}`));
}

/** Drives at 25 m/s, then lets the queued writes finish. */
export async function driveSeconds(runtime, durationS) {
  runtime.location.emitCruise({ speedMs: 25, durationS });
  await flushPromises();
}

/** Advances the clock without a fix. */
export async function advanceClock({ services }, durationS) {
  services.clock.advanceSeconds(durationS);
  await flushPromises();
}

/** A test runtime whose trip in progress has lasted `durationS`. */
export async function createRecordingRuntime({ durationS, ...options }) {
  const runtime = await createTestRuntime(options);
  await runtime.recorder.startRecording();
  await driveSeconds(runtime, durationS);
  return runtime;
}

/** `createRecordingRuntime` 5 s later, when the periodic save has stored every fix. */
export async function createSavedRecording(options) {
  const runtime = await createRecordingRuntime(options);
  await advanceClock(runtime, 5);
  return runtime;
}

/** Stops the recording and returns its trip from History. */
export async function finishTrip({ recorder, store }) {
  const tripId = await recorder.stopRecording();
  return selectTripById(store.getState(), tripId);
}

export async function recordTrip(runtime, durationS) {
  await runtime.recorder.startRecording();
  await driveSeconds(runtime, durationS);
  return finishTrip(runtime);
}

/** The totals that the stored points of `trip` replay to. */
export async function replayTotals(runtime, trip) {
  const points = await runtime.loadPoints(trip.id);
  return simulateTrip(points, trip.vehicleSnapshot, trip.climate).totals;
}
