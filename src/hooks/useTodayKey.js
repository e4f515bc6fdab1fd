import { useIsFocused } from '@react-navigation/native';
import { getDayKey } from '../trips/tripTime';
import { useIsForeground } from './useIsForeground';
import { useServices } from './useRuntime';

/** Today as YYYY-MM-DD. */
export function useTodayKey() {
  // Both hooks re-render a screen that stayed mounted overnight.
  useIsFocused();
  useIsForeground();
  return getDayKey(useServices().clock.getNowMillis());
}
