import { Pressable, StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';
import { MIN_TOUCH_SIZE } from '../../config/theme';
import { Icon } from './Icon';
import { Row } from './Row';
import { Typography } from './Typography';

/** A small secondary button inside a full-size touch target. */
export function PillButton({ label, trailingIcon, disabled, onPress }) {
  const { colors } = useTheme();
  return (
    <Pressable
      role="button"
      disabled={disabled}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.target, pressed && styles.pressed]}
    >
      <Row
        gap={2}
        style={[styles.pill, { backgroundColor: colors.surfaceVariant }]}
      >
        <Typography variant="captionStrong" maxFontSizeMultiplier={1.3}>
          {label}
        </Typography>
        {trailingIcon && <Icon name={trailingIcon} size={18} />}
      </Row>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  pressed: { opacity: 0.6 },
  pill: { borderRadius: 20, paddingHorizontal: 12, paddingVertical: 7 },
});
