import { nanoid } from '@reduxjs/toolkit';
import type { Notifier } from '../../app/ports/notifier';
import type { Clock } from '../../app/ports/clock';
import type { Reminder, ReminderData } from '../../core/reminders/reminder';
import { updateFields, type Observable } from '../observable';
import type { ShowSystemDialog } from './system-dialog';

export type Notification = Omit<Reminder, 'sendAt'>;

interface NotifierState {
  permission: 'undetermined' | 'granted' | 'denied';
  pushToken: string | null;
  scheduled: Reminder[];
  /** Oldest first. */
  displayed: Notification[];
}

export const INITIAL_NOTIFIER_STATE: NotifierState = {
  permission: 'undetermined',
  pushToken: null,
  scheduled: [],
  displayed: [],
};

export interface SimulatedNotifier extends Notifier {
  /** Replaces a displayed notification that has the same id. */
  displayNotification(notification: Notification): void;
  tapNotification(notification: Notification): void;
}

interface NotifierOptions {
  state: Observable<NotifierState>;
  clock: Clock;
  showDialog: ShowSystemDialog;
  /** True when no server sends the reminders. */
  hasLocalSchedule: boolean;
}

export function createSimulatedNotifier(options: NotifierOptions): SimulatedNotifier {
  const { state, clock, showDialog, hasLocalSchedule } = options;
  const tapListeners = new Set<(data: ReminderData) => void>();
  const listOtherNotifications = ({ id }: Notification) =>
    state.get().displayed.filter((notification) => notification.id !== id);

  function displayNotification(notification: Notification): void {
    if (state.get().permission !== 'granted') return;
    updateFields(state, { displayed: [...listOtherNotifications(notification), notification] });
  }

  function displayDueReminders(): void {
    const { scheduled } = state.get();
    const due = scheduled.filter(({ sendAt }) => sendAt <= clock.now());
    updateFields(state, { scheduled: scheduled.filter((reminder) => !due.includes(reminder)) });
    due.forEach(displayNotification);
  }

  async function scheduleReminders(scheduled: Reminder[]): Promise<void> {
    // A reminder that became due since the last clock tick must not be replaced unseen.
    displayDueReminders();
    updateFields(state, { scheduled });
  }

  clock.subscribe(displayDueReminders);

  return {
    hasPermission: async () => state.get().permission === 'granted',
    async requestPermission() {
      if (state.get().permission === 'undetermined') {
        const isGranted = await showDialog({
          title: 'Allow notifications?',
          message: 'Morrow would like to send you notifications.',
          confirmLabel: 'Allow',
          cancelLabel: 'Don’t allow',
        });
        updateFields(state, { permission: isGranted ? 'granted' : 'denied' });
      }
      return state.get().permission === 'granted';
    },
    register(listener) {
      const pushToken = state.get().pushToken ?? nanoid();
      updateFields(state, { pushToken });
      const timer = setTimeout(() => listener({ service: 'fcm', token: pushToken }), 0);
      return () => clearTimeout(timer);
    },
    unregister: async () => updateFields(state, { pushToken: null, scheduled: [], displayed: [] }),
    scheduleReminders: hasLocalSchedule ? scheduleReminders : undefined,
    subscribeToTaps(listener) {
      tapListeners.add(listener);
      return () => tapListeners.delete(listener);
    },
    displayNotification,
    tapNotification(notification) {
      updateFields(state, { displayed: listOtherNotifications(notification) });
      tapListeners.forEach((listener) => listener(notification.data));
    },
  };
}
