import { buildFactTable } from '../../test/support/fact-builders';
import { toDay } from '../time/day';
import { findOverlappingPregnancy, isInAftercare } from './ended-pregnancy';
import { getActivePregnancy } from './pregnancy';
import {
  createEndPregnancyEdits,
  createResumePregnancyEdits,
  createStartPregnancyEdits,
} from './pregnancy-edits';

const START = toDay('2026-01-05');
const END = START + 70;
const PREGNANT = buildFactTable(createStartPregnancyEdits({ lastPeriodDay: START }));
const ENDED = buildFactTable(
  createEndPregnancyEdits(PREGNANT, { endDay: END, outcome: 'loss', goal: 'paused' }),
  PREGNANT,
);

test.each([
  [0, true],
  [42, true],
  [43, false],
])('%i days after the end, isInAftercare is %s', (elapsedDays, expected) => {
  expect(isInAftercare(ENDED, END + elapsedDays)).toBe(expected);
});

test('a new pregnancy ends the aftercare', () => {
  const facts = buildFactTable(createStartPregnancyEdits({ lastPeriodDay: END + 1 }), ENDED);
  expect(isInAftercare(facts, END + 35)).toBe(false);
});

test('the period before an ended pregnancy overlaps it', () => {
  expect(findOverlappingPregnancy(ENDED, START)).toMatchObject({ endDay: END });
});

test('a conception soon after the end does not overlap', () => {
  expect(findOverlappingPregnancy(ENDED, END - 3)).toBeNull();
});

test('resuming restores the pregnancy as it was', () => {
  const edits = createResumePregnancyEdits(findOverlappingPregnancy(ENDED, START));
  expect(getActivePregnancy(buildFactTable(edits, ENDED), END)).toEqual(
    getActivePregnancy(PREGNANT, END),
  );
});
