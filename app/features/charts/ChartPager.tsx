import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { findLatestX } from '../../../core/charts/chart-data';
import { ChartCard } from '../../ui/chart/ChartCard';
import { CHART_PLOT_HEIGHT, ChartPlot } from '../../ui/chart/ChartPlot';
import { useChartControls } from '../../ui/chart/use-chart-controls';
import { Stack } from '../../ui/layout';
import { PagerHeader } from '../../ui/PagerHeader';
import { WindowedPager } from '../../ui/WindowedPager';
import type { ChartPages } from './chart-pages';

// Memoized so that a pinch or a tap does not draw the neighbouring pages again.
const MemoizedChartPlot = memo(ChartPlot);

interface ChartPagerProps {
  pages: ChartPages;
  pageIndex: number;
  onPageChange: (pageIndex: number) => void;
}

export function ChartPager({
  pages: { pageCount, pageNoun, getPage },
  pageIndex,
  onPageChange,
}: ChartPagerProps) {
  const navigation = useNavigation();
  const { title, subtitle, view, findDay } = getPage(pageIndex);
  const controls = useChartControls(view.chart.xRange, String(pageIndex));
  const day = findDay(controls.selectedX ?? findLatestX(view.chart));
  const position = { pageCount, pageIndex, onPageChange };

  return (
    <Stack>
      <PagerHeader {...position} title={title} subtitle={subtitle} pageNoun={pageNoun} />
      <ChartCard
        view={view}
        controls={controls}
        onOpenPoint={day === null ? undefined : () => navigation.navigate('DayDetail', { day })}
      >
        <WindowedPager
          {...position}
          height={CHART_PLOT_HEIGHT}
          isScrollEnabled={!controls.isZoomed && !controls.isPinching}
          renderPage={(index) => (
            <MemoizedChartPlot
              view={getPage(index).view}
              controls={index === pageIndex ? controls : undefined}
            />
          )}
        />
      </ChartCard>
    </Stack>
  );
}
