import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { TouchableRipple, useTheme } from 'react-native-paper';
import { CARD_RADIUS, MIN_TOUCH_SIZE } from '../../config/theme';
import { Icon } from './Icon';
import { Typography } from './Typography';

const VARIANT_COLORS = {
  accent: { background: 'accent', foreground: 'onAccent' },
  primary: { background: 'primary', foreground: 'onPrimary' },
  tonal: { background: 'surfaceVariant', foreground: 'onSurface' },
  danger: { background: 'danger', foreground: 'onDanger' },
  text: { foreground: 'primary' },
};

export function ActionButton({
  label,
  icon,
  variant = 'primary',
  isCompact = false,
  isBusy = false,
  disabled = false,
  onPress,
  style,
}) {
  const { colors } = useTheme();
  const { background, foreground } = VARIANT_COLORS[variant];
  return (
    <TouchableRipple
      borderless
      role="button"
      aria-label={label}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      onPress={() => onPress()}
      style={[
        styles.button,
        isCompact && styles.compact,
        disabled && styles.disabled,
        { backgroundColor: colors[background] },
        style,
      ]}
    >
      <View style={styles.content}>
        {isBusy && <ActivityIndicator color={colors[foreground]} />}
        {icon && !isBusy && (
          <Icon name={icon} size={isCompact ? 20 : 24} color={foreground} />
        )}
        <Typography
          variant={isCompact ? 'bodyStrong' : 'button'}
          color={foreground}
          align="center"
          maxFontSizeMultiplier={1.4}
          style={styles.label}
        >
          {label}
        </Typography>
      </View>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 56,
    borderRadius: CARD_RADIUS,
    paddingHorizontal: 14,
    justifyContent: 'center',
  },
  compact: { minHeight: MIN_TOUCH_SIZE },
  disabled: { opacity: 0.45 },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
  },
  label: { flexShrink: 1 },
});
