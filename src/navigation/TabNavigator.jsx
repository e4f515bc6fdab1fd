import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { getFocusedRouteNameFromRoute } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { LiveTripBar } from '../components/drive/LiveTripBar';
import { TabBar } from '../components/layout/TabBar';
import { createDriveScreenParams } from './nestedRoutes';
import { DriveNavigator } from './stacks/DriveNavigator';
import { HistoryNavigator } from './stacks/HistoryNavigator';
import { SettingsNavigator } from './stacks/SettingsNavigator';
import { VehiclesNavigator } from './stacks/VehiclesNavigator';

const Tab = createBottomTabNavigator();
const FIRST_SCREEN_NAMES = ['Drive', 'History', 'Vehicles', 'Settings'];

function renderTabBar(props) {
  const tabRoute = props.state.routes[props.state.index];
  const screenName = getFocusedRouteNameFromRoute(tabRoute);
  if (screenName && !FIRST_SCREEN_NAMES.includes(screenName)) {
    return null;
  }
  return (
    <View style={styles.floatingBar}>
      <TabBar {...props}>
        {/* Drive has its own "Return to trip" button. */}
        {tabRoute.name !== 'DriveTab' && (
          <LiveTripBar
            onPress={() =>
              props.navigation.navigate(
                'Tabs',
                createDriveScreenParams('LiveTrip'),
              )
            }
          />
        )}
      </TabBar>
    </View>
  );
}

export function TabNavigator() {
  return (
    <Tab.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
      <Tab.Screen
        name="DriveTab"
        component={DriveNavigator}
        options={{ title: 'Drive', iconName: 'steering' }}
      />
      <Tab.Screen
        name="HistoryTab"
        component={HistoryNavigator}
        options={{ title: 'History', iconName: 'history' }}
      />
      <Tab.Screen
        name="VehiclesTab"
        component={VehiclesNavigator}
        options={{ title: 'Vehicles', iconName: 'car-electric' }}
      />
      <Tab.Screen
        name="SettingsTab"
        component={SettingsNavigator}
        options={{ title: 'Settings', iconName: 'cog' }}
      />
    </Tab.Navigator>
  );
}

const styles = StyleSheet.create({
  floatingBar: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    pointerEvents: 'box-none',
  },
});
