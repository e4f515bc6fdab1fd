import { useCallback, useRef } from 'react';
import { useDispatch } from 'react-redux';
import { useToast } from '../components/common/Toast';
import {
  deleteTrip,
  listTripsInHistory,
  purgeDeletedTrips,
} from '../store/tripThunks';
import { useServices } from './useRuntime';

/**
 * Returns a function that deletes a trip and offers Undo. Deletions in quick
 * succession share one toast, and their points are removed when it closes.
 */
export function useTripDeletion() {
  const dispatch = useDispatch();
  const showToast = useToast();
  const { haptics } = useServices();
  const undoableTripsRef = useRef([]);

  return useCallback(
    trip => {
      const trips = [...new Set([...undoableTripsRef.current, trip])];
      undoableTripsRef.current = trips;
      dispatch(deleteTrip(trip.id));
      haptics.triggerFeedback('warning');
      showToast({
        message:
          trips.length === 1
            ? 'Trip deleted.'
            : `${trips.length} trips deleted.`,
        action: {
          label: 'Undo',
          onPress: () => dispatch(listTripsInHistory(trips)),
        },
        onClose() {
          if (undoableTripsRef.current === trips) {
            undoableTripsRef.current = [];
            dispatch(purgeDeletedTrips(trips.map(({ id }) => id)));
          }
        },
      });
    },
    [dispatch, haptics, showToast],
  );
}
