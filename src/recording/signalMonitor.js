import { isFixAccurate, MAX_INTERVAL_S } from '../simulation/fixFilter';
import { MAX_STEP_DURATION_S } from '../simulation/motionStep';

const WEAK_SIGNAL_TIMEOUT_S = 5;
const FIRST_FIX_TIMEOUT_S = 30;

/** Judges the GPS signal from the arrival times of fixes since Start or Resume. */
export function createSignalMonitor(clock) {
  let lastDeliveryMillis = clock.getNowMillis();
  let lastAcceptanceMillis = null;
  let isLastFixAccurate = true;

  // The absolute value keeps timeouts working after the clock is set back.
  const getSecondsSince = timestampMillis =>
    Math.abs(clock.getNowMillis() - timestampMillis) / 1000;

  function recordFix(fix, isAccepted) {
    lastDeliveryMillis = clock.getNowMillis();
    isLastFixAccurate = isFixAccurate(fix);
    if (isAccepted) {
      lastAcceptanceMillis = lastDeliveryMillis;
    }
  }

  function getSignal() {
    const silenceS = getSecondsSince(lastDeliveryMillis);
    if (lastAcceptanceMillis === null && isLastFixAccurate) {
      return silenceS > FIRST_FIX_TIMEOUT_S ? 'lost' : 'waiting';
    }
    if (silenceS > MAX_STEP_DURATION_S) {
      return 'lost';
    }
    const isCurrent =
      isLastFixAccurate &&
      getSecondsSince(lastAcceptanceMillis) <= WEAK_SIGNAL_TIMEOUT_S;
    return isCurrent ? 'good' : 'weak';
  }

  /** Time since the last accepted fix that the next one will add to the trip. */
  function getPendingDurationS() {
    const pendingS =
      lastAcceptanceMillis === null ? 0 : getSecondsSince(lastAcceptanceMillis);
    return pendingS > MAX_INTERVAL_S ? 0 : pendingS;
  }

  return { recordFix, getSignal, getPendingDurationS };
}
