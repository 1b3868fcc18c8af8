import type { Ovulation } from '../calendar/timeline';
import type { CycleSpan } from '../cycles/cycle';
import { getCycleLength, isClosedCycle, isCountedCycle } from '../cycles/cycle-length';
import { MIN_CYCLE_LENGTH, getCycleDay } from '../cycles/cycle-spans';
import type { FactTable } from '../facts/fact-table';
import { formatDay, formatDayRange } from '../format/dates';
import { formatCount, formatNumberRange } from '../format/text';
import { listUsableNights, MIN_VALID_HOURS } from '../nights/nights';
import { getRangeLength, type DayRange } from '../time/day';
import type { CycleSummary } from './cycle-summary';
import { MISSING_VALUE, type Figure } from './figure';

export function formatPeriodLength({ periodLength }: CycleSummary): string {
  return periodLength === null ? 'Start only' : formatCount(periodLength, 'day');
}

export function formatConfirmation({ isConfirmed }: Ovulation): string {
  return isConfirmed ? 'Confirmed' : 'Not confirmed';
}

/** Why a cycle does not enter the averages, or null if it does. */
export function describeUncountedCycle(span: CycleSpan): string | null {
  if (span.isPregnancy) return 'Pregnancy, not in averages';
  if (!isClosedCycle(span)) return 'Current cycle';
  if (span.isExcluded) return 'Left out of averages';
  if (getCycleLength(span) < MIN_CYCLE_LENGTH) return 'Very short, not in averages';
  return isCountedCycle(span) ? null : 'Long gap, not in averages';
}

export function getNightCountFigure(facts: FactTable, days: DayRange): Figure {
  return {
    label: 'Nights counted',
    value: `${listUsableNights(facts, days).length} of ${getRangeLength(days)}`,
    caption: `${MIN_VALID_HOURS} hours or more`,
  };
}

function getWindowFigure(cycle: CycleSummary): Figure {
  const label = 'Fertile window';
  const { window } = cycle;
  if (!window) return { label, value: MISSING_VALUE, caption: 'No estimate' };
  const range = formatNumberRange(
    getCycleDay(cycle, window.first),
    getCycleDay(cycle, window.last),
  );
  const dates = cycle.isWindowOpen ? 'Still open' : formatDayRange(window);
  return {
    label,
    value: formatCount(getRangeLength(window), 'day'),
    caption: `Day ${range} · ${dates}`,
  };
}

function getOvulationFigure(cycle: CycleSummary): Figure {
  const label = 'Ovulation estimate';
  const { ovulation } = cycle;
  if (!ovulation) return { label, value: MISSING_VALUE, caption: 'No estimate' };
  return {
    label,
    value: `Day ${getCycleDay(cycle, ovulation.day)}`,
    caption: `${formatDay(ovulation.day)} · ${formatConfirmation(ovulation)}`,
  };
}

function getLutealFigure({ lutealLength, end }: CycleSummary): Figure {
  const label = 'Luteal phase';
  if (lutealLength !== null) {
    return { label, value: formatCount(lutealLength, 'day'), caption: 'Ovulation to next period' };
  }
  const caption = end === null ? 'Known at next period' : 'No confirmed ovulation';
  return { label, value: MISSING_VALUE, caption };
}

export function listCycleFigures(facts: FactTable, cycle: CycleSummary): Figure[] {
  const fertilityFigures = cycle.isPregnancy
    ? []
    : [getWindowFigure(cycle), getOvulationFigure(cycle), getLutealFigure(cycle)];
  return [
    {
      label: cycle.end === null ? 'Length so far' : 'Length',
      value: formatCount(cycle.length, 'day'),
      caption: describeUncountedCycle(cycle) ?? formatDayRange(cycle.days),
    },
    {
      label: 'Period',
      value: formatPeriodLength(cycle),
      caption: formatDayRange({ first: cycle.start, last: cycle.periodEnd }),
    },
    ...fertilityFigures,
    getNightCountFigure(facts, cycle.days),
  ];
}
