import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import Animated, {
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { CARD_RADIUS } from '../../config/theme';

/** Pulsing card shapes that hold the layout while content loads. */
export function Skeleton({ label, height, count = 1 }) {
  const { colors } = useTheme();
  const opacity = useSharedValue(1);

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.45, { duration: 700 }), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={label}
      style={[styles.list, { opacity }]}
    >
      {Array.from({ length: count }, (_, index) => (
        <View
          key={index}
          style={[styles.card, { height, backgroundColor: colors.surface }]}
        >
          <View
            style={[styles.line, { backgroundColor: colors.surfaceVariant }]}
          />
          <View
            style={[
              styles.line,
              styles.longLine,
              { backgroundColor: colors.surfaceVariant },
            ]}
          />
        </View>
      ))}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  list: { gap: 8 },
  card: { borderRadius: CARD_RADIUS, padding: 18, gap: 12 },
  line: { width: '45%', height: 12, borderRadius: 6 },
  longLine: { width: '80%' },
});
