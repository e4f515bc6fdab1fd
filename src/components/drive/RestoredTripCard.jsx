import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useSelector } from 'react-redux';
import { useFormatter } from '../../hooks/useFormatter';
import { useRecorderControls } from '../../hooks/useRecorderControls';
import { selectLiveTotals } from '../../store/slices/liveTripSlice';
import { formatTimeSpan } from '../../utils/timeText';
import { ActionButton } from '../common/ActionButton';
import { ButtonRow } from '../common/ButtonRow';
import { ConfirmDialog } from '../common/ConfirmDialog';
import { MessageCard } from '../common/MessageCard';

/** Offers the trip that was in progress when the app last closed. */
export function RestoredTripCard({ canResume }) {
  const navigation = useNavigation();
  const totals = useSelector(selectLiveTotals);
  const { resumeTrip, stopTrip, discardTrip, isStarting } =
    useRecorderControls();
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const distanceText = useFormatter().formatDistance(totals.distanceM).text;

  async function handleResume() {
    if (await resumeTrip()) {
      navigation.navigate('LiveTrip');
    }
  }

  async function handleSave() {
    const tripId = await stopTrip();
    if (tripId) {
      navigation.navigate('TripResult', { tripId });
    }
  }

  return (
    <MessageCard
      icon="backup-restore"
      title="Your trip was interrupted"
      message={`It is paused, with ${distanceText} and ${formatTimeSpan(totals.durationS)} recorded.`}
    >
      <ActionButton
        variant="accent"
        icon="play"
        label="Resume"
        disabled={!canResume}
        isBusy={isStarting}
        onPress={handleResume}
      />
      <ButtonRow>
        <ActionButton variant="tonal" label="Save" onPress={handleSave} />
        <ActionButton
          variant="tonal"
          label="Discard"
          onPress={() => setIsConfirmingDiscard(true)}
        />
      </ButtonRow>
      {isConfirmingDiscard && (
        <ConfirmDialog
          title="Discard this trip?"
          message={`The ${distanceText} recorded so far will be deleted.`}
          confirmLabel="Discard trip"
          onConfirm={discardTrip}
          onDismiss={() => setIsConfirmingDiscard(false)}
        />
      )}
    </MessageCard>
  );
}
