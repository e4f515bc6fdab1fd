import { useMemo, useState } from 'react';
import { useFormatter } from '../../hooks/useFormatter';
import { CLIMATE_PRESETS } from '../../simulation/climateLoad';
import { computeTripAtTemperature } from '../../simulation/weatherEffect';
import { LineChart } from '../charts/LineChart';
import { Card } from '../common/Card';
import { Figure, FigureRow } from '../common/Figure';
import { CardTitle } from '../common/SectionTitle';
import { TemperatureSlider } from '../common/TemperatureSlider';

const MIN_C = -20;
const MAX_C = 40;
const AXIS_TEMPERATURES_C = [MIN_C, 0, 20, MAX_C];

export function WeatherEffectCard({ trip }) {
  const {
    units,
    formatConsumption,
    formatNumber,
    formatRange,
    formatTemperature,
  } = useFormatter();
  const [outsideC, setOutsideC] = useState(CLIMATE_PRESETS.winter.outsideC);
  const rangesKm = useMemo(
    () =>
      Array.from(
        { length: MAX_C - MIN_C + 1 },
        (_, index) => computeTripAtTemperature(trip, MIN_C + index).fullRangeKm,
      ),
    [trip],
  );

  // A very short or downhill trip has no range to plot.
  if (rangesKm.includes(null)) {
    return null;
  }

  const { fullRangeKm, whPerKm } = computeTripAtTemperature(trip, outsideC);
  const consumption = formatConsumption(whPerKm);
  const convertToPoint = (temperatureC, rangeKm) => ({
    x: temperatureC,
    y: units.distance.convertFromBase(rangeKm),
  });

  return (
    <Card>
      <CardTitle
        title="This drive in other weather"
        subtitle={`Range in ${units.distance.label}, heating or AC as needed`}
      />
      <LineChart
        description={`Range against temperature, from ${formatRange(Math.min(...rangesKm)).text} to ${formatRange(Math.max(...rangesKm)).text}`}
        points={rangesKm.map((rangeKm, index) =>
          convertToPoint(MIN_C + index, rangeKm),
        )}
        marker={convertToPoint(outsideC, fullRangeKm)}
        minYSpan={10}
        formatYLabel={formatNumber}
        xLabels={AXIS_TEMPERATURES_C.map(temperatureC => ({
          fraction: (temperatureC - MIN_C) / (MAX_C - MIN_C),
          label: formatTemperature(temperatureC).text,
        }))}
      />
      <TemperatureSlider
        minC={MIN_C}
        maxC={MAX_C}
        valueC={outsideC}
        onChange={setOutsideC}
      />
      <FigureRow>
        <Figure label="Outside" quantity={formatTemperature(outsideC)} />
        <Figure label="Range" quantity={formatRange(fullRangeKm)} />
        <Figure label={consumption.unit} value={consumption.value} />
      </FigureRow>
    </Card>
  );
}
