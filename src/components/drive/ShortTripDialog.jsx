import { useFormatter } from '../../hooks/useFormatter';
import { formatTimeSpan } from '../../utils/timeText';
import { ActionButton } from '../common/ActionButton';
import { ButtonRow } from '../common/ButtonRow';
import { PromptDialog } from '../common/PromptDialog';

export function ShortTripDialog({ totals, onKeep, onDiscard, onDismiss }) {
  const formatter = useFormatter();
  return (
    <PromptDialog
      icon="timer-sand"
      title="Keep this short trip?"
      message={`${formatter.formatLength(totals.distanceM).text} in ${formatTimeSpan(totals.durationS)} is too little for a useful estimate.`}
      onDismiss={onDismiss}
    >
      <ButtonRow>
        <ActionButton variant="tonal" label="Keep" onPress={onKeep} />
        <ActionButton label="Discard" onPress={onDiscard} />
      </ButtonRow>
    </PromptDialog>
  );
}
