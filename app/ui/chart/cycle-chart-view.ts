import { buildCycleChart } from '../../../core/charts/cycle-chart';
import type { CycleSpan } from '../../../core/cycles/cycle';
import type { FactTable } from '../../../core/facts/fact-table';
import { getSetting } from '../../../core/facts/settings';
import { formatDay } from '../../../core/format/dates';
import type { Day } from '../../../core/time/day';
import type { ParameterId } from '../../../core/units/parameters';
import type { ChartView, XAxis } from './chart-view';

export const TREND_LABEL = '7-night average';
export const NIGHTLY_SERIES_LABELS = ['Each night', TREND_LABEL];

export function createCycleAxis(span: CycleSpan): XAxis {
  return {
    title: 'Day',
    formatTick: String,
    describePoint(cycleDay) {
      const day = span.start + cycleDay - 1;
      const isAfterCycle = span.end !== null && day > span.end;
      return isAfterCycle ? `Day ${cycleDay}` : `Day ${cycleDay} · ${formatDay(day, 'weekday')}`;
    },
  };
}

export function buildCycleChartView(
  facts: FactTable,
  span: CycleSpan,
  parameter: ParameterId,
  today: Day,
): ChartView {
  return {
    parameter,
    unit: getSetting(facts, 'temperatureUnit'),
    chart: buildCycleChart(facts, span, parameter, today),
    xAxis: createCycleAxis(span),
    seriesLabels: NIGHTLY_SERIES_LABELS,
  };
}
