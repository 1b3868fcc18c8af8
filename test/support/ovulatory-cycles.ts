import { toDay, toIsoDate } from '../../core/time/day';
import { buildFlowEdits, buildNightEdits } from './fact-builders';

const LUTEAL_LENGTH = 14;
const LUTEAL_NIGHT = { skinTempC: 35.5, pulseBpm: 61 };

/**
 * Steady cycles of `lengths` from `firstDate`, each with a 5-day period and 14 warm nights at its
 * end, and then the first day of an open cycle.
 */
export function buildOvulatoryCycleEdits(firstDate, lengths) {
  const edits = [];
  let start = toDay(firstDate);
  const getDate = (cycleDay) => toIsoDate(start + cycleDay - 1);
  for (const length of lengths) {
    const ovulationCycleDay = length - LUTEAL_LENGTH;
    edits.push(
      ...buildFlowEdits(getDate(1), getDate(5)),
      ...buildNightEdits(getDate(1), getDate(ovulationCycleDay)),
      ...buildNightEdits(getDate(ovulationCycleDay + 1), getDate(length), LUTEAL_NIGHT),
    );
    start += length;
  }
  return [...edits, ...buildFlowEdits(getDate(1), getDate(1))];
}
