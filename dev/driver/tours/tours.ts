import { tourCalendarAndCharts, tourReports, tourToday } from './cycle-tours';
import { tourOnboarding, tourSignIn } from './first-run-tours';
import { tourPregnancy } from './pregnancy-tour';
import { tourDataTransfer, tourSettings } from './settings-tours';
import type { Tour } from './tour';

/** Together these visit every screen. The screenshots and the accessibility test both run them. */
export const TOURS: Record<string, Tour> = {
  'sign-in': tourSignIn,
  onboarding: tourOnboarding,
  today: tourToday,
  'calendar-and-charts': tourCalendarAndCharts,
  reports: tourReports,
  pregnancy: tourPregnancy,
  settings: tourSettings,
  'data-transfer': tourDataTransfer,
};
