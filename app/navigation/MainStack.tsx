import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { ChangePasswordScreen } from '../features/account/ChangePasswordScreen';
import { DeleteAccountScreen } from '../features/account/DeleteAccountScreen';
import { BraceletSettingsScreen } from '../features/bracelet/BraceletSettingsScreen';
import { PairBraceletScreen } from '../features/bracelet/PairBraceletScreen';
import { SyncScreen } from '../features/bracelet/SyncScreen';
import { LogPeriodScreen } from '../features/calendar/LogPeriodScreen';
import { ExportScreen } from '../features/data-transfer/ExportScreen';
import { ImportScreen } from '../features/data-transfer/ImportScreen';
import { DayDetailScreen } from '../features/day/DayDetailScreen';
import { LogScreen } from '../features/day/LogScreen';
import { AboutScreen } from '../features/help/AboutScreen';
import { HelpScreen } from '../features/help/HelpScreen';
import { SourcesScreen } from '../features/help/SourcesScreen';
import { HistoryScreen } from '../features/history/HistoryScreen';
import { ArticleListScreen } from '../features/pregnancy/ArticleListScreen';
import { ArticleScreen } from '../features/pregnancy/ArticleScreen';
import { DueDateScreen } from '../features/pregnancy/DueDateScreen';
import { EndPregnancyScreen } from '../features/pregnancy/EndPregnancyScreen';
import { StartPregnancyScreen } from '../features/pregnancy/StartPregnancyScreen';
import { WarningSignsScreen } from '../features/pregnancy/WarningSignsScreen';
import { ClinicianSummaryScreen } from '../features/report/ClinicianSummaryScreen';
import { CycleReportScreen } from '../features/report/CycleReportScreen';
import { BackupScreen } from '../features/settings/BackupScreen';
import { CycleSettingsScreen } from '../features/settings/CycleSettingsScreen';
import { GoalScreen } from '../features/settings/GoalScreen';
import { NotificationsScreen } from '../features/settings/NotificationsScreen';
import { ProfileScreen } from '../features/settings/ProfileScreen';
import { SleepWindowScreen } from '../features/settings/SleepWindowScreen';
import { StatusDetailScreen } from '../features/status-detail/StatusDetailScreen';
import { useAutomaticSync } from '../state/bracelet/use-automatic-sync';
import type { MainRoutes } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<MainRoutes>();

export function MainStack() {
  useAutomaticSync();
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen name="PairBracelet" component={PairBraceletScreen} />
      <Stack.Screen name="Sync" component={SyncScreen} />
      <Stack.Screen name="StatusDetail" component={StatusDetailScreen} />
      <Stack.Screen name="DayDetail" component={DayDetailScreen} />
      <Stack.Screen name="Log" component={LogScreen} />
      <Stack.Screen name="LogPeriod" component={LogPeriodScreen} />

      <Stack.Screen name="CycleHistory" component={HistoryScreen} />
      <Stack.Screen name="CycleReport" component={CycleReportScreen} />
      <Stack.Screen name="ClinicianSummary" component={ClinicianSummaryScreen} />

      <Stack.Screen name="StartPregnancy" component={StartPregnancyScreen} />
      <Stack.Screen name="EndPregnancy" component={EndPregnancyScreen} />
      <Stack.Screen name="WarningSigns" component={WarningSignsScreen} />
      <Stack.Screen name="DueDate" component={DueDateScreen} />
      <Stack.Screen name="Article" component={ArticleScreen} />
      <Stack.Screen name="ArticleList" component={ArticleListScreen} />

      <Stack.Screen name="Goal" component={GoalScreen} />
      <Stack.Screen name="Profile" component={ProfileScreen} />
      <Stack.Screen name="CycleSettings" component={CycleSettingsScreen} />
      <Stack.Screen name="BraceletSettings" component={BraceletSettingsScreen} />
      <Stack.Screen name="SleepWindow" component={SleepWindowScreen} />
      <Stack.Screen name="Notifications" component={NotificationsScreen} />
      <Stack.Screen name="Backup" component={BackupScreen} />
      <Stack.Screen name="ChangePassword" component={ChangePasswordScreen} />
      <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
      <Stack.Screen name="Import" component={ImportScreen} />
      <Stack.Screen name="Export" component={ExportScreen} />

      <Stack.Screen name="Help" component={HelpScreen} />
      <Stack.Screen name="About" component={AboutScreen} />
      <Stack.Screen name="Sources" component={SourcesScreen} />
    </Stack.Navigator>
  );
}
