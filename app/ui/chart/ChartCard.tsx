import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { findLatestX, hasEnoughValues } from '../../../core/charts/chart-data';
import { MIN_VISIBLE_POINTS, zoomViewport } from '../../../core/charts/viewport';
import { getRangeLength, isInRange } from '../../../core/time/day';
import { Card } from '../Card';
import { IconButton } from '../IconButton';
import { Row } from '../layout';
import { SPACE } from '../theme';
import type { ChartView } from './chart-view';
import { ChartLegend } from './ChartLegend';
import { ChartReadout } from './ChartReadout';
import type { ChartControls } from './use-chart-controls';

const ZOOM_STEP = 2;

interface ChartCardProps {
  view: ChartView;
  controls: ChartControls;
  /** Makes the read-out a button. */
  onOpenPoint?: () => void;
  /** The plot, or a pager of plots. */
  children: ReactNode;
}

/** Surrounds a plot with its read-out, zoom buttons and legend. */
export function ChartCard({ view, controls, onOpenPoint, children }: ChartCardProps) {
  const { chart } = view;
  const { viewport } = controls;
  const isPlotted = hasEnoughValues(chart);
  const x = controls.selectedX ?? findLatestX(chart);

  function zoomChart(factor: number) {
    const center = isInRange(x, viewport) ? x : undefined;
    controls.updateState({ viewport: zoomViewport(viewport, chart.xRange, factor, center) });
  }

  return (
    <Card style={styles.card}>
      {isPlotted && (
        <Row align="flex-start" wrap>
          <ChartReadout view={view} x={x} onPress={onOpenPoint} />
          <IconButton
            icon={ZoomOut}
            label="Zoom out"
            isRepeatable
            isFilled
            isDisabled={!controls.isZoomed}
            onPress={() => zoomChart(1 / ZOOM_STEP)}
          />
          <IconButton
            icon={ZoomIn}
            label="Zoom in"
            isRepeatable
            isFilled
            isDisabled={getRangeLength(viewport) <= MIN_VISIBLE_POINTS}
            onPress={() => zoomChart(ZOOM_STEP)}
          />
        </Row>
      )}
      <View style={styles.plot}>{children}</View>
      {isPlotted && <ChartLegend view={view} x={x} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.sm },
  plot: { marginHorizontal: -SPACE.lg },
});
