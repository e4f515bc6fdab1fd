import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { ConfirmDialog } from '../common/ConfirmDialog';

/** Asks before Back discards a dirty form, and leaves without asking once `exitAction` is set. */
export function UnsavedChangesGuard({ isDirty, exitAction }) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState(null);

  usePreventRemove(isDirty && !exitAction, ({ data }) =>
    setBlockedAction(data.action),
  );

  useEffect(() => {
    if (exitAction) {
      navigation.dispatch(exitAction);
    }
  }, [exitAction, navigation]);

  return (
    blockedAction && (
      <ConfirmDialog
        icon="pencil-off-outline"
        title="Discard your changes?"
        message="What you entered has not been saved."
        cancelLabel="Keep editing"
        confirmLabel="Discard"
        onConfirm={() => navigation.dispatch(blockedAction)}
        onDismiss={() => setBlockedAction(null)}
      />
    )
  );
}
