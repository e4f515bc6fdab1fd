import { StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';
import { SCREEN_PADDING } from '../../config/theme';
import { useFormatter } from '../../hooks/useFormatter';
import { hasNetRecovery } from '../../simulation/tripResult';
import { describeConditions } from '../../utils/conditionsText';
import { formatTimeSpan } from '../../utils/timeText';
import { BatteryGauge } from '../charts/BatteryGauge';
import { Card } from '../common/Card';
import { Figure, FigureRow, QuantityText } from '../common/Figure';
import { FlexColumn, Row } from '../common/Row';
import { Tag, TagRow } from '../common/Tag';
import { Caption, Typography } from '../common/Typography';
import { Hero } from '../layout/ScreenBody';

export function TripResultHero({ trip, result }) {
  const { colors } = useTheme();
  const formatter = useFormatter();
  return (
    <>
      <Hero style={styles.hero}>
        <Row gap={4}>
          <FlexColumn gap={2}>
            <Typography variant="bodyStrong">{trip.vehicleName}</Typography>
            <Caption>Estimate at {describeConditions(trip, formatter)}</Caption>
            <QuantityText
              variant="hero"
              quantity={formatter.formatEnergy(trip.energyWh)}
            />
            <Typography>
              {formatter.formatDistance(trip.distanceM).text} ·{' '}
              {formatTimeSpan(trip.durationS)}
            </Typography>
            <TagRow>
              {result.insufficient && (
                <Tag tone="error" label="Battery insufficient" />
              )}
              {hasNetRecovery(trip) && (
                <Tag tone="success" label="net recovered" />
              )}
            </TagRow>
          </FlexColumn>
          <BatteryGauge levelPct={result.batteryLevelPct} />
        </Row>
      </Hero>
      <Card
        style={[
          styles.overlappingCard,
          { boxShadow: `0 4px 14px ${colors.shadow}` },
        ]}
      >
        <FigureRow isDivided>
          <Figure
            align="center"
            label="Charging cost"
            quantity={formatter.formatMoney(result.cost, trip.currency)}
          />
          <Figure
            align="center"
            label="Range left"
            quantity={formatter.formatRange(result.rangeLeftKm)}
          />
          <Figure
            align="center"
            label="Grid CO₂"
            quantity={formatter.formatCo2(result.co2G)}
          />
        </FigureRow>
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  hero: { paddingTop: 4, paddingBottom: 56, marginBottom: -40 },
  overlappingCard: {
    marginHorizontal: SCREEN_PADDING,
    marginBottom: 8,
    paddingHorizontal: 6,
  },
});
