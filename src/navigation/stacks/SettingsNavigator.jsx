import { AboutScreen } from '../../screens/Settings/AboutScreen';
import { CurrencyScreen } from '../../screens/Settings/CurrencyScreen';
import { GridEstimateScreen } from '../../screens/Settings/GridEstimateScreen';
import { SettingsScreen } from '../../screens/Settings/SettingsScreen';
import { Stack, STACK_OPTIONS } from './Stack';

export function SettingsNavigator() {
  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      <Stack.Screen name="Settings" component={SettingsScreen} />
      <Stack.Screen name="Currency" component={CurrencyScreen} />
      <Stack.Screen name="GridEstimate" component={GridEstimateScreen} />
      <Stack.Screen name="About" component={AboutScreen} />
    </Stack.Navigator>
  );
}
