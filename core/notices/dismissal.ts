import type { FactEdit } from '../facts/fact';
import { getValue, type FactTable } from '../facts/fact-table';
import type { Notice } from './notice';

export function isDismissed(facts: FactTable, notice: Notice): boolean {
  return getValue(facts, 'dismissal', notice.id) !== null;
}

export function createDismissalEdits(notice: Notice): FactEdit[] {
  return [{ kind: 'dismissal', id: notice.id, value: true }];
}
