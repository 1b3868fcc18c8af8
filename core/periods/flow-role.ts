import { findBleed } from '../cycles/bleeds';
import { findCycleSpan } from '../cycles/cycle-spans';
import { getFlow, isBleeding, isPeriodFlow } from '../cycles/flow';
import type { FactTable } from '../facts/fact-table';
import { findPregnancyOnDay, isRecoveryDay, listPregnancies } from '../pregnancy/pregnancy';
import type { Day } from '../time/day';

/** How the rules read a day's bleeding. Every role after `period` says why it is not a period. */
export type FlowRole =
  | 'period_start'
  | 'period'
  | 'pregnancy'
  | 'spotting'
  | 'marked_not_period'
  | 'after_pregnancy'
  | 'too_soon';

/** Null when no bleeding is logged on `day`. */
export function getFlowRole(facts: FactTable, day: Day): FlowRole | null {
  const flow = getFlow(facts, day);
  if (!isBleeding(flow)) return null;

  const span = findCycleSpan(facts, day);
  if (span?.start === day) return 'period_start';
  if (span && day <= span.periodEnd) return 'period';
  if (findPregnancyOnDay(facts, day)) return 'pregnancy';

  const bleed = findBleed(facts, day);
  if (!bleed || !isPeriodFlow(flow)) return 'spotting';
  if (bleed.isMarkedNotPeriod) return 'marked_not_period';
  const followsPregnancy = !span || isRecoveryDay(listPregnancies(facts), day);
  return followsPregnancy ? 'after_pregnancy' : 'too_soon';
}

export function isPeriodDay(facts: FactTable, day: Day): boolean {
  const role = getFlowRole(facts, day);
  return role === 'period_start' || role === 'period';
}
