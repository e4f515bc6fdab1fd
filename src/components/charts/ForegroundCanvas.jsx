import { Canvas } from '@shopify/react-native-skia';
import { Platform, StyleSheet, View } from 'react-native';
import { useIsForeground } from '../../hooks/useIsForeground';

/**
 * A Skia canvas behind its siblings. On iOS it unmounts in the background,
 * because a canvas can come back blank after a long time there.
 */
export function ForegroundCanvas({ width, height, children }) {
  const isMounted = useIsForeground() || Platform.OS !== 'ios';
  return (
    isMounted && (
      <View style={styles.layer}>
        <Canvas style={{ width, height }}>{children}</Canvas>
      </View>
    )
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', top: 0, left: 0, pointerEvents: 'none' },
});
