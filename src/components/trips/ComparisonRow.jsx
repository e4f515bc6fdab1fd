import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useFormatter } from '../../hooks/useFormatter';
import { hasNetRecovery } from '../../simulation/tripResult';
import { Card } from '../common/Card';
import { LevelBar } from '../common/LevelBar';
import { FlexColumn, Row, SpacedRow } from '../common/Row';
import { Tag, TagRow } from '../common/Tag';
import { Caption, Typography } from '../common/Typography';

export const ComparisonRow = memo(function VehicleResultRow({
  rank,
  result,
  barPct,
  currency,
  isSelected,
  onSelect,
}) {
  const { colors } = useTheme();
  const formatter = useFormatter();
  const { vehicle } = result;
  const consumption = formatter.formatConsumption(result.whPerKm);
  const details = [
    formatter.formatEnergy(result.energyWh).text,
    formatter.formatMoney(result.cost, currency).text,
    `${formatter.formatPercent(result.batteryPct).text} used`,
    `${formatter.formatRange(result.fullRangeKm).text} range`,
  ];
  const tags = [
    isSelected && { label: 'Selected' },
    vehicle.kind === 'custom' && { label: 'Custom' },
    result.insufficient && { label: 'Battery insufficient', tone: 'error' },
    hasNetRecovery(result) && { label: 'net recovered', tone: 'success' },
  ].filter(Boolean);

  return (
    <Card
      aria-label={[
        `${rank}. ${vehicle.name}`,
        consumption.text,
        ...details,
        ...tags.map(tag => tag.label),
      ].join(', ')}
      onPress={() => onSelect(vehicle)}
      style={[
        styles.card,
        { borderColor: isSelected ? colors.primary : colors.surface },
      ]}
    >
      <Row gap={8}>
        <Typography
          variant="bodyStrong"
          color="onSurfaceVariant"
          style={styles.rank}
        >
          {rank}
        </Typography>
        <FlexColumn>
          <TagRow>
            <Typography variant="bodyStrong">{vehicle.name}</Typography>
            {tags.map(tag => (
              <Tag key={tag.label} {...tag} />
            ))}
          </TagRow>
        </FlexColumn>
        <Typography variant="section" style={styles.consumption}>
          {consumption.value}
        </Typography>
      </Row>
      <LevelBar
        percent={barPct}
        color={rank === 1 ? 'chartGreen' : 'chartLine'}
      />
      <SpacedRow>
        {details.map(detail => (
          <Caption key={detail}>{detail}</Caption>
        ))}
      </SpacedRow>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { borderWidth: 2, paddingHorizontal: 12, paddingVertical: 10, gap: 8 },
  rank: { minWidth: 20, fontVariant: ['tabular-nums'] },
  consumption: { fontVariant: ['tabular-nums'] },
});
