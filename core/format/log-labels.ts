import type { Flow } from '../cycles/bleeds';
import type { FactValue } from '../facts/fact';

export const FLOW_LABELS: Record<Flow, string> = {
  none: 'None',
  spotting: 'Spotting',
  light: 'Light',
  medium: 'Medium',
  heavy: 'Heavy',
};

export const TEST_RESULT_LABELS: Record<FactValue<'ovulationTest'>, string> = {
  negative: 'Negative',
  positive: 'Positive',
};

export const SEX_LABELS: Record<FactValue<'sex'>, string> = {
  unprotected: 'Unprotected',
  protected: 'Protected',
  unspecified: 'Had sex',
};

export const CERVICAL_FLUID_LABELS: Record<FactValue<'cervicalFluid'>, string> = {
  dry: 'Dry',
  sticky: 'Sticky',
  creamy: 'Creamy',
  watery: 'Watery',
  egg_white: 'Egg white',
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
