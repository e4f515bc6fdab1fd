import { useNavigation } from '@react-navigation/native';
import { useFormatter } from '../../hooks/useFormatter';
import { computeWhPerKm } from '../../simulation/tripResult';
import { ListRow, RowGroup } from '../common/ListRow';
import { MessageCard } from '../common/MessageCard';

function HighlightRow({ icon, label, trip }) {
  const navigation = useNavigation();
  const consumption = useFormatter().formatConsumption(computeWhPerKm(trip));
  return (
    <ListRow
      icon={icon}
      title={trip.name}
      subtitle={`${label} · ${consumption.text}`}
      onPress={() => navigation.navigate('TripResult', { tripId: trip.id })}
    />
  );
}

export function WeekHighlights({ week: { totals, bestTrip, worstTrip } }) {
  if (!bestTrip) {
    return (
      <MessageCard
        icon="calendar-blank-outline"
        title={
          totals.tripCount === 0
            ? 'No trips in this week'
            : 'Only very short trips'
        }
        message="Your most and least efficient drives appear here."
      />
    );
  }
  return (
    <RowGroup>
      <HighlightRow icon="leaf" label="Best" trip={bestTrip} />
      {worstTrip && <HighlightRow icon="fire" label="Worst" trip={worstTrip} />}
    </RowGroup>
  );
}
