import { listCycleSpans } from '../cycles/cycle-spans';
import type { FactEdit } from '../facts/fact';
import { EMPTY_FACT_TABLE, previewEdits } from '../facts/fact-table';
import { getCoveringRange, type DayRange } from '../time/day';
import { getEditDate } from './edit-labels';

export interface EditSummary {
  /** Null when no edit has a date. */
  range: DayRange | null;
  dayCount: number;
  /** Oldest first. */
  periods: DayRange[];
  countsByKind: Record<string, number>;
  /** The number of period days whose intensity is assumed. */
  assumedFlowCount: number;
}

/** `edits` must not include deletions. */
export function summarizeEdits(edits: readonly FactEdit[]): EditSummary {
  const dates = [...new Set(edits.map(getEditDate))].filter((date) => date !== null).sort();
  const countsByKind: EditSummary['countsByKind'] = {};
  for (const { kind } of edits) countsByKind[kind] = (countsByKind[kind] ?? 0) + 1;
  return {
    range: getCoveringRange(dates),
    dayCount: dates.length,
    periods: listCycleSpans(previewEdits(EMPTY_FACT_TABLE, edits)).map((span) => ({
      first: span.start,
      last: span.periodEnd,
    })),
    countsByKind,
    assumedFlowCount: edits.filter(
      ({ kind, value }) => kind === 'flow' && value?.source === 'confirmation',
    ).length,
  };
}
