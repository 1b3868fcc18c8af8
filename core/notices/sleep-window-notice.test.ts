import { buildFactTable, buildNightEdit } from '../../test/support/fact-builders';
import { factSchema } from '../facts/fact-schema';
import { createSettingEdit } from '../facts/settings';
import { listSuggestedWindows } from '../nights/sleep-window';
import { toDay } from '../time/day';
import { createDismissalEdits } from './notice';
import { listNotices } from './notices';

const TODAY = toDay('2026-03-14');

function buildDaySleepEdit(date) {
  return buildNightEdit(date, {
    validHours: 3.5,
    sleepStart: `${date}T08:30:00+00:00`,
    sleepEnd: `${date}T15:30:00+00:00`,
  });
}

const facts = buildFactTable(['2026-03-01', '2026-03-14'].map(buildDaySleepEdit));

test('two discarded day sleeps in 14 days raise the notice', () => {
  expect(listNotices(facts, TODAY)).toMatchObject([{ code: 'sleep_window', nightCount: 2 }]);
});

test('the notice has a suggested window when both sleeps are over a week old', () => {
  const olderFacts = buildFactTable(['2026-03-02', '2026-03-03'].map(buildDaySleepEdit));
  expect(listNotices(olderFacts, TODAY)).toHaveLength(1);
  expect(listSuggestedWindows(olderFacts, TODAY).at(-1)).toEqual({ start: '04:00', end: '20:00' });
});

test('one discarded day sleep in 14 days raises nothing', () => {
  expect(listNotices(facts, TODAY + 1)).toEqual([]);
});

test('accepting the window hides the notice', () => {
  const edit = createSettingEdit('sleepWindow', listSuggestedWindows(facts, TODAY).at(-1));
  expect(listNotices(buildFactTable([edit], facts), TODAY)).toEqual([]);
});

test('its dismissal is a valid fact that hides the notice', () => {
  const [edit] = createDismissalEdits(listNotices(facts, TODAY)[0]);
  const dismissal = factSchema.parse({ ...edit, stamp: 1 });
  expect(listNotices(buildFactTable([dismissal], facts), TODAY)).toEqual([]);
});
