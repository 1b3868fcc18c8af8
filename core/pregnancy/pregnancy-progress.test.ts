import { buildFactTable, buildPregnancyEdit } from '../../test/support/fact-builders';
import { listPregnancies } from './pregnancy';
import { getPregnancyProgress } from './pregnancy-progress';

const [pregnancy] = listPregnancies(buildFactTable([buildPregnancyEdit('2026-01-01')]));

function getProgressAfter(dayCount) {
  return getPregnancyProgress(pregnancy, pregnancy.lastPeriodDay + dayCount);
}

test.each([
  [0, 1],
  [6, 1],
  [7, 2],
  [60, 9],
  [280, 41],
  [287, 42],
  [330, 42],
])('%d days after the last period is week %d', (dayCount, week) => {
  expect(getProgressAfter(dayCount).week).toBe(week);
});

test('60 days is 8w 4d as clinicians count', () => {
  expect(getProgressAfter(60).gestationalAge).toEqual({ weeks: 8, days: 4 });
});

test.each([
  [97, 1],
  [98, 2],
  [195, 2],
  [196, 3],
])('%d days is in trimester %d', (dayCount, trimester) => {
  expect(getProgressAfter(dayCount).trimester).toBe(trimester);
});

test.each([
  [293, false],
  [294, true],
])('%d days is past week 42: %s', (dayCount, expected) => {
  expect(getProgressAfter(dayCount).isPastLastWeek).toBe(expected);
});
