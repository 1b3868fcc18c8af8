import { getValue, type FactTable } from '../facts/fact-table';
import { listUsableNights } from '../nights/nights';
import { toIsoDate, type Day } from '../time/day';
import { deriveOutlook } from './derive-outlook';
import type { Outlook, PredictionChange } from './outlook';

type Move = Omit<PredictionChange, 'cause'>;

/** Ovulation is the subject while it lies ahead, and the period from then on. */
function findMove(previous: Outlook, current: Outlook, today: Day): Move | null {
  if (!previous.ovulation || !current.ovulation) return null;
  const moves: Move[] = [
    { subject: 'ovulation', from: previous.ovulation.day, to: current.ovulation.day },
    { subject: 'period', from: previous.periodDueDay, to: current.periodDueDay },
  ];
  return moves.find(({ from, to }) => from !== to && Math.max(from, to) >= today) ?? null;
}

function getNightCause(previous: Outlook, current: Outlook, move: Move): PredictionChange['cause'] {
  if (previous.cycle.fertileConfirmed !== current.cycle.fertileConfirmed) {
    return current.cycle.fertileConfirmed ? 'rise_seen' : 'confirmation_withdrawn';
  }
  const isEarlier = move.to < move.from;
  if (current.cycle.fertileConfirmed) return isEarlier ? 'rise_seen' : 'no_period_yet';
  const isRiseLikelier =
    (current.ovulation?.riseProbability ?? 0) >= (previous.ovulation?.riseProbability ?? 0);
  // A period that was already due moves later only when a late rise appears.
  const wasDue = move.subject === 'period' && move.from < current.cycle.start + current.cycleDay;
  return isRiseLikelier && (isEarlier || wasDue) ? 'rise_seen' : 'no_rise_yet';
}

/** The prediction that moved since yesterday morning, and why. */
export function findPredictionChange(facts: FactTable, today: Day): PredictionChange | null {
  const current = deriveOutlook(facts, today);
  if (!current?.nextPeriod || current.cycle.start === today) return null;
  if (current.periodDueDay === today - 1) {
    return { subject: 'period', from: today - 1, to: current.nextPeriod.day, cause: 'period_late' };
  }

  const previous = deriveOutlook(facts, today - 1);
  const move = previous && findMove(previous, current, today);
  if (!move) return null;
  if (getValue(facts, 'ovulationTest', toIsoDate(today)))
    return { ...move, cause: 'ovulation_test' };
  const hasNight = listUsableNights(facts, { first: today, last: today }).length > 0;
  return { ...move, cause: hasNight ? getNightCause(previous, current, move) : 'no_period_yet' };
}
