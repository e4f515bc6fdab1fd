import { Platform } from 'react-native';
import { TextInput } from 'react-native-paper';
import { TextField } from './TextField';

// The iPhone's decimal keypad has no minus key.
const SIGNED_KEYBOARD_TYPE =
  Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

/** The input for a `rule` of utils/numberRule. */
export function NumberField({ rule, ...fieldProps }) {
  return (
    <TextField
      label={rule.label}
      keyboardType={rule.min < 0 ? SIGNED_KEYBOARD_TYPE : 'decimal-pad'}
      returnKeyType="done"
      selectTextOnFocus
      right={
        rule.unit.label ? <TextInput.Affix text={rule.unit.label} /> : null
      }
      {...fieldProps}
    />
  );
}
