export function createEmitter() {
  const listeners = new Set();
  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    emitEvent: event => [...listeners].forEach(listener => listener(event)),
    countListeners: () => listeners.size,
  };
}

/** A value that React can follow with `useSyncExternalStore`. */
export function createObservable(initialValue) {
  const emitter = createEmitter();
  let value = initialValue;
  return {
    subscribe: emitter.subscribe,
    getValue: () => value,
    setValue(nextValue) {
      value = nextValue;
      emitter.emitEvent(value);
    },
  };
}

/** Publishes `{ ...request, answerRequest }` in `observable` and waits for the answer. */
export function awaitAnswer(observable, request) {
  return new Promise(resolve => {
    observable.setValue({
      ...request,
      answerRequest(answer) {
        observable.setValue(null);
        resolve(answer);
      },
    });
  });
}
