import { useState } from 'react';
import type { XRange } from '../../../core/charts/chart-data';
import { getRangeLength } from '../../../core/time/day';

interface ChartState {
  viewport: XRange;
  selectedX: number | null;
  isPinching: boolean;
}

export interface ChartControls extends ChartState {
  isZoomed: boolean;
  updateState: (change: Partial<ChartState>) => void;
}

/** Holds the zoom and the selection, and resets them when `xRange` or `chartKey` changes. */
export function useChartControls(xRange: XRange, chartKey = ''): ChartControls {
  const key = `${chartKey}/${xRange.first}/${xRange.last}`;
  const initialState = { key, viewport: xRange, selectedX: null, isPinching: false };
  const [state, setState] = useState<ChartState & { key: string }>(initialState);
  if (state.key !== key) setState(initialState);

  return {
    ...state,
    isZoomed: getRangeLength(state.viewport) < getRangeLength(xRange),
    updateState: (change) => setState((previous) => ({ ...previous, ...change })),
  };
}
