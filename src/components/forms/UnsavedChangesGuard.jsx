import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { ConfirmDialog } from '../common/ConfirmDialog';

/** Asks before Back discards a dirty form, and leaves the screen once `isFinished`. */
export function UnsavedChangesGuard({ isDirty, isFinished }) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState(null);

  usePreventRemove(isDirty && !isFinished, ({ data }) =>
    setBlockedAction(data.action),
  );

  useEffect(() => {
    if (isFinished) {
      navigation.goBack();
    }
  }, [isFinished, navigation]);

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
