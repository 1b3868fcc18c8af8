import type { CalendarDay } from '../../../core/calendar/calendar-days';
import { getPhaseLabel } from '../../content/day-text';
import { Legend } from '../../ui/Legend';
import { DAY_MARKS, DayMarkIcon } from './day-marks';
import { PhaseShape, type PhaseType } from './PhaseShape';

const BAND_SWATCH = { width: 18, height: 11 };
const PEAK_SWATCH = { width: 14, height: 14 };

const PHASES: PhaseType[] = [false, true].flatMap((isPredicted) => [
  { kind: 'period', isPredicted },
  { kind: 'fertile', isPredicted },
  { kind: 'peak', isPredicted },
]);

/** Explains only the phases and marks that appear among `calendarDays`. */
export function CalendarLegend({ calendarDays }: { calendarDays: CalendarDay[] }) {
  const phaseEntries = PHASES.filter(({ kind, isPredicted }) =>
    calendarDays.some(({ phase }) => phase?.kind === kind && phase.isPredicted === isPredicted),
  ).map((phase) => ({
    label: getPhaseLabel(phase),
    swatch: <PhaseShape phase={phase} style={phase.kind === 'peak' ? PEAK_SWATCH : BAND_SWATCH} />,
  }));
  const markEntries = DAY_MARKS.filter((mark) => calendarDays.some(mark.appliesTo)).map((mark) => ({
    label: mark.label,
    swatch: <DayMarkIcon mark={mark} />,
  }));

  const entries = [...phaseEntries, ...markEntries];
  return entries.length > 0 && <Legend entries={entries} />;
}
