import { getPregnancyProgress } from '../pregnancy/pregnancy-progress';
import { formatCountdown, formatPregnancyWeek } from './pregnancy';

test('60 days after the last period is week 9 and 8 completed weeks', () => {
  const pregnancy = {
    id: '1970-01-01',
    lastPeriodDay: 0,
    dueDay: 280,
    endDay: null,
    outcome: null,
  };
  expect(formatPregnancyWeek(getPregnancyProgress(pregnancy, 60))).toBe('Week 9 · 8w 4d');
});

test.each([
  [220, 'About 31 weeks to go'],
  [28, 'About 28 days to go'],
  [1, 'About 1 day to go'],
  [0, 'Due today'],
  [-3, '3 days past your due date'],
])('%i days until the due date reads "%s"', (daysUntilDue, expected) => {
  expect(formatCountdown(daysUntilDue)).toBe(expected);
});
