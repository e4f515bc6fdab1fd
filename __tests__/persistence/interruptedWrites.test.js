import fc from 'fast-check';
import { createMemoryBackend } from '../../dev/fakes/fakeKeyValueStorage';
import {
  deleteTrip,
  listTripsInHistory,
  purgeDeletedTrips,
} from '../../src/store/tripThunks';
import {
  countUnreadableTrips,
  driveSeconds,
  getFinishedTrips,
  getLaunchStatus,
  getLiveTrip,
  listTripKeys,
  recordTrip,
  replayTotals,
} from '../support/runtimeDriver';
import {
  createTestRuntime,
  flushPromises,
  launchRuntime,
} from '../support/testRuntime';

const PROPERTY_OPTIONS = { seed: 20270108, numRuns: 15 };
const MAX_LOST_S = 5;

const tripPlanArbitrary = fc.record({
  // A chunk holds 300 points, so a leg adds up to two chunks.
  legDurationsS: fc.array(fc.integer({ min: 1, max: 400 }), {
    minLength: 1,
    maxLength: 2,
  }),
  endCommand: fc.constantFrom(
    'stopRecording',
    'stopRecording',
    'discardRecording',
  ),
  deletedIndex: fc.nat(),
  isUndone: fc.boolean(),
});

/**
 * Applies a batch one key at a time, in the order that the iterator `randomIndexes`
 * selects, and appends a copy of the storage to `storageStates` after each key.
 */
function createNonAtomicBackend(entries, storageStates, randomIndexes) {
  function applyEach(items, applyItem) {
    const remainingItems = [...items];
    while (remainingItems.length > 0) {
      const index = randomIndexes.next().value % remainingItems.length;
      applyItem(remainingItems.splice(index, 1)[0]);
      storageStates.push(new Map(entries));
    }
  }
  return {
    ...createMemoryBackend(entries),
    setValues: async pairs =>
      applyEach(pairs, ([key, text]) => entries.set(key, text)),
    removeValues: async keys => applyEach(keys, key => entries.delete(key)),
  };
}

/** A Map from id to trip, of History and the trip in progress. */
function getTripsById(runtime) {
  const { trip, totals } = getLiveTrip(runtime);
  const liveTrips = trip ? [{ ...trip, ...totals }] : [];
  return new Map(
    [...getFinishedTrips(runtime), ...liveTrips].map(item => [item.id, item]),
  );
}

/** Launches on `entries`, which a step left on its way from `tripsBefore` to `tripsAfter`. */
async function expectRecovery(entries, tripsBefore, tripsAfter) {
  const runtime = await launchRuntime({ entries });
  const recoveredTrips = getTripsById(runtime);

  expect(getLaunchStatus(runtime)).toBe('ready');
  expect(countUnreadableTrips(runtime)).toBe(0);
  for (const trip of recoveredTrips.values()) {
    expect([...tripsBefore.keys(), ...tripsAfter.keys()]).toContain(trip.id);
    expect(trip).toMatchObject(await replayTotals(runtime, trip));
  }
  for (const trip of tripsBefore.values()) {
    const recoveredTrip = recoveredTrips.get(trip.id);
    const isDeleted = !recoveredTrip && !tripsAfter.has(trip.id);
    if (isDeleted) {
      expect(listTripKeys(runtime, trip.id)).toEqual([]);
    } else if (trip.state === 'finished') {
      expect(recoveredTrip).toEqual(trip);
    } else {
      expect(recoveredTrip.durationS).toBeGreaterThanOrEqual(
        trip.durationS - MAX_LOST_S,
      );
    }
  }
}

/** A runtime whose `runStep(step)` checks a kill after every single write of `step`. */
async function createInterruptibleRuntime(randomIndexes) {
  const entries = new Map();
  const storageStates = [];
  const runtime = await createTestRuntime({
    entries,
    storageBackend: createNonAtomicBackend(
      entries,
      storageStates,
      randomIndexes,
    ),
  });

  async function runStep(step) {
    const tripsBefore = getTripsById(runtime);
    await step();
    await flushPromises();
    for (const storageState of storageStates.splice(0)) {
      await expectRecovery(storageState, tripsBefore, getTripsById(runtime));
    }
  }

  return { ...runtime, runStep };
}

async function recordPlannedTrip(runtime, { legDurationsS, endCommand }) {
  const { recorder, runStep } = runtime;
  const [firstDurationS, ...laterDurationsS] = legDurationsS;
  await runStep(recorder.startRecording);
  await runStep(() => driveSeconds(runtime, firstDurationS));
  for (const durationS of laterDurationsS) {
    await runStep(recorder.pauseRecording);
    await runStep(recorder.resumeRecording);
    await runStep(() => driveSeconds(runtime, durationS));
  }
  await runStep(recorder[endCommand]);
}

async function deletePlannedTrip(runtime, { deletedIndex, isUndone }) {
  const { store, runStep } = runtime;
  const trips = getFinishedTrips(runtime);
  if (trips.length < 2) {
    return;
  }
  const trip = trips[deletedIndex % trips.length];
  await runStep(() => store.dispatch(deleteTrip(trip.id)));
  if (isUndone) {
    await runStep(() => store.dispatch(listTripsInHistory([trip])));
  }
  await runStep(() => store.dispatch(purgeDeletedTrips([trip.id])));
}

test('a kill between any two writes of recording, stopping and deleting loses no other trip', () =>
  fc.assert(
    fc.asyncProperty(
      fc.array(tripPlanArbitrary, { minLength: 3, maxLength: 4 }),
      fc.infiniteStream(fc.nat()),
      async (tripPlans, randomIndexes) => {
        const runtime = await createInterruptibleRuntime(randomIndexes);
        for (const tripPlan of tripPlans) {
          await recordPlannedTrip(runtime, tripPlan);
          await deletePlannedTrip(runtime, tripPlan);
        }
        await runtime.runStep(runtime.deleteStoredData);
      },
    ),
    PROPERTY_OPTIONS,
  ));

test('a kill between any two retried writes of a whole sequence loses no other trip', () =>
  fc.assert(
    fc.asyncProperty(
      fc.integer({ min: 1, max: 1000 }),
      fc.infiniteStream(fc.nat()),
      async (durationS, randomIndexes) => {
        const runtime = await createInterruptibleRuntime(randomIndexes);
        const { store, runStep } = runtime;
        const { failure } = runtime.services.keyValueStorage;
        await runStep(() => recordTrip(runtime, 20));
        await runStep(() => recordTrip(runtime, 30));
        const [deletedTrip] = getFinishedTrips(runtime);

        await runStep(async () => {
          failure.setValue('writes');
          await recordTrip(runtime, durationS);
          store.dispatch(deleteTrip(deletedTrip.id));
          await store.dispatch(purgeDeletedTrips([deletedTrip.id]));
          failure.setValue('none');
          await runtime.flushWrites();
        });
      },
    ),
    PROPERTY_OPTIONS,
  ));
