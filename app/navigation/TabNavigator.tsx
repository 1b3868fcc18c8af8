import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { CalendarScreen } from '../features/calendar/CalendarScreen';
import { ChartsScreen } from '../features/charts/ChartsScreen';
import { HistoryScreen } from '../features/history/HistoryScreen';
import { PregnancyScreen } from '../features/pregnancy/PregnancyScreen';
import { SettingsScreen } from '../features/settings/SettingsScreen';
import { TodayScreen } from '../features/today/TodayScreen';
import { usePregnancy } from '../state/hooks';
import type { TabRoutes } from './routes';
import { useReminderTaps } from './use-reminder-taps';
import { useTabOptions } from './use-tab-options';

const Tab = createBottomTabNavigator<TabRoutes>();

export function TabNavigator() {
  useReminderTaps();
  const getTabOptions = useTabOptions();
  const isPregnant = usePregnancy() !== null;
  return (
    <Tab.Navigator screenOptions={({ route }) => getTabOptions(route.name)}>
      <Tab.Screen name="Today" component={TodayScreen} />
      <Tab.Screen name="Calendar" component={CalendarScreen} />
      <Tab.Screen name="Charts" component={ChartsScreen} />
      {isPregnant ? (
        <Tab.Screen name="Pregnancy" component={PregnancyScreen} />
      ) : (
        <Tab.Screen name="History" component={HistoryScreen} />
      )}
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}
