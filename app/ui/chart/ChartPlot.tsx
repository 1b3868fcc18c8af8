import { useMemo, useState } from 'react';
import { StyleSheet, useWindowDimensions, View, type LayoutRectangle } from 'react-native';
import { LineChart, type LayoutDebugModel } from 'react-native-chart-kit/v2';
import { shallowEqual } from 'react-redux';
import { findLatestX, hasEnoughValues } from '../../../core/charts/chart-data';
import { MIN_VISIBLE_POINTS } from '../../../core/charts/viewport';
import { Stack } from '../layout';
import { SecondaryText, Text } from '../Text';
import { SPACE, TYPE } from '../theme';
import { useColors } from '../use-colors';
import { useLayoutWidth } from '../use-layout-width';
import { buildChartKitProps } from './chart-kit-props';
import type { ChartView } from './chart-view';
import { ChartBackdrop } from './ChartBackdrop';
import { describeChart } from './describe-chart';
import type { ChartControls } from './use-chart-controls';
import { usePanHandlers } from './use-pan-handlers';

export const CHART_PLOT_HEIGHT = 244;

/** Added to chart-kit's own bottom padding to hold the x ticks. */
const X_AXIS_HEIGHT = 18;
const MAX_AXIS_FONT_SCALE = 1.4;

interface ChartPlotProps {
  view: ChartView;
  /** Without controls the plot is a static picture. */
  controls?: ChartControls;
}

export function ChartPlot({ view, controls }: ChartPlotProps) {
  const colors = useColors();
  const { fontScale } = useWindowDimensions();
  const { width, layoutProps } = useLayoutWidth();
  const [plot, setPlot] = useState<LayoutRectangle>();

  const { xRange } = view.chart;
  const viewport = controls?.viewport ?? xRange;
  const selectedX = controls?.selectedX ?? null;
  const fontSize = TYPE.caption.fontSize * Math.min(fontScale, MAX_AXIS_FONT_SCALE);
  const chartKitProps = useMemo(
    () => ({
      ...buildChartKitProps(view, colors, fontSize),
      accessibilityLabel: describeChart(view),
    }),
    [view, colors, fontSize],
  );
  const panHandlers = usePanHandlers(controls, xRange, plot?.width ?? width);

  if (!hasEnoughValues(view.chart)) {
    return (
      <Stack gap="xs" justify="center" style={[styles.container, styles.empty]}>
        <Text variant="heading" align="center">
          Not enough nights here
        </Text>
        <SecondaryText align="center">
          A line needs two or more readings. Wear your bracelet at night and sync in the morning.
        </SecondaryText>
      </Stack>
    );
  }

  // onLayoutDebug is the only prop through which chart-kit reports its plot area.
  function updatePlot({ rects }: LayoutDebugModel) {
    const nextPlot = rects.find(({ kind }) => kind === 'plot');
    if (!shallowEqual(plot, nextPlot)) setPlot(nextPlot);
  }

  return (
    <View {...panHandlers} {...layoutProps} style={styles.container}>
      {plot && (
        <ChartBackdrop
          view={view}
          viewport={viewport}
          selectedX={selectedX}
          plot={plot}
          fontSize={fontSize}
        />
      )}
      {width > 0 && (
        <LineChart
          {...chartKitProps}
          width={width}
          height={CHART_PLOT_HEIGHT - X_AXIS_HEIGHT}
          onLayoutDebug={updatePlot}
          selectedIndex={(selectedX ?? findLatestX(view.chart)) - xRange.first}
          interaction={{
            mode: 'tap',
            deselectOnOutsidePress: false,
            onSelect: ({ index }) => controls?.updateState({ selectedX: xRange.first + index }),
          }}
          viewport={{
            startIndex: viewport.first - xRange.first,
            endIndex: viewport.last - xRange.first + 1,
          }}
          onViewportChange={({ startIndex, endIndex }) =>
            controls?.updateState({
              viewport: { first: xRange.first + startIndex, last: xRange.first + endIndex - 1 },
            })
          }
          viewportInteraction={{
            pan: false,
            pinchZoom: true,
            minVisiblePoints: MIN_VISIBLE_POINTS,
            onGestureStart: () => controls?.updateState({ isPinching: true, selectedX: null }),
            onGestureEnd: () => controls?.updateState({ isPinching: false }),
          }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { height: CHART_PLOT_HEIGHT },
  empty: { paddingHorizontal: SPACE.xxl },
});
