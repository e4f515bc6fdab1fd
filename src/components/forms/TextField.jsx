import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { HelperText, TextInput, useTheme } from 'react-native-paper';
import { useAnnouncement } from '../../hooks/useAnnouncement';

/** An outlined input bound to react-hook-form. `background` names the colour behind it. */
export function TextField({
  control,
  name,
  label,
  background = 'background',
  ...inputProps
}) {
  const { colors } = useTheme();
  const { field, fieldState } = useController({ control, name });
  useAnnouncement(fieldState.error && `${label}: ${fieldState.error.message}`);
  return (
    <View>
      <TextInput
        ref={field.ref}
        mode="outlined"
        label={label}
        aria-label={label}
        value={field.value}
        onChangeText={field.onChange}
        onBlur={field.onBlur}
        error={fieldState.invalid}
        outlineStyle={styles.outline}
        style={{ backgroundColor: colors[background] }}
        {...inputProps}
      />
      {fieldState.error && (
        <HelperText type="error" padding="none" role="alert" aria-live="polite">
          {fieldState.error.message}
        </HelperText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ outline: { borderRadius: 12 } });
