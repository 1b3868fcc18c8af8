import { listDays, toIsoDate } from '../../core/time/day';
import { buildFlowEdit, buildNightEdit } from './fact-builders';

/** Cycles of varying length whose nights are noisy, so that results depend on earlier cycles. */
export function buildNoisyHistory(cycleCount, today) {
  const cycleStarts = [today - 20];
  while (cycleStarts.length < cycleCount) {
    cycleStarts.unshift(cycleStarts[0] - 26 - (cycleStarts.length % 5));
  }
  const nights = listDays({ first: cycleStarts[0], last: today }).map((day) => {
    const isLuteal = day - cycleStarts.findLast((start) => start <= day) > 15;
    const skinTempC = (isLuteal ? 35.4 : 35.1) + 0.3 * Math.sin(day * day);
    return buildNightEdit(toIsoDate(day), { skinTempC });
  });
  const periods = cycleStarts.map((day) => buildFlowEdit(toIsoDate(day)));
  return { cycleStarts, edits: [...periods, ...nights] };
}
