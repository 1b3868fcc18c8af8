import type { Flow } from '../cycles/flow';
import type { FactValue } from '../facts/fact';

export const FLOW_LABELS: Record<Flow, string> = {
  none: 'None',
  spotting: 'Spotting',
  light: 'Light',
  medium: 'Medium',
  heavy: 'Heavy',
};

export const SYMPTOM_LABELS: Record<FactValue<'symptoms'>[number], string> = {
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
