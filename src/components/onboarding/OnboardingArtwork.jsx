import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import commuteScript from '../../data/sampleCommute.json';
import referenceVehicles from '../../data/referenceVehicles.json';
import { useFormatter } from '../../hooks/useFormatter';
import { CLIMATE_PRESETS } from '../../simulation/climateLoad';
import { filterFixes } from '../../simulation/fixFilter';
import {
  convertPhasesToRows,
  convertRowsToFixes,
} from '../../simulation/scriptedTrace';
import { sampleRoute } from '../../trips/routeSampler';
import { getTypicalResult } from '../../trips/typicalRange';
import { PowerRing } from '../charts/PowerRing';
import { RoutePolyline } from '../charts/RoutePolyline';
import { Card } from '../common/Card';
import { QuantityText } from '../common/Figure';
import { Icon } from '../common/Icon';
import { LevelBar } from '../common/LevelBar';
import { FlexColumn, Row } from '../common/Row';
import { Typography } from '../common/Typography';
import { HeaderCard } from '../layout/HeaderSurface';
import { VehicleArtwork } from '../vehicles/VehicleArtwork';

const EXAMPLE_POWER_W = 24000;
const EXAMPLE_BODY_TYPES = ['suv', 'car', 'truck', 'van'];
const RANGE_CARD_HEIGHT = 92;
const FULL_BAR_RANGE_KM = 600;
const ROUTE_WIDTH = 310;

export function DashboardArtwork({ height }) {
  return (
    <View style={styles.stack}>
      <PowerRing powerW={EXAMPLE_POWER_W} size={Math.min(height * 0.66, 260)} />
      <VehicleArtwork bodyType="suv" width={Math.min(height * 0.8, 300)} />
    </View>
  );
}

export function ComparisonArtwork({ height }) {
  const { formatRange } = useFormatter();
  const vehicles = EXAMPLE_BODY_TYPES.slice(
    0,
    Math.floor(height / RANGE_CARD_HEIGHT),
  ).map(bodyType =>
    referenceVehicles.find(vehicle => vehicle.bodyType === bodyType),
  );
  return (
    <View style={styles.stack}>
      {vehicles.map(vehicle => {
        const { fullRangeKm } = getTypicalResult(vehicle, CLIMATE_PRESETS.mild);
        return (
          <Card key={vehicle.id} style={styles.rangeCard}>
            <Row>
              <VehicleArtwork bodyType={vehicle.bodyType} width={84} />
              <FlexColumn>
                <Typography
                  variant="captionStrong"
                  numberOfLines={2}
                  maxFontSizeMultiplier={1}
                >
                  {vehicle.name}
                </Typography>
              </FlexColumn>
              <QuantityText
                quantity={formatRange(fullRangeKm)}
                maxFontSizeMultiplier={1}
              />
            </Row>
            <LevelBar percent={(fullRangeKm / FULL_BAR_RANGE_KM) * 100} />
          </Card>
        );
      })}
    </View>
  );
}

export function LocationArtwork({ height }) {
  const route = useMemo(() => {
    const rows = convertPhasesToRows([
      ...commuteScript.city,
      ...commuteScript.highway,
    ]);
    return sampleRoute(filterFixes(convertRowsToFixes(rows)));
  }, []);
  const routeSize = { width: ROUTE_WIDTH, height: height * 0.36 };
  return (
    <View style={styles.stack}>
      <View style={styles.centered}>
        <Icon name="map-marker-radius" size={height * 0.3} />
        <View style={routeSize}>
          <RoutePolyline route={route} {...routeSize} />
        </View>
      </View>
      <HeaderCard>
        <Row style={styles.centered}>
          <Icon name="shield-lock-outline" color="accent" />
          <Typography variant="bodyStrong" maxFontSizeMultiplier={1}>
            No account. No subscription.
          </Typography>
        </Row>
      </HeaderCard>
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: 10 },
  rangeCard: { padding: 12, gap: 8 },
  centered: { alignItems: 'center', justifyContent: 'center' },
});
