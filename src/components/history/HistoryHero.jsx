import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { useFormatter } from '../../hooks/useFormatter';
import { computeHistoryTotals } from '../../trips/historyTotals';
import { Figure, FigureRow, QuantityText } from '../common/Figure';
import { Row } from '../common/Row';
import { Typography } from '../common/Typography';
import { HeaderCard } from '../layout/HeaderSurface';
import { Hero } from '../layout/ScreenBody';

export function HistoryHero({ trips }) {
  const formatter = useFormatter();
  const totals = useMemo(() => computeHistoryTotals(trips), [trips]);
  return (
    <Hero>
      <Row gap={8} style={styles.headline}>
        <QuantityText
          variant="hero"
          quantity={formatter.formatDistance(totals.distanceM)}
        />
        <Typography color="onSurfaceVariant">
          in {formatter.formatCount(totals.tripCount, 'trip')}
        </Typography>
      </Row>
      <HeaderCard>
        <FigureRow>
          <Figure
            label="Est. energy"
            quantity={formatter.formatEnergy(totals.energyWh)}
          />
          {totals.costs.map(({ currency, amount }) => (
            <Figure
              key={currency}
              label={totals.costs.length > 1 ? `Cost in ${currency}` : 'Cost'}
              quantity={formatter.formatMoney(amount, currency)}
            />
          ))}
          <Figure
            label="Grid CO₂"
            quantity={formatter.formatCo2(totals.co2G)}
          />
        </FigureRow>
      </HeaderCard>
    </Hero>
  );
}

const styles = StyleSheet.create({
  headline: { alignItems: 'baseline', flexWrap: 'wrap' },
});
