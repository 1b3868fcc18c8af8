import { listCycleSpans } from '../cycles/cycle-spans';
import type { FactEdit, FactKind } from '../facts/fact';
import { EMPTY_FACT_TABLE, putFacts, type FactTable } from '../facts/fact-table';
import { toDay, type DayRange } from '../time/day';
import { getEditDate } from './edit-labels';

export interface EditSummary {
  /** Null when no edit has a date. */
  range: DayRange | null;
  dayCount: number;
  /** Oldest first. */
  periods: DayRange[];
  countsByKind: Partial<Record<FactKind, number>>;
  /** The number of period days whose intensity is assumed. */
  assumedFlowCount: number;
}

/** Returns a table of `edits` alone, so that the cycle rules can run on them before they are saved. */
export function createEditTable(edits: readonly FactEdit[]): FactTable {
  return putFacts(
    EMPTY_FACT_TABLE,
    edits.map((edit) => ({ ...edit, stamp: 0 })),
  );
}

/** `edits` must not include deletions. */
export function summarizeEdits(edits: readonly FactEdit[]): EditSummary {
  const dates = [...new Set(edits.map(getEditDate))].filter((date) => date !== null).sort();
  const [firstDate, lastDate] = [dates[0], dates.at(-1)];
  const countsByKind: EditSummary['countsByKind'] = {};
  for (const { kind } of edits) countsByKind[kind] = (countsByKind[kind] ?? 0) + 1;
  return {
    range: firstDate && lastDate ? { first: toDay(firstDate), last: toDay(lastDate) } : null,
    dayCount: dates.length,
    periods: listCycleSpans(createEditTable(edits)).map((span) => ({
      first: span.start,
      last: span.periodEnd,
    })),
    countsByKind,
    assumedFlowCount: edits.filter(
      ({ kind, value }) => kind === 'flow' && value?.source === 'confirmation',
    ).length,
  };
}
