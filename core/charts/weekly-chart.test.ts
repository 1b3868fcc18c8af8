import { buildFactTable, buildNightEdit } from '../../test/support/fact-builders';
import { createSettingEdit } from '../facts/settings';
import { getActivePregnancy } from '../pregnancy/pregnancy';
import {
  createRedatePregnancyEdits,
  createStartPregnancyEdits,
} from '../pregnancy/pregnancy-edits';
import { toDay, toIsoDate } from '../time/day';
import { buildWeeklyChart } from './weekly-chart';

const START = toDay('2026-01-05');
const PREGNANT = buildFactTable(createStartPregnancyEdits({ lastPeriodDay: START }));

function buildNightAt(offset, overrides) {
  return buildNightEdit(toIsoDate(START + offset), overrides);
}

function createChart(edits, elapsedDays, parameter = 'pulse') {
  const facts = buildFactTable(edits, PREGNANT);
  const today = START + elapsedDays;
  return buildWeeklyChart(facts, getActivePregnancy(facts, today), parameter, today);
}

test('each week is the mean of its nights, and a week without nights is a gap', () => {
  const nights = [
    buildNightAt(0, { pulseBpm: 58 }),
    buildNightAt(6, { pulseBpm: 60 }),
    buildNightAt(14, { pulseBpm: 63 }),
  ];
  expect(createChart(nights, 14).series[0].values).toEqual([59, null, 63]);
});

test('insufficient and excluded nights do not count', () => {
  const edits = [
    buildNightAt(0, { pulseBpm: 58 }),
    buildNightAt(1, { pulseBpm: 90, validHours: 3.2 }),
    buildNightAt(2, { pulseBpm: 90 }),
    { kind: 'nightExclusion', id: toIsoDate(START + 2), value: 'ill' },
  ];
  expect(createChart(edits, 3).series[0].values).toEqual([58]);
});

test('a due date from a scan moves nights between weeks', () => {
  const redating = createRedatePregnancyEdits(PREGNANT, { dueDay: START + 287 });
  const chart = createChart([...redating, buildNightAt(14, { pulseBpm: 63 })], 14);
  expect(chart.series[0].values).toEqual([null, 63]);
});

test('nights after week 42 count towards week 42', () => {
  const chart = createChart([buildNightAt(296, { pulseBpm: 70 })], 296);
  expect(chart.series[0].values.slice(41)).toEqual([70]);
});

test('temperature is in the chosen unit', () => {
  const edits = [createSettingEdit('temperatureUnit', 'F'), buildNightAt(0, { skinTempC: 35 })];
  expect(createChart(edits, 0, 'temperature').series[0].values).toEqual([95]);
});

test.each([
  [13, null],
  [14, 55],
])('%i nights before the pregnancy give the baseline %s', (nightCount, expected) => {
  const nights = Array.from({ length: nightCount }, (_, index) =>
    buildNightAt(-1 - index, { pulseBpm: 55 }),
  );
  expect(createChart(nights, 30).baseline).toBe(expected);
});
