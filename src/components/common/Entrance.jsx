import { useEffect } from 'react';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';

const DURATION_MILLIS = 220;
const STAGGER_MILLIS = 30;
const STAGGERED_ITEM_COUNT = 8;
const RISE_DISTANCE = 12;

/** Fades and lifts its content on mount. The first items of a list enter one after another. */
export function Entrance({ index = 0, style, children }) {
  const progress = useSharedValue(index < STAGGERED_ITEM_COUNT ? 0 : 1);

  useEffect(() => {
    if (index < STAGGERED_ITEM_COUNT) {
      progress.set(
        withDelay(
          index * STAGGER_MILLIS,
          withTiming(1, { duration: DURATION_MILLIS }),
        ),
      );
    }
  }, [index, progress]);

  const motionStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (1 - progress.get()) * RISE_DISTANCE }],
  }));

  return <Animated.View style={[style, motionStyle]}>{children}</Animated.View>;
}
