import { useFormatter } from '../../hooks/useFormatter';
import { getTypicalResult } from '../../trips/typicalRange';
import { Figure, FigureRow } from '../common/Figure';
import { HeaderCard } from '../layout/HeaderSurface';
import { VehicleHero } from '../vehicles/VehicleHero';

export function DriveHero({
  conditions: { vehicle, climate, batteryStartPct },
  children,
}) {
  const formatter = useFormatter();
  const { fullRangeKm } = getTypicalResult(vehicle, climate);
  const startRangeKm =
    fullRangeKm === null ? null : (fullRangeKm * batteryStartPct) / 100;
  return (
    <VehicleHero vehicle={vehicle} caption="Simulating">
      <HeaderCard>
        <FigureRow>
          <Figure
            label="Battery"
            quantity={formatter.formatCapacity(vehicle.usableBatteryKwh)}
          />
          <Figure
            label="Start level"
            quantity={formatter.formatPercent(batteryStartPct)}
          />
          <Figure
            label="Est. range"
            quantity={formatter.formatRange(startRangeKm)}
          />
        </FigureRow>
      </HeaderCard>
      {children}
    </VehicleHero>
  );
}
