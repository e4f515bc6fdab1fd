const RESTART_INTERVAL_MILLIS = 5000;
const NO_FIX_TIMEOUT_MILLIS = 30000;

/**
 * Keeps at most one location watch, and replaces it when it has gone silent.
 * `onSwitchChange(isSwitchedOff)` reports the phone's location switch.
 */
export function createLocationWatch(
  { locationSource, appLifecycle, clock },
  { onFix, onSwitchChange },
) {
  let clearWatch = null;
  let lastEventMillis;
  let isRefused = false;
  let isReportedOff = false;

  function reportSwitchedOn() {
    if (isReportedOff) {
      isReportedOff = false;
      onSwitchChange(false);
    }
  }

  function stopWatch() {
    clearWatch?.();
    clearWatch = null;
  }

  function startWatch() {
    stopWatch();
    isRefused = false;
    lastEventMillis = clock.getNowMillis();
    clearWatch = locationSource.watchFixes({
      onFix(fix) {
        isRefused = false;
        lastEventMillis = clock.getNowMillis();
        reportSwitchedOn();
        onFix(fix);
      },
      onRefusal() {
        isRefused = true;
        isReportedOff = true;
        onSwitchChange(true);
      },
    });
  }

  /**
   * On Android a refused watch never delivers, and switching location off sends
   * no event: only a new watch reveals either. iOS may not restart a working
   * watch in the background, so a merely silent one waits for the foreground.
   */
  function restartWatchIfSilent() {
    // A watch that was not refused shows that location is on, even without a fix.
    if (!isRefused) {
      reportSwitchedOn();
    }
    const silenceMillis = Math.abs(clock.getNowMillis() - lastEventMillis);
    const isRestartDue = isRefused
      ? silenceMillis >= RESTART_INTERVAL_MILLIS
      : silenceMillis >= NO_FIX_TIMEOUT_MILLIS && appLifecycle.isForeground();
    if (clearWatch && isRestartDue) {
      startWatch();
    }
  }

  return { startWatch, stopWatch, restartWatchIfSilent };
}
