import Slider from '@react-native-community/slider';
import { StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';
import { MIN_TOUCH_SIZE } from '../../config/theme';

/** A slider over whole numbers. Screen readers announce `label` and `valueText`. */
export function ValueSlider({ label, valueText, min, max, value, onChange }) {
  const { colors } = useTheme();
  return (
    <Slider
      aria-label={label}
      aria-valuetext={valueText}
      minimumValue={min}
      maximumValue={max}
      step={1}
      tapToSeek
      value={value}
      onValueChange={onChange}
      thumbSize={24}
      thumbTintColor={colors.primary}
      minimumTrackTintColor={colors.primary}
      maximumTrackTintColor={colors.outlineVariant}
      style={styles.slider}
    />
  );
}

const styles = StyleSheet.create({ slider: { minHeight: MIN_TOUCH_SIZE } });
