import { useEffect } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { useServices } from '../../hooks/useRuntime';
import { Icon } from '../common/Icon';
import { Typography } from '../common/Typography';
import { TAB_CIRCLE_RISE, TAB_ROW_HEIGHT } from './tabBarMetrics';

const CIRCLE_SIZE = 58;
const ACTIVE_ICON_RISE = 12;
const SPRING_OPTIONS = { damping: 18, stiffness: 220, mass: 0.8 };

function TabButton({ title, icon, isActive, onPress }) {
  const iconPosition = useAnimatedStyle(() => ({
    transform: [
      {
        translateY: withSpring(
          isActive ? -ACTIVE_ICON_RISE : 0,
          SPRING_OPTIONS,
        ),
      },
    ],
  }));
  return (
    <Pressable
      role="tab"
      aria-label={title}
      aria-selected={isActive}
      onPress={onPress}
      style={({ pressed }) => [styles.tab, pressed && styles.pressed]}
    >
      <Animated.View style={iconPosition}>
        <Icon name={icon} color={isActive ? 'onPrimary' : 'onSurfaceVariant'} />
      </Animated.View>
      <Typography
        variant={isActive ? 'label' : 'axis'}
        color={isActive ? 'primary' : 'onSurfaceVariant'}
        maxFontSizeMultiplier={1.3}
      >
        {title}
      </Typography>
    </Pressable>
  );
}

function ActiveTabCircle({ index, tabWidth }) {
  const { colors } = useTheme();
  const position = useSharedValue(index);

  useEffect(() => {
    position.set(withSpring(index, SPRING_OPTIONS));
  }, [index, position]);

  const positionStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: (position.get() + 0.5) * tabWidth - CIRCLE_SIZE / 2 },
    ],
  }));
  return (
    <Animated.View
      style={[
        styles.circle,
        { backgroundColor: colors.primary, borderColor: colors.surface },
        positionStyle,
      ]}
    />
  );
}

/**
 * Takes React Navigation's tab bar props. Each tab's options give `title` and
 * `iconName`. `children` sit above the tabs.
 */
export function TabBar({ state, descriptors, navigation, insets, children }) {
  const { colors } = useTheme();
  const { haptics } = useServices();
  const rowWidth = useSafeAreaFrame().width - insets.left - insets.right;

  function selectTab(route) {
    haptics.triggerFeedback('selection');
    navigation.emit({ type: 'tabPress', target: route.key });
    navigation.navigate(route.name);
  }

  return (
    <View
      style={[
        styles.bar,
        {
          backgroundColor: colors.surface,
          boxShadow: `0 -2px 12px ${colors.shadow}`,
          paddingBottom: insets.bottom,
          paddingLeft: insets.left,
          paddingRight: insets.right,
        },
      ]}
    >
      {children}
      <View role="tablist" style={styles.row}>
        <ActiveTabCircle
          index={state.index}
          tabWidth={rowWidth / state.routes.length}
        />
        {state.routes.map((route, index) => (
          <TabButton
            key={route.key}
            title={descriptors[route.key].options.title}
            icon={descriptors[route.key].options.iconName}
            isActive={index === state.index}
            onPress={() => selectTab(route)}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopLeftRadius: 20, borderTopRightRadius: 20 },
  row: { flexDirection: 'row', height: TAB_ROW_HEIGHT },
  tab: { flex: 1, alignItems: 'center', paddingTop: 11, gap: 4 },
  pressed: { opacity: 0.6 },
  circle: {
    position: 'absolute',
    top: -TAB_CIRCLE_RISE,
    width: CIRCLE_SIZE,
    height: CIRCLE_SIZE,
    borderRadius: CIRCLE_SIZE / 2,
    borderWidth: 5,
  },
});
