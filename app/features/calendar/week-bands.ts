import type { CalendarDay } from '../../../core/calendar/calendar-days';
import type { Phase } from '../../../core/calendar/timeline';

/** Joins adjacent days of the same phase. A peak day is part of the fertile band around it. */
export function listBands(calendarDays: Pick<CalendarDay, 'day' | 'phase'>[]): Phase[] {
  const bands: Phase[] = [];
  for (const { day, phase } of calendarDays) {
    if (!phase) continue;
    const { isPredicted } = phase;
    const kind = phase.kind === 'peak' ? 'fertile' : phase.kind;
    const previous = bands.at(-1);
    if (
      previous?.last === day - 1 &&
      previous.kind === kind &&
      previous.isPredicted === isPredicted
    ) {
      previous.last = day;
    } else {
      bands.push({ kind, isPredicted, first: day, last: day });
    }
  }
  return bands;
}
