import { StyleSheet, View } from 'react-native';
import type { CalendarDay } from '../../../core/calendar/calendar-days';
import type { Day } from '../../../core/time/day';
import { describeDay } from '../../content/day-text';
import { useToday } from '../../state/hooks';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { RADIUS, SPACE } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { useColors } from '../../ui/use-colors';
import { DAY_MARKS, DayMarkIcon, MARK_SIZE } from './day-marks';
import { getPhasePaint, PhaseShape, type PhaseType } from './PhaseShape';

export const BAND_HEIGHT = 38;
export const BAND_TOP = SPACE.xs;

/** Two digits at this scale fill today's circle. Day Detail has the same facts at any text size. */
export const MAX_GRID_FONT_SCALE = 1.3;

const MAX_MARK_COUNT = 3;

interface DayCellProps {
  calendarDay: CalendarDay;
  dayOfMonth: number;
  /** The phase to paint, which for a selected day is not yet `calendarDay.phase`. */
  phase: PhaseType | null;
  isSelected: boolean;
  isFocusable: boolean;
  onPress: (day: Day) => void;
}

export function DayCell({
  calendarDay,
  dayOfMonth,
  phase,
  isSelected,
  isFocusable,
  onPress,
}: DayCellProps) {
  const colors = useColors();
  const today = useToday();
  const isToday = calendarDay.day === today;
  const textColor = phase ? getPhasePaint(phase).text : 'text';
  const marks = DAY_MARKS.filter((mark) => mark.appliesTo(calendarDay)).slice(0, MAX_MARK_COUNT);
  const description = describeDay(calendarDay, today);
  return (
    <Touchable
      aria-label={isSelected ? `${description}, Selected` : description}
      tabIndex={isFocusable ? 0 : -1}
      onPress={() => onPress(calendarDay.day)}
      style={styles.cell}
    >
      <View style={styles.number}>
        {phase?.kind === 'peak' && <PhaseShape phase={phase} style={StyleSheet.absoluteFill} />}
        {isToday && <View style={[styles.todayCircle, { backgroundColor: colors.text }]} />}
        <Text
          variant={isToday ? 'bodyStrong' : 'body'}
          color={isToday ? 'background' : textColor}
          maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}
        >
          {dayOfMonth}
        </Text>
      </View>
      <Row aria-hidden gap="xxs" style={styles.marks}>
        {marks.map((mark) => (
          <DayMarkIcon key={mark.label} mark={mark} />
        ))}
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  cell: { alignItems: 'center', gap: 3, paddingVertical: BAND_TOP },
  number: {
    width: BAND_HEIGHT,
    height: BAND_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
  },
  todayCircle: { position: 'absolute', width: 30, height: 30, borderRadius: RADIUS.pill },
  marks: { height: MARK_SIZE },
});
