import { CHOICE_TITLES } from '../calendar/log-choices';
import type { FactKind } from '../facts/fact';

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
