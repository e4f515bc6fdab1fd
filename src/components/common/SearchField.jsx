import { StyleSheet } from 'react-native';
import { Searchbar, useTheme } from 'react-native-paper';
import { CARD_RADIUS, MIN_TOUCH_SIZE } from '../../config/theme';

export function SearchField({ label, value, onChange }) {
  const { colors } = useTheme();
  return (
    <Searchbar
      aria-label={label}
      placeholder={label}
      placeholderTextColor={colors.onSurfaceVariant}
      autoCorrect={false}
      maxFontSizeMultiplier={1.3}
      value={value}
      onChangeText={onChange}
      clearAccessibilityLabel="Clear search"
      // Any `right` content hides the clear button, which is otherwise only transparent.
      right={value ? undefined : () => null}
      style={styles.field}
      inputStyle={styles.input}
    />
  );
}

const styles = StyleSheet.create({
  field: { borderRadius: CARD_RADIUS },
  input: { minHeight: MIN_TOUCH_SIZE },
});
