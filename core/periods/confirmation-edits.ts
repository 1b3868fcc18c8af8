import { findBleed } from '../cycles/bleeds';
import { getOpenCycleSpan, listCycleSpans, MIN_CYCLE_LENGTH } from '../cycles/cycle-spans';
import { getFlow, isBleeding, isFlowIntensityAssumed } from '../cycles/flow';
import type { FactEdit } from '../facts/fact';
import type { FactTable } from '../facts/fact-table';
import { isRecoveryDay, listPregnancies } from '../pregnancy/pregnancy';
import { toIsoDate, type Day } from '../time/day';
import { listRejections } from './period-confirmation';
import { createOverrideDeletions } from './period-edits';

const REASK_DAYS = 2;
const SNOOZE_DAYS = 7;

/** Later rejections in a cycle act as snoozes, so a long cycle does not ask every other day. */
const MAX_SHORT_REASK_COUNT = 3;

/** For a period of which she gave only the first day. The source marks the intensity as assumed. */
export function createPeriodStartEdit(periodStart: Day): FactEdit {
  return {
    kind: 'flow',
    id: toIsoDate(periodStart),
    value: { flow: 'medium', source: 'confirmation' },
  };
}

/** Returns no edits when the answer is stale: the period is already logged, or no cycle is open. */
export function createConfirmPeriodEdits(facts: FactTable, periodStart: Day): FactEdit[] {
  const lastStart = listCycleSpans(facts).at(-1)?.start ?? -Infinity;
  const isAlreadyLogged = periodStart - lastStart < MIN_CYCLE_LENGTH;
  if (isAlreadyLogged || !getOpenCycleSpan(facts, periodStart)) return [];

  const id = toIsoDate(periodStart);
  const override: FactEdit = { kind: 'periodOverride', id, value: 'period' };
  if (isBleeding(getFlow(facts, periodStart))) return [override];

  const flow = createPeriodStartEdit(periodStart);
  // Flow that joins a bleed, or follows a pregnancy closely, would not start a cycle by itself.
  const needsOverride =
    findBleed(facts, periodStart) !== null || isRecoveryDay(listPregnancies(facts), periodStart);
  return needsOverride ? [flow, override] : [flow];
}

/** Keeps any flow that she entered herself. */
export function createUndoConfirmationEdits(facts: FactTable, periodStart: Day): FactEdit[] {
  const id = toIsoDate(periodStart);
  const edits = createOverrideDeletions(facts, { first: periodStart, last: periodStart });
  if (isFlowIntensityAssumed(facts, periodStart)) edits.push({ kind: 'flow', id, value: null });
  return edits;
}

function createRejectionEdit(today: Day, delayDays: number): FactEdit {
  const askAgainOn = toIsoDate(today + delayDays);
  return { kind: 'periodRejection', id: toIsoDate(today), value: { askAgainOn } };
}

export function createRejectPeriodEdits(facts: FactTable, today: Day): FactEdit[] {
  const span = getOpenCycleSpan(facts, today);
  if (!span) return [];
  const earlierCount = listRejections(facts, span, today - 1).length;
  return [
    createRejectionEdit(today, earlierCount < MAX_SHORT_REASK_COUNT ? REASK_DAYS : SNOOZE_DAYS),
  ];
}

export function createSnoozePeriodEdits(today: Day): FactEdit[] {
  return [createRejectionEdit(today, SNOOZE_DAYS)];
}
