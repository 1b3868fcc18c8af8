import type { CycleSpan } from '../cycles/cycle';
import { findCycleSpan, MIN_CYCLE_LENGTH } from '../cycles/cycle-spans';
import { isFlowIntensityAssumed } from '../cycles/flow';
import { listFacts, type FactTable, type LiveFact } from '../facts/fact-table';
import { hasPositivePregnancyTest } from '../pregnancy/positive-test';
import { createOpaqueId } from '../reminders/opaque-id';
import { deriveTrackingState } from '../status/daily-status';
import { toDay, type Day } from '../time/day';

const EXPIRY_DAYS = 5;

/** The next, or still unanswered, question "has your period started?" of the open cycle. */
export interface PeriodPrompt {
  /** Depends on the cycle and `rejectionCount`, so a forecast that moves does not ask twice. */
  id: string;
  cycleStart: Day;
  predictedDay: Day;
  askOn: Day;
  /** The earliest day that she can confirm as the start of the period. */
  earliestStart: Day;
  rejectionCount: number;
}

export type PeriodConfirmation =
  | (PeriodPrompt & { state: 'pending' })
  | (PeriodPrompt & { state: 'expired' })
  | { state: 'rejected'; id: string; predictedDay: Day; askAgainOn: Day }
  | { state: 'confirmed'; id: string; periodStart: Day };

/** An earlier rejection answered the previous cycle's prompt, before the period was backdated. */
export function listRejections(
  facts: FactTable,
  span: CycleSpan,
  today: Day,
): LiveFact<'periodRejection'>[] {
  return listFacts(facts, 'periodRejection', { first: span.start + MIN_CYCLE_LENGTH, last: today });
}

function createConfirmationId(facts: FactTable, cycleStart: Day, rejectionCount: number): string {
  return createOpaqueId(facts, `period/${cycleStart}/${rejectionCount}`);
}

/**
 * Null without an open cycle, after a positive pregnancy test, in pregnancy and during a break.
 * `askOn` may be in the future.
 */
export function derivePeriodPrompt(facts: FactTable, today: Day): PeriodPrompt | null {
  const tracking = deriveTrackingState(facts, today);
  if (tracking.mode !== 'cycle') return null;
  const { cycle, periodDueDay } = tracking.outlook;
  if (hasPositivePregnancyTest(facts, cycle, today)) return null;
  const rejections = listRejections(facts, cycle, today);
  return {
    id: createConfirmationId(facts, cycle.start, rejections.length),
    cycleStart: cycle.start,
    predictedDay: periodDueDay,
    askOn: Math.max(periodDueDay, ...rejections.map(({ value }) => toDay(value.askAgainOn))),
    earliestStart: cycle.start + MIN_CYCLE_LENGTH,
    rejectionCount: rejections.length,
  };
}

function findConfirmedPeriod(facts: FactTable, periodStart: Day): PeriodConfirmation | null {
  const previousSpan = findCycleSpan(facts, periodStart - 1);
  if (!previousSpan || !isFlowIntensityAssumed(facts, periodStart)) return null;
  const rejections = listRejections(facts, previousSpan, periodStart + MIN_CYCLE_LENGTH - 1);
  const id = createConfirmationId(facts, previousSpan.start, rejections.length);
  return { state: 'confirmed', id, periodStart };
}

/** Returns the most recent confirmation. Only a pending one shows the banner. */
export function derivePeriodConfirmation(facts: FactTable, today: Day): PeriodConfirmation | null {
  const prompt = derivePeriodPrompt(facts, today);
  if (!prompt) return null;
  const { cycleStart, predictedDay, askOn, rejectionCount } = prompt;
  if (today >= askOn + EXPIRY_DAYS) return { ...prompt, state: 'expired' };
  if (today >= askOn) return { ...prompt, state: 'pending' };
  if (rejectionCount === 0) return findConfirmedPeriod(facts, cycleStart);
  const id = createConfirmationId(facts, cycleStart, rejectionCount - 1);
  return { state: 'rejected', id, predictedDay, askAgainOn: askOn };
}
