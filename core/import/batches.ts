import type { Fact, FactEdit, FactValue } from '../facts/fact';
import { getFact, listAllFacts, listFacts, type FactTable } from '../facts/fact-table';
import { stampEdit } from '../facts/merge';
import type { Instant } from '../time/zone';
import type { ImportPlan } from './plan-import';

export interface PastImport extends FactValue<'importBatch'> {
  id: string;
  /** The entries that an undo would remove: those that she has not changed since. */
  entryCount: number;
}

/** The lowest stamp that replaces `stored`, so that any edit of hers on another phone still wins. */
function stampMinimally(edit: FactEdit, stored: Fact | undefined): Fact {
  return stampEdit(edit, stored, 0);
}

/** Returns the versions that carry out `plan`. They must be saved in one write. */
export function createImportFacts(facts: FactTable, plan: ImportPlan, now: Instant): Fact[] {
  if (plan.edits.length === 0) return [];
  const earlierImportCount = listAllFacts({ importBatch: facts.importBatch ?? {} }).length;
  const importId = `${now}-${earlierImportCount}`;
  const batch: FactEdit = {
    kind: 'importBatch',
    id: importId,
    value: { source: plan.source, importedAt: now },
  };
  return [batch, ...plan.edits].map((edit) => {
    const stored = getFact(facts, edit.kind, edit.id);
    const fact = { ...stampMinimally(edit, stored), importId };
    return stored?.value ? { ...fact, replacedValue: stored.value } : fact;
  });
}

/** Deletes what the import added and puts back what it replaced. Her later edits stay. */
export function createUndoFacts(facts: FactTable, importId: string): Fact[] {
  return listAllFacts(facts)
    .filter((fact) => fact.importId === importId && fact.value !== null)
    .map((fact) => {
      // factSchema guarantees that replacedValue has the type of this kind's value.
      const edit = { kind: fact.kind, id: fact.id, value: fact.replacedValue ?? null } as FactEdit;
      const version = stampMinimally(edit, fact);
      return edit.value === null ? { ...version, importId } : version;
    });
}

/** Newest first. */
export function listPastImports(facts: FactTable): PastImport[] {
  const entryCounts = new Map<string, number>();
  for (const { kind, value, importId } of listAllFacts(facts)) {
    if (importId === undefined || value === null || kind === 'importBatch') continue;
    entryCounts.set(importId, (entryCounts.get(importId) ?? 0) + 1);
  }
  return listFacts(facts, 'importBatch')
    .map(({ id, value }) => ({ id, ...value, entryCount: entryCounts.get(id) ?? 0 }))
    .reverse();
}
