import { getValue, type FactTable } from '../facts/fact-table';
import { listUsableNights } from '../nights/nights';
import { toIsoDate, type Day } from '../time/day';
import { deriveOutlook } from './derive-outlook';
import type { Outlook, PredictionChange } from './outlook';

type Move = Omit<PredictionChange, 'cause'>;
type Cause = PredictionChange['cause'];

/** Null unless the date differs and one of its two values is `today` or later. */
function findMove(subject: Move['subject'], today: Day, from?: Day, to?: Day): Move | null {
  if (from === undefined || to === undefined) return null;
  return from !== to && Math.max(from, to) >= today ? { subject, from, to } : null;
}

function getCause(facts: FactTable, previous: Outlook, current: Outlook, move: Move): Cause {
  const today = current.cycle.start + current.cycleDay - 1;
  const isConfirmed = current.cycle.fertileConfirmed;
  if (isConfirmed !== previous.cycle.fertileConfirmed)
    return isConfirmed ? 'rise_seen' : 'confirmation_withdrawn';

  const testResult = getValue(facts, 'ovulationTest', toIsoDate(today));
  if (testResult === 'positive') return 'ovulation_test';
  const isRiseLikelier =
    (current.ovulation?.riseProbability ?? 0) >= (previous.ovulation?.riseProbability ?? 0);
  if (move.to < move.from) return isConfirmed || isRiseLikelier ? 'rise_seen' : 'no_rise_yet';

  if (move.subject === 'period' && previous.periodDueDay < today) {
    // Only a late rise lifts a due day that has passed.
    return current.periodDueDay < today ? 'period_late' : 'rise_seen';
  }
  if (isConfirmed) return 'no_period_yet';
  if (testResult === 'negative') return 'ovulation_test';
  const hasNight = listUsableNights(facts, { first: today, last: today }).length > 0;
  return hasNight ? 'no_rise_yet' : 'no_period_yet';
}

/** The prediction that moved since yesterday morning, and why. Ovulation comes first. */
export function findPredictionChange(facts: FactTable, today: Day): PredictionChange | null {
  const current = deriveOutlook(facts, today);
  const previous = current && current.cycleDay > 1 ? deriveOutlook(facts, today - 1) : null;
  if (!current || !previous) return null;
  const move =
    findMove('ovulation', today, previous.ovulation?.day, current.ovulation?.day) ??
    findMove('period', today, previous.nextPeriod?.day, current.nextPeriod?.day);
  return move && { ...move, cause: getCause(facts, previous, current, move) };
}
