import { useNavigation } from '@react-navigation/native';
import Droplet from 'lucide-react-native/icons/droplet';
import { useCallback, useState } from 'react';
import { getLastCalendarMonth, listMonthDays } from '../../../core/calendar/calendar-days';
import { deriveTrackingState } from '../../../core/status/daily-status';
import type { Day } from '../../../core/time/day';
import { getMonth, type Month } from '../../../core/time/month';
import { useFacts, useToday } from '../../state/hooks';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Stack } from '../../ui/layout';
import { Screen } from '../../ui/Screen';
import { CalendarLegend } from './CalendarLegend';
import { MonthPager } from './MonthPager';
import { UpcomingEvents } from './UpcomingEvents';

export function CalendarScreen() {
  const navigation = useNavigation();
  const facts = useFacts();
  const today = useToday();
  // Relative to today, so that the calendar follows the date while the app stays open.
  const [monthOffset, setMonthOffset] = useState(0);

  const lastMonth = getLastCalendarMonth(facts, today);
  const month = Math.min(getMonth(today) + monthOffset, lastMonth);
  const showMonth = (nextMonth: Month) => setMonthOffset(nextMonth - getMonth(today));
  const openDay = useCallback(
    (day: Day) => navigation.navigate('DayDetail', { day }),
    [navigation],
  );

  return (
    <Screen
      title="Calendar"
      action={
        <Button
          variant="secondary"
          size="small"
          icon={Droplet}
          label="Log period"
          onPress={() => navigation.navigate('LogPeriod')}
        />
      }
    >
      <Stack>
        <MonthPager
          month={month}
          lastMonth={lastMonth}
          onMonthChange={showMonth}
          onPressDay={openDay}
        />
        <CalendarLegend calendarDays={listMonthDays(facts, month, today)} />
      </Stack>
      {deriveTrackingState(facts, today).mode === 'no_cycle' && (
        <Banner
          title="Predictions start with a period"
          body="Once you log one, your next three cycles appear here."
        />
      )}
      <UpcomingEvents onShowMonth={showMonth} />
    </Screen>
  );
}
