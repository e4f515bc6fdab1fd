import {
  selectSettings,
  settingsChanged,
} from '../../src/store/slices/settingsSlice';
import { selectIsWriteFailing } from '../../src/store/slices/storageSlice';
import {
  createRecordingRuntime,
  driveSeconds,
  finishTrip,
  getFinishedTrips,
  getLiveTrip,
  recordTrip,
} from '../support/runtimeDriver';
import { createTestRuntime, relaunchRuntime } from '../support/testRuntime';

const RETRY_DELAY_MILLIS = 3000;

const isWriteFailing = ({ store }) => selectIsWriteFailing(store.getState());

/** A trip of 800 s whose writes have failed since second 100. */
async function failWritesMidTrip() {
  const runtime = await createRecordingRuntime({ durationS: 100 });
  runtime.services.keyValueStorage.failure.setValue('writes');
  await driveSeconds(runtime, 700);
  return runtime;
}

async function recoverWrites({ services }) {
  services.keyValueStorage.failure.setValue('none');
  await jest.advanceTimersByTimeAsync(RETRY_DELAY_MILLIS);
}

afterEach(() => jest.clearAllTimers());

test('a failure is reported until a retry succeeds', async () => {
  const runtime = await failWritesMidTrip();
  await jest.advanceTimersByTimeAsync(3 * RETRY_DELAY_MILLIS);
  expect(isWriteFailing(runtime)).toBe(true);

  await recoverWrites(runtime);

  expect(isWriteFailing(runtime)).toBe(false);
});

test('the retry stores the fixes that arrived during the failure', async () => {
  const runtime = await failWritesMidTrip();

  await recoverWrites(runtime);

  const { totals } = getLiveTrip(await relaunchRuntime(runtime));
  expect(totals.durationS).toBeGreaterThanOrEqual(795);
});

test('the next save retries when the retry timer is stalled', async () => {
  const runtime = await failWritesMidTrip();

  runtime.services.keyValueStorage.failure.setValue('none');
  await driveSeconds(runtime, 5);

  const { totals } = getLiveTrip(await relaunchRuntime(runtime));
  expect(totals.durationS).toBeGreaterThanOrEqual(800);
});

test('a kill during the failure keeps what was stored before it', async () => {
  const runtime = await relaunchRuntime(await failWritesMidTrip());

  expect(getLiveTrip(runtime).totals.durationS).toBeGreaterThanOrEqual(95);
});

test('a trip that is stopped during the failure can be opened', async () => {
  const runtime = await failWritesMidTrip();

  const trip = await finishTrip(runtime);

  expect(await runtime.loadPoints(trip.id)).toHaveLength(801);
});

test('the retry stores every trip that was stopped during the failure', async () => {
  const runtime = await failWritesMidTrip();
  const firstTrip = await finishTrip(runtime);
  const secondTrip = await recordTrip(runtime, 60);

  await recoverWrites(runtime);

  const relaunched = await relaunchRuntime(runtime);
  expect(getFinishedTrips(relaunched)).toEqual([secondTrip, firstTrip]);
  expect(await relaunched.loadPoints(firstTrip.id)).toHaveLength(801);
  expect(await relaunched.loadPoints(secondTrip.id)).toHaveLength(61);
});

test('a change made during the write of the same key is stored', async () => {
  const runtime = await createTestRuntime();
  const { keyValueStorage } = runtime.services;
  const { setMany } = keyValueStorage;
  jest.spyOn(keyValueStorage, 'setMany').mockImplementationOnce(textsByKey => {
    runtime.store.dispatch(settingsChanged({ outsideC: 2 }));
    return setMany(textsByKey);
  });

  runtime.store.dispatch(settingsChanged({ outsideC: 1 }));
  await runtime.flushWrites();

  const { store } = await relaunchRuntime(runtime);
  expect(selectSettings(store.getState()).outsideC).toBe(2);
});
