import { toIsoDate, type DayRange } from '../time/day';
import { getMonth, toIsoMonth } from '../time/month';
import type { Fact, FactEdit, FactKind, FactValue } from './fact';

/** The facts of one kind whose ids share a prefix (for dated kinds, a month), by id. */
export type Partition<Kind extends FactKind> = Readonly<Record<string, Fact<Kind>>>;

/**
 * An immutable index of one account's facts. Partitioning by month keeps a write or a range read
 * independent of history length, and an untouched kind or month keeps its identity for memoization.
 */
export type FactTable = {
  readonly [Kind in FactKind]?: Readonly<Record<string, Partition<Kind>>>;
};

/** A fact that is not a tombstone. */
export type LiveFact<Kind extends FactKind> = Fact<Kind> & { value: FactValue<Kind> };

export const EMPTY_FACT_TABLE: FactTable = {};

export function getPartitionKey(id: string): string {
  return id.slice(0, 'YYYY-MM'.length);
}

/** Returns the key of each month that `range` touches, in order. */
export function listPartitionKeys(range: DayRange): string[] {
  const keys: string[] = [];
  const lastMonth = getMonth(range.last);
  for (let month = getMonth(range.first); month <= lastMonth; month++) keys.push(toIsoMonth(month));
  return keys;
}

/** Returns a table with `facts` written as they are. The caller applies the merge rule. */
export function putFacts(table: FactTable, facts: readonly Fact[]): FactTable {
  const next: Partial<Record<FactKind, Record<string, Record<string, Fact>>>> = { ...table };
  for (const fact of facts) {
    const key = getPartitionKey(fact.id);
    let partitions = next[fact.kind];
    if (!partitions || partitions === table[fact.kind]) {
      partitions = next[fact.kind] = { ...partitions };
    }
    let partition = partitions[key];
    if (!partition || partition === table[fact.kind]?.[key]) {
      partition = partitions[key] = { ...partition };
    }
    partition[fact.id] = fact;
  }
  return next as FactTable;
}

/** Applies `edits` without stamping them, so that the rules can run before a save. */
export function previewEdits(table: FactTable, edits: readonly FactEdit[]): FactTable {
  const facts = edits.map((edit) => ({ ...edit, stamp: 0 }));
  return putFacts(table, facts);
}

/** Returns the stored version of a key, which may be a tombstone. */
export function getFact<Kind extends FactKind>(
  table: FactTable,
  kind: Kind,
  id: string,
): Fact<Kind> | undefined {
  const partition = getOwnProperty<Partition<Kind>>(table[kind], getPartitionKey(id));
  return getOwnProperty(partition, id);
}

export function getValue<Kind extends FactKind>(
  table: FactTable,
  kind: Kind,
  id: string,
): FactValue<Kind> | null {
  return getFact(table, kind, id)?.value ?? null;
}

/** Returns the live facts of a kind in id order. `range` applies to dated kinds only. */
export function listFacts<Kind extends FactKind>(
  table: FactTable,
  kind: Kind,
  range?: DayRange,
): LiveFact<Kind>[] {
  const partitions: Record<string, Partition<Kind>> | undefined = table[kind];
  if (!partitions) return [];
  const facts = range
    ? listFactsInRange(partitions, range)
    : Object.values(partitions).flatMap((partition) => Object.values(partition));
  return facts
    .filter((fact): fact is LiveFact<Kind> => fact.value !== null)
    .sort((left, right) => (left.id < right.id ? -1 : 1));
}

/** Returns every stored version, tombstones included, in no particular order. */
export function listAllFacts(table: FactTable): Fact[] {
  return Object.values<Record<string, Partition<FactKind>>>(table)
    .flatMap((partitions) => Object.values(partitions))
    .flatMap((partition) => Object.values(partition));
}

function listFactsInRange<Kind extends FactKind>(
  partitions: Record<string, Partition<Kind>>,
  range: DayRange,
): Fact<Kind>[] {
  const firstDate = toIsoDate(range.first);
  const dateAfterLast = toIsoDate(range.last + 1);
  return listPartitionKeys(range)
    .flatMap((month) => Object.values(partitions[month] ?? {}))
    .filter((fact) => fact.id >= firstDate && fact.id < dateAfterLast);
}

// An id such as "valueOf" must not resolve to a member of Object.prototype.
function getOwnProperty<Value>(
  record: Readonly<Record<string, Value>> | undefined,
  key: string,
): Value | undefined {
  return record && Object.hasOwn(record, key) ? record[key] : undefined;
}
