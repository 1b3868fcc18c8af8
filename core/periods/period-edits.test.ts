import {
  buildFactTable,
  buildFlowEdit,
  buildFlowEdits,
  buildPregnancyEdit,
  listCycleStartDates,
  toDayRange,
} from '../../test/support/fact-builders';
import { getCycleDay, getOpenCycleSpan } from '../cycles/cycle-spans';
import { isFutureObservation } from '../facts/fact-schema';
import { EMPTY_FACT_TABLE, listFacts } from '../facts/fact-table';
import { toDay } from '../time/day';
import { createPeriodStartEdit } from './confirmation-edits';
import { createFlowEdits, createPeriodOverrideEdits, createPeriodRangeEdits } from './period-edits';

const APRIL_PERIOD = buildFlowEdits('2026-04-01', '2026-04-03');

function setFlow(facts, date, flow) {
  return buildFactTable(createFlowEdits(facts, toDay(date), flow), facts);
}

function setOverride(facts, date, override) {
  return buildFactTable(createPeriodOverrideEdits(facts, toDay(date), override), facts);
}

function logPeriod(facts, firstDate, lastDate) {
  const edits = createPeriodRangeEdits(facts, toDayRange(firstDate, lastDate), 'medium');
  return buildFactTable(edits, facts);
}

describe('editing flow', () => {
  test('deleting a mistaken start reopens the previous cycle', () => {
    const facts = setFlow(
      buildFactTable([...APRIL_PERIOD, buildFlowEdit('2026-04-20')]),
      '2026-04-20',
      null,
    );
    const day = toDay('2026-04-20');
    expect(getCycleDay(getOpenCycleSpan(facts, day), day)).toBe(20);
  });

  test.each([
    ['2026-04-20', false],
    ['2026-04-21', true],
  ])('on 2026-04-20, flow for %s is refused: %s', (date, expected) => {
    const [edit] = createFlowEdits(EMPTY_FACT_TABLE, toDay(date), 'medium');
    expect(isFutureObservation(edit, toDay('2026-04-20'))).toBe(expected);
  });
});

describe('"this was not a period"', () => {
  const loggedFacts = buildFactTable([
    ...APRIL_PERIOD,
    ...buildFlowEdits('2026-04-15', '2026-04-17'),
  ]);
  const facts = setOverride(loggedFacts, '2026-04-16', 'not_period');

  test('applies to the whole bleed', () => {
    expect(listCycleStartDates(facts)).toEqual(['2026-04-01']);
  });

  test('survives adding an earlier day to the bleed', () => {
    expect(listCycleStartDates(setFlow(facts, '2026-04-14', 'light'))).toEqual(['2026-04-01']);
  });

  test('survives deleting the first day of the bleed', () => {
    expect(listCycleStartDates(setFlow(facts, '2026-04-15', null))).toEqual(['2026-04-01']);
  });

  test('can be cleared from any day of the bleed', () => {
    expect(listCycleStartDates(setOverride(facts, '2026-04-17', null))).toEqual([
      '2026-04-01',
      '2026-04-15',
    ]);
  });

  test('is overridden by a period logged over it', () => {
    expect(listCycleStartDates(logPeriod(facts, '2026-04-12', '2026-04-16'))).toEqual([
      '2026-04-01',
      '2026-04-12',
    ]);
  });
});

describe('"this was a period"', () => {
  test('starts a cycle on the first day of a bleed that came too soon', () => {
    const facts = buildFactTable([...APRIL_PERIOD, ...buildFlowEdits('2026-04-09', '2026-04-11')]);
    expect(listCycleStartDates(setOverride(facts, '2026-04-10', 'period'))).toEqual([
      '2026-04-01',
      '2026-04-09',
    ]);
  });

  test('starts a cycle on spotting', () => {
    const facts = buildFactTable([buildFlowEdit('2026-04-01', 'spotting')]);
    expect(listCycleStartDates(setOverride(facts, '2026-04-01', 'period'))).toEqual(['2026-04-01']);
  });

  test('is deleted with the last flow that it describes', () => {
    const facts = setOverride(
      buildFactTable([buildFlowEdit('2026-04-01', 'spotting')]),
      '2026-04-01',
      'period',
    );
    expect(listFacts(setFlow(facts, '2026-04-01', 'none'), 'periodOverride')).toEqual([]);
  });

  test('leaves no one-day cycle when an earlier day is added', () => {
    const facts = setOverride(buildFactTable(APRIL_PERIOD), '2026-04-01', 'period');
    expect(listCycleStartDates(setFlow(facts, '2026-03-31', 'light'))).toEqual(['2026-03-31']);
  });

  test.each(['2026-04-03', '2026-04-25'])(
    'starts a cycle on %s in a bleed that began before a pregnancy ended',
    (date) => {
      const facts = buildFactTable([
        buildPregnancyEdit('2026-01-01', { endedAt: '2026-04-01' }),
        ...buildFlowEdits('2026-03-30', '2026-04-28'),
      ]);
      expect(listCycleStartDates(setOverride(facts, date, 'period'))).toEqual([date]);
    },
  );
});

describe('logging a whole period', () => {
  test('fills the empty days and keeps the flow that she entered', () => {
    const facts = logPeriod(
      buildFactTable([buildFlowEdit('2026-04-02', 'heavy')]),
      '2026-04-01',
      '2026-04-03',
    );
    expect(listFacts(facts, 'flow').map(({ value }) => value.flow)).toEqual([
      'medium',
      'heavy',
      'medium',
    ]);
  });

  test('replaces the intensity that a confirmation assumed', () => {
    const facts = buildFactTable([createPeriodStartEdit(toDay('2026-04-01'))]);
    const edits = createPeriodRangeEdits(facts, toDayRange('2026-04-01', '2026-04-02'), 'light');
    expect(edits).toEqual([
      buildFlowEdit('2026-04-01', 'light'),
      buildFlowEdit('2026-04-02', 'light'),
    ]);
  });

  test('starts no cycle within 10 days of the last start', () => {
    expect(
      listCycleStartDates(logPeriod(buildFactTable(APRIL_PERIOD), '2026-04-09', '2026-04-12')),
    ).toEqual(['2026-04-01']);
  });

  test('starts a cycle within 6 weeks of a birth', () => {
    const facts = buildFactTable([
      buildPregnancyEdit('2025-06-01', { endedAt: '2026-03-01', outcome: 'birth' }),
    ]);
    expect(listCycleStartDates(logPeriod(facts, '2026-04-05', '2026-04-09'))).toEqual([
      '2026-04-05',
    ]);
  });
});
