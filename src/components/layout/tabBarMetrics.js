import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSelector } from 'react-redux';
import { selectHasLiveTrip } from '../../store/slices/liveTripSlice';

export const TAB_ROW_HEIGHT = 62;
export const TAB_CIRCLE_RISE = 18;
export const LIVE_TRIP_BAR_HEIGHT = 60;

/** The height that the floating tab bar covers, "Return to trip" included. */
export function useTabBarHeight() {
  const hasLiveTrip = useSelector(selectHasLiveTrip);
  const liveTripHeight = hasLiveTrip
    ? LIVE_TRIP_BAR_HEIGHT + TAB_CIRCLE_RISE
    : 0;
  return TAB_ROW_HEIGHT + useSafeAreaInsets().bottom + liveTripHeight;
}
