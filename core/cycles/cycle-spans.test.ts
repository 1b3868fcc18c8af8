import {
  buildCycleEdits,
  buildFactTable,
  buildFlowEdit,
  buildFlowEdits,
  buildNightEdit,
  buildPregnancyEdit,
  listCycleStartDates,
} from '../../test/support/fact-builders';
import { toDay, toIsoDate } from '../time/day';
import { getOpenCycleSpan, listCycleSpans } from './cycle-spans';

function listStarts(edits) {
  return listCycleStartDates(buildFactTable(edits));
}

describe('starting a cycle', () => {
  test.each(['light', 'medium', 'heavy'])('%s flow starts one', (flow) => {
    expect(listStarts([buildFlowEdit('2026-04-01', flow)])).toEqual(['2026-04-01']);
  });

  test.each(['none', 'spotting'])('a flow of %s does not', (flow) => {
    expect(listStarts([buildFlowEdit('2026-04-01', flow)])).toEqual([]);
  });

  test('flow 10 days after the last start starts one', () => {
    expect(listStarts([buildFlowEdit('2026-04-01'), buildFlowEdit('2026-04-11')])).toEqual([
      '2026-04-01',
      '2026-04-11',
    ]);
  });

  test('a bleed that begins after 9 days does not, even when it continues past 10', () => {
    expect(
      listStarts([buildFlowEdit('2026-04-01'), ...buildFlowEdits('2026-04-10', '2026-04-13')]),
    ).toEqual(['2026-04-01']);
  });

  test.each([
    ['one dry day continues', '2026-04-14', ['2026-04-01']],
    ['two dry days end', '2026-04-15', ['2026-04-01', '2026-04-15']],
  ])('%s a 12-day bleed', (_description, nextFlowDate, expectedStarts) => {
    expect(
      listStarts([...buildFlowEdits('2026-04-01', '2026-04-12'), buildFlowEdit(nextFlowDate)]),
    ).toEqual(expectedStarts);
  });

  test('spotting that leads into a period does not move its start', () => {
    expect(
      listStarts([
        ...buildFlowEdits('2026-03-29', '2026-03-31', 'spotting'),
        buildFlowEdit('2026-04-01'),
      ]),
    ).toEqual(['2026-04-01']);
  });
});

describe('boundaries', () => {
  const facts = buildFactTable([
    ...buildFlowEdits('2026-04-01', '2026-04-05'),
    buildFlowEdit('2026-04-29'),
  ]);

  test('a cycle ends on the day before the next one starts', () => {
    expect(listCycleSpans(facts)).toMatchObject([
      { start: toDay('2026-04-01'), periodEnd: toDay('2026-04-05'), end: toDay('2026-04-28') },
      { start: toDay('2026-04-29'), periodEnd: toDay('2026-04-29'), end: null },
    ]);
  });

  test('the cycle that was open on a past day ignores later flow', () => {
    expect(getOpenCycleSpan(facts, toDay('2026-04-03'))).toMatchObject({
      periodEnd: toDay('2026-04-03'),
      end: null,
    });
  });

  test.each([
    ['2026-04-05', '2026-04-05'],
    ['2026-04-06', '2026-04-01'],
  ])('with flow on 2026-04-01 and %s only, the period ends on %s', (flowDate, periodEndDate) => {
    const sparseFacts = buildFactTable([buildFlowEdit('2026-04-01'), buildFlowEdit(flowDate)]);
    expect(listCycleSpans(sparseFacts)).toMatchObject([{ periodEnd: toDay(periodEndDate) }]);
  });

  test('a new night reuses the derived spans', () => {
    expect(listCycleSpans(buildFactTable([buildNightEdit('2026-04-30')], facts))).toBe(
      listCycleSpans(facts),
    );
  });
});

describe('pregnancy', () => {
  const history = buildCycleEdits([28], '2026-01-01');

  test('only the cycle that led to it is a pregnancy cycle', () => {
    const spans = listCycleSpans(buildFactTable([...history, buildPregnancyEdit('2026-01-01')]));
    expect(spans.map((span) => span.isPregnancy)).toEqual([false, true]);
  });

  test('a lastPeriodDate two days before the logged start means the same cycle', () => {
    const spans = listCycleSpans(buildFactTable([...history, buildPregnancyEdit('2025-12-30')]));
    expect(spans.map((span) => span.isPregnancy)).toEqual([false, true]);
  });

  test('bleeding during it starts no cycle', () => {
    const starts = listStarts([
      ...history,
      buildPregnancyEdit('2026-01-01'),
      buildFlowEdit('2026-02-10'),
    ]);
    expect(starts.at(-1)).toBe('2026-01-01');
  });

  test.each(['2026-02-01', '2026-10-01', '2026-10-02'])(
    'no cycle is open on %s, during or after it',
    (date) => {
      const facts = buildFactTable([
        ...history,
        buildPregnancyEdit('2026-01-01', { endedAt: '2026-10-01' }),
      ]);
      expect(getOpenCycleSpan(facts, toDay(date))).toBeNull();
    },
  );

  test.each([
    ['loss', 14, false],
    ['loss', 15, true],
    [null, 14, false],
    [null, 15, true],
    ['birth', 42, false],
    ['birth', 43, true],
  ])('after outcome %s, flow %d days later starts a cycle: %s', (outcome, dayCount, expected) => {
    const flowDate = toIsoDate(toDay('2026-10-01') + dayCount);
    const pregnancy = buildPregnancyEdit('2026-01-01', { endedAt: '2026-10-01', outcome });
    expect(listStarts([...history, pregnancy, buildFlowEdit(flowDate)]).includes(flowDate)).toBe(
      expected,
    );
  });

  test('bleeding that outlasts the 14 days after a loss starts no cycle', () => {
    const pregnancy = buildPregnancyEdit('2026-01-01', { endedAt: '2026-03-01', outcome: 'loss' });
    expect(listStarts([pregnancy, ...buildFlowEdits('2026-03-01', '2026-03-20')])).toEqual([]);
  });
});
