import type { PoolClient } from 'pg';
import type { Reminder } from '../../core/reminders/reminder';

/** A reminder that could not be sent within this time is dropped. */
export const MAX_REMINDER_DELAY_MS = 3 * 3_600_000;

/** Makes `reminders` the account's schedule. A reminder that has been attempted is never revived. */
export async function scheduleReminders(
  client: PoolClient,
  account: { id: string; factsChangedAt: Date },
  reminders: Reminder[],
): Promise<void> {
  const rowsJson = JSON.stringify(
    reminders.map(({ id, sendAt, ...content }) => ({
      key: id,
      send_at: new Date(sendAt),
      content,
    })),
  );
  await client.query(
    `UPDATE reminders SET next_attempt_at = NULL
     WHERE account_id = $1 AND next_attempt_at IS NOT NULL AND (key, send_at) NOT IN
       (SELECT key, send_at FROM json_populate_recordset(NULL::reminders, $2))`,
    [account.id, rowsJson],
  );
  // An edit can produce a reminder whose time has already passed, such as a change from 18:00 to
  // 08:00 made at 09:00. Sending it would not be at the reminder time, so it is left out.
  await client.query(
    `INSERT INTO reminders (account_id, key, send_at, content, next_attempt_at)
     SELECT $1, key, send_at, content, send_at
     FROM json_populate_recordset(NULL::reminders, $2) WHERE send_at >= $3
     ON CONFLICT (account_id, key) DO UPDATE
     SET send_at = excluded.send_at, content = excluded.content, next_attempt_at = excluded.send_at
     WHERE reminders.attempt_count = 0
       AND (reminders.next_attempt_at IS NULL OR reminders.content <> excluded.content)`,
    [account.id, rowsJson, account.factsChangedAt],
  );
}
