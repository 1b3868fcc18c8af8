import { Line } from 'react-native-svg';
import { getSeriesValue } from '../../../core/charts/chart-data';
import { getOvulationLabel } from '../../../core/format/labels';
import { formatParameterNumber } from '../../../core/format/parameters';
import { Legend, Swatch, SWATCH_SIZE, type LegendEntry } from '../Legend';
import { useColors } from '../use-colors';
import { BASELINE_STYLE, getSeriesStyle, type LineStyle } from './chart-styles';
import type { ChartView } from './chart-view';
import { getBandLabel } from './describe-chart';
import { BandRect, DropMark, OvulationMark } from './marks';
const CENTER = SWATCH_SIZE / 2;

function LineSwatch({ color, width, dash }: LineStyle) {
  const colors = useColors();
  return (
    <Swatch>
      <Line
        x1={width / 2}
        x2={SWATCH_SIZE - width / 2}
        y1={CENTER}
        y2={CENTER}
        stroke={colors[color]}
        strokeWidth={width}
        strokeDasharray={dash}
        strokeLinecap="round"
      />
    </Swatch>
  );
}

/** Also reads out the value that each secondary line has at `x`. */
export function ChartLegend({
  view: { chart, parameter, seriesLabels },
  x,
}: {
  view: ChartView;
  x: number;
}) {
  const formatValue = (value: number | null) =>
    value === null ? undefined : formatParameterNumber(parameter, value);

  const lines: LegendEntry[] = chart.series.map((series, index) => ({
    label: seriesLabels[index] ?? '',
    swatch: <LineSwatch {...getSeriesStyle(chart, series)} />,
    value: series.role === 'primary' ? undefined : formatValue(getSeriesValue(chart, series, x)),
  }));
  if (chart.baseline !== null) {
    lines.push({
      label: 'Baseline',
      swatch: <LineSwatch {...BASELINE_STYLE} />,
      value: formatValue(chart.baseline),
    });
  }
  const bands = chart.bands.map((band) => ({
    label: getBandLabel(band),
    swatch: (
      <Swatch>
        <BandRect band={band} x={1} y={1} width={SWATCH_SIZE - 2} height={SWATCH_SIZE - 2} />
        {band.kind === 'period' && <DropMark x={CENTER} y={CENTER} />}
      </Swatch>
    ),
  }));
  const ovulations = chart.ovulations.map((marker) => ({
    label: getOvulationLabel(marker),
    swatch: (
      <Swatch>
        <OvulationMark x={CENTER} y={CENTER} isConfirmed={marker.isConfirmed} />
      </Swatch>
    ),
  }));

  const entriesByLabel = new Map(
    [...lines, ...bands, ...ovulations].map((entry) => [entry.label, entry]),
  );
  return <Legend entries={[...entriesByLabel.values()]} />;
}
