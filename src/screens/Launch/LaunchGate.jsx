import { useSelector } from 'react-redux';
import { ActionButton } from '../../components/common/ActionButton';
import { useRuntime } from '../../hooks/useRuntime';
import {
  SETTINGS_KEY,
  TRIP_INDEX_KEY,
  VEHICLES_KEY,
} from '../../persistence/storageKeys';
import {
  selectCorruptKey,
  selectLaunchStatus,
} from '../../store/slices/storageSlice';
import { LaunchScreen } from './LaunchScreen';
import { RecoveryScreen } from './RecoveryScreen';

const REPAIR_MESSAGES = {
  [SETTINGS_KEY]:
    'Your settings are damaged. Repair resets them and keeps your trips and vehicles.',
  [VEHICLES_KEY]:
    'Your custom vehicles are damaged. Repair opens Kilotrip without them and keeps your trips.',
  [TRIP_INDEX_KEY]:
    'Your list of trips is damaged. Repair rebuilds it from the trips on this phone.',
};

/** Shows `children` once the stored data has loaded. */
export function LaunchGate({ children }) {
  const launchStatus = useSelector(selectLaunchStatus);
  const corruptKey = useSelector(selectCorruptKey);
  const { loadStoredData, repairStoredData } = useRuntime();

  if (launchStatus === 'ready') {
    return children;
  }
  if (launchStatus === 'loading') {
    return <LaunchScreen />;
  }
  if (launchStatus === 'newerSchema') {
    return (
      <RecoveryScreen
        icon="update"
        title="Update Kilotrip"
        message="Your trips were saved by a newer version. They are safe, and will open once you update the app."
      />
    );
  }
  return (
    <RecoveryScreen
      icon="database-alert-outline"
      title="Couldn't open your data"
      message={
        REPAIR_MESSAGES[corruptKey] ??
        'Nothing has been changed or deleted. Try again, or restart your phone.'
      }
    >
      <ActionButton
        variant="accent"
        label="Try again"
        onPress={loadStoredData}
      />
      {corruptKey && (
        <ActionButton
          variant="tonal"
          label="Repair"
          onPress={repairStoredData}
        />
      )}
    </RecoveryScreen>
  );
}
