import { View } from 'react-native';

const ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/** Presents a draggable control to screen readers. `onStep` receives 1 or -1. */
export function Adjustable({ label, valueText, onStep, children }) {
  return (
    <View
      accessible
      // iOS has no trait for role="slider".
      accessibilityRole="adjustable"
      aria-label={label}
      aria-valuetext={valueText}
      accessibilityActions={ACTIONS}
      onAccessibilityAction={({ nativeEvent }) =>
        onStep(nativeEvent.actionName === 'increment' ? 1 : -1)
      }
    >
      <View aria-hidden>{children}</View>
    </View>
  );
}
