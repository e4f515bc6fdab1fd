import { useNavigation } from '@react-navigation/native';
import { useFormatter } from '../../hooks/useFormatter';
import { useNextTripConditions } from '../../hooks/useNextTripConditions';
import { describeConditions } from '../../utils/conditionsText';
import { ActionButton } from '../common/ActionButton';
import { PromptDialog } from '../common/PromptDialog';

/** Names the vehicle and weather before an import, because its trips keep them. */
export function ImportSetupDialog({ onChooseFile, onDismiss }) {
  const navigation = useNavigation();
  const formatter = useFormatter();
  const conditions = useNextTripConditions();

  function chooseFile() {
    onDismiss();
    onChooseFile();
  }

  function changeVehicle() {
    onDismiss();
    navigation.navigate('VehiclesTab');
  }

  return (
    <PromptDialog
      icon="file-import-outline"
      title="Import recorded drives"
      message={`The drives in a GPX file are saved as trips in ${conditions.vehicle.name} at ${describeConditions(conditions, formatter)}.`}
      onDismiss={onDismiss}
    >
      <ActionButton label="Choose file" onPress={chooseFile} />
      <ActionButton
        variant="tonal"
        label="Change vehicle"
        onPress={changeVehicle}
      />
    </PromptDialog>
  );
}
