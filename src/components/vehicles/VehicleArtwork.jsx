import { memo, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import Svg, { Defs, LinearGradient, Stop } from 'react-native-svg';
import { BODY_TYPES } from '../../config/bodyTypes';
import artwork from '../../data/vehicleArtwork.json';
import { ArtworkShapes } from '../common/ArtworkShapes';
import { HeaderSurface } from '../layout/HeaderSurface';

/** The side view of a body type, `width` wide unless its container is narrower. */
export const VehicleArtwork = memo(function VehicleDrawing({
  bodyType,
  width,
}) {
  const gradientId = useId();
  return (
    <View
      accessible
      role="img"
      aria-label={`${BODY_TYPES[bodyType].label} illustration`}
      style={[styles.artwork, { width }]}
    >
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 0 ${artwork.width} ${artwork.height}`}
      >
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            {artwork.bodyGradient.map(({ offset, color }) => (
              <Stop key={offset} offset={offset} stopColor={color} />
            ))}
          </LinearGradient>
        </Defs>
        <ArtworkShapes
          shapes={artwork.shapes[bodyType]}
          bodyFill={`url(#${gradientId})`}
        />
      </Svg>
    </View>
  );
});

/** The small navy tile that leads a vehicle's row. */
export function VehicleThumbnail({ bodyType }) {
  const { colors } = useTheme();
  return (
    <View
      aria-hidden
      style={[styles.thumbnail, { backgroundColor: colors.header }]}
    >
      <VehicleArtwork bodyType={bodyType} width={64} />
    </View>
  );
}

/** The large navy panel of an empty state. */
export function VehiclePanel({ bodyType }) {
  return (
    <HeaderSurface hasTopCircle hasBottomCircle style={styles.panel}>
      <VehicleArtwork bodyType={bodyType} width={250} />
    </HeaderSurface>
  );
}

const styles = StyleSheet.create({
  artwork: {
    alignSelf: 'center',
    maxWidth: '100%',
    aspectRatio: artwork.width / artwork.height,
  },
  thumbnail: {
    width: 76,
    height: 48,
    borderRadius: 12,
    justifyContent: 'center',
  },
  panel: { alignSelf: 'stretch', borderRadius: 24, padding: 24 },
});
