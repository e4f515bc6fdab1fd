import dayjs from 'dayjs';
import { useFormatter } from '../../hooks/useFormatter';
import { findHardestDay } from '../../simulation/suitability';
import { splitIntoBatches } from '../../utils/collections';
import { BarChart } from '../charts/BarChart';
import { computeAxisTicks } from '../charts/chartGeometry';
import { LegendItem } from '../charts/LegendItem';
import { Card } from '../common/Card';
import { SpacedRow } from '../common/Row';
import { CardTitle } from '../common/SectionTitle';
import { STATUS_COLORS } from './suitabilityLabels';

const MAX_BAR_COUNT = 45;
const MAX_LABEL_COUNT = 4;

export function DailyLevelsCard({
  days,
  assessment: { hardestDay, tightDayCount, chargingStopDayCount },
  reservePct,
}) {
  const { formatPercent } = useFormatter();
  const daysPerBar = Math.ceil(days.length / MAX_BAR_COUNT);
  const shownDays = splitIntoBatches(days, daysPerBar).map(findHardestDay);
  const labelStride = Math.ceil(shownDays.length / MAX_LABEL_COUNT);
  const groups = shownDays.map((day, index) => ({
    label: index % labelStride === 0 && dayjs(day.dayKey).format('D MMM'),
    bars: [
      {
        value: day.lowestLevelPct,
        color: STATUS_COLORS[day.status],
      },
    ],
  }));
  const legendLabels = {
    covered: `${days.length - tightDayCount - chargingStopDayCount} covered`,
    tight: `${tightDayCount} tight`,
    chargingStop: `${chargingStopDayCount} with a stop`,
  };
  const barText =
    daysPerBar === 1
      ? 'One bar a driving day'
      : `Each bar is the lowest of ${daysPerBar} driving days`;

  return (
    <Card>
      <CardTitle
        title="Lowest battery level"
        subtitle={`${barText}. The line is your ${formatPercent(reservePct).text} reserve.`}
      />
      <BarChart
        description={`Lowest battery level by day: ${Object.values(legendLabels).join(', ')}`}
        groups={groups}
        yTicks={computeAxisTicks([0, 100, hardestDay.lowestLevelPct], 100)}
        formatYLabel={value => formatPercent(value).text}
        threshold={reservePct}
      />
      <SpacedRow>
        {Object.entries(legendLabels).map(([status, label]) => (
          <LegendItem
            key={status}
            color={STATUS_COLORS[status]}
            label={label}
          />
        ))}
      </SpacedRow>
    </Card>
  );
}
