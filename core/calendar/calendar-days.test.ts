import {
  buildFactTable,
  buildFlowEdit,
  buildNightEdit,
  buildNightEdits,
  buildPregnancyEdit,
  toDayRange,
} from '../../test/support/fact-builders';
import { buildOvulatoryCycleEdits } from '../../test/support/ovulatory-cycles';
import { createSettingEdit } from '../facts/settings';
import { toDay, toIsoDate } from '../time/day';
import { getMonth } from '../time/month';
import { getLastCalendarMonth, listCalendarDays } from './calendar-days';

// One closed cycle, 1-28 March, with ovulation on the 14th. The open cycle starts on the 29th.
const MARCH_CYCLE = buildOvulatoryCycleEdits('2026-03-01', [28]);
const YEAR = toDayRange('2026-01-01', '2026-12-31');

function listDates(edits, todayDate, predicate) {
  return listCalendarDays(buildFactTable(edits), YEAR, toDay(todayDate))
    .filter(predicate)
    .map(({ day }) => toIsoDate(day).slice(5));
}

const isActual =
  (kind) =>
  ({ phase }) =>
    phase?.kind === kind && !phase.isPredicted;
const isPredicted =
  (kind) =>
  ({ phase }) =>
    phase?.kind === kind && phase.isPredicted;

describe('a closed cycle', () => {
  test('shows its period', () => {
    expect(listDates(MARCH_CYCLE, '2026-04-05', isActual('period'))).toEqual([
      '03-01',
      '03-02',
      '03-03',
      '03-04',
      '03-05',
      '03-29',
    ]);
  });

  test('shows peak on the two days before ovulation', () => {
    expect(listDates(MARCH_CYCLE, '2026-04-05', isActual('peak'))).toEqual(['03-12', '03-13']);
  });

  test('shows the rest of its window as fertile', () => {
    expect(listDates(MARCH_CYCLE, '2026-04-05', isActual('fertile'))).toEqual([
      '03-09',
      '03-10',
      '03-11',
      '03-14',
      '03-15',
    ]);
  });

  test('marks its confirmed ovulation', () => {
    expect(listDates(MARCH_CYCLE, '2026-04-05', ({ ovulation }) => ovulation?.isConfirmed)).toEqual(
      ['03-14'],
    );
  });

  test('has no window when it is a gap in logging', () => {
    const edits = [buildFlowEdit('2026-01-01'), buildFlowEdit('2026-08-01')];
    expect(listDates(edits, '2026-08-02', isActual('fertile'))).toEqual([]);
  });
});

test('a confirmed window stays marked when the period is long overdue', () => {
  const edits = MARCH_CYCLE.filter(({ id }) => id !== '2026-03-29');
  expect(listDates(edits, '2026-07-01', isActual('peak'))).toEqual(['03-12', '03-13']);
});

test('the window does not keep growing through months without the bracelet', () => {
  const edits = [buildFlowEdit('2026-03-01'), ...buildNightEdits('2026-03-01', '2026-03-10')];
  expect(listDates(edits, '2026-05-15', isActual('fertile')).length).toBeLessThanOrEqual(14);
});

describe('predictions', () => {
  test('cover three periods', () => {
    expect(
      listDates(MARCH_CYCLE, '2026-04-05', isPredicted('period')).filter(
        (_, index) => index % 5 === 0,
      ),
    ).toEqual(['04-26', '05-24', '06-21']);
  });

  test('cover the peak of the open cycle and of three more', () => {
    expect(listDates(MARCH_CYCLE, '2026-04-05', isPredicted('peak'))).toHaveLength(4 * 2);
  });

  test('are the only marks after today, also inside an open window', () => {
    const edits = [...MARCH_CYCLE, ...buildNightEdits('2026-03-29', '2026-04-07')];
    expect(listDates(edits, '2026-04-07', ({ phase }) => phase?.isPredicted === false).at(-1)).toBe(
      '04-07',
    );
  });

  test('include the rest of the current period', () => {
    expect(listDates(MARCH_CYCLE, '2026-03-29', isPredicted('period')).slice(0, 5)).toEqual([
      '03-30',
      '03-31',
      '04-01',
      '04-02',
      '04-26',
    ]);
  });

  test('omit the rest of a period that she logged as over', () => {
    const edits = [...MARCH_CYCLE, buildFlowEdit('2026-03-30', 'none')];
    expect(listDates(edits, '2026-03-30', isPredicted('period'))[0]).toBe('04-26');
  });

  test.each([
    ['a pregnancy', buildPregnancyEdit('2026-03-29')],
    ['a break', createSettingEdit('goal', 'paused')],
  ])('are absent during %s', (_, edit) => {
    expect(
      listDates([...MARCH_CYCLE, edit], '2026-05-01', ({ phase }) => phase !== null).at(-1),
    ).toBe('03-29');
  });

  test('set the last month of the calendar', () => {
    expect(getLastCalendarMonth(buildFactTable(MARCH_CYCLE), toDay('2026-04-05'))).toBe(
      getMonth(toDay('2026-07-01')),
    );
  });
});

describe('a sync gap', () => {
  const isSyncGap = (calendarDay) => calendarDay.isSyncGap;

  test('is a missing night between the first night and yesterday', () => {
    const edits = [buildNightEdit('2026-03-01'), buildNightEdit('2026-03-03')];
    expect(listDates(edits, '2026-03-05', isSyncGap)).toEqual(['03-02', '03-04']);
  });

  test('includes an insufficient night', () => {
    expect(
      listDates([buildNightEdit('2026-03-05', { validHours: 3.2 })], '2026-03-05', isSyncGap),
    ).toEqual(['03-05']);
  });

  test('is not marked during a break', () => {
    const edits = [buildNightEdit('2026-03-01'), createSettingEdit('goal', 'paused')];
    expect(listDates(edits, '2026-03-05', isSyncGap)).toEqual([]);
  });

  test('is not counted from a deleted night', () => {
    const edits = [{ ...buildNightEdit('2026-02-01'), value: null }, buildNightEdit('2026-03-04')];
    expect(listDates(edits, '2026-03-05', isSyncGap)).toEqual([]);
  });
});

describe('a pregnancy', () => {
  const isFirstWeek = ({ pregnancyWeek }) => pregnancyWeek === 1;

  test('numbers its weeks from the last period', () => {
    expect(listDates([buildPregnancyEdit('2026-03-01')], '2026-05-01', isFirstWeek)).toHaveLength(
      7,
    );
  });

  test('has no week numbers once it has ended', () => {
    const edit = buildPregnancyEdit('2026-03-01', { endedAt: '2026-04-20', outcome: 'loss' });
    expect(listDates([edit], '2026-05-01', isFirstWeek)).toEqual([]);
  });

  test('extends the calendar to the due date', () => {
    const facts = buildFactTable([buildPregnancyEdit('2026-03-01')]);
    expect(getLastCalendarMonth(facts, toDay('2026-05-01'))).toBe(getMonth(toDay('2026-12-06')));
  });
});
