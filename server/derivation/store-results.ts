import type { PoolClient } from 'pg';
import type { Cycle } from '../../core/cycles/cycle';
import type { PeriodConfirmation } from '../../core/periods/period-confirmation';
import { toIsoDate, type Day, type IsoDate } from '../../core/time/day';

function toNullableDate(day: Day | null): IsoDate | null {
  return day === null ? null : toIsoDate(day);
}

/** Replaces every stored cycle other than those that start on one of `keptStarts`. */
export async function storeCycles(
  client: PoolClient,
  accountId: string,
  cycles: Cycle[],
  keptStarts: Day[],
): Promise<void> {
  const rows = cycles.map((cycle) => ({
    account_id: accountId,
    start_date: toIsoDate(cycle.start),
    end_date: toNullableDate(cycle.end),
    period_end: toIsoDate(cycle.periodEnd),
    fertile_start: toNullableDate(cycle.fertileStart),
    fertile_end: toNullableDate(cycle.fertileEnd),
    fertile_confirmed: cycle.fertileConfirmed,
    ovulation_estimate: toNullableDate(cycle.ovulationEstimate),
    state: cycle.end === null ? 'open' : 'closed',
  }));
  await client.query('DELETE FROM cycles WHERE account_id = $1 AND start_date <> ALL ($2)', [
    accountId,
    keptStarts.map(toIsoDate),
  ]);
  await client.query('INSERT INTO cycles SELECT * FROM json_populate_recordset(NULL::cycles, $1)', [
    JSON.stringify(rows),
  ]);
}

export async function storeConfirmation(
  client: PoolClient,
  accountId: string,
  confirmation: PeriodConfirmation | null,
): Promise<void> {
  await client.query('DELETE FROM period_confirmations WHERE account_id = $1', [accountId]);
  if (!confirmation) return;
  const isConfirmed = confirmation.state === 'confirmed';
  await client.query(
    `INSERT INTO period_confirmations (account_id, id, state, predicted_date, confirmed_date)
     VALUES ($1, $2, $3, $4, $5)`,
    [
      accountId,
      confirmation.id,
      confirmation.state,
      isConfirmed ? null : toIsoDate(confirmation.predictedDay),
      isConfirmed ? toIsoDate(confirmation.periodStart) : null,
    ],
  );
}
