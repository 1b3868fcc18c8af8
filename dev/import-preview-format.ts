import { getFactKey, type FactEdit } from '../core/facts/fact';
import type { ImportContents } from '../core/import/collector';
import { getEditDate } from '../core/import/edit-labels';
import { SKIP_REASONS } from '../core/import/skipped';
import type { IsoDate } from '../core/time/day';

function formatPreviewDay(date: IsoDate, edits: FactEdit[]) {
  const day: Record<string, unknown> = { date, flow: null };
  const notes = [];
  const nights = [];
  for (const { kind, value } of edits) {
    if (kind === 'note') notes.push(value);
    else if (kind === 'night') nights.push(value);
    else if (kind === 'flow') {
      day.flow = value?.flow;
      if (value?.source === 'confirmation') day.isFlowAssumed = true;
    } else day[kind] = value;
  }
  if (notes.length > 0) day.notes = notes;
  if (nights.length > 0) day.nights = nights;
  return day;
}

/** Groups edits by date. The result does not depend on the order of the file's rows or columns. */
export function formatImportPreview({ source, edits, skipped }: ImportContents) {
  const editsByDate = new Map<IsoDate | null, FactEdit[]>();
  const sortedEdits = [...edits].sort((left, right) =>
    getFactKey(left) < getFactKey(right) ? -1 : 1,
  );
  for (const edit of sortedEdits) {
    const group = editsByDate.get(getEditDate(edit)) ?? [];
    group.push(edit);
    editsByDate.set(getEditDate(edit), group);
  }
  const dates = [...editsByDate.keys()].filter((date) => date !== null).sort();
  return {
    source,
    days: dates.map((date) => formatPreviewDay(date, editsByDate.get(date) ?? [])),
    undated: editsByDate.get(null),
    skipped: skipped.map((item) => ({ ...item, message: SKIP_REASONS[item.reason] })),
  };
}
