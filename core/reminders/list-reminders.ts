import { listFacts, type FactTable } from '../facts/fact-table';
import { getSetting } from '../facts/settings';
import { derivePeriodPrompt } from '../periods/period-confirmation';
import { isPaused } from '../status/goal';
import type { Day } from '../time/day';
import { getInstantAt, getLocalDay, type Instant } from '../time/zone';
import { createOpaqueId } from './opaque-id';
import type { Reminder } from './reminder';
import { getReminderText, type ReminderTopic } from './reminder-text';

/** Sync reminders stop after three days. The bracelet overwrites its oldest night on the 11th. */
const SYNC_SCHEDULE: { daysSinceSync: number; topic: ReminderTopic }[] = [
  { daysSinceSync: 1, topic: 'sync' },
  { daysSinceSync: 2, topic: 'sync' },
  { daysSinceSync: 3, topic: 'sync' },
  { daysSinceSync: 8, topic: 'overflow' },
  { daysSinceSync: 10, topic: 'overflow' },
];

const PERIOD_HORIZON_DAYS = 120;

interface PlannedReminder extends Pick<Reminder, 'id' | 'data'> {
  day: Day;
  topic: ReminderTopic;
}

function planPeriodReminder(facts: FactTable, today: Day): PlannedReminder | null {
  // The forecast can move as days pass without nights, so follow it to the day when it asks.
  let day = today;
  let prompt = derivePeriodPrompt(facts, day);
  while (prompt && prompt.askOn > day) {
    day = prompt.askOn;
    prompt = day - today <= PERIOD_HORIZON_DAYS ? derivePeriodPrompt(facts, day) : null;
  }
  if (!prompt) return null;
  const { id, askOn } = prompt;
  return { id, day: askOn, topic: 'period', data: { type: 'period_confirm', confirmationId: id } };
}

function planSyncReminders(facts: FactTable, timeZone: string): PlannedReminder[] {
  const syncInstants = listFacts(facts, 'device').map(
    ({ value }) => value.lastSyncAt ?? value.pairedAt,
  );
  if (syncInstants.length === 0) return [];
  const lastSyncDay = getLocalDay(Math.max(...syncInstants), timeZone);
  return SYNC_SCHEDULE.map(({ daysSinceSync, topic }) => {
    const day = lastSyncDay + daysSinceSync;
    return {
      id: createOpaqueId(facts, `sync/${day}`),
      day,
      topic,
      data: { type: 'sync_reminder' },
    };
  });
}

/**
 * Returns the reminders that will be due later than `after` if no fact changes, earliest first and
 * at most one a day. The server and the on-device schedule both use it.
 */
export function listReminders(facts: FactTable, after: Instant): Reminder[] {
  const { notificationsOn, reminderTime, showDetails } = getSetting(facts, 'reminders');
  if (!notificationsOn) return [];
  const timeZone = getSetting(facts, 'timeZone');
  const today = getLocalDay(after, timeZone);
  if (isPaused(facts, today)) return [];

  // Opening the app syncs, so the period reminder also does the job of that day's sync reminder.
  const period = planPeriodReminder(facts, today);
  const syncs = planSyncReminders(facts, timeZone).filter(({ day }) => day !== period?.day);
  return (period ? [period, ...syncs] : syncs)
    .map(({ id, day, topic, data }) => ({
      id,
      sendAt: getInstantAt(day, reminderTime, timeZone),
      ...getReminderText(topic, showDetails),
      data,
    }))
    .filter(({ sendAt }) => sendAt > after)
    .sort((left, right) => left.sendAt - right.sendAt);
}
