import Slider from '@react-native-community/slider';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';
import { MIN_TOUCH_SIZE } from '../../config/theme';
import { clamp } from '../../simulation/numeric';
import { Adjustable } from './Adjustable';

/** A slider over whole numbers. Screen readers announce `label` and `valueText`. */
export function ValueSlider({ label, valueText, min, max, value, onChange }) {
  // A `value` that arrives late would pull the thumb back during a drag.
  const [dragStartValue, setDragStartValue] = useState(null);
  const { colors } = useTheme();
  return (
    <Adjustable
      label={label}
      valueText={valueText}
      onStep={direction => onChange(clamp(value + direction, min, max))}
    >
      <Slider
        minimumValue={min}
        maximumValue={max}
        step={1}
        tapToSeek
        value={dragStartValue ?? value}
        onValueChange={onChange}
        onSlidingStart={setDragStartValue}
        onSlidingComplete={() => setDragStartValue(null)}
        thumbSize={24}
        thumbTintColor={colors.primary}
        minimumTrackTintColor={colors.primary}
        maximumTrackTintColor={colors.outlineVariant}
        style={styles.slider}
      />
    </Adjustable>
  );
}

const styles = StyleSheet.create({ slider: { minHeight: MIN_TOUCH_SIZE } });
