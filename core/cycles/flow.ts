import type { FactValue } from '../facts/fact';
import { getValue, type FactTable } from '../facts/fact-table';
import { toIsoDate, type Day } from '../time/day';

export type Flow = FactValue<'flow'>['flow'];

export function getFlow(facts: FactTable, day: Day): Flow | null {
  return getValue(facts, 'flow', toIsoDate(day))?.flow ?? null;
}

/** A confirmation stores a default intensity, which she did not choose. */
export function isFlowIntensityAssumed(facts: FactTable, day: Day): boolean {
  return getValue(facts, 'flow', toIsoDate(day))?.source === 'confirmation';
}

/** Unlike `isPeriodFlow`, this includes spotting. */
export function isBleeding(flow: Flow | null): boolean {
  return flow !== null && flow !== 'none';
}

export function isPeriodFlow(flow: Flow | null): boolean {
  return flow === 'light' || flow === 'medium' || flow === 'heavy';
}
