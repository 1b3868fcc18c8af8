import {
  buildDeviceEdit,
  buildFactTable,
  buildFlowEdit,
  buildNightEdits,
  buildPregnancyEdit,
  buildRemindersEdit,
} from '../../test/support/fact-builders';
import { createSettingEdit } from '../facts/settings';
import { createRejectPeriodEdits } from '../periods/confirmation-edits';
import { derivePeriodConfirmation } from '../periods/period-confirmation';
import { toDay } from '../time/day';
import { listReminders } from './list-reminders';

const LAST_SYNC = '2026-10-23T07:00:00Z';

// The period is due on 29 October.
const PERIOD = buildFlowEdit('2026-10-01');
const DEVICE = buildDeviceEdit({ lastSyncAt: Date.parse(LAST_SYNC) });

function listLondonReminders(edits, afterTimestamp = LAST_SYNC) {
  const facts = buildFactTable([
    buildRemindersEdit(),
    createSettingEdit('timeZone', 'Europe/London'),
    ...edits,
  ]);
  return listReminders(facts, Date.parse(afterTimestamp));
}

function listUtcTimes(reminders) {
  return reminders.map(({ sendAt }) => new Date(sendAt).toISOString().slice(0, 16));
}

describe('timing', () => {
  test('09:00 in London is 08:00 UTC before the clocks change and 09:00 UTC after', () => {
    expect(listUtcTimes(listLondonReminders([DEVICE])).slice(0, 2)).toEqual([
      '2026-10-24T08:00',
      '2026-10-25T09:00',
    ]);
  });

  test('after a missed 18:00 reminder, the next is still at 18:00', () => {
    const edits = [DEVICE, buildRemindersEdit({ reminderTime: '18:00' })];
    expect(listUtcTimes(listLondonReminders(edits, '2026-10-25T19:00:00Z'))[0]).toBe(
      '2026-10-26T18:00',
    );
  });

  test.each([
    ['skips', '2026-03-28T07:00:00Z', '2026-03-29'],
    ['repeats', '2026-10-24T07:00:00Z', '2026-10-25'],
  ])('a time that the clock change %s is sent once', (_description, lastSync, changeDate) => {
    const edits = [
      buildDeviceEdit({ lastSyncAt: Date.parse(lastSync) }),
      buildRemindersEdit({ reminderTime: '01:30' }),
    ];
    const times = listUtcTimes(listLondonReminders(edits, lastSync));
    expect(times.filter((time) => time.startsWith(changeDate))).toHaveLength(1);
  });

  test('travel moves a reminder to the new local time and keeps its id', () => {
    const [{ id }] = listLondonReminders([PERIOD]);
    expect(
      listLondonReminders([PERIOD, createSettingEdit('timeZone', 'Pacific/Auckland')]),
    ).toMatchObject([{ id, sendAt: Date.parse('2026-10-29T09:00:00+13:00') }]);
  });
});

describe('sync reminders', () => {
  test('come on 3 days, and then twice before the bracelet overflows', () => {
    const reminders = listLondonReminders([DEVICE]);
    expect(reminders.map(({ sendAt, title }) => [new Date(sendAt).getUTCDate(), title])).toEqual([
      [24, 'Time to sync'],
      [25, 'Time to sync'],
      [26, 'Time to sync'],
      [31, 'Sync to keep every night'],
      [2, 'Sync to keep every night'],
    ]);
  });

  test('skip a day on which she has already synced', () => {
    const lastSync = '2026-10-24T06:00:00Z';
    expect(
      listUtcTimes(
        listLondonReminders([buildDeviceEdit({ lastSyncAt: Date.parse(lastSync) })], lastSync),
      )[0],
    ).toBe('2026-10-25T09:00');
  });

  test('need a paired bracelet', () => {
    expect(listLondonReminders([{ ...DEVICE, value: null }])).toEqual([]);
  });

  test('continue in pregnancy', () => {
    expect(listLondonReminders([DEVICE, buildPregnancyEdit('2026-08-01')])).toHaveLength(5);
  });
});

describe('the period reminder', () => {
  test('is sent on the predicted date with the id of the pending confirmation', () => {
    const { id } = derivePeriodConfirmation(buildFactTable([PERIOD]), toDay('2026-10-29'));
    expect(listLondonReminders([PERIOD])).toMatchObject([
      {
        sendAt: Date.parse('2026-10-29T09:00:00Z'),
        data: { type: 'period_confirm', confirmationId: id },
      },
    ]);
  });

  test('is not listed again from its sendAt', () => {
    expect(listLondonReminders([PERIOD], '2026-10-29T09:00:00Z')).toEqual([]);
  });

  test('is sent again 2 days after a rejection', () => {
    const rejection = createRejectPeriodEdits(buildFactTable([PERIOD]), toDay('2026-10-29'));
    expect(
      listUtcTimes(listLondonReminders([PERIOD, ...rejection], '2026-10-29T10:00:00Z')),
    ).toEqual(['2026-10-31T09:00']);
  });

  test('has the same id on a phone with unsent facts as on the server', () => {
    const [pushed] = listLondonReminders([PERIOD]);
    const [scheduled] = listLondonReminders([
      PERIOD,
      ...buildNightEdits('2026-10-14', '2026-10-23'),
    ]);
    expect(scheduled.id).toBe(pushed.id);
  });

  test('has a different id for another account with the same dates', () => {
    const profile = createSettingEdit('profile', { dateOfBirth: '1995-01-01' });
    const [first] = listLondonReminders([PERIOD, { ...profile, stamp: 1000 }]);
    const [second] = listLondonReminders([PERIOD, { ...profile, stamp: 2000 }]);
    expect(first.id).not.toBe(second.id);
  });

  test('replaces the sync reminder of its day', () => {
    const reminders = listLondonReminders([
      PERIOD,
      buildDeviceEdit({ lastSyncAt: Date.parse('2026-10-28T07:00:00Z') }),
    ]);
    const sameDay = reminders.filter(({ sendAt }) => sendAt === Date.parse('2026-10-29T09:00:00Z'));
    expect(sameDay).toMatchObject([{ data: { type: 'period_confirm' } }]);
  });

  test.each([
    ['in pregnancy', buildPregnancyEdit('2026-10-01')],
    ['after a pregnancy', buildPregnancyEdit('2026-10-01', { endedAt: '2026-10-22' })],
  ])('is not sent %s', (_description, edit) => {
    expect(listLondonReminders([PERIOD, edit])).toEqual([]);
  });
});

test.each([
  ['with notifications off', buildRemindersEdit({ notificationsOn: false })],
  ['during a break', createSettingEdit('goal', 'paused')],
])('nothing is sent %s', (_description, edit) => {
  expect(listLondonReminders([PERIOD, DEVICE, edit])).toEqual([]);
});

describe('text', () => {
  test('mentions no health topic by default', () => {
    const reminders = listLondonReminders([PERIOD, DEVICE]);
    expect(reminders).toHaveLength(6);
    expect(reminders.map(({ title, body }) => title + body).join()).not.toMatch(
      /period|fertil|pregnan|cycle|ovulat/i,
    );
  });

  test('names the period with showDetails', () => {
    const [reminder] = listLondonReminders([PERIOD, buildRemindersEdit({ showDetails: true })]);
    expect(reminder.title).toBe('Has your period started?');
  });
});
