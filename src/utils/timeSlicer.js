const SLICE_DURATION_MILLIS = 25;

/**
 * Runs long loops in slices, so that the JavaScript thread keeps answering
 * touches. A loop rejects at the next slice boundary once `signal` is aborted.
 */
export function createTimeSlicer(signal) {
  let sliceEndMillis = Date.now() + SLICE_DURATION_MILLIS;

  async function yieldThread() {
    await new Promise(resolve => setTimeout(resolve, 0));
    if (signal?.aborted) {
      throw new Error('Time-sliced task was aborted');
    }
    sliceEndMillis = Date.now() + SLICE_DURATION_MILLIS;
  }

  // The inner loop is synchronous because Hermes runs async functions slowly.
  function runSlice(items, transformItem, results) {
    while (results.length < items.length && Date.now() < sliceEndMillis) {
      results.push(transformItem(items[results.length], results.length));
    }
  }

  async function mapItems(items, transformItem) {
    const results = [];
    runSlice(items, transformItem, results);
    while (results.length < items.length) {
      await yieldThread();
      runSlice(items, transformItem, results);
    }
    return results;
  }

  return { mapItems, yieldThread };
}
