import type { FactValue } from '../facts/fact';
import { getValue, type FactTable } from '../facts/fact-table';
import type { IsoDate } from '../time/day';

/** The kinds that she logs by picking one option for a day. */
export const CHOICE_KINDS = ['ovulationTest', 'pregnancyTest', 'sex', 'cervicalFluid'] as const;

export type ChoiceKind = (typeof CHOICE_KINDS)[number];
export type LoggedChoices = { [Kind in ChoiceKind]: FactValue<Kind> | null };

const TEST_RESULT_LABELS = { negative: 'Negative', positive: 'Positive' };

export const CHOICE_TITLES: Record<ChoiceKind, string> = {
  ovulationTest: 'Ovulation test',
  pregnancyTest: 'Pregnancy test',
  sex: 'Sex',
  cervicalFluid: 'Cervical fluid',
};

export const CHOICE_LABELS: { [Kind in ChoiceKind]: Record<FactValue<Kind>, string> } = {
  ovulationTest: TEST_RESULT_LABELS,
  pregnancyTest: TEST_RESULT_LABELS,
  sex: { unprotected: 'Unprotected', protected: 'Protected', unspecified: 'Had sex' },
  cervicalFluid: {
    dry: 'Dry',
    sticky: 'Sticky',
    creamy: 'Creamy',
    watery: 'Watery',
    egg_white: 'Egg white',
  },
};

export function getLoggedChoices(facts: FactTable, date: IsoDate): LoggedChoices {
  const entries = CHOICE_KINDS.map((kind) => [kind, getValue(facts, kind, date)]);
  return Object.fromEntries(entries);
}

/** Returns null when she logged nothing of that kind. */
export function getChoiceLabel(choices: LoggedChoices, kind: ChoiceKind): string | null {
  const labels: Record<string, string> = CHOICE_LABELS[kind];
  const value = choices[kind];
  return value && (labels[value] ?? null);
}
