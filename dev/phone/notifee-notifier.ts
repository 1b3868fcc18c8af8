import type Notifee from '@notifee/react-native';
import type { AuthorizationStatus, Event, EventType, TriggerType } from '@notifee/react-native';
import { Mutex } from 'async-mutex';
import { createTapSubscriber } from '../../adapters/push/notification-taps';
import type { Clock } from '../../app/ports/clock';
import type { Notifier } from '../../app/ports/notifier';
import type { Reminder } from '../../core/reminders/reminder';
import { createObservable } from '../observable';
import type { Notification } from '../stand-ins/simulated-notifier';

const AUTHORIZED: AuthorizationStatus.AUTHORIZED = 1;
const PRESS_EVENT: EventType.PRESS = 1;
const TIMESTAMP_TRIGGER: TriggerType.TIMESTAMP = 0;

/** Notifee throws on a trigger that is not in the future. */
const MIN_TRIGGER_DELAY_MS = 1000;

const ANDROID_OPTIONS = {
  // MainApplication.kt creates the channel.
  channelId: 'reminders',
  smallIcon: 'ic_notification',
  pressAction: { id: 'default' },
  onlyAlertOnce: true,
};

interface NotifeeNotifier extends Notifier {
  /** Displays a pushed reminder in place of the scheduled one that has the same id. */
  displayNotification(notification: Notification): Promise<void>;
}

function toNotifeeNotification({ id, title, body, data }: Notification) {
  return { id, title, body, data, android: ANDROID_OPTIONS, ios: { sound: 'default' } };
}

/** Schedules the reminders on the phone, so that they need no network. `clock` may be simulated. */
export function createNotifeeNotifier(
  notifee: typeof Notifee,
  clock: Pick<Clock, 'now'>,
): NotifeeNotifier {
  const mutex = new Mutex();
  const tappedPayload = createObservable<unknown>(undefined);
  const displayedIds = new Set<string>();
  let scheduled: Reminder[] = [];

  async function handleEvent({ type, detail }: Event): Promise<void> {
    if (type === PRESS_EVENT) tappedPayload.set(detail.notification?.data);
  }

  async function displayNotification(notification: Notification): Promise<void> {
    displayedIds.add(notification.id);
    await notifee.cancelTriggerNotification(notification.id);
    await notifee.displayNotification(toNotifeeNotification(notification));
  }

  /** A trigger is overdue when the system delays it, or when the simulated clock jumps past it. */
  async function displayOverdueReminders(): Promise<void> {
    const pendingIds = await notifee.getTriggerNotificationIds();
    for (const reminder of scheduled) {
      const isOverdue = reminder.sendAt <= clock.now() && pendingIds.includes(reminder.id);
      if (isOverdue) await displayNotification(reminder);
    }
  }

  async function scheduleReminders(reminders: Reminder[]): Promise<void> {
    await displayOverdueReminders();
    await notifee.cancelTriggerNotifications();
    scheduled = reminders.filter(({ id }) => !displayedIds.has(id));
    for (const reminder of scheduled) {
      const delayMs = Math.max(reminder.sendAt - clock.now(), MIN_TRIGGER_DELAY_MS);
      await notifee.createTriggerNotification(toNotifeeNotification(reminder), {
        type: TIMESTAMP_TRIGGER,
        timestamp: Date.now() + delayMs,
      });
    }
  }

  async function cancelNotifications(): Promise<void> {
    scheduled = [];
    displayedIds.clear();
    await notifee.cancelAllNotifications();
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);

  return {
    hasPermission: async () =>
      (await notifee.getNotificationSettings()).authorizationStatus >= AUTHORIZED,
    requestPermission: async () =>
      (await notifee.requestPermission()).authorizationStatus >= AUTHORIZED,
    // Notifee has no push token.
    register: () => () => {},
    unregister: () => mutex.runExclusive(cancelNotifications),
    scheduleReminders: (reminders) => mutex.runExclusive(() => scheduleReminders(reminders)),
    displayNotification: (pushed) => mutex.runExclusive(() => displayNotification(pushed)),
    subscribeToTaps: createTapSubscriber({
      getLaunchPayload: async () => (await notifee.getInitialNotification())?.notification.data,
      subscribe: tappedPayload.subscribe,
    }),
  };
}
