import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { useFormatter } from '../../hooks/useFormatter';
import { computeYearlySavings } from '../../simulation/yearlySavings';
import { selectSavingsOptions } from '../../store/slices/settingsSlice';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { LevelBar } from '../common/LevelBar';
import { FlexColumn, Row, SpacedRow } from '../common/Row';
import { Tag, TagRow } from '../common/Tag';
import { Caption, Typography } from '../common/Typography';
import { VehicleThumbnail } from '../vehicles/VehicleArtwork';
import {
  describeSavings,
  describeVerdict,
  STATUS_COLORS,
} from './suitabilityLabels';

function SavingsLine({ savings, currency }) {
  const formatter = useFormatter();
  return (
    <SpacedRow>
      <Caption variant="captionStrong" color="onSurface">
        {describeSavings(savings.cost, currency, formatter)}
      </Caption>
      <Caption>
        {formatter.formatMass(Math.abs(savings.co2G) / 1000).text}{' '}
        {savings.co2G < 0 ? 'more' : 'less'} CO₂
      </Caption>
    </SpacedRow>
  );
}

export function SuitabilityRow({ assessment, onPress }) {
  const formatter = useFormatter();
  const savingsOptions = useSelector(selectSavingsOptions);
  const yearlyFigures =
    savingsOptions && computeYearlySavings(assessment, savingsOptions);
  const { vehicle, hardestDay } = assessment;

  return (
    <Card onPress={onPress} style={styles.card}>
      <Row>
        <VehicleThumbnail bodyType={vehicle.bodyType} />
        <FlexColumn gap={3}>
          <Typography variant="bodyStrong">{vehicle.name}</Typography>
          <TagRow>
            <Tag {...describeVerdict(assessment, formatter)} />
          </TagRow>
        </FlexColumn>
        <Icon name="chevron-right" color="onSurfaceVariant" />
      </Row>
      <LevelBar
        percent={hardestDay.usedPct}
        color={STATUS_COLORS[hardestDay.status]}
      />
      <SpacedRow>
        <Caption>
          Hardest day uses {formatter.formatPercent(hardestDay.usedPct).text}
        </Caption>
        <Caption>
          {formatter.formatCapacity(vehicle.usableBatteryKwh).text} battery
        </Caption>
      </SpacedRow>
      {yearlyFigures && (
        <SavingsLine
          savings={yearlyFigures.savings}
          currency={savingsOptions.currency}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { padding: 12, gap: 8 } });
