import { useDispatch, useSelector } from 'react-redux';
import { useFormatter } from '../../hooks/useFormatter';
import { liveTripChanged } from '../../store/slices/liveTripSlice';
import {
  requestLocationAccess,
  selectLocationAccess,
} from '../../store/slices/locationAccessSlice';
import { NoticeBanner } from '../common/NoticeBanner';

/** Explains the most serious problem of the trip in progress, if it has one. */
export function LiveTripBanner({
  liveTrip: { totals, signal, pauseReason, isNotificationHidden },
}) {
  const dispatch = useDispatch();
  const access = useSelector(selectLocationAccess);
  const { formatDistance } = useFormatter();

  if (access === 'switchedOff') {
    return (
      <NoticeBanner
        icon="map-marker-off-outline"
        title="Location is switched off."
        message="The trip needs it."
        action={{
          label: 'Switch on',
          onPress: () => dispatch(requestLocationAccess()),
        }}
      />
    );
  }
  if (access !== 'granted') {
    return (
      <NoticeBanner
        icon="map-marker-off-outline"
        title={
          access === 'approximate'
            ? 'Precise location was turned off.'
            : 'Location permission was turned off.'
        }
        message={`Your ${formatDistance(totals.distanceM).text} are saved. Allow it to go on.`}
      />
    );
  }
  if (pauseReason) {
    return null;
  }
  if (signal === 'lost') {
    return (
      <NoticeBanner
        icon="crosshairs-question"
        title="No GPS signal."
        message="Give the phone a view of the sky. Recording carries on by itself."
      />
    );
  }
  return (
    isNotificationHidden && (
      <NoticeBanner
        tone="primary"
        icon="bell-off-outline"
        title="Notifications are off."
        message="The trip still records with the screen off."
        action={{
          label: 'OK',
          onPress: () =>
            dispatch(liveTripChanged({ isNotificationHidden: false })),
        }}
      />
    )
  );
}
