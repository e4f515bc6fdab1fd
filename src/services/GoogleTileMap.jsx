import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import MapView, { Circle, Polyline, PROVIDER_GOOGLE } from 'react-native-maps';
import { DARK_COLORS, LIGHT_COLORS } from '../config/palette';
import { useLayoutSize } from '../hooks/useLayoutSize';
import { DARK_MAP_STYLE, LIGHT_MAP_STYLE } from './googleMapStyles';
import { computeViewport } from './mapViewport';

const LINE_WIDTH = 4;
const ENDPOINT_RADIUS = 6;
const ENDPOINT_BORDER_WIDTH = 3;

const convertToLatLng = ({ lat, lon }) => ({ latitude: lat, longitude: lon });

function SizedMap({ route, lines, isDark, onTilesLoaded, size }) {
  const colors = isDark ? DARK_COLORS : LIGHT_COLORS;
  const { region, metresPerPoint } = computeViewport(route, size);
  // Android never reports its tiles as loaded while the camera keeps moving.
  const [heldRegion, setHeldRegion] = useState(region);
  const endpointProps = {
    radius: ENDPOINT_RADIUS * metresPerPoint,
    strokeWidth: ENDPOINT_BORDER_WIDTH,
    zIndex: 2,
  };

  function handleMapLoaded() {
    setHeldRegion(null);
    onTilesLoaded();
  }

  return (
    <MapView
      provider={PROVIDER_GOOGLE}
      style={StyleSheet.absoluteFill}
      region={heldRegion ?? region}
      // Android applies this prop only at creation, so the custom style does the theming.
      userInterfaceStyle="light"
      customMapStyle={isDark ? DARK_MAP_STYLE : LIGHT_MAP_STYLE}
      onMapLoaded={handleMapLoaded}
    >
      {lines.map(({ coordinates, color }, index) => (
        <Polyline
          key={index}
          coordinates={coordinates.map(convertToLatLng)}
          strokeColor={color}
          strokeWidth={LINE_WIDTH}
          zIndex={1}
        />
      ))}
      <Circle
        {...endpointProps}
        center={convertToLatLng(route[0])}
        fillColor={colors.surface}
        strokeColor={colors.chartLine}
      />
      <Circle
        {...endpointProps}
        center={convertToLatLng(route[route.length - 1])}
        fillColor={colors.primary}
        strokeColor={colors.surface}
      />
    </MapView>
  );
}

/** Fills its parent and ignores touches. Mounting it without a Maps key crashes the app. */
export function GoogleTileMap(props) {
  const [size, handleLayout] = useLayoutSize();
  return (
    <View
      accessible
      role="img"
      aria-label="Map of the route"
      style={styles.frame}
      onLayout={handleLayout}
    >
      {size.width > 0 && <SizedMap {...props} size={size} />}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { position: 'absolute', inset: 0, pointerEvents: 'box-only' },
});
