import type { z } from 'zod';
import { toDay, type Day } from '../time/day';
import type { FACT_KINDS } from './fact-kinds';

export type FactKind = keyof typeof FACT_KINDS;

export type FactValue<Kind extends FactKind> = z.output<(typeof FACT_KINDS)[Kind]['value']>;

/** A change to one key. A null value deletes it. */
export type FactEdit<Kind extends FactKind = FactKind> = {
  [K in Kind]: { kind: K; id: string; value: FactValue<K> | null };
}[Kind];

/** One version of one key. A null value is a tombstone, kept so that the deletion syncs. */
export type Fact<Kind extends FactKind = FactKind> = FactEdit<Kind> & {
  /** Orders the versions of one key; see `stampEdit`. */
  stamp: number;
  /** The import that wrote this version, so that the import can be undone. */
  importId?: string;
  /** The value that the import replaced, which its undo puts back. */
  replacedValue?: unknown;
};

export function getFactKey({ kind, id }: { kind: string; id: string }): string {
  return `${kind}/${id}`;
}

/** Only for kinds whose id starts with a date. */
export function getFactDay({ id }: { id: string }): Day {
  return toDay(id.slice(0, 10));
}
