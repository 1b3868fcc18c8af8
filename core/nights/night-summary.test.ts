import {
  buildFactTable,
  buildFlowEdit,
  buildNightEdit,
  buildNightEdits,
  buildPregnancyEdit,
} from '../../test/support/fact-builders';
import { createSettingEdit } from '../facts/settings';
import { toDay } from '../time/day';
import { summarizeNight } from './night-summary';

const CYCLE_WITH_BASELINE = [
  buildFlowEdit('2026-03-01'),
  ...buildNightEdits('2026-03-04', '2026-03-10', { skinTempC: 35.1, hrvMs: 50 }),
];

function getSummaryOn(date, edits) {
  return summarizeNight(buildFactTable(edits), toDay(date));
}

test('a night is compared with the cycle baseline', () => {
  const night = buildNightEdit('2026-03-15', { skinTempC: 35.3, hrvMs: 45 });
  expect(getSummaryOn('2026-03-15', [...CYCLE_WITH_BASELINE, night])).toMatchObject({
    tempDeviationC: 0.2,
    isProvisional: false,
    stressLevel: 'medium',
    sleepScore: 88,
  });
});

test('a date without a night has no summary', () => {
  expect(getSummaryOn('2026-03-11', CYCLE_WITH_BASELINE)).toBeNull();
});

test('an insufficient night has a reason and no derived values', () => {
  const night = buildNightEdit('2026-03-15', { validHours: 3.2 });
  expect(getSummaryOn('2026-03-15', [...CYCLE_WITH_BASELINE, night])).toMatchObject({
    insufficientReason: { code: 'too_few_hours' },
    tempDeviationC: null,
    stressLevel: null,
    sleepScore: null,
  });
});

test('an absent measurement nulls only the value derived from it', () => {
  const night = buildNightEdit('2026-03-15', { hrvMs: undefined });
  expect(getSummaryOn('2026-03-15', [...CYCLE_WITH_BASELINE, night])).toMatchObject({
    tempDeviationC: 0,
    stressLevel: null,
  });
});

describe('joining mid-cycle', () => {
  const edits = [
    buildFlowEdit('2026-03-01'),
    buildNightEdit('2026-03-15', { skinTempC: 35.0 }),
    buildNightEdit('2026-03-16', { skinTempC: 35.2 }),
    buildNightEdit('2026-03-17', { skinTempC: 35.4 }),
  ];

  test('the second night has no deviation', () => {
    expect(getSummaryOn('2026-03-16', edits).tempDeviationC).toBeNull();
  });

  test('the third night has a provisional deviation and no stress level', () => {
    expect(getSummaryOn('2026-03-17', edits)).toMatchObject({
      tempDeviationC: 0.3,
      isProvisional: true,
      stressLevel: null,
    });
  });
});

test('a new bracelet that reads 0.5 °C higher shows no rise', () => {
  const nights = buildNightEdits('2026-03-12', '2026-03-15', {
    deviceId: 'BR-NEW',
    skinTempC: 35.6,
  });
  expect(getSummaryOn('2026-03-15', [...CYCLE_WITH_BASELINE, ...nights])).toMatchObject({
    tempDeviationC: 0,
    isProvisional: true,
  });
});

describe('HRV that has been 30% below the cycle baseline for weeks', () => {
  const edits = [
    ...CYCLE_WITH_BASELINE,
    ...buildNightEdits('2026-05-01', '2026-05-20', { hrvMs: 35 }),
  ];

  test('is high stress in a cycle', () => {
    expect(getSummaryOn('2026-05-20', edits).stressLevel).toBe('high');
  });

  test.each([
    ['in pregnancy', buildPregnancyEdit('2026-03-01')],
    ['after a pregnancy', buildPregnancyEdit('2026-03-01', { endedAt: '2026-05-10' })],
    ['on the day a pregnancy ends', buildPregnancyEdit('2026-03-01', { endedAt: '2026-05-20' })],
    ['during a break', createSettingEdit('goal', 'paused')],
  ])('is low stress %s', (_description, modeEdit) => {
    expect(getSummaryOn('2026-05-20', [...edits, modeEdit]).stressLevel).toBe('low');
  });
});

test('a break leaves the baselines of closed cycles unchanged', () => {
  const edits = [
    ...CYCLE_WITH_BASELINE,
    buildFlowEdit('2026-03-29'),
    createSettingEdit('goal', 'paused'),
  ];
  expect(getSummaryOn('2026-03-10', edits).baseline.source).toBe('current_cycle');
});
