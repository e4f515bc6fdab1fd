import { useFormatter } from '../../hooks/useFormatter';
import { computeAverageSpeedMs } from '../../simulation/motionTotals';
import { Card } from '../common/Card';
import { Figure, FigureRow } from '../common/Figure';

export function TripFiguresCard({ trip, result }) {
  const formatter = useFormatter();
  const consumption = formatter.formatConsumption(result.whPerKm);
  return (
    <Card>
      <FigureRow>
        <Figure label={consumption.unit} value={consumption.value} />
        <Figure
          label="Battery used"
          quantity={formatter.formatPercent(result.batteryPct)}
        />
        <Figure
          label="Recovered"
          quantity={formatter.formatEnergy(trip.regenWh)}
        />
        <Figure
          label="Full charge"
          quantity={formatter.formatRange(result.fullRangeKm)}
        />
        <Figure
          label="Average"
          quantity={formatter.formatSpeed(computeAverageSpeedMs(trip))}
        />
        <Figure label="Stops" value={formatter.formatNumber(trip.stops)} />
      </FigureRow>
    </Card>
  );
}
