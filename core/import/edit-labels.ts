import type { FactEdit, FactKind } from '../facts/fact';
import { DATED_KIND_LABELS } from '../format/labels';
import type { IsoDate } from '../time/day';

/** The kinds that a backup restores only with `restoresSettings`. */
export const SETTING_LABELS: Partial<Record<FactKind, string>> = {
  profile: 'Date of birth',
  goal: 'Goal',
  tryingSince: 'When you began trying',
  cycleSettings: 'Typical cycle',
  temperatureUnit: 'Temperature unit',
  reminders: 'Notifications',
  sleepWindow: 'Sleep window',
};

const KIND_LABELS: Partial<Record<FactKind, string>> = {
  ...DATED_KIND_LABELS,
  ...SETTING_LABELS,
  device: 'Bracelet pairing',
  timeZone: 'Time zone',
};

export function getEditLabel({ kind }: FactEdit): string {
  return KIND_LABELS[kind] ?? 'Account detail';
}

export function getEditDate({ kind, id }: FactEdit): IsoDate | null {
  return kind in DATED_KIND_LABELS ? id.slice(0, 10) : null;
}
