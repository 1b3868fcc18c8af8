import { StyleSheet } from 'react-native';
import type { CalendarDay } from '../../../core/calendar/calendar-days';
import { isInRange, listDays, type Day, type DayRange } from '../../../core/time/day';
import { Row, Stack } from '../../ui/layout';
import { BAND_HEIGHT, BAND_TOP, DayCell } from './DayCell';
import { PhaseShape } from './PhaseShape';
import { listBands } from './week-bands';

export const WEEK_HEIGHT = 60;

interface WeekRowProps {
  week: DayRange;
  /** Every day of the month. Days of `week` outside it stay blank. */
  monthDays: CalendarDay[];
  /** A period that is being entered. */
  selection?: DayRange;
  isFocusable: boolean;
  onPressDay: (day: Day) => void;
}

function toWeekPercent(dayCount: number) {
  return `${(100 * dayCount) / 7}%` as const;
}

export function WeekRow({ week, monthDays, selection, isFocusable, onPressDay }: WeekRowProps) {
  const selectedPeriod = selection && { ...selection, kind: 'period' as const, isPredicted: false };
  const cells = listDays(week).map((day) => {
    const index = monthDays.findIndex((calendarDay) => calendarDay.day === day);
    const calendarDay = monthDays[index];
    const isSelected = selectedPeriod !== undefined && index >= 0 && isInRange(day, selectedPeriod);
    const phase = isSelected ? selectedPeriod : (calendarDay?.phase ?? null);
    return { day, calendarDay, dayOfMonth: index + 1, isSelected, phase };
  });

  return (
    <Row gap="none" align="flex-start" style={styles.week}>
      {listBands(cells).map((band) => (
        <PhaseShape
          key={band.first}
          phase={band}
          style={[
            styles.band,
            {
              left: toWeekPercent(band.first - week.first),
              right: toWeekPercent(week.last - band.last),
            },
          ]}
        />
      ))}
      {cells.map(({ day, calendarDay, ...cell }) => (
        <Stack key={day} fill>
          {calendarDay && (
            <DayCell
              {...cell}
              calendarDay={calendarDay}
              isFocusable={isFocusable}
              onPress={onPressDay}
            />
          )}
        </Stack>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  week: { height: WEEK_HEIGHT },
  band: { position: 'absolute', top: BAND_TOP, height: BAND_HEIGHT, marginHorizontal: 3 },
});
