import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { listMonthDays } from '../../../core/calendar/calendar-days';
import { getMonthRange, listWeeks, type Month } from '../../../core/calendar/month';
import { isInRange, listDays, type Day, type DayRange } from '../../../core/time/day';
import { useFacts, useToday } from '../../state/hooks';
import { Row, Stack } from '../../ui/layout';
import { useColors } from '../../ui/use-colors';
import { DayCell } from './DayCell';

export const WEEK_HEIGHT = 62;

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
  const colors = useColors();
  const today = useToday();
  const calendarDays = listMonthDays(useFacts(), month, today);
  const { first } = getMonthRange(month);

  return listWeeks(month).map((week) => (
    <Row key={week.first} gap="none" style={[styles.week, { borderColor: colors.border }]}>
      {listDays(week).map((day) => {
        const calendarDay = calendarDays[day - first];
        return (
          <Stack key={day} fill>
            {calendarDay && (
              <DayCell
                calendarDay={calendarDay}
                dayOfMonth={day - first + 1}
                today={today}
                isSelected={selection !== undefined && isInRange(day, selection)}
                isFocusable={isVisible}
                onPress={onPressDay}
              />
            )}
          </Stack>
        );
      })}
    </Row>
  ));
});

const styles = StyleSheet.create({
  week: { height: WEEK_HEIGHT, borderTopWidth: StyleSheet.hairlineWidth },
});
