import dayjs from 'dayjs';
import { View } from 'react-native';
import { useFormatter } from '../../hooks/useFormatter';
import { BarChart } from '../charts/BarChart';
import { computeAxisTicks } from '../charts/chartGeometry';
import { LegendItem } from '../charts/LegendItem';
import { Card } from '../common/Card';
import { Figure } from '../common/Figure';
import { SpacedRow } from '../common/Row';

const MIN_AXIS_SPAN_KWH = 2;

export function WeekChartCard({ week, previousWeek }) {
  const { formatEnergy, formatNumber } = useFormatter();
  const groups = week.days.map((day, index) => ({
    label: dayjs(day.dayKey).format('dd'),
    bars: [
      { value: previousWeek.days[index].energyWh / 1000, color: 'chartMuted' },
      { value: day.energyWh / 1000, color: 'chartLine' },
    ],
  }));
  const valuesKwh = groups.flatMap(group => group.bars.map(bar => bar.value));
  const dayTexts = week.days.map(
    day =>
      `${dayjs(day.dayKey).format('dddd')} ${formatEnergy(day.energyWh).text}`,
  );

  return (
    <Card>
      <SpacedRow>
        <Figure
          variant="headline"
          label="Estimated energy"
          quantity={formatEnergy(week.totals.energyWh)}
        />
        <View>
          <LegendItem color="chartLine" label={week.title} />
          <LegendItem color="chartMuted" label={previousWeek.title} />
        </View>
      </SpacedRow>
      <BarChart
        description={`Energy by day: ${dayTexts.join(', ')}`}
        groups={groups}
        yTicks={computeAxisTicks([0, ...valuesKwh], MIN_AXIS_SPAN_KWH)}
        formatYLabel={value => `${formatNumber(value)} kWh`}
      />
    </Card>
  );
}
