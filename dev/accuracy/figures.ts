import { FERTILE_DAYS_BEFORE_OVULATION } from '../../core/forecast/forecast';
import { getMean } from '../../core/math/statistics';
import { isInRange, type Day, type DayRange } from '../../core/time/day';
import type { TrueCycle } from './simulate-woman';
import type { CycleVerdict, MorningVerdict } from './verdict';

const TRUE_WINDOW_LENGTH = FERTILE_DAYS_BEFORE_OVULATION + 1;

/** The period forecast is judged this many days before the period. */
const PERIOD_LEAD_DAYS = 5;

/** docs/forecast.md defines each figure. */
export const FIGURE_NAMES = [
  'wrongDays',
  'daysShown',
  'sensitivity',
  'peakHit',
  'peakDays',
  'confirmed',
  'confirmedTooEarly',
  'confirmedWithoutRise',
  'ovulationError',
  'periodError',
  'ovulationCoverage',
  'periodCoverage',
] as const;

type FigureName = (typeof FIGURE_NAMES)[number];

/** A figure that does not apply to a cycle is absent or null. */
export type Figures = Partial<Record<FigureName, number | null>>;

function getError(estimate: Day | null = null, truth: Day): number | null {
  return estimate === null ? null : Math.abs(estimate - truth);
}

function getCoverage(ranges: (DayRange | undefined)[], truth: Day): number | null {
  return getMean(ranges.flatMap((range) => (range ? Number(isInRange(truth, range)) : [])));
}

export function scoreCycle(truth: TrueCycle, verdict: CycleVerdict): Figures {
  const { mornings } = verdict;
  const nextPeriod = truth.start + truth.cycleLength;
  const periodFigures = {
    periodError: getError(mornings.at(-PERIOD_LEAD_DAYS)?.nextPeriod, nextPeriod),
    periodCoverage: getCoverage(
      mornings.map((morning) => morning.periodRange),
      nextPeriod,
    ),
  };
  if (truth.ovulationCycleDay === null)
    return { ...periodFigures, confirmedWithoutRise: Number(verdict.isConfirmed) };

  const ovulation = truth.start + truth.ovulationCycleDay - 1;
  /** For each matching morning, the number of days from it to ovulation. */
  const listLeadDays = (matches: (morning: MorningVerdict) => boolean) =>
    mornings.flatMap((morning, index) => (matches(morning) ? ovulation - truth.start - index : []));
  const peakLeads = listLeadDays(({ fertility }) => fertility === 'peak');
  const shownLeads = [...peakLeads, ...listLeadDays(({ fertility }) => fertility === 'fertile')];
  const hitCount = shownLeads.filter((lead) => lead >= 0 && lead < TRUE_WINDOW_LENGTH).length;
  return {
    ...periodFigures,
    wrongDays: shownLeads.length + TRUE_WINDOW_LENGTH - 2 * hitCount,
    daysShown: shownLeads.length,
    sensitivity: hitCount / TRUE_WINDOW_LENGTH,
    peakHit: Number(peakLeads.some((lead) => lead >= 0 && lead <= 2)),
    peakDays: peakLeads.length,
    confirmed: Number(verdict.isConfirmed),
    confirmedTooEarly: Number(
      listLeadDays(({ isConfirmed }) => isConfirmed).some((lead) => lead >= 0),
    ),
    ovulationError: getError(verdict.ovulation, ovulation),
    ovulationCoverage: getCoverage(
      mornings.map((morning) => morning.ovulationRange),
      ovulation,
    ),
  };
}

/** The mean over the cycles to which the figure applies. */
export function getMeanFigure(cycles: Figures[], name: FigureName): number | null {
  return getMean(cycles.flatMap((figures) => figures[name] ?? []));
}
