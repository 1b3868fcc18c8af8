import Undo2 from 'lucide-react-native/icons/undo-2';
import { StyleSheet } from 'react-native';
import { formatDay } from '../../../core/format/dates';
import type { Day, DayRange } from '../../../core/time/day';
import { getMonth, getMonthRange, listWeeks, type Month } from '../../../core/time/month';
import { useToday } from '../../state/hooks';
import { IconButton } from '../../ui/IconButton';
import { Row, Stack } from '../../ui/layout';
import { PagerHeader } from '../../ui/PagerHeader';
import { Text } from '../../ui/Text';
import { MIN_TOUCH_SIZE } from '../../ui/theme';
import { useIsLargeText } from '../../ui/use-is-large-text';
import { WindowedPager } from '../../ui/WindowedPager';
import { MAX_GRID_FONT_SCALE } from './DayCell';
import { MonthGrid } from './MonthGrid';
import { WEEK_HEIGHT } from './WeekRow';

const WEEKDAY_NAMES = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'];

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
  const isLargeText = useIsLargeText();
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
              {isLargeText ? name[0] : name}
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
  // On a narrow screen the grid extends into the margins, so that each day stays easy to tap.
  grid: { alignSelf: 'center', width: '100%', minWidth: WEEKDAY_NAMES.length * MIN_TOUCH_SIZE },
  weekday: { flex: 1 },
});
