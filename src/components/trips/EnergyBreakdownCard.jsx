import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useFormatter } from '../../hooks/useFormatter';
import {
  computeAcLoadW,
  computeHeatingLoadW,
} from '../../simulation/climateLoad';
import { LegendSwatch } from '../charts/LegendItem';
import { Card } from '../common/Card';
import { QuantityText } from '../common/Figure';
import { FlexColumn, Row } from '../common/Row';
import { CardTitle } from '../common/SectionTitle';
import { Typography } from '../common/Typography';

function getClimateLabel(climate) {
  if (computeHeatingLoadW(climate) > 0) {
    return 'Heating';
  }
  return computeAcLoadW(climate) > 0 ? 'AC' : 'Heating and AC';
}

export function EnergyBreakdownCard({ breakdown, climate }) {
  const { colors } = useTheme();
  const { formatEnergy } = useFormatter();
  const parts = [
    { label: 'Air drag', color: 'chartLine', energyWh: breakdown.dragWh },
    { label: 'Rolling', color: 'primary', energyWh: breakdown.rollingWh },
    {
      label: 'Drivetrain and braking losses',
      color: 'chartMuted',
      energyWh: breakdown.lossesWh,
    },
    {
      label: breakdown.climbWh < 0 ? 'Net descent' : 'Net climb',
      color: 'chartTeal',
      energyWh: breakdown.climbWh,
    },
    {
      label: getClimateLabel(climate),
      color: 'chartAmber',
      energyWh: breakdown.climateWh,
    },
    {
      label: 'Electronics',
      color: 'chartGrey',
      energyWh: breakdown.electronicsWh,
    },
  ].sort((a, b) => b.energyWh - a.energyWh);

  return (
    <Card>
      <CardTitle title="Where the energy went" />
      <View
        accessible
        role="img"
        aria-label={`Largest share: ${parts[0].label}`}
        style={styles.bar}
      >
        {parts
          .filter(part => part.energyWh > 0)
          .map(({ label, color, energyWh }) => (
            <View
              key={label}
              style={{ flexGrow: energyWh, backgroundColor: colors[color] }}
            />
          ))}
      </View>
      <View style={styles.legend}>
        {parts.map(({ label, color, energyWh }) => (
          <Row
            key={label}
            accessible
            role="group"
            aria-label={`${label}: ${formatEnergy(energyWh, 2).text}`}
          >
            <LegendSwatch color={color} />
            <FlexColumn>
              <Typography>{label}</Typography>
            </FlexColumn>
            <QuantityText
              variant="bodyStrong"
              quantity={formatEnergy(energyWh, 2)}
            />
          </Row>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    height: 16,
    borderRadius: 8,
    overflow: 'hidden',
    gap: 2,
  },
  legend: { gap: 7 },
});
