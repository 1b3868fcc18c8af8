import { memo } from 'react';
import { listMonthDays } from '../../../core/calendar/calendar-days';
import type { Day, DayRange } from '../../../core/time/day';
import { listWeeks, type Month } from '../../../core/time/month';
import { useFacts, useToday } from '../../state/hooks';
import { WeekRow } from './WeekRow';

interface MonthGridProps {
  month: Month;
  selection?: DayRange;
  /** False for the months on either side of the one in view. */
  isVisible: boolean;
  onPressDay: (day: Day) => void;
}

export const MonthGrid = memo(function MonthGrid({
  month,
  selection,
  isVisible,
  onPressDay,
}: MonthGridProps) {
  const monthDays = listMonthDays(useFacts(), month, useToday());
  return listWeeks(month).map((week) => (
    <WeekRow
      key={week.first}
      week={week}
      monthDays={monthDays}
      selection={selection}
      isFocusable={isVisible}
      onPressDay={onPressDay}
    />
  ));
});
