import { buildFactTable, buildNightEdit } from '../../test/support/fact-builders';
import { factSchema } from '../facts/fact-schema';
import { createSettingEdit } from '../facts/settings';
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

test('two discarded day sleeps in 14 days offer a window around them', () => {
  expect(listNotices(facts, TODAY)).toMatchObject([
    { code: 'sleep_window', nightCount: 2, suggestedWindow: { start: '04:00', end: '20:00' } },
  ]);
});

test('one discarded day sleep in 14 days offers nothing', () => {
  expect(listNotices(facts, TODAY + 1)).toEqual([]);
});

test('accepting the window ends the offer', () => {
  const edit = createSettingEdit('sleepWindow', listNotices(facts, TODAY)[0].suggestedWindow);
  expect(listNotices(buildFactTable([edit], facts), TODAY)).toEqual([]);
});

test('its dismissal is a valid fact that ends the offer', () => {
  const [edit] = createDismissalEdits(listNotices(facts, TODAY)[0]);
  const dismissal = factSchema.parse({ ...edit, stamp: 1 });
  expect(listNotices(buildFactTable([dismissal], facts), TODAY)).toEqual([]);
});
