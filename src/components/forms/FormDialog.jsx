import { ActionButton } from '../common/ActionButton';
import { ButtonRow } from '../common/ButtonRow';
import { PromptDialog } from '../common/PromptDialog';

/** A dialog with Cancel and Save. A tap outside does not discard typed text. */
export function FormDialog({
  isDirty,
  onSubmit,
  onDismiss,
  children,
  ...dialogProps
}) {
  return (
    <PromptDialog
      isDismissable={!isDirty}
      onDismiss={onDismiss}
      {...dialogProps}
    >
      {children}
      <ButtonRow>
        <ActionButton variant="tonal" label="Cancel" onPress={onDismiss} />
        <ActionButton label="Save" onPress={onSubmit} />
      </ButtonRow>
    </PromptDialog>
  );
}
