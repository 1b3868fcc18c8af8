import {
  buildCycleEdits,
  buildFactTable,
  buildPregnancyEdit,
} from '../../test/support/fact-builders';
import { getCycleLength } from '../cycles/cycle-length';
import { createSettingEdit } from '../facts/settings';
import { toDay } from '../time/day';
import { describeAge, listCycleSelections } from './clinician-summary';

test.each([
  [0, []],
  [2, [2]],
  [6, [3, 6]],
  [8, [3, 6, 8]],
  [130, [3, 6, 12]],
])('%i closed cycles offer summaries of %j', (cycleCount, expected) => {
  const facts = buildFactTable(buildCycleEdits(Array(cycleCount).fill(28), '2026-05-01'));
  expect(listCycleSelections(facts).map(({ length }) => length)).toEqual(expected);
});

test('a pregnancy is not summarized as a cycle', () => {
  const facts = buildFactTable([
    ...buildCycleEdits([28, 89], '2026-05-01'),
    buildPregnancyEdit('2026-02-01', { endedAt: '2026-04-01' }),
  ]);
  expect(listCycleSelections(facts)[0].map(getCycleLength)).toEqual([28]);
});

test.each([
  ['2026-06-17', 31],
  ['2026-06-18', 32],
])('on %s her age is %i', (date, age) => {
  const facts = buildFactTable([createSettingEdit('profile', { dateOfBirth: '1994-06-18' })]);
  expect(describeAge(facts, toDay(date))).toBe(`Born 18 Jun 1994 (age ${age})`);
});
