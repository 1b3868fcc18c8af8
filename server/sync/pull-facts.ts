import { PULL_PAGE_SIZE } from '../../core/api/limits';
import type { PullResponse } from '../../core/api/sync';
import type { Fact } from '../../core/facts/fact';
import type { Context } from '../context';
import { formatCursor, getLatestCursor, parseCursor } from './cursor';

export async function pullFacts(
  { pool, clock }: Context,
  accountId: string,
  since: string | undefined,
): Promise<PullResponse> {
  const latest = await getLatestCursor(pool, accountId);
  const cursor = since ? parseCursor(since) : { epoch: latest.epoch, version: 0 };
  const isReset = cursor.epoch !== latest.epoch || cursor.version > latest.version;
  const startVersion = isReset ? 0 : cursor.version;

  const { rows } = await pool.query<{ fact: Fact; version: string }>({
    name: 'select-fact-page',
    text: `SELECT fact, version FROM facts WHERE account_id = $1 AND version > $2
           ORDER BY version LIMIT ${PULL_PAGE_SIZE}`,
    values: [accountId, startVersion],
  });
  const version = Number(rows.at(-1)?.version ?? startVersion);
  return {
    facts: rows.map((row) => row.fact),
    cursor: formatCursor({ epoch: latest.epoch, version }),
    hasMore: rows.length === PULL_PAGE_SIZE,
    isReset,
    serverTime: clock.now(),
  };
}
