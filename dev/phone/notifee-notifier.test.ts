import {
  createNotifeeLibrary,
  createNotificationSystem,
} from '../../test/support/notification-libraries';
import { MS_PER_HOUR } from '../../test/support/test-clock';
import { createNotifeeNotifier } from './notifee-notifier';

const SYSTEM_TIME = Date.parse('2026-01-01T12:00Z');
const REMINDER = {
  id: 'a1b2',
  sendAt: Date.parse('2026-05-12T09:00Z'),
  title: 'Morrow',
  body: 'A question is waiting.',
  data: { type: 'period_confirm', confirmationId: 'a1b2' },
};

let notifee, notifier, simulatedTime;

beforeEach(() => {
  jest.useFakeTimers({ now: SYSTEM_TIME });
  simulatedTime = REMINDER.sendAt - MS_PER_HOUR;
  notifee = createNotifeeLibrary(createNotificationSystem());
  notifier = createNotifeeNotifier(notifee, { now: () => simulatedTime });
});

afterEach(() => jest.useRealTimers());

test('converts the simulated send time to system time', async () => {
  await notifier.scheduleReminders([REMINDER]);
  expect(notifee.triggers.get(REMINDER.id).timestamp).toBe(SYSTEM_TIME + MS_PER_HOUR);
});

test('the later of two concurrent schedules replaces the earlier', async () => {
  await Promise.all([
    notifier.scheduleReminders([REMINDER]),
    notifier.scheduleReminders([{ ...REMINDER, id: 'c3d4' }]),
  ]);
  expect([...notifee.triggers.keys()]).toEqual(['c3d4']);
});

test('schedules a reminder that became due during the call', async () => {
  simulatedTime = REMINDER.sendAt;
  await notifier.scheduleReminders([REMINDER]);
  expect(notifee.triggers.has(REMINDER.id)).toBe(true);
});

test('displays a reminder that the clock jumped past', async () => {
  await notifier.scheduleReminders([REMINDER]);
  simulatedTime = REMINDER.sendAt;
  await notifier.scheduleReminders([]);
  expect(notifee.alertedIds).toEqual([REMINDER.id]);
});

test('does not display a fired reminder again after it is dismissed', async () => {
  await notifier.scheduleReminders([REMINDER]);
  simulatedTime = REMINDER.sendAt;
  notifee.fireTriggers();
  notifee.displayed.clear();
  await notifier.scheduleReminders([]);
  expect(notifee.displayed.size).toBe(0);
});

test('a push that follows the local reminder gives one notification', async () => {
  await notifier.scheduleReminders([REMINDER]);
  notifee.fireTriggers();
  await notifier.displayNotification(REMINDER);
  expect(notifee.alertedIds).toEqual([REMINDER.id]);
});

test('a push that precedes the local reminder gives one notification', async () => {
  await notifier.scheduleReminders([REMINDER]);
  await notifier.displayNotification(REMINDER);
  notifee.displayed.clear();
  await notifier.scheduleReminders([REMINDER]);
  notifee.fireTriggers();
  expect(notifee.alertedIds).toEqual([REMINDER.id]);
});

test('unregistering removes scheduled and displayed reminders', async () => {
  await notifier.scheduleReminders([REMINDER]);
  await notifier.displayNotification({ ...REMINDER, id: 'c3d4' });
  await notifier.unregister();
  expect([...notifee.triggers, ...notifee.displayed]).toEqual([]);
});
