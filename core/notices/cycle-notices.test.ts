import {
  buildCycleEdits,
  buildCycleSettingsEdit,
  buildFactTable,
  buildFlowEdit,
  buildFlowEdits,
  buildPregnancyEdit,
} from '../../test/support/fact-builders';
import { createCycleExclusionEdits } from '../cycles/cycle-edits';
import { createSettingEdit } from '../facts/settings';
import { toDay, toIsoDate } from '../time/day';
import { findUnloggedPeriodQuestion } from './cycle-notices';
import { createDismissalEdits } from './notice';
import { listNotices } from './notices';

const CYCLE_START = '2026-06-01';
const REGULAR_CYCLES = buildCycleEdits([28, 28], CYCLE_START);

function listNoticesAfter(dayCount, edits) {
  return listNotices(buildFactTable(edits), toDay(CYCLE_START) + dayCount);
}

function listCodesAfter(dayCount, edits) {
  return listNoticesAfter(dayCount, edits).map((notice) => notice.code);
}

test.each([
  [[28, 28, 28], []],
  [[28, 28, 48], []],
  [[28, 28, 49], ['unlogged_period']],
  [[56], ['unlogged_period']],
  [[24, 24, 24, 38, 38, 38], []],
  [[28, 39, 39], []],
  [[39, 39, 39], ['unusual_cycle_lengths']],
  [[23, 23, 23], ['unusual_cycle_lengths']],
  [[52, 61, 48, 70, 55, 66], ['unusual_cycle_lengths']],
])('cycles of %j raise %j', (lengths, codes) => {
  expect(listCodesAfter(0, buildCycleEdits(lengths, CYCLE_START))).toEqual(codes);
});

describe('the unlogged-period question', () => {
  const edits = buildCycleEdits([28, 28, 56, 28, 28, 28], CYCLE_START);
  const longCycleStart = toDay(CYCLE_START) - 3 * 28 - 56;

  test('names the 56-day cycle and the likely date', () => {
    expect(listNoticesAfter(0, edits)).toMatchObject([
      {
        code: 'unlogged_period',
        cycle: { first: longCycleStart },
        likelyStart: longCycleStart + 28,
      },
    ]);
  });

  test.each([
    ['logging the period', [buildFlowEdit(toIsoDate(longCycleStart + 28))]],
    ['excluding the cycle', createCycleExclusionEdits(longCycleStart, true)],
  ])('is answered by %s', (_description, answerEdits) => {
    expect(listCodesAfter(0, [...edits, ...answerEdits])).toEqual([]);
  });

  test('allows for cycles that she described as irregular', () => {
    const irregular = [
      buildCycleSettingsEdit(45, true),
      ...buildCycleEdits([35, 36, 70, 38, 60], CYCLE_START),
    ];
    expect(listCodesAfter(0, irregular)).toEqual([]);
  });
});

test('a dismissed notice about cycle lengths does not return with the next cycle', () => {
  const edits = buildCycleEdits([50, 50, 50], CYCLE_START);
  const dismissal = createDismissalEdits(listNoticesAfter(0, edits)[0]);
  expect(listCodesAfter(50, [...edits, ...dismissal, buildFlowEdit('2026-07-21')])).toEqual([]);
});

describe('a long bleed', () => {
  test.each([
    ['2026-06-08', []],
    ['2026-06-09', ['long_bleed']],
  ])('from 2026-06-01 to %s raises %j', (lastDate, codes) => {
    expect(listCodesAfter(10, buildFlowEdits(CYCLE_START, lastDate))).toEqual(codes);
  });

  test('keeps its id as it continues', () => {
    const edits = buildFlowEdits(CYCLE_START, '2026-06-12');
    expect(listNoticesAfter(11, edits)[0].id).toBe(listNoticesAfter(8, edits)[0].id);
  });

  test('after a birth raises nothing', () => {
    const birth = buildPregnancyEdit('2025-09-01', { endedAt: CYCLE_START, outcome: 'birth' });
    expect(listCodesAfter(20, [birth, ...buildFlowEdits(CYCLE_START, '2026-06-20')])).toEqual([]);
  });
});

describe('without a logged period', () => {
  const REJECTION = {
    kind: 'periodRejection',
    id: '2026-07-06',
    value: { askAgainOn: '2026-07-08' },
  };

  test.each([
    [13, []],
    [14, ['missing_periods']],
    [200, ['missing_periods']],
  ])('%d days overdue raises %j when she has not answered', (overdueDays, codes) => {
    expect(listCodesAfter(28 + overdueDays, REGULAR_CYCLES)).toEqual(codes);
  });

  test.each([
    [59, []],
    [60, ['missing_periods']],
  ])('%d days overdue raises %j when she said that it was late', (overdueDays, codes) => {
    expect(listCodesAfter(28 + overdueDays, [...REGULAR_CYCLES, REJECTION])).toEqual(codes);
  });

  test('after time away, the question comes before advice to take a pregnancy test', () => {
    expect(
      listCodesAfter(28 + 37, [...REGULAR_CYCLES, createSettingEdit('goal', 'conceive')]),
    ).toEqual(['missing_periods', 'pregnancy_test_due']);
  });

  test.each([
    [89, []],
    [90, ['no_recent_period']],
  ])('%d days raise %j once she has dismissed the question', (dayCount, codes) => {
    const dismissal = createDismissalEdits(listNoticesAfter(88, REGULAR_CYCLES)[0]);
    expect(listCodesAfter(dayCount, [...REGULAR_CYCLES, ...dismissal])).toEqual(codes);
  });

  test.each([
    ['pregnancy', buildPregnancyEdit(CYCLE_START)],
    ['a break', createSettingEdit('goal', 'paused')],
  ])('%s raises nothing', (_description, edit) => {
    expect(listCodesAfter(120, [...REGULAR_CYCLES, edit])).toEqual([]);
  });
});

describe('the unlogged-period question for one cycle', () => {
  const today = toDay(CYCLE_START);
  const facts = buildFactTable(buildCycleEdits([56, ...Array(9).fill(28)], CYCLE_START));
  const longCycleStart = today - 9 * 28 - 56;

  test('is asked of a cycle older than her recent ones', () => {
    expect(findUnloggedPeriodQuestion(facts, longCycleStart, today)).toMatchObject({
      likelyStart: longCycleStart + 28,
    });
  });

  test('is not asked of the cycle after it', () => {
    expect(findUnloggedPeriodQuestion(facts, longCycleStart + 56, today)).toBeNull();
  });

  test('stays dismissed', () => {
    const dismissal = createDismissalEdits(
      findUnloggedPeriodQuestion(facts, longCycleStart, today),
    );
    expect(
      findUnloggedPeriodQuestion(buildFactTable(dismissal, facts), longCycleStart, today),
    ).toBeNull();
  });
});
