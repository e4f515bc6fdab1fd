import { useNumberForm } from '../../hooks/useNumberForm';
import { FormDialog } from './FormDialog';
import { NumberField } from './NumberField';

/** Edits one number. `value` and the argument of `onSave` are in base units. */
export function NumberDialog({ rule, value, message, onSave, onDismiss }) {
  const { control, formState, handleSubmit } = useNumberForm({
    rules: { value: rule },
    initialValues: { value },
  });
  const submitForm = handleSubmit(values => {
    onSave(values.value);
    onDismiss();
  });

  return (
    <FormDialog
      title={rule.label}
      message={message}
      isDirty={formState.isDirty}
      onSubmit={submitForm}
      onDismiss={onDismiss}
    >
      <NumberField
        autoFocus
        control={control}
        name="value"
        rule={rule}
        background="surface"
        onSubmitEditing={submitForm}
      />
    </FormDialog>
  );
}
