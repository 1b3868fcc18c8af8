import type { FactEdit, FactValue } from '../facts/fact';
import type { FactTable } from '../facts/fact-table';
import { createSettingEdit } from '../facts/settings';
import { toIsoDate, type Day } from '../time/day';
import { getExpectedCycleLength, isClosedCycle, listRecentCycles } from './cycle-length';
import { listCycleSpans } from './cycle-spans';

/** Snapshots the old typed length for each closed cycle that used it, to preserve its window. */
export function createCycleSettingsEdits(
  facts: FactTable,
  settings: FactValue<'cycleSettings'>,
): FactEdit[] {
  const snapshots = listCycleSpans(facts)
    .filter((span) => isClosedCycle(span) && listRecentCycles(facts, span.start, 1).length === 0)
    .map((span): FactEdit => ({
      kind: 'cycleLengthSnapshot',
      id: toIsoDate(span.start),
      value: getExpectedCycleLength(facts, span),
    }));
  return [...snapshots, createSettingEdit('cycleSettings', settings)];
}

export function createCycleExclusionEdits(cycleStart: Day, isExcluded: boolean): FactEdit[] {
  return [{ kind: 'cycleExclusion', id: toIsoDate(cycleStart), value: isExcluded ? true : null }];
}
