const RETRY_DELAY_MILLIS = 3000;
const MAX_BATCH_SIZE = 50;

/**
 * Pending writes run in ascending stage order. A value is therefore stored
 * before the value that names it, and removed only after nothing names it.
 */
export const WRITE_STAGES = {
  data: 0,
  chunkCount: 1,
  record: 2,
  index: 3,
  removal: 4,
};

/**
 * The only writer of `storage`. It keeps the latest text for each key until the
 * write succeeds, and reports through `onFailureChange(isFailing)`.
 */
export function createWriteQueue(storage, onFailureChange) {
  const pendingWrites = new Map();
  let activeFlush = null;
  let retryTimer = null;
  let isFailing = false;

  function setFailing(nextIsFailing) {
    if (nextIsFailing !== isFailing) {
      isFailing = nextIsFailing;
      onFailureChange(isFailing);
    }
  }

  async function writeNextBatch() {
    const writes = [...pendingWrites.values()];
    const stage = writes.reduce(
      (lowest, write) => Math.min(lowest, write.stage),
      Infinity,
    );
    // A batch is not atomic on iOS, so it holds a single stage.
    const batch = writes
      .filter(write => write.stage === stage)
      .slice(0, MAX_BATCH_SIZE);
    if (stage === WRITE_STAGES.removal) {
      await storage.removeMany(batch.map(write => write.key));
    } else {
      await storage.setMany(
        Object.fromEntries(batch.map(write => [write.key, write.text])),
      );
    }
    batch
      .filter(write => pendingWrites.get(write.key) === write)
      .forEach(write => pendingWrites.delete(write.key));
  }

  async function drainWrites() {
    clearTimeout(retryTimer);
    try {
      while (pendingWrites.size > 0) {
        await writeNextBatch();
      }
      setFailing(false);
    } catch {
      setFailing(true);
      retryTimer = setTimeout(flushWrites, RETRY_DELAY_MILLIS);
    }
    activeFlush = null;
    return !isFailing;
  }

  /** Resolves to true once nothing is pending, or to false when a write fails. */
  function flushWrites() {
    // Starting in a microtask lets the caller enqueue related writes first.
    activeFlush = activeFlush ?? Promise.resolve().then(drainWrites);
    return activeFlush;
  }

  function writeValue(key, value, stage) {
    pendingWrites.set(key, { key, text: JSON.stringify(value), stage });
    flushWrites();
  }

  function removeValue(key) {
    pendingWrites.set(key, { key, text: null, stage: WRITE_STAGES.removal });
    flushWrites();
  }

  /** Returns the text (or null) of each key, pending writes included. */
  async function readTexts(keys) {
    const writes = keys.map(key => pendingWrites.get(key));
    const storedTexts = await storage.getMany(
      keys.filter(key => !pendingWrites.has(key)),
    );
    return keys.map((key, index) =>
      writes[index] ? writes[index].text : storedTexts[key],
    );
  }

  async function listKeys() {
    const pendingKeys = [...pendingWrites.keys()];
    return [...new Set([...pendingKeys, ...(await storage.getAllKeys())])];
  }

  return { writeValue, removeValue, flushWrites, readTexts, listKeys };
}
