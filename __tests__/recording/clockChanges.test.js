import { getTripKey } from '../../src/persistence/storageKeys';
import { getTripDayKey } from '../../src/trips/tripTime';
import {
  advanceClock,
  createRecordingRuntime,
  createSavedRecording,
  driveSeconds,
  finishTrip,
  getLiveTrip,
  replayTotals,
} from '../support/runtimeDriver';
import { relaunchRuntime } from '../support/testRuntime';

const HOUR_MILLIS = 60 * 60 * 1000;

// After a change backwards, the fix filter drops 9 fixes before it starts a segment.
describe.each([
  { direction: 'forward', offsetMillis: HOUR_MILLIS, expectedDurationS: 200 },
  { direction: 'back', offsetMillis: -HOUR_MILLIS, expectedDurationS: 191 },
])(
  'with the clock set $direction an hour mid-trip',
  ({ offsetMillis, expectedDurationS }) => {
    async function changeClockMidTrip() {
      const runtime = await createRecordingRuntime({ durationS: 100 });
      const { clock } = runtime.services;
      clock.setNowMillis(clock.getNowMillis() + offsetMillis);
      await driveSeconds(runtime, 100);
      return runtime;
    }

    test('the hour is not counted, live or replayed', async () => {
      const runtime = await changeClockMidTrip();

      expect(getLiveTrip(runtime).elapsedS).toBe(expectedDurationS);
      const trip = await finishTrip(runtime);
      expect(trip.distanceM).toBe(25 * expectedDurationS);
      expect(trip).toMatchObject(await replayTotals(runtime, trip));
    });

    test('the trip ends after it starts', async () => {
      const trip = await finishTrip(await changeClockMidTrip());

      expect(Date.parse(trip.endedAt)).toBeGreaterThan(
        Date.parse(trip.startedAt),
      );
    });

    test('the periodic save continues', async () => {
      const runtime = await changeClockMidTrip();

      await advanceClock(runtime, 5);

      const { totals } = getLiveTrip(await relaunchRuntime(runtime));
      expect(totals.durationS).toBe(expectedDurationS);
    });
  },
);

test('a trip that started in another time zone keeps its day and its timeline', async () => {
  const startedAt = '2027-01-09T00:30:00.000+13:30';
  const killed = await createSavedRecording({
    durationS: 50,
    nowMillis: Date.parse(startedAt),
  });
  // Jest cannot change the zone of its process, so the stored offset changes instead.
  const tripKey = getTripKey(getLiveTrip(killed).trip.id);
  const record = JSON.parse(killed.entries.get(tripKey));
  killed.entries.set(tripKey, JSON.stringify({ ...record, startedAt }));

  const runtime = await relaunchRuntime(killed);
  await runtime.recorder.resumeRecording();
  await driveSeconds(runtime, 50);
  const trip = await finishTrip(runtime);

  expect(getTripDayKey(trip)).toBe('2027-01-09');
  expect(trip.durationS).toBe(100);
  expect(Date.parse(trip.endedAt)).toBe(runtime.services.clock.getNowMillis());
});
