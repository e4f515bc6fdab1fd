import { createFakeServices } from '../../dev/fakes/createFakeServices';
import { createMemoryBackend } from '../../dev/fakes/fakeKeyValueStorage';
import { createRuntime } from '../../src/createRuntime';
import { customVehicleSaved } from '../../src/store/slices/customVehiclesSlice';
import { settingsChanged } from '../../src/store/slices/settingsSlice';
import { TEST_CAR } from './testCar';

/** Noon on Friday 8 January 2027, in the machine's time zone. */
export const NOW_MILLIS = new Date(2027, 0, 8, 12).getTime();

/** Runs every promise and zero-delay timer that is due. */
export function flushPromises() {
  return jest.advanceTimersByTimeAsync(0);
}

/**
 * Launches the runtime on fake services. `entries` is the Map that backs its
 * storage; the other options are those of `createFakeServices`.
 */
export async function launchRuntime({
  entries = new Map(),
  configureServices,
  ...serviceOptions
} = {}) {
  const services = createFakeServices({
    storageBackend: createMemoryBackend(entries),
    nowMillis: NOW_MILLIS,
    ...serviceOptions,
  });
  configureServices?.(services);
  const runtime = createRuntime(services);
  await runtime.initialLoad;
  return { ...runtime, entries, location: services.locationSource };
}

/** A new process that finds only what `runtime` has written so far. */
export function relaunchRuntime({ entries, services }, options) {
  return launchRuntime({
    entries: new Map(entries),
    nowMillis: services.clock.getNowMillis(),
    ...options,
  });
}

/** An onboarded app without trips, with TEST_CAR selected. */
export async function createTestRuntime({ settings, ...options } = {}) {
  const runtime = await launchRuntime(options);
  runtime.store.dispatch(customVehicleSaved(TEST_CAR));
  runtime.store.dispatch(
    settingsChanged({
      onboarded: true,
      selectedVehicleId: TEST_CAR.id,
      ...settings,
    }),
  );
  await runtime.flushWrites();
  return runtime;
}
