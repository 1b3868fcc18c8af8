import type { CycleSpan } from '../cycles/cycle';
import { MIN_CYCLE_LENGTH } from '../cycles/cycle-spans';
import { listFacts, type FactTable } from '../facts/fact-table';
import type { Day } from '../time/day';

/** Whether the latest test is positive. One early in `span` cannot result from that cycle. */
export function hasPositivePregnancyTest(facts: FactTable, span: CycleSpan, today: Day): boolean {
  const range = { first: span.start + MIN_CYCLE_LENGTH, last: today };
  return listFacts(facts, 'pregnancyTest', range).at(-1)?.value === 'positive';
}
