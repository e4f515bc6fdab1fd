import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { useTodayKey } from '../../hooks/useTodayKey';
import { selectTrips } from '../../store/slices/tripsSlice';
import { getTripDayKey } from '../../trips/tripTime';
import { formatRelativeDay } from '../../utils/timeText';
import { ActionButton } from '../common/ActionButton';
import { Card } from '../common/Card';
import { SpacedRow } from '../common/Row';
import { CardTitle } from '../common/SectionTitle';
import { TripSummary } from '../history/TripSummary';

export function LastTripSection() {
  const navigation = useNavigation();
  const trip = useSelector(state => selectTrips(state)[0]);
  const todayKey = useTodayKey();
  if (!trip) {
    return null;
  }
  return (
    <>
      <SpacedRow style={styles.heading}>
        <CardTitle title="Last trip" />
        <ActionButton
          isCompact
          variant="text"
          label="See all"
          onPress={() => navigation.navigate('HistoryTab')}
        />
      </SpacedRow>
      <Card
        style={styles.card}
        onPress={() => navigation.navigate('TripResult', { tripId: trip.id })}
      >
        <TripSummary
          trip={trip}
          timeText={formatRelativeDay(getTripDayKey(trip), todayKey)}
        />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  heading: { marginVertical: -10, marginRight: -14 },
  card: { padding: 0 },
});
