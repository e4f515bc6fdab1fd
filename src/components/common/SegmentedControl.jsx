import { StyleSheet, View } from 'react-native';
import { TouchableRipple, useTheme } from 'react-native-paper';
import { MIN_TOUCH_SIZE } from '../../config/theme';
import { useServices } from '../../hooks/useRuntime';
import { Typography } from './Typography';

/** `options` maps each value to its label. */
export function SegmentedControl({ label, options, value, onChange }) {
  const { colors } = useTheme();
  const { haptics } = useServices();

  function selectOption(optionValue) {
    haptics.triggerFeedback('selection');
    onChange(optionValue);
  }

  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.control, { backgroundColor: colors.surfaceVariant }]}
    >
      {Object.entries(options).map(([optionValue, optionLabel]) => {
        const isSelected = optionValue === value;
        return (
          <TouchableRipple
            key={optionValue}
            borderless
            role="radio"
            aria-checked={isSelected}
            onPress={() => selectOption(optionValue)}
            style={styles.segment}
          >
            <View
              style={[
                styles.pill,
                isSelected && { backgroundColor: colors.primary },
              ]}
            >
              <Typography
                variant="bodyStrong"
                color={isSelected ? 'onPrimary' : 'onSurfaceVariant'}
                style={styles.label}
              >
                {optionLabel}
              </Typography>
            </View>
          </TouchableRipple>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  control: { flexDirection: 'row', flexWrap: 'wrap', borderRadius: 14 },
  segment: {
    flexGrow: 1,
    minWidth: '22%',
    minHeight: MIN_TOUCH_SIZE,
    padding: 3,
    borderRadius: 14,
  },
  pill: {
    flexGrow: 1,
    borderRadius: 11,
    overflow: 'hidden',
    paddingHorizontal: 6,
    alignItems: 'center',
    justifyContent: 'center',
  },
  label: { fontSize: 14 },
});
