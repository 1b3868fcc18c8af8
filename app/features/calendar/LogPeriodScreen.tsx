import { useState } from 'react';
import { isPeriodFlow, type Flow } from '../../../core/cycles/flow';
import { FLOWS } from '../../../core/facts/fact-kinds';
import { previewEdits } from '../../../core/facts/fact-table';
import { getSetting } from '../../../core/facts/settings';
import { formatDayRange } from '../../../core/format/dates';
import { FLOW_LABELS } from '../../../core/format/labels';
import { isPeriodDay } from '../../../core/periods/flow-role';
import { createPeriodRangeEdits } from '../../../core/periods/period-edits';
import { getRangeLength, type Day, type DayRange } from '../../../core/time/day';
import { getMonth } from '../../../core/time/month';
import type { MainScreenProps } from '../../navigation/routes';
import { useFacts, useSaveEdits, useToday } from '../../state/hooks';
import { Button } from '../../ui/Button';
import { DetailScreen } from '../../ui/DetailScreen';
import { Stack } from '../../ui/layout';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { Stepper } from '../../ui/Stepper';
import { Text } from '../../ui/Text';
import { MonthPager } from './MonthPager';

const MAX_PERIOD_LENGTH = 21;

const FLOW_OPTIONS = FLOWS.filter(isPeriodFlow).map((value) => ({
  value,
  label: FLOW_LABELS[value],
}));

export function LogPeriodScreen({ route, navigation }: MainScreenProps<'LogPeriod'>) {
  const facts = useFacts();
  const today = useToday();
  const saveEdits = useSaveEdits();
  const [firstDay, setFirstDay] = useState<Day | null>(route.params?.day ?? null);
  const [month, setMonth] = useState(getMonth(Math.min(firstDay ?? today, today)));
  const [length, setLength] = useState(getSetting(facts, 'cycleSettings').typicalPeriodLength);
  const [flow, setFlow] = useState<Flow>('medium');

  const isInFuture = firstDay !== null && firstDay > today;
  const period =
    firstDay === null || isInFuture
      ? undefined
      : { first: firstDay, last: Math.min(firstDay + length - 1, today) };

  function savePeriod(range: DayRange) {
    const edits = createPeriodRangeEdits(facts, range, flow);
    if (!saveEdits(edits)) return;
    // Day Detail says why a bleed started no cycle, and lets her overrule that.
    if (isPeriodDay(previewEdits(facts, edits), range.first)) navigation.goBack();
    else navigation.replace('DayDetail', { day: range.first });
  }

  return (
    <DetailScreen
      title="Log a period"
      subtitle="Tap the day it started."
      footer={
        <>
          {isInFuture && (
            <Text role="alert" color="danger" align="center">
              That day hasn’t come yet. Choose today or an earlier day.
            </Text>
          )}
          <Button
            label={period ? `Save ${formatDayRange(period)}` : 'Choose the first day'}
            isDisabled={!period}
            onPress={() => period && savePeriod(period)}
          />
        </>
      }
    >
      <MonthPager
        month={month}
        lastMonth={getMonth(today)}
        selection={period}
        onMonthChange={setMonth}
        onPressDay={setFirstDay}
      />
      {period && (
        <Stack>
          <Stepper
            label={period.last === today ? 'Length so far' : 'Length'}
            unit="day"
            value={getRangeLength(period)}
            min={1}
            max={Math.min(MAX_PERIOD_LENGTH, today - period.first + 1)}
            onChange={setLength}
          />
          <SegmentedControl label="Flow" options={FLOW_OPTIONS} value={flow} onChange={setFlow} />
        </Stack>
      )}
    </DetailScreen>
  );
}
