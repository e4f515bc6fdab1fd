import { createNativeStackNavigator } from '@react-navigation/native-stack';

export const Stack = createNativeStackNavigator();

/** Every screen draws its own top bar. */
export const STACK_OPTIONS = { headerShown: false, orientation: 'portrait' };
