import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import type { Cycle } from '../../core/cycles/cycle';
import { listCycleSpans } from '../../core/cycles/cycle-spans';
import type { FactTable } from '../../core/facts/fact-table';
import { getSetting } from '../../core/facts/settings';
import { deriveCycle } from '../../core/fertility/derive-cycle';
import {
  derivePeriodConfirmation,
  derivePeriodPrompt,
} from '../../core/periods/period-confirmation';
import { listReminders } from '../../core/reminders/list-reminders';
import type { Day } from '../../core/time/day';
import { getInstantAt, getLocalDay } from '../../core/time/zone';
import type { Context } from '../context';
import { runInTransaction } from '../database/pool';
import { MAX_REMINDER_DELAY_MS, scheduleReminders } from '../reminders/schedule-reminders';
import {
  findFirstChangedDay,
  listSpansFromPrevious,
  loadFactsWithoutNights,
  loadNights,
} from './load-facts';
import { storeConfirmation, storeCycles } from './store-results';

interface Account {
  id: string;
  lastVersion: string;
  derivedVersion: string;
  factsChangedAt: Date;
}

/** Replaces the account's cycles, period confirmation and reminders with core's results. */
export async function deriveAccount(context: Context, accountId: string): Promise<void> {
  const account = await findAccount(context, accountId);
  if (!account) return;
  const { keptCycleStarts, cycles, confirmation, reminders, deriveAt } = await deriveResults(
    context,
    account,
  );
  await runInTransaction(context.pool, async (client) => {
    const { rowCount } = await client.query(
      'UPDATE accounts SET derived_version = $2, derive_at = $3 WHERE id = $1 AND last_version = $2',
      [account.id, account.lastVersion, deriveAt],
    );
    // An upload since findAccount has made the results stale, and has scheduled another derivation.
    if (rowCount === 0) return;
    await storeCycles(client, account.id, cycles, keptCycleStarts);
    await storeConfirmation(client, account.id, confirmation);
    await scheduleReminders(client, account, reminders);
  });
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

/** Derives only the cycles that can have changed, so that the cost does not grow with history. */
async function deriveResults({ pool, clock }: Context, account: Account) {
  let facts = await loadFactsWithoutNights(pool, account.id);
  const now = clock.now();
  const timeZone = getSetting(facts, 'timeZone');
  const today = getLocalDay(now, timeZone);

  const firstChangedDay = await findFirstChangedDay(pool, account.id, account.derivedVersion);
  const changedSpans = listSpansFromPrevious(facts, Math.min(firstChangedDay, today));
  const keptSpans = listCycleSpans(facts).slice(0, -changedSpans.length);
  if (changedSpans[0]) facts = await loadNights(pool, account.id, facts, changedSpans[0]);

  const cycles: Cycle[] = [];
  for (const span of changedSpans) {
    cycles.push(deriveCycle(facts, span, today));
    // Ten years of cycles take about a second, which must not block requests.
    await yieldToEventLoop();
  }
  const nextDay = findNextDerivationDay(facts, today);
  return {
    cycles,
    keptCycleStarts: keptSpans.map((span) => span.start),
    confirmation: derivePeriodConfirmation(facts, today),
    reminders: listReminders(facts, now - MAX_REMINDER_DELAY_MS),
    deriveAt: nextDay === null ? null : new Date(getInstantAt(nextDay, '00:00', timeZone)),
  };
}

/** The next day on which the confirmation can change state with no upload, or null if none can. */
function findNextDerivationDay(facts: FactTable, today: Day): Day | null {
  const prompt = derivePeriodPrompt(facts, today);
  if (!prompt || derivePeriodConfirmation(facts, today)?.state === 'expired') return null;
  return Math.max(prompt.askOn, today + 1);
}
