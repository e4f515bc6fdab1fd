import { createEmitter } from './emitter';

/** Time that moves only on request. The fake timer and the fake GPS follow it. */
export function createFakeClock(startMillis) {
  const secondEmitter = createEmitter();
  let nowMillis = startMillis;

  return {
    getNowMillis: () => nowMillis,
    subscribeToSeconds: secondEmitter.subscribe,
    /** Changes the clock as a user would: no time passes. */
    setNowMillis(timestampMillis) {
      nowMillis = timestampMillis;
    },
    advanceSeconds(durationS) {
      for (let elapsedS = 0; elapsedS < durationS; elapsedS += 1) {
        nowMillis += 1000;
        secondEmitter.emitEvent();
      }
    },
  };
}
