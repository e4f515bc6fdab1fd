import { ReplayCacheProvider } from '../../components/suitability/ReplayCache';
import { HistoryScreen } from '../../screens/History/HistoryScreen';
import { WeeklySummaryScreen } from '../../screens/History/WeeklySummaryScreen';
import { CurrentCarScreen } from '../../screens/Suitability/CurrentCarScreen';
import { SuitabilityScreen } from '../../screens/Suitability/SuitabilityScreen';
import { VehicleSuitabilityScreen } from '../../screens/Suitability/VehicleSuitabilityScreen';
import { Stack, STACK_OPTIONS } from './Stack';
import { tripScreens } from './tripScreens';

export function HistoryNavigator() {
  return (
    <ReplayCacheProvider>
      <Stack.Navigator screenOptions={STACK_OPTIONS}>
        <Stack.Screen name="History" component={HistoryScreen} />
        <Stack.Screen name="WeeklySummary" component={WeeklySummaryScreen} />
        <Stack.Screen name="Suitability" component={SuitabilityScreen} />
        <Stack.Screen
          name="VehicleSuitability"
          component={VehicleSuitabilityScreen}
        />
        <Stack.Screen name="CurrentCar" component={CurrentCarScreen} />
        {tripScreens}
      </Stack.Navigator>
    </ReplayCacheProvider>
  );
}
