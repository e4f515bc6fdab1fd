import { splitIntoBatches } from '../utils/collections';
import { isTrip, isTripIndex } from './recordValidation';
import { getTripKey, parseTripId, TRIP_INDEX_KEY } from './storageKeys';
import { parseStoredText, readStoredValue } from './storedValue';
import { WRITE_STAGES } from './writeQueue';

const TRIPS_PER_READ = 250;

function excludeIds(ids, excludedIds) {
  const excludedIdSet = new Set(excludedIds);
  return ids.filter(id => !excludedIdSet.has(id));
}

/** The index of the records `tripIds`, of which `trips` are the readable ones. */
function deriveIndex(tripIds, trips) {
  const [activeTrip] = trips
    .filter(({ state }) => state === 'recording' || state === 'paused')
    .sort((a, b) => Date.parse(b.startedAt) - Date.parse(a.startedAt));
  const activeId = activeTrip?.id ?? null;
  const deletedIds = trips
    .filter(({ state }) => state === 'discarded')
    .map(({ id }) => id);
  return {
    activeId,
    finishedIds: excludeIds(tripIds, [activeId, ...deletedIds]),
    deletedIds,
  };
}

/** Stores trip records and the index that names them. */
export function createTripRepository(writeQueue) {
  // Null until loaded, so that a failed read can never be overwritten.
  let index = null;

  function writeIndex() {
    writeQueue.writeValue(TRIP_INDEX_KEY, index, WRITE_STAGES.index);
  }

  function updateIndex(changes) {
    index = { ...index, ...changes };
    writeIndex();
  }

  /** Returns the readable trips. A corrupt record stays in storage as it is. */
  async function loadTrips(tripIds) {
    const trips = [];
    for (const batchIds of splitIntoBatches(tripIds, TRIPS_PER_READ)) {
      const texts = await writeQueue.readTexts(batchIds.map(getTripKey));
      trips.push(
        ...texts.map(text => parseStoredText(text, isTrip)).filter(Boolean),
      );
    }
    return trips;
  }

  async function rebuildIndex() {
    const tripIds = (await writeQueue.listKeys())
      .filter(key => key === getTripKey(parseTripId(key)))
      .map(parseTripId);
    index = deriveIndex(tripIds, await loadTrips(tripIds));
    if (tripIds.length > 0) {
      writeIndex();
    }
  }

  /** A missing index is rebuilt from the records, of which a first run has none. */
  async function loadIndex() {
    const storedIndex = await readStoredValue(
      writeQueue,
      TRIP_INDEX_KEY,
      isTripIndex,
    );
    if (storedIndex) {
      index = storedIndex;
    } else {
      await rebuildIndex();
    }
    return index;
  }

  function getFinishedIds() {
    return index.finishedIds;
  }

  function getDeletedIds() {
    return index.deletedIds;
  }

  function saveTrip(trip) {
    writeQueue.writeValue(getTripKey(trip.id), trip, WRITE_STAGES.record);
  }

  function markActive(tripId) {
    updateIndex({ activeId: tripId });
  }

  function moveIds(tripIds, listName) {
    const lists = {
      finishedIds: excludeIds(index.finishedIds, tripIds),
      deletedIds: excludeIds(index.deletedIds, tripIds),
    };
    updateIndex({
      ...lists,
      [listName]: [...lists[listName], ...tripIds],
      activeId: tripIds.includes(index.activeId) ? null : index.activeId,
    });
  }

  function markFinished(tripIds) {
    moveIds(tripIds, 'finishedIds');
  }

  /** Hides the trip. Its data stays, for Undo, until `purgeTrips`. */
  function markDeleted(tripId) {
    moveIds([tripId], 'deletedIds');
  }

  /** Replaces the index with one that names only `storedIds`, as deleted. */
  function markAllDeleted(storedIds) {
    updateIndex({ activeId: null, finishedIds: [], deletedIds: storedIds });
  }

  /**
   * Removes the records and points of those `tripIds` that are marked deleted.
   * The mark outlives the data, so an interrupted purge resumes at the next launch.
   */
  async function purgeTrips(tripIds) {
    if (tripIds.length === 0) {
      return;
    }
    const keys = await writeQueue.listKeys();
    // The marks are read after the await, during which Undo may remove one.
    const deletedIds = new Set(index.deletedIds);
    const purgedIds = new Set(tripIds.filter(id => deletedIds.has(id)));
    keys
      .filter(key => purgedIds.has(parseTripId(key)))
      .forEach(writeQueue.removeValue);
    if (purgedIds.size > 0 && (await writeQueue.flushWrites())) {
      updateIndex({ deletedIds: excludeIds(index.deletedIds, purgedIds) });
    }
  }

  return {
    loadIndex,
    loadTrips,
    getFinishedIds,
    getDeletedIds,
    saveTrip,
    markActive,
    markFinished,
    markDeleted,
    markAllDeleted,
    purgeTrips,
  };
}
