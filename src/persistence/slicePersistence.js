import { customVehiclesLoaded } from '../store/slices/customVehiclesSlice';
import { settingsLoaded } from '../store/slices/settingsSlice';
import {
  hasSchemaVersion,
  isSettings,
  isVehicleList,
} from './recordValidation';
import { CorruptValueError, NewerSchemaError } from './storageErrors';
import { SETTINGS_KEY, VEHICLES_KEY } from './storageKeys';
import { readStoredValue } from './storedValue';
import { WRITE_STAGES } from './writeQueue';

const SCHEMA_VERSION = 1;

async function readSettings(writeQueue) {
  const settings = await readStoredValue(
    writeQueue,
    SETTINGS_KEY,
    hasSchemaVersion,
  );
  if (settings?.schemaVersion > SCHEMA_VERSION) {
    throw new NewerSchemaError(settings.schemaVersion);
  }
  if (settings && !isSettings(settings)) {
    throw new CorruptValueError(SETTINGS_KEY);
  }
  return settings;
}

/** Loads the settings and custom vehicles into the store. Writes nothing. */
export async function loadSlices({ store, writeQueue, defaultSettings }) {
  const settings = await readSettings(writeQueue);
  const vehicles = await readStoredValue(
    writeQueue,
    VEHICLES_KEY,
    isVehicleList,
  );
  store.dispatch(
    settingsLoaded({
      ...defaultSettings,
      ...settings,
      schemaVersion: SCHEMA_VERSION,
    }),
  );
  store.dispatch(customVehiclesLoaded(vehicles ?? []));
}

/** Writes each later change of the two slices. Returns the unsubscribe function. */
export function persistSliceChanges({ store, writeQueue }) {
  let persistedState = store.getState();
  return store.subscribe(() => {
    const { settings, customVehicles } = store.getState();
    if (customVehicles !== persistedState.customVehicles) {
      writeQueue.writeValue(VEHICLES_KEY, customVehicles, WRITE_STAGES.data);
    }
    if (settings !== persistedState.settings) {
      writeQueue.writeValue(SETTINGS_KEY, settings, WRITE_STAGES.record);
    }
    persistedState = { settings, customVehicles };
  });
}
