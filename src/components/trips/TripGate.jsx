import { useRoute } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { selectTripById } from '../../store/slices/tripsSlice';
import { DeletedItemScreen } from '../layout/DeletedItemScreen';

/** Renders `children(trip)` for the route's `tripId`, or says that the trip is gone. */
export function TripGate({ children }) {
  const { tripId } = useRoute().params;
  const trip = useSelector(state => selectTripById(state, tripId));
  return trip ? (
    children(trip)
  ) : (
    <DeletedItemScreen title="This trip was deleted" />
  );
}
