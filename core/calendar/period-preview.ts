import type { FactEdit } from '../facts/fact';
import { putFacts, type FactTable } from '../facts/fact-table';
import { getFlowRole } from '../periods/flow-role';
import type { Day } from '../time/day';

/** Whether the rules count `day` as part of a period once `edits` are applied. */
export function isReadAsPeriod(facts: FactTable, edits: FactEdit[], day: Day): boolean {
  const editedFacts = putFacts(
    facts,
    edits.map((edit) => ({ ...edit, stamp: 0 })),
  );
  const role = getFlowRole(editedFacts, day);
  return role === 'period_start' || role === 'period';
}
