import { ActionButton } from './ActionButton';
import { ButtonRow } from './ButtonRow';
import { PromptDialog } from './PromptDialog';

/** Asks before a destructive action. */
export function ConfirmDialog({
  confirmLabel,
  cancelLabel = 'Cancel',
  onConfirm,
  onDismiss,
  ...dialogProps
}) {
  return (
    <PromptDialog
      icon="trash-can-outline"
      onDismiss={onDismiss}
      {...dialogProps}
    >
      <ButtonRow>
        <ActionButton variant="tonal" label={cancelLabel} onPress={onDismiss} />
        <ActionButton
          variant="danger"
          label={confirmLabel}
          onPress={onConfirm}
        />
      </ButtonRow>
    </PromptDialog>
  );
}
