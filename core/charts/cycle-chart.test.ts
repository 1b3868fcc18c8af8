import {
  buildFactTable,
  buildFlowEdit,
  buildNightEdit,
  buildPregnancyEdit,
} from '../../test/support/fact-builders';
import { buildOvulatoryCycleEdits } from '../../test/support/ovulatory-cycles';
import { listCycleSpans } from '../cycles/cycle-spans';
import { createSettingEdit } from '../facts/settings';
import { toDay } from '../time/day';
import { PARAMETERS } from '../units/parameters';
import { hasEnoughValues } from './chart-data';
import { buildCycleChart, buildOverlayChart, listComparisonSpans } from './cycle-chart';

const TODAY = toDay('2026-07-01');
const MARCH_CYCLE = buildOvulatoryCycleEdits('2026-03-01', [28]);

function buildFirstChart(edits, parameter = 'temperature', today = TODAY) {
  const facts = buildFactTable(edits);
  return buildCycleChart(facts, listCycleSpans(facts)[0], parameter, today);
}

describe('buildCycleChart', () => {
  test('places the period, the window and ovulation on cycle days', () => {
    expect(buildFirstChart(MARCH_CYCLE)).toMatchObject({
      xRange: { first: 1, last: 28 },
      bands: [
        { kind: 'period', first: 1, last: 5, isPredicted: false },
        { kind: 'fertile', first: 9, last: 15, isPredicted: false },
      ],
      ovulations: [{ x: 14, isConfirmed: true }],
    });
  });

  test('gives the baseline in her unit', () => {
    const chart = buildFirstChart([...MARCH_CYCLE, createSettingEdit('temperatureUnit', 'F')]);
    expect(chart.baseline).toBeCloseTo(95.18);
  });

  test.each(Object.keys(PARAMETERS))('plots %s', (parameter) => {
    expect(hasEnoughValues(buildFirstChart(MARCH_CYCLE, parameter))).toBe(true);
  });

  test('needs two nights', () => {
    expect(
      hasEnoughValues(buildFirstChart([buildFlowEdit('2026-06-30'), buildNightEdit('2026-07-01')])),
    ).toBe(false);
  });

  test('extends the open cycle to its expected length', () => {
    expect(buildFirstChart([buildFlowEdit('2026-06-28')]).xRange).toEqual({ first: 1, last: 28 });
  });

  test('keeps every night of a 99-day cycle', () => {
    const [primary] = buildFirstChart(buildOvulatoryCycleEdits('2026-03-01', [99])).series;
    expect(primary.values).toEqual([...Array(85).fill(35.1), ...Array(14).fill(35.5)]);
  });

  test('shows the latest days of ten years without a period', () => {
    expect(buildFirstChart([buildFlowEdit('2016-07-01')]).xRange).toEqual({
      first: 3344,
      last: 3653,
    });
  });
});

describe('buildOverlayChart', () => {
  test('aligns three cycles on cycle day 1 and ends each at its own length', () => {
    const facts = buildFactTable(buildOvulatoryCycleEdits('2026-03-01', [29, 26, 31, 28]));
    const span = listCycleSpans(facts)[3];
    const chart = buildOverlayChart(
      facts,
      span,
      listComparisonSpans(facts, span),
      'temperature',
      TODAY,
    );

    const expectedValues = [28, 31, 26].map((length) => [
      ...Array(length - 14).fill(35.1),
      ...Array(14).fill(35.5),
      ...Array(31 - length).fill(null),
    ]);
    expect(chart.series.filter(({ role }) => role !== 'trend').map(({ values }) => values)).toEqual(
      expectedValues,
    );
  });
});

describe('listComparisonSpans', () => {
  test('skips a pregnancy', () => {
    const facts = buildFactTable([
      ...['2026-01-01', '2026-01-29', '2026-06-01'].map((date) => buildFlowEdit(date)),
      buildPregnancyEdit('2026-01-29', { endedAt: '2026-04-01', outcome: 'loss' }),
    ]);
    const spans = listCycleSpans(facts);
    expect(listComparisonSpans(facts, spans[2])).toEqual([spans[0]]);
  });
});
