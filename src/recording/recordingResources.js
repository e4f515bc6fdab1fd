import { hideRecordingNotification } from '../store/slices/liveTripSlice';
import { locationSwitchReported } from '../store/slices/locationAccessSlice';
import { createLocationWatch } from './locationWatch';

const TICK_INTERVAL_MILLIS = 1000;

/** Owns what a recording holds on the phone: notification, timer and location watch. */
export function createRecordingResources(
  services,
  { dispatch, onFix, onTick },
) {
  const { appLifecycle, backgroundTimer, recordingNotification } = services;
  const locationWatch = createLocationWatch(services, {
    onFix,
    onSwitchChange: isSwitchedOff =>
      dispatch(locationSwitchReported({ isSwitchedOff })),
  });
  let stopTimer = null;

  /** Neither platform lets a recording start in the background. */
  async function waitUntilForeground() {
    if (appLifecycle.isForeground()) {
      return;
    }
    await new Promise(resolve => {
      const unsubscribe = appLifecycle.subscribe(isForeground => {
        if (isForeground) {
          unsubscribe();
          resolve();
        }
      });
    });
  }

  /** Stops fixes and ticks. The notification, and so the Android service, stays. */
  function suspendResources() {
    locationWatch.stopWatch();
    stopTimer?.();
    stopTimer = null;
  }

  async function releaseResources() {
    suspendResources();
    await dispatch(hideRecordingNotification());
  }

  /** Acquires everything or, when any part fails, nothing. */
  async function acquireResources(notificationContent) {
    try {
      await recordingNotification.showNotification(notificationContent);
      stopTimer = backgroundTimer.startInterval(() => {
        locationWatch.restartWatchIfSilent();
        onTick();
      }, TICK_INTERVAL_MILLIS);
      locationWatch.startWatch();
    } catch (error) {
      await releaseResources();
      throw error;
    }
  }

  return {
    waitUntilForeground,
    acquireResources,
    suspendResources,
    releaseResources,
  };
}
