import dayjs from 'dayjs';
import { useSelector } from 'react-redux';
import { Card } from '../../components/common/Card';
import { Figure, FigureRow } from '../../components/common/Figure';
import { CardTitle } from '../../components/common/SectionTitle';
import { Skeleton } from '../../components/common/Skeleton';
import { Tag, TagRow } from '../../components/common/Tag';
import { Caption } from '../../components/common/Typography';
import { DeletedItemScreen } from '../../components/layout/DeletedItemScreen';
import { Screen } from '../../components/layout/Screen';
import { ScrollBody } from '../../components/layout/ScreenBody';
import { TopBar } from '../../components/layout/TopBar';
import { CurrentCarRow } from '../../components/suitability/CurrentCarRow';
import { DailyLevelsCard } from '../../components/suitability/DailyLevelsCard';
import {
  describeVerdict,
  describeWeather,
} from '../../components/suitability/suitabilityLabels';
import { YearlySavingsCard } from '../../components/suitability/YearlySavingsCard';
import { UseVehicleButton } from '../../components/vehicles/UseVehicleButton';
import { VehicleHero } from '../../components/vehicles/VehicleHero';
import { useFormatter } from '../../hooks/useFormatter';
import { useSuitability } from '../../hooks/useSuitability';
import { CLIMATE_PRESETS } from '../../simulation/climateLoad';
import { assessDays } from '../../simulation/suitability';
import { selectVehicleById } from '../../store/slices/customVehiclesSlice';

function HardestDayCard({ day }) {
  const formatter = useFormatter();
  return (
    <Card>
      <CardTitle
        title="Hardest day"
        subtitle={dayjs(day.dayKey).format('dddd D MMMM YYYY')}
      />
      <FigureRow>
        <Figure
          label="Distance"
          quantity={formatter.formatDistance(day.distanceM)}
        />
        <Figure
          label="Energy"
          quantity={formatter.formatEnergy(day.energyWh)}
        />
        <Figure
          label="Battery used"
          quantity={formatter.formatPercent(day.usedPct)}
        />
      </FigureRow>
    </Card>
  );
}

export function VehicleSuitabilityScreen({ route }) {
  const { vehicleId, period, weather } = route.params;
  const formatter = useFormatter();
  const vehicle = useSelector(state => selectVehicleById(state, vehicleId));
  const { result } = useSuitability({ period, weather });
  const assessment = result?.assessments.find(
    candidate => candidate.vehicle.id === vehicleId,
  );

  // A custom vehicle can be deleted from the other tab while this screen stays mounted.
  if (!vehicle) {
    return <DeletedItemScreen title="This vehicle was deleted" />;
  }

  const hero = (
    <VehicleHero
      vehicle={vehicle}
      caption={describeWeather(CLIMATE_PRESETS[weather], formatter)}
    >
      {assessment && (
        <TagRow>
          <Tag {...describeVerdict(assessment, formatter)} />
          <Caption>
            Based on {formatter.formatCount(result.dayCount, 'driving day')}
          </Caption>
        </TagRow>
      )}
    </VehicleHero>
  );

  return (
    <Screen
      hasHero
      topBar={<TopBar title="Your driving days" />}
      footer={<UseVehicleButton vehicle={vehicle} />}
    >
      <ScrollBody hero={hero}>
        {assessment?.hardestDay ? (
          <>
            <DailyLevelsCard
              days={assessDays(result.drivingDays, vehicle, result)}
              assessment={assessment}
              reservePct={result.reservePct}
            />
            <HardestDayCard day={assessment.hardestDay} />
            <YearlySavingsCard assessment={assessment} />
            <CurrentCarRow />
          </>
        ) : (
          <Skeleton label="Loading your days" height={200} />
        )}
      </ScrollBody>
    </Screen>
  );
}
