import { formatCount, formatNumberRange } from '../format/text';
import type { CycleStatistics, Statistic } from './cycle-statistics';
import { MISSING_VALUE, type Figure } from './figure';

function describeSpread({ min, max, sampleCount }: Statistic): string {
  const sample = formatCount(sampleCount, 'cycle');
  return min === max ? `From ${sample}` : `${formatNumberRange(min, max)} in ${sample}`;
}

function createFigure(
  label: string,
  statistic: Statistic | null,
  missingCaption: string,
  formatMedian = (median: number) => formatCount(median, 'day'),
): Figure {
  return statistic
    ? { label, value: formatMedian(statistic.median), caption: describeSpread(statistic) }
    : { label, value: MISSING_VALUE, caption: missingCaption };
}

export function listAverageFigures(statistics: CycleStatistics): Figure[] {
  return [
    createFigure('Cycle length', statistics.cycleLength, 'No cycle counted'),
    createFigure('Period', statistics.periodLength, 'No length logged'),
    createFigure(
      'Ovulation',
      statistics.ovulationCycleDay,
      'None confirmed',
      (day) => `Day ${day}`,
    ),
    createFigure('Luteal phase', statistics.lutealLength, 'No confirmed ovulation'),
  ];
}

function getVariationFigure({ cycleLength }: CycleStatistics): Figure {
  const label = 'Cycle variation';
  if (!cycleLength || cycleLength.sampleCount < 2) {
    return { label, value: MISSING_VALUE, caption: 'Needs two cycles' };
  }
  const value = formatCount(cycleLength.max - cycleLength.min, 'day');
  return { label, value, caption: 'Longest minus shortest' };
}

/** A cycle without the bracelet must not read as a cycle without ovulation. */
function getConfirmationFigure({
  cycleCount,
  recordedCount,
  confirmedCount,
}: CycleStatistics): Figure {
  const label = 'Cycles confirmed';
  if (recordedCount === 0) return { label, value: MISSING_VALUE, caption: 'Too few nights' };
  const unrecordedCount = cycleCount - recordedCount;
  return {
    label,
    value: `${confirmedCount} of ${recordedCount}`,
    caption:
      unrecordedCount > 0 ? `${unrecordedCount} more had too few nights` : 'By a temperature rise',
  };
}

export function listClinicalFigures(statistics: CycleStatistics): Figure[] {
  return [
    ...listAverageFigures(statistics),
    getVariationFigure(statistics),
    getConfirmationFigure(statistics),
  ];
}
