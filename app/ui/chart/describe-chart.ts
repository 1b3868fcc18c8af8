import {
  findLatestX,
  getPrimaryValue,
  listDefinedValues,
  type ChartBand,
} from '../../../core/charts/chart-data';
import { getOvulationLabel } from '../../../core/format/labels';
import { formatParameterValue } from '../../../core/format/parameters';
import { PARAMETERS } from '../../../core/units/parameters';
import type { ChartView } from './chart-view';

export function getBandLabel({ kind, isPredicted }: ChartBand): string {
  if (kind === 'period') return isPredicted ? 'Predicted period' : 'Period';
  return isPredicted ? 'Predicted window' : 'Fertile window';
}

/** The summary that a screen reader speaks in place of the picture. */
export function describeChart({ parameter, unit, chart, xAxis, seriesLabels }: ChartView): string {
  const formatValue = (value: number) => formatParameterValue(parameter, value, unit);
  const sentences = [`${PARAMETERS[parameter].label} chart`];

  chart.series.forEach((series, index) => {
    const values = listDefinedValues([series]);
    if (values.length === 0) return;
    sentences.push(
      `${seriesLabels[index]}: ${formatValue(Math.min(...values))} to ${formatValue(Math.max(...values))}`,
    );
  });

  const latestX = findLatestX(chart);
  const latestValue = getPrimaryValue(chart, latestX);
  if (latestValue !== null)
    sentences.push(`Latest: ${formatValue(latestValue)}, ${xAxis.describePoint(latestX)}`);
  if (chart.baseline !== null) sentences.push(`Baseline: ${formatValue(chart.baseline)}`);

  const formatX = (x: number) => `${xAxis.title.toLowerCase()} ${xAxis.formatTick(x)}`.trimStart();
  for (const band of chart.bands) {
    sentences.push(`${getBandLabel(band)}: ${formatX(band.first)} to ${formatX(band.last)}`);
  }
  for (const marker of chart.ovulations)
    sentences.push(`${getOvulationLabel(marker)}: ${formatX(marker.x)}`);
  return `${sentences.join('. ')}.`;
}
