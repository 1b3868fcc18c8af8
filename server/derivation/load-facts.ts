import type { Pool } from 'pg';
import type { CycleSpan } from '../../core/cycles/cycle';
import { listRecentCycles } from '../../core/cycles/cycle-length';
import { listCycleSpans } from '../../core/cycles/cycle-spans';
import type { Fact } from '../../core/facts/fact';
import { EMPTY_FACT_TABLE, putFacts, type FactTable } from '../../core/facts/fact-table';
import { LEARNED_CYCLE_COUNT } from '../../core/forecast/personal-model';
import { toDay, toIsoDate, type Day } from '../../core/time/day';

// '0' is the byte after '/', so the keys of a kind run from 'kind/' to 'kind0'.

/** Also leaves out notes, which no rule reads. The key ranges let the index skip both kinds. */
export async function loadFactsWithoutNights(pool: Pool, accountId: string): Promise<FactTable> {
  const { rows } = await pool.query<{ fact: Fact }>(
    `SELECT fact FROM facts WHERE account_id = $1 AND key < 'night/'
     UNION ALL SELECT fact FROM facts WHERE account_id = $1 AND key >= 'night0' AND key < 'note/'
     UNION ALL SELECT fact FROM facts WHERE account_id = $1 AND key >= 'note0'`,
    [accountId],
  );
  const facts = rows.map((row) => row.fact);
  return putFacts(EMPTY_FACT_TABLE, facts);
}

/** Adds the nights that deriving `firstSpan` and every later cycle reads. */
export async function loadNights(
  pool: Pool,
  accountId: string,
  facts: FactTable,
  firstSpan: CycleSpan,
): Promise<FactTable> {
  const [oldestLearnedSpan = firstSpan] = listRecentCycles(
    facts,
    firstSpan.start,
    LEARNED_CYCLE_COUNT,
  );
  // A baseline can come from the previous cycle.
  const [oldestSpan = firstSpan] = listSpansFromPrevious(facts, oldestLearnedSpan.start);
  const { rows } = await pool.query<{ fact: Fact }>(
    "SELECT fact FROM facts WHERE account_id = $1 AND key >= $2 AND key < 'night0'",
    [accountId, `night/${toIsoDate(oldestSpan.start)}`],
  );
  const nights = rows.map((row) => row.fact);
  return putFacts(facts, nights);
}

/** Returns the cycle before the one that contains `day`, and all later cycles. */
export function listSpansFromPrevious(facts: FactTable, day: Day): CycleSpan[] {
  const spans = listCycleSpans(facts);
  return spans.slice(Math.max(0, spans.findLastIndex(({ start }) => start <= day) - 1));
}

/** The earliest day whose cycle a fact written after `version` can affect, or Infinity. */
export async function findFirstChangedDay(
  pool: Pool,
  accountId: string,
  version: string,
): Promise<Day> {
  const { rows } = await pool.query<{ first_date: string | null; affects_all: boolean | null }>(
    `SELECT
       min(substring(key FROM '/(\\d{4}-\\d\\d-\\d\\d)')) AS first_date,
       bool_or(key LIKE ANY ('{cycleSettings/%,pregnancy/%}')) AS affects_all
     FROM facts WHERE account_id = $1 AND version > $2`,
    [accountId, version],
  );
  const [changes] = rows;
  if (changes?.affects_all) return -Infinity;
  return changes?.first_date ? toDay(changes.first_date) : Infinity;
}
