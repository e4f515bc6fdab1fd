import { createEmitter, createObservable } from './emitter';

/** Ticks once for each second of `clock`, unless stalled as on a sleeping phone. */
export function createFakeBackgroundTimer(clock) {
  const tickEmitter = createEmitter();
  const isStalled = createObservable(false);

  clock.subscribeToSeconds(() => {
    if (!isStalled.getValue()) {
      tickEmitter.emitEvent();
    }
  });

  return {
    startInterval: tickEmitter.subscribe,
    countIntervals: tickEmitter.countListeners,
    isStalled,
  };
}
