import { memo, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { CARD_RADIUS } from '../../config/theme';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { useServices } from '../../hooks/useRuntime';
import { splitRouteIntoLines } from '../../trips/routeSampler';
import { Icon } from '../common/Icon';
import { Caption } from '../common/Typography';
import { RoutePolyline } from './RoutePolyline';

/** iOS can report tiles as loaded after they failed, so the map is not used offline. */
function useCanLoadTiles(route) {
  const { connectivity, TileMap } = useServices();
  const [canLoadTiles, setCanLoadTiles] = useState(false);
  useEffect(() => {
    if (TileMap) {
      connectivity.isOffline().then(isOffline => setCanLoadTiles(!isOffline));
    }
  }, [connectivity, TileMap, route]);
  return canLoadTiles;
}

/** The tile map, covered by `children` until it reports that its tiles have loaded. */
function CoveredTileMap({ route, children }) {
  const { colors, dark } = useTheme();
  const { TileMap } = useServices();
  const [areTilesLoaded, setAreTilesLoaded] = useState(false);
  const lines = splitRouteIntoLines(route).map(
    ({ coordinates, isRegenerating }) => ({
      coordinates,
      color: isRegenerating ? colors.chartGreen : colors.chartLine,
    }),
  );
  return (
    <>
      <TileMap
        route={route}
        lines={lines}
        isDark={dark}
        onTilesLoaded={() => setAreTilesLoaded(true)}
      />
      {!areTilesLoaded && children}
    </>
  );
}

export const RouteMap = memo(function RouteMapCard({
  route,
  emptyText,
  style,
}) {
  const { colors } = useTheme();
  const [size, handleLayout] = useLayoutSize();
  const canLoadTiles = useCanLoadTiles(route);
  const hasRoute = route.length > 1;
  const backgroundStyle = { backgroundColor: colors.surface };

  const plainRoute = (
    <View
      accessible
      role="img"
      aria-label={hasRoute ? 'Outline of the route' : emptyText}
      style={[styles.cover, backgroundStyle]}
    >
      {hasRoute && size.width > 0 && <RoutePolyline route={route} {...size} />}
      {!hasRoute && <Icon name="map-marker-path" color="onSurfaceVariant" />}
      {!hasRoute && <Caption align="center">{emptyText}</Caption>}
    </View>
  );

  return (
    <View style={[styles.card, backgroundStyle, style]} onLayout={handleLayout}>
      {hasRoute && canLoadTiles ? (
        <CoveredTileMap route={route}>{plainRoute}</CoveredTileMap>
      ) : (
        plainRoute
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  card: { borderRadius: CARD_RADIUS, overflow: 'hidden' },
  cover: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
  },
});
