import { useState } from 'react';
import { useToast } from '../components/common/Toast';
import { useRuntime } from './useRuntime';

const START_FAILURE_MESSAGE = "Couldn't start recording. Please try again.";

/** The recorder's commands with haptic feedback, and a toast when recording cannot start. */
export function useRecorderControls() {
  const { recorder, services } = useRuntime();
  const showToast = useToast();
  const [isStarting, setIsStarting] = useState(false);

  function runCommand(command, feedback = 'impact') {
    services.haptics.triggerFeedback(feedback);
    return command();
  }

  /** Resolves to true when the trip is being recorded. */
  async function runStartCommand(command) {
    setIsStarting(true);
    try {
      return await runCommand(command);
    } catch {
      showToast({ message: START_FAILURE_MESSAGE });
      return false;
    } finally {
      setIsStarting(false);
    }
  }

  return {
    isStarting,
    startTrip: () => runStartCommand(recorder.startRecording),
    resumeTrip: () => runStartCommand(recorder.resumeRecording),
    pauseTrip: () => runCommand(recorder.pauseRecording),
    stopTrip: () => runCommand(recorder.stopRecording, 'success'),
    discardTrip: () => runCommand(recorder.discardRecording, 'warning'),
  };
}
