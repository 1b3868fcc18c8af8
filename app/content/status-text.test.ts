import { toDay } from '../../core/time/day';
import { describePredictionChange, describeProbability, describeReason } from './status-text';

const TODAY = toDay('2026-05-12');

test('names the signals that opened the window', () => {
  const signals = [
    { measurement: 'pulseBpm', value: 61, baseline: 58 },
    { measurement: 'hrvMs', value: 46, baseline: 50 },
  ];
  expect(describeReason({ code: 'opened_by_signals', night: TODAY - 1, signals }, TODAY)).toBe(
    'Your window opened yesterday, when your pulse rose 3.0 bpm and heart rate variability fell 8%.',
  );
});

test('says when an unknown status will change', () => {
  const reason = { code: 'no_baseline', missingNightCount: 2, expectedOn: TODAY + 3 };
  expect(describeReason(reason, TODAY)).toMatch(/2 more nights.*starts on Fri 15 May/);
});

test('says how far a prediction moved and why', () => {
  const change = { subject: 'ovulation', from: TODAY + 3, to: TODAY + 1, cause: 'ovulation_test' };
  expect(describePredictionChange(change)).toBe(
    'Your ovulation estimate moved 2 days earlier, because of your ovulation test.',
  );
});

test.each([
  [0, 'Less than 1 in 10'],
  [0.62, 'About 6 in 10'],
  [1, 'More than 9 in 10'],
])('describes a probability of %d as "%s"', (probability, expected) => {
  expect(describeProbability(probability)).toBe(expected);
});
