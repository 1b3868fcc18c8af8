import {
  buildFactTable,
  buildFlowEdit,
  buildPregnancyEdit,
} from '../../test/support/fact-builders';
import { listCycleSpans } from '../cycles/cycle-spans';
import { getSetting } from '../facts/settings';
import { toDay } from '../time/day';
import { getActivePregnancy, listPregnancies } from './pregnancy';
import {
  createDeletePregnancyEdits,
  createEndPregnancyEdits,
  createRedatePregnancyEdits,
  createStartPregnancyEdits,
  suggestDating,
} from './pregnancy-edits';
import { getPregnancyProgress } from './pregnancy-progress';

const LAST_PERIOD_DAY = toDay('2026-01-01');
const DUE_DAY = toDay('2026-10-08');
const TODAY = toDay('2026-03-02');
const LOSS = { endDay: TODAY, outcome: 'loss', goal: 'paused' };

const cycleFacts = buildFactTable([buildFlowEdit('2026-01-01'), buildFlowEdit('2026-01-29')]);
const facts = buildFactTable(
  createStartPregnancyEdits({ lastPeriodDay: LAST_PERIOD_DAY }),
  cycleFacts,
);

test('the due date is 280 days after the last period', () => {
  expect(getActivePregnancy(facts, TODAY).dueDay).toBe(DUE_DAY);
});

test('starting from the due date gives the same pregnancy', () => {
  expect(createStartPregnancyEdits({ dueDay: DUE_DAY })).toEqual(
    createStartPregnancyEdits({ lastPeriodDay: LAST_PERIOD_DAY }),
  );
});

test('a due date from a scan moves the week and keeps the last period', () => {
  const redated = buildFactTable(createRedatePregnancyEdits(facts, { dueDay: DUE_DAY + 7 }), facts);
  expect(getPregnancyProgress(getActivePregnancy(redated, TODAY), TODAY)).toMatchObject({
    week: 8,
    lastPeriodDay: LAST_PERIOD_DAY,
  });
});

test('a corrected last period moves the due date of the same pregnancy', () => {
  const edits = createRedatePregnancyEdits(facts, { lastPeriodDay: LAST_PERIOD_DAY + 3 });
  expect(listPregnancies(buildFactTable(edits, facts))).toMatchObject([{ dueDay: DUE_DAY + 3 }]);
});

test('ending takes effect on the same day, with the chosen goal', () => {
  const ended = buildFactTable(createEndPregnancyEdits(facts, LOSS), facts);
  expect(getActivePregnancy(ended, TODAY)).toBeNull();
  expect(getSetting(ended, 'goal')).toBe('paused');
});

test('ending also ends a duplicate that another phone entered', () => {
  const merged = buildFactTable([buildPregnancyEdit('2026-01-03')], facts);
  expect(
    getActivePregnancy(buildFactTable(createEndPregnancyEdits(merged, LOSS), merged), TODAY),
  ).toBeNull();
});

test('deleting a mistaken pregnancy restores the cycles', () => {
  expect(listCycleSpans(buildFactTable(createDeletePregnancyEdits(facts), facts))).toEqual(
    listCycleSpans(cycleFacts),
  );
});

test.each([
  [280, { lastPeriodDay: LAST_PERIOD_DAY }],
  [281, null],
])('%d days into a cycle, suggestDating returns %j', (dayCount, expected) => {
  const facts = buildFactTable([buildFlowEdit('2026-01-01')]);
  expect(suggestDating(facts, LAST_PERIOD_DAY + dayCount)).toEqual(expected);
});
