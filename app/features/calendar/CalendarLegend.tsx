import type { CalendarDay } from '../../../core/calendar/calendar-days';
import { Legend } from '../../ui/Legend';
import { DAY_MARKS, DayMarkIcon } from './day-marks';
import { DayBead, type BeadPhase } from './DayBead';
import { getPhaseLabel } from './describe-day';

const SWATCH_SIZE = 14;

const PHASES: BeadPhase[] = [false, true].flatMap((isPredicted) => [
  { kind: 'period', isPredicted },
  { kind: 'fertile', isPredicted },
  { kind: 'peak', isPredicted },
]);

/** Explains only the beads and marks that appear among `calendarDays`. */
export function CalendarLegend({ calendarDays }: { calendarDays: CalendarDay[] }) {
  const phaseEntries = PHASES.filter(({ kind, isPredicted }) =>
    calendarDays.some(({ phase }) => phase?.kind === kind && phase.isPredicted === isPredicted),
  ).map((phase) => ({
    label: getPhaseLabel(phase),
    swatch: <DayBead phase={phase} size={SWATCH_SIZE} />,
  }));
  const markEntries = DAY_MARKS.filter((mark) => calendarDays.some(mark.appliesTo)).map((mark) => ({
    label: mark.label,
    swatch: <DayMarkIcon mark={mark} />,
  }));

  const entries = [...phaseEntries, ...markEntries];
  return entries.length > 0 && <Legend entries={entries} />;
}
