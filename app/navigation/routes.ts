import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { FactValue } from '../../core/facts/fact';
import type { Day } from '../../core/time/day';
import type { ParameterId } from '../../core/units/parameters';
import type { Credentials } from '../ports/auth-provider';

export type TabRoutes = {
  Today: undefined;
  Calendar: undefined;
  Charts: { parameter: ParameterId } | undefined;
  History: undefined;
  Pregnancy: undefined;
  Settings: undefined;
};

export type AccountRoutes = {
  Welcome: undefined;
  SignUp: undefined;
  SignIn: undefined;
  /** Navigation state is never persisted or linked, so the password stays in memory. */
  VerifyEmail: Credentials;
  ForgotPassword: { email: string };
  ResetPassword: { email: string };
};

export type MainRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;

  PairBracelet: undefined;
  Sync: undefined;
  StatusDetail: undefined;

  DayDetail: { day: Day };
  Log: { day: Day };
  LogPeriod: { day: Day } | undefined;

  CycleHistory: undefined;
  CycleReport: { cycleStart: Day };
  ClinicianSummary: undefined;

  StartPregnancy: undefined;
  EndPregnancy: { goal: FactValue<'goal'> } | undefined;
  WarningSigns: undefined;
  DueDate: undefined;
  Article: { week: number };
  ArticleList: undefined;

  Goal: undefined;
  BraceletSettings: undefined;
  SleepWindow: undefined;
  Backup: undefined;
  Profile: undefined;
  CycleSettings: undefined;
  Notifications: undefined;
  ChangePassword: undefined;
  DeleteAccount: undefined;
  Help: undefined;
  About: undefined;
  Sources: undefined;

  Import: undefined;
  Export: undefined;
};

export type AccountScreenProps<Name extends keyof AccountRoutes> = NativeStackScreenProps<
  AccountRoutes,
  Name
>;

export type MainScreenProps<Name extends keyof MainRoutes> = NativeStackScreenProps<
  MainRoutes,
  Name
>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation types useNavigation() through this namespace.
  namespace ReactNavigation {
    interface RootParamList extends AccountRoutes, MainRoutes {}
  }
}
