import stringify from 'fast-json-stable-stringify';
import { findBleed } from '../cycles/bleeds';
import { listCycleSpans, MIN_CYCLE_LENGTH } from '../cycles/cycle-spans';
import { isFlowIntensityAssumed, isPeriodFlow } from '../cycles/flow';
import { getFactDay, type FactEdit } from '../facts/fact';
import { getFact, getValue, listFacts, type FactTable } from '../facts/fact-table';
import { listPregnancies } from '../pregnancy/pregnancy';
import { toDay } from '../time/day';
import type { ImportContents } from './collector';
import { getEditDate, getEditLabel, SETTING_LABELS } from './edit-labels';
import { createSkipLog, type SkipReason } from './skipped';

export interface ImportPlan extends ImportContents {
  /** Whether `restoresSettings` changes the plan. */
  hasDifferentSettings: boolean;
}

/** In an account without a closed cycle, the settings are only the answers from onboarding. */
export function isNewAccount(facts: FactTable): boolean {
  return listCycleSpans(facts).length <= 1;
}

/** Whether `edit` is a setting, or refines the last period or pregnancy that onboarding recorded. */
function isSetupAnswer(facts: FactTable, { kind, id, value }: FactEdit): boolean {
  // A value from an earlier import is never replaced, so imports can be undone in any order.
  const stored = getFact(facts, kind, id);
  if (stored?.importId && stored.value !== null) return false;
  if (kind === 'flow') {
    return value !== null && isPeriodFlow(value.flow) && isFlowIntensityAssumed(facts, toDay(id));
  }
  if (kind === 'pregnancy') {
    return getValue(facts, kind, id)?.endedAt === null && value?.endedAt === null;
  }
  return kind in SETTING_LABELS;
}

/** Whether `edit`, although its key is free, would cancel a period or pregnancy that she has. */
function contradictsHistory(facts: FactTable, edit: FactEdit): boolean {
  if (edit.kind === 'periodOverride' && edit.value === 'not_period') {
    return findBleed(facts, getFactDay(edit)) !== null;
  }
  if (edit.kind !== 'pregnancy' || edit.value?.endedAt !== null) return false;
  const lastPeriodDay = toDay(edit.value.lastPeriodDate);
  return (
    listCycleSpans(facts).some(({ start }) => start - lastPeriodDay >= MIN_CYCLE_LENGTH) ||
    listPregnancies(facts).some(({ endDay }) => (endDay ?? Infinity) > lastPeriodDay)
  );
}

function getNoteSignature(note: FactEdit<'note'>): string {
  return `${getEditDate(note)}/${note.value}`;
}

/**
 * Moves each edit that would change an existing entry to `skipped`. With `restoresSettings`, a
 * backup replaces her setup answers, and nothing else.
 */
export function planImport(
  facts: FactTable,
  contents: ImportContents,
  restoresSettings = false,
): ImportPlan {
  const isBackup = contents.source === 'backup';
  const notes = listFacts(facts, 'note');
  const noteDates = new Set(notes.map(getEditDate));
  const noteSignatures = new Set(notes.map(getNoteSignature));

  function isDuplicate(edit: FactEdit): boolean {
    if (edit.kind === 'note') return noteSignatures.has(getNoteSignature(edit));
    const storedValue = getValue(facts, edit.kind, edit.id);
    return storedValue !== null && stringify(storedValue) === stringify(edit.value);
  }

  /** A backup brings back what she deleted, except the earlier text of a note that she rewrote. */
  function isDeletionKept(edit: FactEdit): boolean {
    return !isBackup || (edit.kind === 'note' && noteDates.has(getEditDate(edit)));
  }

  function findSkipReason(edit: FactEdit): SkipReason | null {
    if (isDuplicate(edit)) return 'duplicate';
    if (edit.kind === 'device' || edit.kind === 'timeZone') return 'phone_setup';
    if (isBackup && isSetupAnswer(facts, edit)) return restoresSettings ? null : 'existing_entry';

    const stored = getFact(facts, edit.kind, edit.id);
    if ((stored && stored.value !== null) || contradictsHistory(facts, edit))
      return 'existing_entry';
    // A tombstone with an importId was left by an undo, not by her.
    const wasDeleted = stored !== undefined && stored.importId === undefined;
    return wasDeleted && isDeletionKept(edit) ? 'deleted_entry' : null;
  }

  const { skipItem, listSkippedItems } = createSkipLog();
  const edits: FactEdit[] = [];
  for (const edit of contents.edits) {
    const reason = findSkipReason(edit);
    if (reason) skipItem(reason, getEditLabel(edit), getEditDate(edit));
    else edits.push(edit);
  }
  return {
    source: contents.source,
    edits,
    skipped: [...contents.skipped, ...listSkippedItems()],
    hasDifferentSettings:
      isBackup && contents.edits.some((edit) => isSetupAnswer(facts, edit) && !isDuplicate(edit)),
  };
}
