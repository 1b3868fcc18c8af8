import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import ChartSpline from 'lucide-react-native/icons/chart-spline';
import { useDeferredValue, useMemo, useState } from 'react';
import { hasEnoughNights } from '../../../core/charts/date-chart';
import { listCycleSpans } from '../../../core/cycles/cycle-spans';
import { deriveTrackingState } from '../../../core/status/daily-status';
import type { ParameterId } from '../../../core/units/parameters';
import type { TabRoutes } from '../../navigation/routes';
import { useFacts, useToday } from '../../state/hooks';
import { ParameterPicker } from '../../ui/chart/ParameterPicker';
import { EmptyState } from '../../ui/EmptyState';
import { Stack } from '../../ui/layout';
import type { Option } from '../../ui/option';
import { Screen } from '../../ui/Screen';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { createChartPages, type ChartRange } from './chart-pages';
import { ChartPager } from './ChartPager';
import { Insights } from './Insights';

const RANGE_OPTIONS: Option<ChartRange>[] = [
  { value: 'cycle', label: 'Cycle' },
  { value: 'threeCycles', label: '3 cycles' },
  { value: 'sixMonths', label: '6 months' },
];

export function ChartsScreen({ route, navigation }: BottomTabScreenProps<TabRoutes, 'Charts'>) {
  const facts = useFacts();
  const today = useToday();
  const parameter = route.params?.parameter ?? 'temperature';
  // Insights derive six cycles, so they render after the chart is on screen.
  const insightParameter = useDeferredValue<ParameterId | null>(parameter, null);
  const [chosenRange, setChosenRange] = useState<ChartRange | null>(null);
  // Counted from the latest page, so that she stays on it when a new cycle begins.
  const [pageOffset, setPageOffset] = useState(0);

  const hasCycles = listCycleSpans(facts).length > 0;
  const defaultRange = deriveTrackingState(facts, today).mode === 'cycle' ? 'cycle' : 'sixMonths';
  const range = hasCycles && chosenRange ? chosenRange : defaultRange;
  const pages = useMemo(
    () => createChartPages(range, { facts, parameter, today }),
    [range, facts, parameter, today],
  );
  const lastPageIndex = pages.pageCount - 1;

  function chooseRange(nextRange: ChartRange) {
    if (nextRange === 'sixMonths' || range === 'sixMonths') setPageOffset(0);
    setChosenRange(nextRange);
  }

  if (!hasEnoughNights(facts, today)) {
    return (
      <Screen title="Charts">
        <EmptyState
          icon={ChartSpline}
          title="Charts need two nights"
          body="Wear your bracelet while you sleep and sync each morning. Your first line appears after two full nights."
        />
      </Screen>
    );
  }

  return (
    <Screen title="Charts">
      <Stack>
        <ParameterPicker
          value={parameter}
          onChange={(value) => navigation.setParams({ parameter: value })}
        />
        {hasCycles && (
          <SegmentedControl
            label="Range"
            options={RANGE_OPTIONS}
            value={range}
            onChange={chooseRange}
          />
        )}
      </Stack>
      <ChartPager
        pages={pages}
        pageIndex={Math.max(0, lastPageIndex - pageOffset)}
        onPageChange={(pageIndex) => setPageOffset(lastPageIndex - pageIndex)}
      />
      {insightParameter && <Insights parameter={insightParameter} />}
    </Screen>
  );
}
