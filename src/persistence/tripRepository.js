import { splitIntoBatches } from '../utils/collections';
import { isTrip, isTripIndex } from './recordValidation';
import { getTripKey, parseTripId, TRIP_INDEX_KEY } from './storageKeys';
import { parseStoredText, readStoredValue } from './storedValue';
import { WRITE_STAGES } from './writeQueue';

const TRIPS_PER_READ = 250;
export const EMPTY_TRIP_INDEX = {
  activeId: null,
  finishedIds: [],
  deletedIds: [],
};

function excludeIds(ids, excludedIds) {
  return ids.filter(id => !excludedIds.includes(id));
}

/** Stores trip records and the index that names them. */
export function createTripRepository(writeQueue) {
  // Null until loaded, so that a failed read can never be overwritten.
  let index = null;

  function updateIndex(changes) {
    index = { ...index, ...changes };
    writeQueue.writeValue(TRIP_INDEX_KEY, index, WRITE_STAGES.index);
  }

  async function loadIndex() {
    index =
      (await readStoredValue(writeQueue, TRIP_INDEX_KEY, isTripIndex)) ??
      EMPTY_TRIP_INDEX;
    return index;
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

  function getFinishedIds() {
    return index.finishedIds;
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

  /**
   * Removes the records and points of those `tripIds` that are marked deleted.
   * The mark outlives the data, so an interrupted purge resumes at the next launch.
   */
  async function purgeTrips(tripIds) {
    const purgedIds = tripIds.filter(id => index.deletedIds.includes(id));
    if (purgedIds.length === 0) {
      return;
    }
    const keys = await writeQueue.listKeys();
    keys
      .filter(key => purgedIds.includes(parseTripId(key)))
      .forEach(writeQueue.removeValue);
    if (await writeQueue.flushWrites()) {
      updateIndex({ deletedIds: excludeIds(index.deletedIds, purgedIds) });
    }
  }

  return {
    loadIndex,
    loadTrips,
    getFinishedIds,
    saveTrip,
    markActive,
    markFinished,
    markDeleted,
    purgeTrips,
  };
}
