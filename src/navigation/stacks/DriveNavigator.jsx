import { DemoRideScreen } from '../../screens/Drive/DemoRideScreen';
import { DriveScreen } from '../../screens/Drive/DriveScreen';
import { LiveTripScreen } from '../../screens/Drive/LiveTripScreen';
import { SampleCommuteScreen } from '../../screens/Drive/SampleCommuteScreen';
import { Stack, STACK_OPTIONS } from './Stack';
import { tripScreens } from './tripScreens';

export function DriveNavigator() {
  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      <Stack.Screen name="Drive" component={DriveScreen} />
      <Stack.Screen
        name="LiveTrip"
        component={LiveTripScreen}
        options={{ orientation: 'default' }}
      />
      <Stack.Screen name="DemoRide" component={DemoRideScreen} />
      <Stack.Screen name="SampleCommute" component={SampleCommuteScreen} />
      {tripScreens}
    </Stack.Navigator>
  );
}
