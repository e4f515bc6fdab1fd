import { selectLocationAccess } from '../../src/store/slices/locationAccessSlice';
import { buildFix } from '../support/fixBuilders';
import {
  advanceClock,
  ALL_RESOURCES,
  createRecordingRuntime,
  driveSeconds,
  finishTrip,
  getFinishedTrips,
  getHeldResources,
  getLiveTrip,
} from '../support/runtimeDriver';
import {
  createTestRuntime,
  flushPromises,
  NOW_MILLIS,
  relaunchRuntime,
} from '../support/testRuntime';

const getLocationAccess = ({ store }) => selectLocationAccess(store.getState());

async function startWithSignal(signal) {
  const runtime = await createTestRuntime();
  runtime.location.signal.setValue(signal);
  await runtime.recorder.startRecording();
  return runtime;
}

describe('without a first fix', () => {
  test('the signal is reported lost after 30 s', async () => {
    const runtime = await startWithSignal('lost');

    await driveSeconds(runtime, 30);
    expect(getLiveTrip(runtime).signal).toBe('waiting');

    await driveSeconds(runtime, 1);
    expect(getLiveTrip(runtime)).toMatchObject({ signal: 'lost', elapsedS: 0 });
  });

  test('the trip begins when one arrives', async () => {
    const runtime = await startWithSignal('lost');
    await driveSeconds(runtime, 100);

    runtime.location.signal.setValue('good');
    await driveSeconds(runtime, 10);

    expect(getLiveTrip(runtime)).toMatchObject({
      signal: 'good',
      totals: { distanceM: 250, durationS: 10 },
    });
    expect(getHeldResources(runtime)).toEqual(ALL_RESOURCES);
  });

  test('Stop saves a readable, empty trip', async () => {
    const runtime = await startWithSignal('lost');

    const trip = await finishTrip(runtime);

    const relaunched = await relaunchRuntime(runtime);
    expect(getFinishedTrips(relaunched)).toEqual([trip]);
    expect(await relaunched.loadPoints(trip.id)).toEqual([]);
  });
});

describe('with location switched off', () => {
  test('Start reports the switch', async () => {
    const runtime = await startWithSignal('switchedOff');

    expect(getLocationAccess(runtime)).toBe('switchedOff');
  });

  test('a trip in progress reports the switch within 30 s', async () => {
    const runtime = await createRecordingRuntime({ durationS: 10 });

    runtime.location.signal.setValue('switchedOff');
    await driveSeconds(runtime, 30);

    expect(getLocationAccess(runtime)).toBe('switchedOff');
  });

  test('recording continues on one watch once it is back on', async () => {
    const runtime = await createRecordingRuntime({ durationS: 10 });
    runtime.location.signal.setValue('switchedOff');
    await driveSeconds(runtime, 60);

    runtime.location.signal.setValue('good');
    await driveSeconds(runtime, 30);

    expect(getLocationAccess(runtime)).toBe('granted');
    expect(getLiveTrip(runtime).totals.distanceM).toBeCloseTo(2500, 0);
    expect(getHeldResources(runtime)).toEqual(ALL_RESOURCES);
  });

  test('the report ends once it is back on, even without a fix', async () => {
    const runtime = await startWithSignal('switchedOff');

    runtime.location.signal.setValue('lost');
    await advanceClock(runtime, 10);

    expect(getLocationAccess(runtime)).toBe('granted');
  });
});

describe('late fixes', () => {
  async function deliverBurst(durationS) {
    const runtime = await startWithSignal('delayed');
    await driveSeconds(runtime, durationS);
    runtime.location.signal.setValue('good');
    await flushPromises();
    return runtime;
  }

  test('in a burst give the totals of punctual fixes', async () => {
    const { totals } = getLiveTrip(await deliverBurst(100));

    expect(totals).toMatchObject({
      distanceM: 2500,
      durationS: 100,
      gapDistanceM: 0,
    });
    expect(totals.energyWh).toBeCloseTo(346.1, 1);
  });

  test('in a burst are stored without waiting for a tick', async () => {
    const runtime = await relaunchRuntime(await deliverBurst(700));

    expect(getLiveTrip(runtime).totals.durationS).toBeGreaterThanOrEqual(695);
  });

  test('from before Start are dropped', async () => {
    const runtime = await startWithSignal('good');

    runtime.location.emitFix(
      buildFix({ northM: -1000, timestampMillis: NOW_MILLIS - 60000 }),
    );
    await driveSeconds(runtime, 10);

    expect(getLiveTrip(runtime).totals.distanceM).toBe(250);
  });

  test('from before Resume are dropped', async () => {
    const runtime = await createRecordingRuntime({ durationS: 10 });
    await runtime.recorder.pauseRecording();
    runtime.location.signal.setValue('delayed');
    await driveSeconds(runtime, 5);

    await runtime.recorder.resumeRecording();
    runtime.location.signal.setValue('good');
    await driveSeconds(runtime, 10);

    expect(getLiveTrip(runtime).totals.distanceM).toBe(500);
  });
});

test.each(['weak', 'lost'])(
  'a %s signal hides the reading while the elapsed time runs on',
  async signal => {
    const runtime = await createRecordingRuntime({ durationS: 10 });

    runtime.location.signal.setValue(signal);
    await driveSeconds(runtime, 20);

    expect(getLiveTrip(runtime)).toMatchObject({
      signal,
      reading: null,
      elapsedS: 30,
    });
  },
);

test('a silent watch is not replaced in the background', async () => {
  const runtime = await createRecordingRuntime({ durationS: 10 });
  const watchFixes = jest.spyOn(runtime.location, 'watchFixes');

  runtime.services.appLifecycle.setForeground(false);
  await advanceClock(runtime, 120);

  expect(watchFixes).not.toHaveBeenCalled();
});

test('a tick that stalls with the screen off changes no figure', async () => {
  const runtime = await startWithSignal('good');

  runtime.services.appLifecycle.setForeground(false);
  runtime.services.backgroundTimer.isStalled.setValue(true);
  await driveSeconds(runtime, 100);

  const { elapsedS, totals } = getLiveTrip(runtime);
  expect(elapsedS).toBe(100);
  expect(totals.distanceM).toBe(2500);
  expect(totals.energyWh).toBeCloseTo(346.1, 1);
});
