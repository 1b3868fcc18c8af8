import { listCycleSpans } from '../../core/cycles/cycle-spans';
import type { Fact } from '../../core/facts/fact';
import { EMPTY_FACT_TABLE, putFacts } from '../../core/facts/fact-table';
import { getSetting } from '../../core/facts/settings';
import { deriveCycle } from '../../core/fertility/derive-cycle';
import { derivePeriodConfirmation } from '../../core/periods/period-confirmation';
import { listReminders } from '../../core/reminders/list-reminders';
import { MS_PER_DAY } from '../../core/time/day';
import { getInstantAt, getLocalDay } from '../../core/time/zone';
import type { Context } from '../context';
import { runInTransaction } from '../database/pool';
import { MAX_REMINDER_DELAY_MS, scheduleReminders } from '../reminders/schedule-reminders';
import { storeConfirmation, storeCycles } from './store-results';

/** After this long without an upload, passing days no longer change any result. */
const DORMANCY_MS = 200 * MS_PER_DAY;

interface Account {
  id: string;
  lastVersion: string;
  derivedVersion: string;
  factsChangedAt: Date;
}

/** Replaces the account's cycles, period confirmation and reminders with core's results. */
export async function deriveAccount(context: Context, accountId: string): Promise<void> {
  const account = await findAccount(context, accountId);
  if (account) await deriveAndStore(context, account);
}

export async function deriveAccountIfStale(context: Context, accountId: string): Promise<void> {
  const account = await findAccount(context, accountId);
  if (account && account.derivedVersion !== account.lastVersion) {
    await deriveAndStore(context, account);
  }
}

async function findAccount({ pool }: Context, accountId: string): Promise<Account | undefined> {
  const { rows } = await pool.query<Account>({
    name: 'select-account-versions',
    text: `SELECT id, last_version AS "lastVersion", derived_version AS "derivedVersion",
             facts_changed_at AS "factsChangedAt"
           FROM accounts WHERE id = $1`,
    values: [accountId],
  });
  return rows[0];
}

async function deriveAndStore({ pool, clock }: Context, account: Account): Promise<void> {
  const { rows } = await pool.query<{ fact: Fact }>(
    'SELECT fact FROM facts WHERE account_id = $1',
    [account.id],
  );
  const facts = putFacts(
    EMPTY_FACT_TABLE,
    rows.map((row) => row.fact),
  );
  const now = clock.now();
  const timeZone = getSetting(facts, 'timeZone');
  const today = getLocalDay(now, timeZone);
  const cycles = listCycleSpans(facts).map((span) => deriveCycle(facts, span, today));
  const confirmation = derivePeriodConfirmation(facts, today);
  const reminders = listReminders(facts, now - MAX_REMINDER_DELAY_MS);
  const isDormant = now - account.factsChangedAt.getTime() > DORMANCY_MS;
  const deriveAt = isDormant ? null : new Date(getInstantAt(today + 1, '00:00', timeZone));

  await runInTransaction(pool, async (client) => {
    const { rowCount } = await client.query(
      'UPDATE accounts SET derived_version = $2, derive_at = $3 WHERE id = $1 AND last_version = $2',
      [account.id, account.lastVersion, deriveAt],
    );
    // An upload since findAccount has made the results stale, and has scheduled another derivation.
    if (rowCount === 0) return;
    await storeCycles(client, account.id, cycles);
    await storeConfirmation(client, account.id, confirmation);
    await scheduleReminders(client, account, reminders);
  });
}
