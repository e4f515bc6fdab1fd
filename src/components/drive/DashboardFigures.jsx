import { StyleSheet } from 'react-native';
import { useFormatter } from '../../hooks/useFormatter';
import { computeAverageSpeedMs } from '../../simulation/motionTotals';
import {
  computeBatteryResult,
  hasNetRecovery,
} from '../../simulation/tripResult';
import { formatStopwatch } from '../../utils/timeText';
import { Card } from '../common/Card';
import { Figure, FigureRow, QuantityText } from '../common/Figure';
import { LevelBar } from '../common/LevelBar';
import { SpacedRow } from '../common/Row';
import { Tag } from '../common/Tag';
import { Caption } from '../common/Typography';

const LOW_BATTERY_PCT = 15;

function BatteryCard({ result }) {
  const formatter = useFormatter();
  const level = formatter.formatPercent(result.batteryLevelPct, 1);
  return (
    <Card style={styles.card}>
      <SpacedRow>
        <QuantityText
          quantity={{ value: level.value, text: `${level.text} battery` }}
        />
        {result.insufficient ? (
          <Tag tone="error" label="Battery insufficient" />
        ) : (
          <Caption>
            {formatter.formatEnergy(result.remainingWh).text} left
          </Caption>
        )}
      </SpacedRow>
      <LevelBar
        label="Battery level"
        height={10}
        percent={result.batteryLevelPct}
        color={
          result.batteryLevelPct < LOW_BATTERY_PCT ? 'chartAmber' : 'chartGreen'
        }
      />
    </Card>
  );
}

export function DashboardFigures({
  reading,
  totals,
  elapsedS,
  conditions,
  isLandscape,
}) {
  const formatter = useFormatter();
  const result = computeBatteryResult(totals, conditions);
  const speed = formatter.formatSpeed(reading?.speedMs ?? null);
  const consumption = formatter.formatConsumption(result.whPerKm);
  const isNetRecovered = hasNetRecovery(totals);
  const headlineProps = { variant: 'title', align: 'center' };

  return (
    <>
      <FigureRow isDivided>
        <Figure {...headlineProps} label={speed.unit} value={speed.value} />
        <Figure
          {...headlineProps}
          label={isNetRecovered ? 'kWh net recovered' : 'kWh used'}
          color={isNetRecovered ? 'success' : 'onSurface'}
          value={formatter.formatEnergy(totals.energyWh).value}
        />
        <Figure
          {...headlineProps}
          label={consumption.unit}
          value={consumption.value}
        />
      </FigureRow>
      <BatteryCard result={result} />
      <Card style={styles.card}>
        <FigureRow columnCount={isLandscape ? 6 : 3}>
          <Figure
            label="Distance"
            quantity={formatter.formatDistance(totals.distanceM)}
          />
          <Figure label="Time" value={formatStopwatch(elapsedS)} />
          <Figure
            label="Average"
            quantity={formatter.formatSpeed(computeAverageSpeedMs(totals))}
          />
          <Figure
            label="Climbed"
            quantity={formatter.formatLength(totals.elevGainM)}
          />
          <Figure
            label="Descended"
            quantity={formatter.formatLength(totals.elevLossM)}
          />
          <Figure label="Stops" value={formatter.formatNumber(totals.stops)} />
        </FigureRow>
      </Card>
    </>
  );
}

const styles = StyleSheet.create({ card: { paddingVertical: 10, gap: 6 } });
