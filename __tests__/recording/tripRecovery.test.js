import {
  advanceClock,
  ALL_RESOURCES,
  createRecordingRuntime,
  createSavedRecording,
  driveSeconds,
  finishTrip,
  getFinishedTrips,
  getHeldResources,
  getLiveTrip,
  NO_RESOURCES,
  replayTotals,
} from '../support/runtimeDriver';
import { NOW_MILLIS, relaunchRuntime } from '../support/testRuntime';

const DAY_MILLIS = 24 * 60 * 60 * 1000;

async function getRestoredDurationS(runtime) {
  return getLiveTrip(await relaunchRuntime(runtime)).totals.durationS;
}

test('a killed recording returns paused, holding no resource', async () => {
  const runtime = await createSavedRecording({ durationS: 100 });

  const relaunched = await relaunchRuntime(runtime);

  const { trip, totals, route } = getLiveTrip(runtime);
  expect(getLiveTrip(relaunched)).toMatchObject({
    pauseReason: 'restored',
    trip,
    totals,
    route,
  });
  expect(getHeldResources(relaunched)).toEqual(NO_RESOURCES);
  expect(getFinishedTrips(relaunched)).toEqual([]);
});

test.each([
  ['running', false],
  ['stalled', true],
])(
  'a kill at any second loses at most 5 s with the tick %s',
  async (_, isStalled) => {
    // The 30 s include the end of the first chunk of 300 points.
    const runtime = await createRecordingRuntime({ durationS: 285 });
    runtime.services.backgroundTimer.isStalled.setValue(isStalled);

    for (let durationS = 286; durationS <= 315; durationS += 1) {
      await driveSeconds(runtime, 1);
      const lostS = durationS - (await getRestoredDurationS(runtime));
      expect(lostS).toBeLessThanOrEqual(5);
    }
  },
);

test('the last fixes before a loss of signal are stored within 5 s', async () => {
  const runtime = await createRecordingRuntime({ durationS: 13 });

  await advanceClock(runtime, 5);

  expect(await getRestoredDurationS(runtime)).toBe(13);
});

test('a kill after Pause loses nothing', async () => {
  const runtime = await createRecordingRuntime({ durationS: 13 });

  await runtime.recorder.pauseRecording();

  expect(await getRestoredDurationS(runtime)).toBe(13);
});

test('a restored trip resumes with one location watch', async () => {
  const runtime = await relaunchRuntime(
    await createSavedRecording({ durationS: 100 }),
  );

  await runtime.recorder.resumeRecording();

  expect(getHeldResources(runtime)).toEqual(ALL_RESOURCES);
});

test('Start does not replace a restored trip', async () => {
  const runtime = await relaunchRuntime(
    await createSavedRecording({ durationS: 100 }),
  );

  await runtime.recorder.startRecording();

  expect(await finishTrip(runtime)).toMatchObject({ distanceM: 2500 });
});

test.each([2, 299, 300, 301, 600])(
  'a trip restored with %i points appends to them',
  async pointCount => {
    const killed = await createSavedRecording({ durationS: pointCount - 1 });
    const runtime = await relaunchRuntime(killed);

    await runtime.recorder.resumeRecording();
    await driveSeconds(runtime, 10);
    const trip = await finishTrip(runtime);

    const relaunched = await relaunchRuntime(runtime);
    expect(await relaunched.loadPoints(trip.id)).toHaveLength(pointCount + 11);
    expect(trip.durationS).toBe(pointCount - 1 + 10);
    expect(trip).toMatchObject(await replayTotals(relaunched, trip));
  },
);

test('a restored trip survives a second kill', async () => {
  const runtime = await relaunchRuntime(
    await createSavedRecording({ durationS: 400 }),
  );
  await runtime.flushWrites();

  expect(await getRestoredDurationS(runtime)).toBe(400);
});

test('a restored trip that is saved a day later ends at its last fix', async () => {
  const runtime = await relaunchRuntime(
    await createSavedRecording({ durationS: 100 }),
    { nowMillis: NOW_MILLIS + DAY_MILLIS },
  );

  const trip = await finishTrip(runtime);

  expect(Date.parse(trip.endedAt)).toBe(NOW_MILLIS + 100000);
});
