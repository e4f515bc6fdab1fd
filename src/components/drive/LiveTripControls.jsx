import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useSelector, useStore } from 'react-redux';
import { useRecorderControls } from '../../hooks/useRecorderControls';
import { isShortTrip } from '../../simulation/motionTotals';
import {
  selectIsRecording,
  selectLiveTotals,
} from '../../store/slices/liveTripSlice';
import { ActionButton } from '../common/ActionButton';
import { ButtonRow } from '../common/ButtonRow';
import { GrantLocationButton } from './LocationCard';
import { ShortTripDialog } from './ShortTripDialog';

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
  const { pauseTrip, resumeTrip, stopTrip, discardTrip } =
    useRecorderControls();
  const [discardOffer, setDiscardOffer] = useState(null);
  const [isSaving, setIsSaving] = useState(false);

  async function saveTrip() {
    setDiscardOffer(null);
    setIsSaving(true);
    const tripId = await stopTrip();
    // After Back, `replace` would remove Drive in place of this screen.
    if (tripId && navigation.isFocused()) {
      navigation.replace('TripResult', { tripId });
    }
  }

  function handleDiscard() {
    navigation.popTo('Drive');
    discardTrip();
  }

  function handleStop() {
    const totals = selectLiveTotals(store.getState());
    if (isShortTrip(totals)) {
      setDiscardOffer({
        totals,
        wasRecording: selectIsRecording(store.getState()),
      });
      pauseTrip();
    } else {
      saveTrip();
    }
  }

  function dismissOffer() {
    setDiscardOffer(null);
    if (discardOffer.wasRecording) {
      resumeTrip();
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
          isBusy={isSaving}
          onPress={handleStop}
        />
      </ButtonRow>
      {discardOffer && (
        <ShortTripDialog
          totals={discardOffer.totals}
          onKeep={saveTrip}
          onDiscard={handleDiscard}
          onDismiss={dismissOffer}
        />
      )}
    </>
  );
}
