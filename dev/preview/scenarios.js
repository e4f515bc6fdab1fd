import { settingsChanged } from '../../src/store/slices/settingsSlice';
import { selectTrips } from '../../src/store/slices/tripsSlice';
import { seedHistory } from '../seed/seedHistory';

const BOOLEAN_VALUES = [true, false];

/** The state of the fake phone. Each key is also a URL parameter. */
export function listDeviceControls(services, playback) {
  return {
    speed: {
      label: 'Playback speed (×)',
      observable: playback.speed,
      values: [1, 10, 60, 600],
    },
    permission: {
      label: 'Location permission',
      observable: services.locationPermission.status,
      values: ['requestable', 'granted', 'approximate', 'blocked'],
    },
    signal: {
      label: 'GPS signal',
      observable: services.locationSource.signal,
      values: ['good', 'weak', 'lost', 'delayed', 'switchedOff'],
    },
    online: {
      label: 'Online',
      observable: services.connectivity.isConnected,
      values: BOOLEAN_VALUES,
    },
    grid: {
      label: 'Grid lookup',
      observable: services.gridIntensityProvider.behavior,
      values: ['answer', 'error', 'timeout'],
    },
    storageFailure: {
      label: 'Storage failure',
      observable: services.keyValueStorage.failure,
      values: ['none', 'writes', 'reads', 'slowReads'],
    },
    shareFailure: {
      label: 'Share failure',
      observable: services.fileSharing.isFailing,
      values: BOOLEAN_VALUES,
    },
    renderFailure: {
      label: 'Render error',
      observable: services.appLifecycle.isFailing,
      values: BOOLEAN_VALUES,
    },
    notifications: {
      label: 'Notifications allowed',
      observable: services.recordingNotification.isAllowed,
      values: BOOLEAN_VALUES,
    },
  };
}

export function setControlValue({ observable, values }, valueText) {
  const value = values.find(candidate => String(candidate) === valueText);
  if (value !== undefined) {
    observable.setValue(value);
  }
}

export function applyDeviceParameters(controls, parameters) {
  Object.entries(controls).forEach(([name, control]) =>
    setControlValue(control, parameters[name]),
  );
}

/** `onboarded` skips onboarding. `history` does too, and seeds an empty History. */
export async function applyDataParameters(runtime, { onboarded, history }) {
  if (onboarded === undefined && !history) {
    return;
  }
  await runtime.initialLoad;
  runtime.store.dispatch(settingsChanged({ onboarded: true }));
  if (history && selectTrips(runtime.store.getState()).length === 0) {
    await seedHistory(runtime, history);
  }
  await runtime.flushWrites();
}
