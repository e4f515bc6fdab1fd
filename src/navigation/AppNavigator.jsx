import {
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { useEffect, useMemo, useState } from 'react';
import { useTheme } from 'react-native-paper';
import { useRuntime } from '../hooks/useRuntime';
import { OnboardingScreen } from '../screens/Onboarding/OnboardingScreen';
import { createNavigationTheme } from '../config/theme';
import { selectHasLiveTrip } from '../store/slices/liveTripSlice';
import { createDriveScreenParams } from './nestedRoutes';
import { Stack, STACK_OPTIONS } from './stacks/Stack';
import { TabNavigator } from './TabNavigator';

export function AppNavigator() {
  const theme = useTheme();
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);
  const navigationRef = useNavigationContainerRef();
  const { store, services } = useRuntime();
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    if (!isReady) {
      return undefined;
    }
    return services.recordingNotification.subscribeToPress(() => {
      if (selectHasLiveTrip(store.getState())) {
        navigationRef.navigate('Tabs', createDriveScreenParams('LiveTrip'));
      }
    });
  }, [isReady, navigationRef, services, store]);

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={navigationTheme}
      onReady={() => setIsReady(true)}
    >
      <Stack.Navigator
        initialRouteName={
          store.getState().settings.onboarded ? 'Tabs' : 'Onboarding'
        }
        screenOptions={STACK_OPTIONS}
      >
        <Stack.Screen name="Onboarding" component={OnboardingScreen} />
        <Stack.Screen name="Tabs" component={TabNavigator} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
