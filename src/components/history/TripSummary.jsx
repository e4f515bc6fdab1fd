import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import Svg, { Polyline } from 'react-native-svg';
import { useFormatter } from '../../hooks/useFormatter';
import { computeCost, hasNetRecovery } from '../../simulation/tripResult';
import { THUMBNAIL_SIZE } from '../../trips/routeProjection';
import { QuantityText } from '../common/Figure';
import { IconTile } from '../common/Icon';
import { FlexColumn, Row } from '../common/Row';
import { Caption, Typography } from '../common/Typography';

function RouteThumbnail({ points }) {
  const { colors } = useTheme();
  if (!points) {
    return <IconTile name="map-marker-path" />;
  }
  return (
    <IconTile>
      <Svg
        aria-hidden
        width="100%"
        height="100%"
        viewBox={`0 0 ${THUMBNAIL_SIZE} ${THUMBNAIL_SIZE}`}
      >
        <Polyline
          points={points}
          fill="none"
          stroke={colors.primary}
          strokeWidth={6}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </IconTile>
  );
}

/** The content of a trip's row. */
export function TripSummary({ trip, timeText }) {
  const formatter = useFormatter();
  const isNetRecovered = hasNetRecovery(trip);
  const cost = formatter.formatMoney(
    computeCost(trip.energyWh, trip.priceSnapshot),
    trip.currency,
  );
  return (
    <Row style={styles.row}>
      <RouteThumbnail points={trip.routeThumbnail} />
      <FlexColumn>
        <Typography variant="bodyStrong" numberOfLines={2}>
          {trip.name}
        </Typography>
        <Caption>
          {timeText} · {formatter.formatDistance(trip.distanceM).text}
        </Caption>
      </FlexColumn>
      <View>
        <QuantityText
          variant="button"
          align="right"
          color={isNetRecovered ? 'success' : 'onSurface'}
          maxFontSizeMultiplier={1.4}
          quantity={formatter.formatEnergy(trip.energyWh)}
        />
        <Caption align="right" maxFontSizeMultiplier={1.4}>
          {isNetRecovered ? 'net recovered' : cost.text}
        </Caption>
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({ row: { padding: 14 } });
