import type { Symptom } from '../calendar/day-log';
import { CHOICE_TITLES } from '../calendar/log-choices';
import type { Flow } from '../cycles/flow';
import type { FactKind, FactValue } from '../facts/fact';

export const FLOW_LABELS: Record<Flow, string> = {
  none: 'None',
  spotting: 'Spotting',
  light: 'Light',
  medium: 'Medium',
  heavy: 'Heavy',
};

export const SYMPTOM_LABELS: Record<Symptom, string> = {
  cramps: 'Cramps',
  headache: 'Headache',
  tender_breasts: 'Tender breasts',
  bloating: 'Bloating',
  nausea: 'Nausea',
  fatigue: 'Tiredness',
  backache: 'Backache',
  low_mood: 'Low mood',
};

export const NIGHT_EXCLUSION_LABELS: Record<FactValue<'nightExclusion'>, string> = {
  ill: 'Illness',
  alcohol: 'Alcohol',
  travel: 'Travel',
};

/** The kinds whose id starts with a date that is meaningful to the user. */
export const DATED_KIND_LABELS: Partial<Record<FactKind, string>> = {
  flow: 'Flow',
  night: 'Night',
  note: 'Note',
  symptoms: 'Symptoms',
  ...CHOICE_TITLES,
  pregnancy: 'Pregnancy',
  nightExclusion: 'Night left out',
  cycleExclusion: 'Cycle left out',
  periodOverride: 'Period correction',
  periodRejection: 'Period answer',
};

export function getOvulationLabel({ isConfirmed }: { isConfirmed: boolean }): string {
  return isConfirmed ? 'Confirmed ovulation' : 'Estimated ovulation';
}
