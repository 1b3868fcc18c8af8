import { clampValue } from '../math/clamp';
import { getRangeLength } from '../time/day';
import type { XRange } from './chart-data';

export const MIN_VISIBLE_POINTS = 7;

function clampViewport(first: number, pointCount: number, bounds: XRange): XRange {
  const clampedFirst = clampValue(Math.round(first), bounds.first, bounds.last - pointCount + 1);
  return { first: clampedFirst, last: clampedFirst + pointCount - 1 };
}

/** A `factor` above 1 zooms in. The result is centered on `center` as far as `bounds` allow. */
export function zoomViewport(
  viewport: XRange,
  bounds: XRange,
  factor: number,
  center = (viewport.first + viewport.last) / 2,
): XRange {
  const scaledCount = Math.max(MIN_VISIBLE_POINTS, Math.ceil(getRangeLength(viewport) / factor));
  const pointCount = Math.min(scaledCount, getRangeLength(bounds));
  return clampViewport(center - (pointCount - 1) / 2, pointCount, bounds);
}

export function panViewport(viewport: XRange, bounds: XRange, offset: number): XRange {
  return clampViewport(viewport.first + offset, getRangeLength(viewport), bounds);
}
