import { weakMapMemoize } from 'reselect';
import { listDateTicks } from '../../../core/charts/axes';
import { buildOverlayChart, listComparisonSpans } from '../../../core/charts/cycle-chart';
import { buildDateChart, listHalfYears } from '../../../core/charts/date-chart';
import type { CycleSpan } from '../../../core/cycles/cycle';
import { getCycleLength, isClosedCycle } from '../../../core/cycles/cycle-length';
import { listCycleSpans } from '../../../core/cycles/cycle-spans';
import type { FactTable } from '../../../core/facts/fact-table';
import { getSetting } from '../../../core/facts/settings';
import { formatDay, formatDayRange } from '../../../core/format/dates';
import type { Day, DayRange } from '../../../core/time/day';
import type { ParameterId } from '../../../core/units/parameters';
import type { ChartView, XAxis } from '../../ui/chart/chart-view';
import {
  buildCycleChartView,
  createCycleAxis,
  NIGHTLY_SERIES_LABELS,
  TREND_LABEL,
} from '../../ui/chart/cycle-chart-view';

export type ChartRange = 'cycle' | 'threeCycles' | 'sixMonths';

interface ChartQuery {
  facts: FactTable;
  parameter: ParameterId;
  today: Day;
}

interface ChartPage {
  title: string;
  subtitle: string;
  view: ChartView;
  /** Null for an x that is in the future or past the end of the cycle. */
  findDay: (x: number) => Day | null;
}

export interface ChartPages {
  pageCount: number;
  pageNoun: string;
  getPage: (pageIndex: number) => ChartPage;
}

/** A date needs more room than the number for which the axis counts its ticks. */
const DATE_TICK_WIDTH = 1.5;

const DATE_AXIS: XAxis = {
  title: '',
  formatTick: (day) => formatDay(day),
  describePoint: (day) => formatDay(day, 'weekday'),
  listTicks: (viewport, maxCount) =>
    listDateTicks(viewport, Math.floor(maxCount / DATE_TICK_WIDTH)),
};

function describeSpan(span: CycleSpan): Pick<ChartPage, 'title' | 'subtitle'> {
  if (!isClosedCycle(span)) {
    return {
      title: span.isPregnancy ? 'This pregnancy' : 'This cycle',
      subtitle: `Since ${formatDay(span.start, 'withYear')}`,
    };
  }
  return {
    title: span.isPregnancy ? 'Pregnancy' : `${getCycleLength(span)}-day cycle`,
    subtitle: formatDayRange({ first: span.start, last: span.end }, 'withYear'),
  };
}

function createSpanPage(span: CycleSpan, view: ChartView, today: Day): ChartPage {
  function findDay(cycleDay: number): Day | null {
    const day = span.start + cycleDay - 1;
    return day <= (span.end ?? today) ? day : null;
  }
  return { ...describeSpan(span), view, findDay };
}

function getCycleLabel({ start }: CycleSpan): string {
  return `${formatDay(start)} cycle`;
}

function buildOverlayView({ facts, parameter, today }: ChartQuery, span: CycleSpan): ChartView {
  const comparisonSpans = listComparisonSpans(facts, span);
  return {
    parameter,
    unit: getSetting(facts, 'temperatureUnit'),
    chart: buildOverlayChart(facts, span, comparisonSpans, parameter, today),
    xAxis: createCycleAxis(span),
    seriesLabels: [getCycleLabel(span), TREND_LABEL, ...comparisonSpans.map(getCycleLabel)],
  };
}

function buildHalfYearPage({ facts, parameter, today }: ChartQuery, range: DayRange): ChartPage {
  return {
    title: range.last === today ? 'Last 6 months' : 'Earlier 6 months',
    subtitle: formatDayRange(range, 'withYear'),
    view: {
      parameter,
      unit: getSetting(facts, 'temperatureUnit'),
      chart: buildDateChart(facts, range, parameter, today),
      xAxis: DATE_AXIS,
      seriesLabels: NIGHTLY_SERIES_LABELS,
    },
    findDay: (day) => day,
  };
}

/** Builds a page when it is first asked for, and only once. */
function createLazyPages<Item>(
  items: Item[],
  pageNoun: string,
  buildPage: (item: Item) => ChartPage,
): ChartPages {
  const getPage = weakMapMemoize((pageIndex: number) => {
    const item = items[pageIndex];
    if (!item)
      throw new RangeError(`pageIndex ${pageIndex} must be below pageCount ${items.length}`);
    return buildPage(item);
  });
  return { pageCount: items.length, pageNoun, getPage };
}

/** Returns the pages of `range`, oldest first. */
export function createChartPages(range: ChartRange, query: ChartQuery): ChartPages {
  const { facts, parameter, today } = query;
  if (range === 'sixMonths') {
    return createLazyPages(listHalfYears(facts, today), '6 months', (halfYear) =>
      buildHalfYearPage(query, halfYear),
    );
  }
  return createLazyPages(listCycleSpans(facts), 'cycle', (span) => {
    const view =
      range === 'cycle'
        ? buildCycleChartView(facts, span, parameter, today)
        : buildOverlayView(query, span);
    return createSpanPage(span, view, today);
  });
}
