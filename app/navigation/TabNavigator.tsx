import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { TodayScreen } from '../features/today/TodayScreen';
import type { TabRoutes } from './routes';
import { useTabOptions } from './use-tab-options';

const Tab = createBottomTabNavigator<TabRoutes>();

export function TabNavigator() {
  const getTabOptions = useTabOptions();
  return (
    <Tab.Navigator screenOptions={({ route }) => getTabOptions(route.name)}>
      <Tab.Screen name="Today" component={TodayScreen} />
    </Tab.Navigator>
  );
}
