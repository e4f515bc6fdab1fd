import { useCallback } from 'react';
import { useDispatch } from 'react-redux';
import { useToast } from '../components/common/Toast';
import {
  deleteTrip,
  listTripsInHistory,
  purgeDeletedTrip,
} from '../store/tripThunks';
import { useServices } from './useRuntime';

/** Returns a function that deletes a trip and offers Undo. Its points go when the toast does. */
export function useTripDeletion() {
  const dispatch = useDispatch();
  const showToast = useToast();
  const { haptics } = useServices();

  return useCallback(
    trip => {
      dispatch(deleteTrip(trip.id));
      haptics.triggerFeedback('warning');
      showToast({
        message: 'Trip deleted.',
        action: {
          label: 'Undo',
          onPress: () => dispatch(listTripsInHistory([trip])),
        },
        onClose: () => dispatch(purgeDeletedTrip(trip.id)),
      });
    },
    [dispatch, haptics, showToast],
  );
}
