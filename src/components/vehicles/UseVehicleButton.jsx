import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { useVehicleSelection } from '../../hooks/useVehicleSelection';
import { selectSelectedVehicle } from '../../store/slices/customVehiclesSlice';
import { ActionButton } from '../common/ActionButton';

export function UseVehicleButton({ vehicle, onSelected }) {
  const isSelected = useSelector(selectSelectedVehicle).id === vehicle.id;
  const selectVehicle = useVehicleSelection();

  function handlePress() {
    selectVehicle(vehicle);
    onSelected?.();
  }

  if (isSelected) {
    return (
      <ActionButton
        disabled
        variant="tonal"
        icon="check"
        label="Selected"
        style={styles.selected}
      />
    );
  }
  return <ActionButton label="Use this vehicle" onPress={handlePress} />;
}

// The label states a fact, so it keeps its contrast although the button is disabled.
const styles = StyleSheet.create({ selected: { opacity: 1 } });
