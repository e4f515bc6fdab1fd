import { movePosition } from '../../src/simulation/geodesy';
import { createObservable } from './emitter';

const WEAK_ACCURACY_M = 65;

/** A GPS receiver that behaves like Android's. */
export function createFakeLocationSource(clock) {
  /** 'good', 'weak', 'lost', 'delayed' (fixes arrive later in a burst) or 'switchedOff'. */
  const signal = createObservable('good');
  const watches = new Set();
  const undeliveredFixes = [];
  const feed = { fixes: [], nextIndex: 0, positionS: 0 };
  let cruiseFix = {
    lat: 48,
    lon: 11,
    altM: 500,
    accuracyM: 5,
    timestampMillis: null,
  };

  function deliverFixes() {
    undeliveredFixes.splice(0).forEach(fix => {
      [...watches]
        .filter(watch => watch.isRegistered)
        .forEach(watch => watch.onFix(fix));
    });
  }

  function emitFix(fix) {
    const signalName = signal.getValue();
    if (signalName === 'lost' || signalName === 'switchedOff') {
      return;
    }
    undeliveredFixes.push(
      signalName === 'weak' ? { ...fix, accuracyM: WEAK_ACCURACY_M } : fix,
    );
    if (signalName !== 'delayed') {
      deliverFixes();
    }
  }

  function watchFixes({ onFix, onRefusal }) {
    const watch = { onFix, isRegistered: signal.getValue() !== 'switchedOff' };
    watches.add(watch);
    if (!watch.isRegistered) {
      onRefusal();
    }
    return () => watches.delete(watch);
  }

  /** Plays `{ t, lat, lon, speedMs, altM, accuracyM }` records while a watch is open. */
  function playFeed(fixes, offsetS = 0) {
    feed.positionS = fixes[0].t + offsetS;
    feed.fixes = fixes.filter(fix => fix.t >= feed.positionS);
    feed.nextIndex = 0;
  }

  function isFeedPlaying() {
    return watches.size > 0 && feed.nextIndex < feed.fixes.length;
  }

  function emitDueFeedFixes() {
    if (!isFeedPlaying()) {
      return;
    }
    while (feed.fixes[feed.nextIndex]?.t <= feed.positionS) {
      const { t, ...reading } = feed.fixes[feed.nextIndex];
      emitFix({
        ...reading,
        timestampMillis: clock.getNowMillis() - (feed.positionS - t) * 1000,
      });
      feed.nextIndex += 1;
    }
    feed.positionS += 1;
  }

  /** Drives north at a constant speed, advancing the clock by `durationS`. */
  function emitCruise({ speedMs, durationS, gradePct = 0 }) {
    function emitFixAfter(distanceM) {
      cruiseFix = {
        ...cruiseFix,
        ...movePosition(cruiseFix, distanceM, 0),
        speedMs,
        altM: cruiseFix.altM + (distanceM * gradePct) / 100,
        timestampMillis: clock.getNowMillis(),
      };
      emitFix(cruiseFix);
    }
    emitFixAfter(0);
    for (let elapsedS = 0; elapsedS < durationS; elapsedS += 1) {
      clock.advanceSeconds(1);
      emitFixAfter(speedMs);
    }
  }

  signal.subscribe(deliverFixes);
  clock.subscribeToSeconds(emitDueFeedFixes);

  return {
    watchFixes,
    signal,
    emitFix,
    emitCruise,
    playFeed,
    isFeedPlaying,
    countWatches: () => watches.size,
  };
}
