import {
  buildFactTable,
  buildNightEdits,
  buildPregnancyEdit,
} from '../../test/support/fact-builders';
import { buildOvulatoryCycleEdits } from '../../test/support/ovulatory-cycles';
import { createSettingEdit } from '../facts/settings';
import { toDay } from '../time/day';
import { listInsights } from './insights';

// The cycles start on 1 March and 29 March, and the open one on 28 April.
const TWO_CYCLES = buildOvulatoryCycleEdits('2026-03-01', [28, 30]);
const TODAY = toDay('2026-04-30');

function findInsight(edits, parameter, code) {
  return listInsights(buildFactTable(edits), parameter, TODAY).find(
    (insight) => insight.code === code,
  );
}

describe('after_ovulation', () => {
  test('measures the rise in pulse', () => {
    expect(findInsight(TWO_CYCLES, 'pulse', 'after_ovulation')).toMatchObject({
      change: 3,
      cycleCount: 2,
    });
  });

  test('scales a temperature change to °F', () => {
    const edits = [...TWO_CYCLES, createSettingEdit('temperatureUnit', 'F')];
    expect(findInsight(edits, 'temperature', 'after_ovulation').change).toBeCloseTo(0.72);
  });

  test('reports no change in a flat parameter', () => {
    expect(findInsight(TWO_CYCLES, 'breathing', 'after_ovulation').change).toBeNull();
  });

  test('reports no change when one outlier explains the difference', () => {
    const outlier = buildNightEdits('2026-03-25', '2026-03-25', {
      skinTempC: 35.5,
      movementIndex: 100,
    });
    expect(
      findInsight([...TWO_CYCLES, ...outlier], 'movement', 'after_ovulation').change,
    ).toBeNull();
  });

  test('needs two cycles that she has not excluded', () => {
    const edits = [...TWO_CYCLES, { kind: 'cycleExclusion', id: '2026-03-01', value: true }];
    expect(findInsight(edits, 'pulse', 'after_ovulation')).toBeUndefined();
  });

  test('is omitted for stress', () => {
    expect(findInsight(TWO_CYCLES, 'stress', 'after_ovulation')).toBeUndefined();
  });

  test('is omitted during a pregnancy', () => {
    expect(
      findInsight([...TWO_CYCLES, buildPregnancyEdit('2026-04-28')], 'pulse', 'after_ovulation'),
    ).toBeUndefined();
  });
});

test('during_period measures shorter sleep', () => {
  const shortSleep = { sleepMinutes: 380 };
  const edits = [
    ...TWO_CYCLES,
    ...buildNightEdits('2026-03-01', '2026-03-05', shortSleep),
    ...buildNightEdits('2026-03-29', '2026-04-02', shortSleep),
  ];
  expect(findInsight(edits, 'sleep', 'during_period').change).toBeCloseTo(-1);
});

test('ovulation_timing gives the cycle days and the luteal length', () => {
  expect(findInsight(TWO_CYCLES, 'temperature', 'ovulation_timing')).toMatchObject({
    earliestCycleDay: 14,
    latestCycleDay: 16,
    lutealLength: 14,
  });
});

describe('usual_range', () => {
  test('leaves out an extreme night', () => {
    const edits = [...TWO_CYCLES, ...buildNightEdits('2026-04-29', '2026-04-29', { pulseBpm: 95 })];
    expect(findInsight(edits, 'pulse', 'usual_range')).toMatchObject({
      low: 58,
      high: 61,
      nightCount: 59,
    });
  });

  test('needs 14 nights', () => {
    expect(
      findInsight(buildNightEdits('2026-04-18', '2026-04-30'), 'pulse', 'usual_range'),
    ).toBeUndefined();
  });
});
