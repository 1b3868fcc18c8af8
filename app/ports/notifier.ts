import type { PushRegistration } from '../../core/api/push';
import type { Reminder, ReminderData } from '../../core/reminders/reminder';
import type { Unsubscribe } from './subscription';

export interface Notifier {
  hasPermission(): Promise<boolean>;
  /** Shows the system prompt if it has not been answered. Resolves to whether it is granted. */
  requestPermission(): Promise<boolean>;
  /** Registers with the push service, and calls `listener` with each token that it issues. */
  register(listener: (registration: PushRegistration) => void): Unsubscribe;
  /** Invalidates the push token and removes the app's notifications. */
  unregister(): Promise<void>;
  /** Replaces the on-device schedule. Absent when the server delivers every reminder. */
  scheduleReminders?(reminders: Reminder[]): Promise<void>;
  /** Includes the tap that launched the app. */
  subscribeToTaps(listener: (data: ReminderData) => void): Unsubscribe;
}
