import type { XRange } from './chart-data';

export const MIN_VISIBLE_POINTS = 7;

export function countPoints({ first, last }: XRange): number {
  return last - first + 1;
}

function placeViewport(first: number, pointCount: number, bounds: XRange): XRange {
  const maxFirst = bounds.last - pointCount + 1;
  const clampedFirst = Math.max(bounds.first, Math.min(Math.round(first), maxFirst));
  return { first: clampedFirst, last: clampedFirst + pointCount - 1 };
}

/** A `factor` above 1 zooms in. The result is centered on `center` as far as `bounds` allow. */
export function zoomViewport(
  viewport: XRange,
  bounds: XRange,
  factor: number,
  center = (viewport.first + viewport.last) / 2,
): XRange {
  const scaledCount = Math.max(MIN_VISIBLE_POINTS, Math.ceil(countPoints(viewport) / factor));
  const pointCount = Math.min(scaledCount, countPoints(bounds));
  return placeViewport(center - (pointCount - 1) / 2, pointCount, bounds);
}

export function panViewport(viewport: XRange, bounds: XRange, offset: number): XRange {
  return placeViewport(viewport.first + offset, countPoints(viewport), bounds);
}
