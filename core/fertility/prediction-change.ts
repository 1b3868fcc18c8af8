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

/** The prediction that moved since yesterday morning, and why. */
export function findPredictionChange(facts: FactTable, today: Day): PredictionChange | null {
  const current = deriveOutlook(facts, today);
  if (!current || current.cycle.start === today) return null;
  const previous = deriveOutlook(facts, today - 1);
  if (!previous) return null;
  if (current.nextPeriod && current.periodDueDay === today - 1)
    return { subject: 'period', from: today - 1, to: current.nextPeriod.day, cause: 'period_late' };

  const move = findMove(previous, current, today);
  if (!move) return null;
  if (previous.cycle.fertileConfirmed !== current.cycle.fertileConfirmed) {
    return {
      ...move,
      cause: current.cycle.fertileConfirmed ? 'rise_seen' : 'confirmation_withdrawn',
    };
  }
  if (getValue(facts, 'ovulationTest', toIsoDate(today)))
    return { ...move, cause: 'ovulation_test' };
  if (listUsableNights(facts, { first: today, last: today }).length === 0)
    return { ...move, cause: 'no_period_yet' };
  if (move.to < move.from) return { ...move, cause: 'rise_seen' };
  const isAfterWindow = current.cycle.fertileEnd !== null && current.fertility === 'not_fertile';
  return { ...move, cause: isAfterWindow ? 'no_period_yet' : 'no_rise_yet' };
}
