import { getValue, type FactTable } from '../facts/fact-table';
import { toIsoDate, type Day } from '../time/day';
import { deriveOutlook } from './derive-outlook';
import type { Outlook, PredictionChange } from './outlook';

type Move = Omit<PredictionChange, 'cause'>;

/** Ovulation is the subject while it lay ahead, and the period from then on. */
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
  const previous = deriveOutlook(facts, today - 1);
  const current = deriveOutlook(facts, today);
  if (!previous || previous.cycle.start !== current?.cycle.start) return null;
  const move = findMove(previous, current, today);
  if (!move) {
    const isNewlyLate = current.periodDueDay === today - 1;
    return isNewlyLate
      ? { subject: 'period', from: today - 1, to: today, cause: 'period_late' }
      : null;
  }
  if (previous.cycle.fertileConfirmed && !current.cycle.fertileConfirmed)
    return { ...move, cause: 'confirmation_withdrawn' };
  if (getValue(facts, 'ovulationTest', toIsoDate(today)))
    return { ...move, cause: 'ovulation_test' };
  return {
    ...move,
    cause: move.to < move.from || current.cycle.fertileConfirmed ? 'rise_seen' : 'no_rise_yet',
  };
}
