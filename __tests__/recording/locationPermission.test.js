import { selectLocationAccess } from '../../src/store/slices/locationAccessSlice';
import {
  advanceClock,
  ALL_RESOURCES,
  createRecordingRuntime,
  createSavedRecording,
  driveSeconds,
  finishTrip,
  getHeldResources,
  getLaunchStatus,
  getLiveTrip,
  NO_RESOURCES,
  rejectCalls,
} from '../support/runtimeDriver';
import {
  createTestRuntime,
  flushPromises,
  relaunchRuntime,
} from '../support/testRuntime';

describe.each(['requestable', 'blocked', 'approximate'])(
  'with the permission %s',
  permission => {
    async function revokeMidTrip() {
      const runtime = await createRecordingRuntime({ durationS: 12 });
      runtime.services.locationPermission.status.setValue(permission);
      await advanceClock(runtime, 1);
      return runtime;
    }

    test('Start is refused', async () => {
      const runtime = await createTestRuntime({ permission });

      expect(await runtime.recorder.startRecording()).toBe(false);
      expect(getHeldResources(runtime)).toEqual(NO_RESOURCES);
    });

    test('the next tick pauses the trip and releases everything', async () => {
      const runtime = await revokeMidTrip();

      expect(getLiveTrip(runtime).pauseReason).toBe('permission');
      expect(selectLocationAccess(runtime.store.getState())).toBe(permission);
      expect(getHeldResources(runtime)).toEqual(NO_RESOURCES);
    });

    test('the pause stores every fix', async () => {
      const runtime = await relaunchRuntime(await revokeMidTrip());

      expect(getLiveTrip(runtime).totals.distanceM).toBe(300);
    });

    test('Resume is refused', async () => {
      const runtime = await revokeMidTrip();

      expect(await runtime.recorder.resumeRecording()).toBe(false);
      expect(getHeldResources(runtime)).toEqual(NO_RESOURCES);
    });

    test('the trip resumes after a new grant', async () => {
      const runtime = await revokeMidTrip();

      runtime.services.locationPermission.status.setValue('granted');
      await runtime.recorder.resumeRecording();
      await driveSeconds(runtime, 8);

      expect(getLiveTrip(runtime).totals.distanceM).toBe(500);
      expect(getHeldResources(runtime)).toEqual(ALL_RESOURCES);
    });

    test('a restarted process can save the trip but not resume it', async () => {
      const killed = await createSavedRecording({ durationS: 100 });

      const runtime = await relaunchRuntime(killed, { permission });

      expect(selectLocationAccess(runtime.store.getState())).toBe(permission);
      expect(await runtime.recorder.resumeRecording()).toBe(false);
      expect(await finishTrip(runtime)).toMatchObject({ distanceM: 2500 });
    });
  },
);

test('a return to the foreground detects a revocation without a tick', async () => {
  const runtime = await createRecordingRuntime({ durationS: 10 });
  const { appLifecycle, locationPermission } = runtime.services;

  appLifecycle.setForeground(false);
  locationPermission.status.setValue('blocked');
  appLifecycle.setForeground(true);
  await flushPromises();

  expect(getLiveTrip(runtime).pauseReason).toBe('permission');
});

describe('a failed permission check', () => {
  test('does not interrupt the recording', async () => {
    const runtime = await createRecordingRuntime({ durationS: 10 });
    rejectCalls(runtime.services.locationPermission, 'checkStatus');

    await runtime.recorder.verifyPermission();
    await driveSeconds(runtime, 10);

    expect(getLiveTrip(runtime)).toMatchObject({
      pauseReason: null,
      totals: { distanceM: 500 },
    });
    expect(selectLocationAccess(runtime.store.getState())).toBe('granted');
  });

  test('does not prevent the launch', async () => {
    const killed = await createSavedRecording({ durationS: 10 });

    const runtime = await relaunchRuntime(killed, {
      configureServices: services =>
        rejectCalls(services.locationPermission, 'checkStatus'),
    });

    expect(getLaunchStatus(runtime)).toBe('ready');
    expect(getLiveTrip(runtime).pauseReason).toBe('restored');
  });
});
