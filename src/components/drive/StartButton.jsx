import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { useRecorderControls } from '../../hooks/useRecorderControls';
import { useServices } from '../../hooks/useRuntime';
import { settingsChanged } from '../../store/slices/settingsSlice';
import { getDayKey } from '../../trips/tripTime';
import { ActionButton } from '../common/ActionButton';
import { ButtonRow } from '../common/ButtonRow';
import { PromptDialog } from '../common/PromptDialog';

/** Starts a trip, after the safety reminder on the first Start of each local day. */
export function StartButton() {
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const { clock } = useServices();
  const { startTrip, isStarting } = useRecorderControls();
  const reminderDayKey = useSelector(
    state => state.settings.safetyReminderDayKey,
  );
  const [isReminderOpen, setIsReminderOpen] = useState(false);

  async function openLiveTrip() {
    if (await startTrip()) {
      navigation.navigate('LiveTrip');
    }
  }

  function handleStart() {
    if (reminderDayKey === getDayKey(clock.getNowMillis())) {
      openLiveTrip();
    } else {
      setIsReminderOpen(true);
    }
  }

  function acceptReminder() {
    dispatch(
      settingsChanged({
        safetyReminderDayKey: getDayKey(clock.getNowMillis()),
      }),
    );
    setIsReminderOpen(false);
    openLiveTrip();
  }

  return (
    <>
      <ActionButton
        variant="accent"
        icon="play"
        label="Start"
        isBusy={isStarting}
        onPress={handleStart}
        style={styles.button}
      />
      {isReminderOpen && (
        <PromptDialog
          icon="shield-check-outline"
          title="Before you set off"
          message="Start the trip while parked. Put the phone in a mount or hand it to a passenger. Recording continues with the screen off."
          onDismiss={() => setIsReminderOpen(false)}
        >
          <ButtonRow>
            <ActionButton
              variant="tonal"
              label="Not now"
              onPress={() => setIsReminderOpen(false)}
            />
            <ActionButton label="Start trip" onPress={acceptReminder} />
          </ButtonRow>
        </PromptDialog>
      )}
    </>
  );
}

const styles = StyleSheet.create({ button: { minHeight: 64 } });
