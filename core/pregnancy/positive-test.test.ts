import { buildCycleEdits, buildFactTable, buildFlowEdit } from '../../test/support/fact-builders';
import { predictTimeline } from '../calendar/timeline';
import { listUpcomingEvents } from '../calendar/upcoming';
import { createSettingEdit, DEFAULT_SETTINGS } from '../facts/settings';
import { derivePeriodConfirmation } from '../periods/period-confirmation';
import { listReminders } from '../reminders/list-reminders';
import { toDay } from '../time/day';

const DUE_DAY = toDay('2026-04-29');
const POSITIVE_TEST = { kind: 'pregnancyTest', id: '2026-04-27', value: 'positive' };

function buildFacts(...edits) {
  return buildFactTable([
    ...buildCycleEdits([28, 28], '2026-04-01'),
    createSettingEdit('reminders', { ...DEFAULT_SETTINGS.reminders, notificationsOn: true }),
    ...edits,
  ]);
}

describe('after a positive pregnancy test', () => {
  const facts = buildFacts(POSITIVE_TEST);

  test('she is not asked whether her period has started', () => {
    expect(derivePeriodConfirmation(facts, DUE_DAY)).toBeNull();
  });

  test('no period reminder is sent', () => {
    expect(listReminders(facts, Date.parse('2026-04-27T12:00Z'))).toEqual([]);
  });

  test('no later cycle is predicted', () => {
    expect(listUpcomingEvents(facts, DUE_DAY)).toEqual([]);
    expect(predictTimeline(facts, DUE_DAY).phases).toEqual([]);
  });

  test.each([
    ['a negative test', { kind: 'pregnancyTest', id: '2026-04-28', value: 'negative' }],
    ['a period', buildFlowEdit('2026-04-27')],
  ])('%s restores the predictions', (_description, edit) => {
    expect(listUpcomingEvents(buildFacts(POSITIVE_TEST, edit), DUE_DAY)).toHaveLength(2);
  });
});

test('a positive test in the first 10 days of a cycle does not stop the question', () => {
  const facts = buildFacts({ ...POSITIVE_TEST, id: '2026-04-10' });
  expect(derivePeriodConfirmation(facts, DUE_DAY).state).toBe('pending');
});
