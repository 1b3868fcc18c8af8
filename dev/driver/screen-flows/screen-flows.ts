import {
  visitCalendarAndChartScreens,
  visitReportScreens,
  visitTodayScreens,
} from './cycle-screens';
import { visitOnboardingScreens, visitSignInScreens } from './first-run-screens';
import { visitPregnancyScreens } from './pregnancy-screens';
import { visitDataTransferScreens, visitSettingsScreens } from './settings-screens';
import type { ScreenFlow } from './screen-flow';

/** Together these visit every screen. The screenshots and the accessibility test both run them. */
export const SCREEN_FLOWS: Record<string, ScreenFlow> = {
  'sign-in': visitSignInScreens,
  onboarding: visitOnboardingScreens,
  today: visitTodayScreens,
  'calendar-and-charts': visitCalendarAndChartScreens,
  reports: visitReportScreens,
  pregnancy: visitPregnancyScreens,
  settings: visitSettingsScreens,
  'data-transfer': visitDataTransferScreens,
};
