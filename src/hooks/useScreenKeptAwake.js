import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useIsForeground } from './useIsForeground';
import { useServices } from './useRuntime';

/** The flag belongs to the current Android activity, so it is set again on each return. */
export function useScreenKeptAwake() {
  const { screenWakeLock } = useServices();
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();

  useEffect(() => {
    if (!isFocused || !isForeground) {
      return undefined;
    }
    screenWakeLock.setScreenKeptAwake(true);
    return () => screenWakeLock.setScreenKeptAwake(false);
  }, [isFocused, isForeground, screenWakeLock]);
}
