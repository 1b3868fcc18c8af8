import type { ChartView } from './chart-view';
import { ChartCard } from './ChartCard';
import { ChartPlot } from './ChartPlot';
import { useChartControls } from './use-chart-controls';

/** One chart in its own card, with a read-out, zoom, a legend and a spoken summary. */
export function ParameterChart({ view }: { view: ChartView }) {
  const controls = useChartControls(view.chart.xRange);
  return (
    <ChartCard view={view} controls={controls}>
      <ChartPlot view={view} controls={controls} />
    </ChartCard>
  );
}
