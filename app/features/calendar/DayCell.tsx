import { StyleSheet } from 'react-native';
import type { CalendarDay } from '../../../core/calendar/calendar-days';
import type { Day } from '../../../core/time/day';
import { Row } from '../../ui/layout';
import { RADIUS, SPACE } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { useColors } from '../../ui/use-colors';
import { DAY_MARKS, DayMarkIcon, MARK_SIZE } from './day-marks';
import { DayBead, type BeadPhase } from './DayBead';
import { describeDay } from './describe-day';

const BEAD_SIZE = 34;
const MAX_MARK_COUNT = 3;

const SELECTED_PHASE: BeadPhase = { kind: 'period', isPredicted: false };

interface DayCellProps {
  calendarDay: CalendarDay;
  dayOfMonth: number;
  today: Day;
  /** Part of a period that is being entered. */
  isSelected: boolean;
  isFocusable: boolean;
  onPress: (day: Day) => void;
}

export function DayCell({
  calendarDay,
  dayOfMonth,
  today,
  isSelected,
  isFocusable,
  onPress,
}: DayCellProps) {
  const colors = useColors();
  const { day, phase } = calendarDay;
  const isToday = day === today;
  const marks = DAY_MARKS.filter((mark) => mark.appliesTo(calendarDay)).slice(0, MAX_MARK_COUNT);
  const description = describeDay(calendarDay, today);
  return (
    <Touchable
      aria-label={isSelected ? `${description}, Selected` : description}
      tabIndex={isFocusable ? 0 : -1}
      onPress={() => onPress(day)}
      style={[
        styles.cell,
        isToday && { backgroundColor: colors.surface, borderColor: colors.text },
        isSelected && { backgroundColor: colors.periodTint },
      ]}
    >
      <DayBead
        phase={isSelected ? SELECTED_PHASE : phase}
        size={BEAD_SIZE}
        label={dayOfMonth}
        isBold={isToday}
      />
      <Row aria-hidden gap="xxs" style={styles.marks}>
        {marks.map((mark) => (
          <DayMarkIcon key={mark.label} mark={mark} />
        ))}
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  cell: {
    alignItems: 'center',
    gap: SPACE.xxs,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.md,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  marks: { height: MARK_SIZE },
});
