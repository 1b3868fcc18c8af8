import type { Reminder } from './reminder';

type ReminderText = Pick<Reminder, 'title' | 'body'>;

export type ReminderTopic = 'period' | 'sync' | 'overflow';

/** Anyone can read a lock screen, so these mention neither periods, fertility nor pregnancy. */
const NEUTRAL_TEXTS: Record<ReminderTopic, ReminderText> = {
  period: { title: 'A quick check-in', body: 'Open Morrow when you have a moment.' },
  sync: { title: 'Time to sync', body: 'Open Morrow with your bracelet nearby.' },
  overflow: {
    title: 'Sync to keep every night',
    body: 'Your bracelet holds 10 nights. Sync today, before it replaces the oldest.',
  },
};

const DETAILED_PERIOD_TEXT: ReminderText = {
  title: 'Has your period started?',
  body: 'Your answer keeps your predictions up to date.',
};

export function getReminderText(topic: ReminderTopic, showDetails: boolean): ReminderText {
  return topic === 'period' && showDetails ? DETAILED_PERIOD_TEXT : NEUTRAL_TEXTS[topic];
}
