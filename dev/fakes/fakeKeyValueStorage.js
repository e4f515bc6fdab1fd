import { createObservable } from './emitter';

// Android stores a larger value, but cannot read it back.
const MAX_READABLE_LENGTH = 2 * 1024 * 1024;
const SLOW_READ_MILLIS = 4000;

/** A backend over the Map `entries`, which a test keeps across relaunches. */
export function createMemoryBackend(entries = new Map()) {
  return {
    getValues: async keys => keys.map(key => entries.get(key)),
    setValues: async pairs =>
      pairs.forEach(([key, text]) => entries.set(key, text)),
    removeValues: async keys => keys.forEach(key => entries.delete(key)),
    listKeys: async () => [...entries.keys()],
  };
}

export function createFakeKeyValueStorage(backend) {
  /** 'none', 'writes', 'reads' or 'slowReads'. */
  const failure = createObservable('none');

  function throwIfFailing(operation) {
    if (failure.getValue() === operation) {
      throw new Error(`Simulated storage failure: ${operation}`);
    }
  }

  return {
    failure,
    async getMany(keys) {
      throwIfFailing('reads');
      if (failure.getValue() === 'slowReads') {
        await new Promise(resolve => setTimeout(resolve, SLOW_READ_MILLIS));
      }
      const texts = await backend.getValues(keys);
      if (texts.some(text => text?.length > MAX_READABLE_LENGTH)) {
        throw new Error(
          `Value exceeds the readable length of ${MAX_READABLE_LENGTH}`,
        );
      }
      return Object.fromEntries(
        keys.map((key, index) => [key, texts[index] ?? null]),
      );
    },
    async setMany(textsByKey) {
      throwIfFailing('writes');
      await backend.setValues(Object.entries(textsByKey));
    },
    async removeMany(keys) {
      throwIfFailing('writes');
      await backend.removeValues(keys);
    },
    async getAllKeys() {
      throwIfFailing('reads');
      return backend.listKeys();
    },
  };
}
