import { useCallback, useEffect, useState } from 'react';
import { createTimeSlicer } from '../utils/timeSlicer';

/**
 * Runs the memoized `task({ slicer, reportProgress })` whenever it changes, and
 * aborts the previous run. `status` is 'running', 'ready' or 'failed'. `value`
 * keeps the previous result while the next one is computed.
 */
export function useAsyncTask(task) {
  const [attemptCount, setAttemptCount] = useState(0);
  const [outcome, setOutcome] = useState({});
  const [progress, setProgress] = useState(0);

  useEffect(() => {
    const abortController = new AbortController();
    const { signal } = abortController;

    function settleTask(result) {
      if (!signal.aborted) {
        setOutcome({ task, attemptCount, ...result });
      }
    }

    setProgress(0);
    const slicer = createTimeSlicer(signal);
    slicer
      .yieldThread()
      .then(() => task({ slicer, reportProgress: setProgress }))
      .then(
        value => settleTask({ status: 'ready', value }),
        error => settleTask({ status: 'failed', error }),
      );
    return () => abortController.abort();
  }, [task, attemptCount]);

  const retryTask = useCallback(() => setAttemptCount(count => count + 1), []);
  const isSettled =
    outcome.task === task && outcome.attemptCount === attemptCount;
  return {
    status: isSettled ? outcome.status : 'running',
    value: outcome.value,
    error: outcome.error,
    progress,
    retryTask,
  };
}

/** A task with no expected failure: an error goes to the app's error boundary. */
export function useAsyncComputation(task) {
  const { error, ...taskState } = useAsyncTask(task);
  if (error) {
    throw error;
  }
  return taskState;
}
