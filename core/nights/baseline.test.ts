import {
  buildFactTable,
  buildFlowEdit,
  buildNightEdit,
  buildNightEdits,
  buildPregnancyEdit,
} from '../../test/support/fact-builders';
import { findCycleSpan } from '../cycles/cycle-spans';
import { toDay } from '../time/day';
import { getCycleBaseline, getRollingBaseline } from './baseline';

// The cycle under test starts on 1 March, so each date's day of the month is its cycle day.
function getBaselineOn(date, edits, deviceId = 'BR-00A1') {
  const facts = buildFactTable([buildFlowEdit('2026-03-01'), ...edits]);
  const day = toDay(date);
  return getCycleBaseline(facts, findCycleSpan(facts, day), { day, deviceId });
}

const PREVIOUS_CYCLE = [
  buildFlowEdit('2026-02-01'),
  ...buildNightEdits('2026-02-04', '2026-02-10', { pulseBpm: 70, hrvMs: 30 }),
];

describe('the cycle baseline', () => {
  test('is the mean of cycle days 4 to 10', () => {
    const baseline = getBaselineOn('2026-03-14', [
      buildNightEdit('2026-03-03', { pulseBpm: 99 }),
      buildNightEdit('2026-03-04', { pulseBpm: 57 }),
      buildNightEdit('2026-03-07', { pulseBpm: 58 }),
      buildNightEdit('2026-03-10', { pulseBpm: 62 }),
      buildNightEdit('2026-03-11', { pulseBpm: 99 }),
    ]);
    expect(baseline).toMatchObject({ source: 'current_cycle', means: { pulseBpm: 59 } });
  });

  test('omits the target night and later ones', () => {
    const baseline = getBaselineOn('2026-03-07', [
      ...buildNightEdits('2026-03-04', '2026-03-06', { pulseBpm: 58 }),
      ...buildNightEdits('2026-03-07', '2026-03-10', { pulseBpm: 99 }),
    ]);
    expect(baseline.means.pulseBpm).toBe(58);
  });

  test('omits insufficient and excluded nights', () => {
    const baseline = getBaselineOn('2026-03-14', [
      ...buildNightEdits('2026-03-04', '2026-03-06', { pulseBpm: 58 }),
      buildNightEdit('2026-03-07', { pulseBpm: 99, validHours: 3.9 }),
      buildNightEdit('2026-03-08', { pulseBpm: 99 }),
      { kind: 'nightExclusion', id: '2026-03-08', value: 'alcohol' },
    ]);
    expect(baseline.means.pulseBpm).toBe(58);
  });

  test('is absent with 2 nights and no previous cycle', () => {
    expect(getBaselineOn('2026-03-14', buildNightEdits('2026-03-04', '2026-03-05'))).toBeNull();
  });

  test('comes from the previous cycle with 2 nights', () => {
    const edits = [...PREVIOUS_CYCLE, ...buildNightEdits('2026-03-04', '2026-03-05')];
    expect(getBaselineOn('2026-03-14', edits)).toMatchObject({
      source: 'previous_cycle',
      means: { pulseBpm: 70 },
    });
  });

  test('falls back for each measurement separately', () => {
    const nights = buildNightEdits('2026-03-04', '2026-03-10', { pulseBpm: 58, hrvMs: undefined });
    expect(getBaselineOn('2026-03-14', [...PREVIOUS_CYCLE, ...nights]).means).toMatchObject({
      pulseBpm: 58,
      hrvMs: 30,
    });
  });

  test('does not read an absent value as zero', () => {
    const baseline = getBaselineOn('2026-03-14', [
      ...buildNightEdits('2026-03-04', '2026-03-06', { hrvMs: 50 }),
      buildNightEdit('2026-03-07', { hrvMs: undefined }),
    ]);
    expect(baseline.means.hrvMs).toBe(50);
  });

  test('is not inherited by a new bracelet', () => {
    const edits = [...PREVIOUS_CYCLE, ...buildNightEdits('2026-03-04', '2026-03-10')];
    expect(getBaselineOn('2026-03-14', edits, 'BR-NEW')).toBeNull();
  });

  test('never comes from a pregnancy', () => {
    const edits = [
      ...PREVIOUS_CYCLE,
      buildPregnancyEdit('2026-02-01', { endedAt: '2026-03-01' }),
      { kind: 'periodOverride', id: '2026-03-01', value: 'period' },
    ];
    expect(getBaselineOn('2026-03-03', edits)).toBeNull();
  });
});

describe('the rolling baseline', () => {
  const target = { day: toDay('2026-03-31'), deviceId: 'BR-00A1' };

  test('is the mean of the last 14 usable nights, across a gap', () => {
    const facts = buildFactTable([
      buildNightEdit('2026-03-01', { pulseBpm: 99 }),
      ...buildNightEdits('2026-03-02', '2026-03-08', { pulseBpm: 60 }),
      ...buildNightEdits('2026-03-24', '2026-03-30', { pulseBpm: 70 }),
    ]);
    expect(getRollingBaseline(facts, target).means.pulseBpm).toBe(65);
  });

  test('ignores nights more than 90 days old', () => {
    const facts = buildFactTable(buildNightEdits('2025-12-01', '2025-12-30'));
    expect(getRollingBaseline(facts, target)).toBeNull();
  });
});
