import { useNavigation } from '@react-navigation/native';
import { useCallback, useMemo, useRef } from 'react';
import { StyleSheet } from 'react-native';
import { useTodayKey } from '../../hooks/useTodayKey';
import { useTripDeletion } from '../../hooks/useTripDeletion';
import { getTripDayKey } from '../../trips/tripTime';
import { groupItems } from '../../utils/collections';
import { formatRelativeDay } from '../../utils/timeText';
import { Caption } from '../common/Typography';
import { ListBody } from '../layout/ScreenBody';
import { SwipeableTripRow } from './SwipeableTripRow';

const getRowKey = row => row.dayKey ?? row.id;
const getRowType = row => (row.dayKey ? 'day' : 'trip');

/** Trips under a heading for each day. Takes `hero` and `children` as ListBody does. */
export function TripList({ trips, ...bodyProps }) {
  const navigation = useNavigation();
  const todayKey = useTodayKey();
  const deleteTripWithUndo = useTripDeletion();
  const rows = useMemo(
    () =>
      [...groupItems(trips, getTripDayKey)].flatMap(([dayKey, dayTrips]) => [
        { dayKey },
        ...dayTrips,
      ]),
    [trips],
  );

  const swipedRowRef = useRef(null);
  const closeOtherRow = useCallback(swipedRow => {
    if (swipedRowRef.current !== swipedRow) {
      swipedRowRef.current?.close();
    }
    swipedRowRef.current = swipedRow;
  }, []);

  const openTrip = useCallback(
    trip => navigation.navigate('TripResult', { tripId: trip.id }),
    [navigation],
  );
  const renderRow = useCallback(
    row =>
      row.dayKey ? (
        <Caption role="heading" variant="captionStrong" style={styles.day}>
          {formatRelativeDay(row.dayKey, todayKey)}
        </Caption>
      ) : (
        <SwipeableTripRow
          trip={row}
          onOpen={openTrip}
          onSwipe={closeOtherRow}
          onDelete={deleteTripWithUndo}
        />
      ),
    [closeOtherRow, deleteTripWithUndo, openTrip, todayKey],
  );

  return (
    <ListBody
      data={rows}
      renderRow={renderRow}
      keyExtractor={getRowKey}
      getItemType={getRowType}
      {...bodyProps}
    />
  );
}

const styles = StyleSheet.create({ day: { marginTop: 6 } });
