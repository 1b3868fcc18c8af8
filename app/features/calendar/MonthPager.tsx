import Undo2 from 'lucide-react-native/icons/undo-2';
import { StyleSheet } from 'react-native';
import { getMonth, getMonthRange, listWeeks, type Month } from '../../../core/calendar/month';
import { formatDay } from '../../../core/format/dates';
import type { Day, DayRange } from '../../../core/time/day';
import { useToday } from '../../state/hooks';
import { IconButton } from '../../ui/IconButton';
import { Row, Stack } from '../../ui/layout';
import { PagerHeader } from '../../ui/PagerHeader';
import { Text } from '../../ui/Text';
import { WindowedPager } from '../../ui/WindowedPager';
import { MAX_GRID_FONT_SCALE } from './DayCell';
import { MonthGrid } from './MonthGrid';
import { WEEK_HEIGHT } from './WeekRow';

const WEEKDAY_NAMES = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'];

/** Extending this far into the screen's margin keeps a cell 44 pt wide on a 320 pt screen. */
const GRID_OUTSET = 14;

interface MonthPagerProps {
  month: Month;
  lastMonth: Month;
  selection?: DayRange;
  onMonthChange: (month: Month) => void;
  onPressDay: (day: Day) => void;
}

export function MonthPager({
  month,
  lastMonth,
  selection,
  onMonthChange,
  onPressDay,
}: MonthPagerProps) {
  const currentMonth = getMonth(useToday());
  // A Month counts from 1970, so it serves as its own page index.
  const position = { pageCount: lastMonth + 1, pageIndex: month, onPageChange: onMonthChange };
  return (
    <Stack gap="sm">
      <PagerHeader
        {...position}
        title={formatDay(getMonthRange(month).first, 'month')}
        pageNoun="month"
        action={
          month !== currentMonth && (
            <IconButton
              icon={Undo2}
              label="Show this month"
              onPress={() => onMonthChange(currentMonth)}
            />
          )
        }
      />
      <Stack gap="sm" style={styles.grid}>
        <Row aria-hidden gap="none">
          {WEEKDAY_NAMES.map((name) => (
            <Text
              key={name}
              variant="caption"
              color="textMuted"
              align="center"
              maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}
              style={styles.weekday}
            >
              {name}
            </Text>
          ))}
        </Row>
        <WindowedPager
          {...position}
          height={listWeeks(month).length * WEEK_HEIGHT}
          renderPage={(page) => (
            <MonthGrid
              month={page}
              selection={selection}
              isVisible={page === month}
              onPressDay={onPressDay}
            />
          )}
        />
      </Stack>
    </Stack>
  );
}

const styles = StyleSheet.create({
  grid: { marginHorizontal: -GRID_OUTSET },
  weekday: { flex: 1 },
});
