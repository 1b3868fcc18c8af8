import { useRef } from 'react';
import type { GestureResponderHandlers } from 'react-native';
import type { XRange } from '../../../core/charts/chart-data';
import { panViewport } from '../../../core/charts/viewport';
import { getRangeLength } from '../../../core/time/day';
import type { ChartControls } from './use-chart-controls';

const MIN_DRAG_DISTANCE = 8;

/** Drags a zoomed chart sideways. chart-kit's own pan is unused because it disables tap selection. */
export function usePanHandlers(
  controls: ChartControls | undefined,
  xRange: XRange,
  plotWidth: number,
): GestureResponderHandlers {
  const start = useRef({ pageX: 0, viewport: xRange });
  if (!controls?.isZoomed) return {};

  return {
    onStartShouldSetResponderCapture: ({ nativeEvent }) => {
      start.current = { pageX: nativeEvent.pageX, viewport: controls.viewport };
      return false;
    },
    onMoveShouldSetResponderCapture: ({ nativeEvent }) =>
      nativeEvent.touches.length === 1 &&
      Math.abs(nativeEvent.pageX - start.current.pageX) > MIN_DRAG_DISTANCE,
    // Returning true stops Android's ScrollView from taking over a drag that drifts vertically.
    onResponderGrant: () => true,
    onResponderMove: ({ nativeEvent }) => {
      const { pageX, viewport } = start.current;
      const offset = ((pageX - nativeEvent.pageX) / plotWidth) * getRangeLength(viewport);
      const nextViewport = panViewport(viewport, xRange, offset);
      if (nextViewport.first !== controls.viewport.first)
        controls.updateState({ viewport: nextViewport });
    },
  };
}
