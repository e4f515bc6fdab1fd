import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { SCREEN_PADDING } from '../../config/theme';
import {
  selectHasLiveTrip,
  selectIsRecording,
} from '../../store/slices/liveTripSlice';
import { ActionButton } from '../common/ActionButton';
import { LIVE_TRIP_BAR_HEIGHT, TAB_CIRCLE_RISE } from '../layout/tabBarMetrics';

export function ReturnToTripButton(props) {
  const isRecording = useSelector(selectIsRecording);
  return (
    <ActionButton
      variant="accent"
      icon={isRecording ? 'record-circle-outline' : 'pause-circle-outline'}
      label="Return to trip"
      {...props}
    />
  );
}

/** Floats above the tab bar while a trip is in progress. */
export function LiveTripBar({ onPress }) {
  const hasLiveTrip = useSelector(selectHasLiveTrip);
  return (
    hasLiveTrip && <ReturnToTripButton style={styles.bar} onPress={onPress} />
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: LIVE_TRIP_BAR_HEIGHT,
    marginHorizontal: SCREEN_PADDING,
    marginBottom: TAB_CIRCLE_RISE,
  },
});
