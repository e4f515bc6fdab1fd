import { VehicleDetailScreen } from '../../screens/Vehicles/VehicleDetailScreen';
import { VehicleEditorScreen } from '../../screens/Vehicles/VehicleEditorScreen';
import { VehiclesScreen } from '../../screens/Vehicles/VehiclesScreen';
import { Stack, STACK_OPTIONS } from './Stack';

export function VehiclesNavigator() {
  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      <Stack.Screen name="Vehicles" component={VehiclesScreen} />
      <Stack.Screen name="VehicleDetail" component={VehicleDetailScreen} />
      <Stack.Screen name="VehicleEditor" component={VehicleEditorScreen} />
    </Stack.Navigator>
  );
}
