import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useSelector, useStore } from 'react-redux';
import { useFormatter } from '../../hooks/useFormatter';
import { useRecorderControls } from '../../hooks/useRecorderControls';
import { isShortTrip } from '../../simulation/motionTotals';
import {
  selectIsRecording,
  selectLiveTotals,
} from '../../store/slices/liveTripSlice';
import { formatTimeSpan } from '../../utils/timeText';
import { ActionButton } from '../common/ActionButton';
import { ButtonRow } from '../common/ButtonRow';
import { PromptDialog } from '../common/PromptDialog';
import { GrantLocationButton } from './LocationCard';

/** Recording continues behind the offer, which is withdrawn once the trip is long enough. */
function ShortTripDialog({ onKeep, onDiscard, onDismiss }) {
  const totals = useSelector(selectLiveTotals);
  const formatter = useFormatter();
  if (!isShortTrip(totals)) {
    return null;
  }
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

function PauseOrResumeButton() {
  const isRecording = useSelector(selectIsRecording);
  const hasLocationPermission = useSelector(
    state => state.locationAccess.permission === 'granted',
  );
  const { pauseTrip, resumeTrip, isStarting } = useRecorderControls();
  if (isRecording) {
    return (
      <ActionButton
        variant="tonal"
        icon="pause"
        label="Pause"
        onPress={pauseTrip}
      />
    );
  }
  if (!hasLocationPermission) {
    return <GrantLocationButton variant="tonal" />;
  }
  return (
    <ActionButton
      variant="accent"
      icon="play"
      label="Resume"
      isBusy={isStarting}
      onPress={resumeTrip}
    />
  );
}

export function LiveTripControls() {
  const navigation = useNavigation();
  const store = useStore();
  const { stopTrip, discardTrip } = useRecorderControls();
  const [isOfferingDiscard, setIsOfferingDiscard] = useState(false);

  async function saveTrip() {
    const tripId = await stopTrip();
    if (tripId) {
      navigation.replace('TripResult', { tripId });
    }
  }

  function handleDiscard() {
    navigation.popTo('Drive');
    discardTrip();
  }

  function handleStop() {
    if (isShortTrip(selectLiveTotals(store.getState()))) {
      setIsOfferingDiscard(true);
    } else {
      saveTrip();
    }
  }

  return (
    <>
      <ButtonRow>
        <PauseOrResumeButton />
        <ActionButton
          variant="danger"
          icon="stop"
          label="Stop"
          onPress={handleStop}
        />
      </ButtonRow>
      {isOfferingDiscard && (
        <ShortTripDialog
          onKeep={saveTrip}
          onDiscard={handleDiscard}
          onDismiss={() => setIsOfferingDiscard(false)}
        />
      )}
    </>
  );
}
