import type { FactEdit, FactValue } from './fact';
import { SINGLETON_ID } from './fact-kinds';
import { getValue, type FactTable } from './fact-table';

type SettingKind =
  'goal' | 'cycleSettings' | 'temperatureUnit' | 'reminders' | 'timeZone' | 'sleepWindow';

export const DEFAULT_SETTINGS: { [Kind in SettingKind]: FactValue<Kind> } = {
  goal: 'aware',
  cycleSettings: { typicalCycleLength: 28, typicalPeriodLength: 5, isIrregular: false },
  temperatureUnit: 'C',
  reminders: { notificationsOn: false, reminderTime: '09:00', showDetails: false },
  timeZone: 'UTC',
  sleepWindow: { start: '20:00', end: '12:00' },
};

export function getSetting<Kind extends SettingKind>(
  facts: FactTable,
  kind: Kind,
): FactValue<Kind> {
  return getValue(facts, kind, SINGLETON_ID) ?? DEFAULT_SETTINGS[kind];
}

/** Null until onboarding is complete. */
export function getProfile(facts: FactTable): FactValue<'profile'> | null {
  return getValue(facts, 'profile', SINGLETON_ID);
}

export function createSettingEdit<Kind extends SettingKind | 'profile' | 'tryingSince'>(
  kind: Kind,
  value: FactValue<Kind>,
): FactEdit<Kind> {
  return { kind, id: SINGLETON_ID, value };
}
