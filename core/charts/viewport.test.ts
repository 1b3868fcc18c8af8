import { getRangeLength } from '../time/day';
import { MIN_VISIBLE_POINTS, panViewport, zoomViewport } from './viewport';

const BOUNDS = { first: 1, last: 28 };

test('zooming in keeps the center', () => {
  expect(zoomViewport(BOUNDS, BOUNDS, 2)).toEqual({ first: 8, last: 21 });
});

test('zooming in on a point near the end stays inside the bounds', () => {
  expect(zoomViewport(BOUNDS, BOUNDS, 2, 27)).toEqual({ first: 15, last: 28 });
});

test('zooming in stops at the minimum', () => {
  expect(getRangeLength(zoomViewport(BOUNDS, BOUNDS, 100))).toBe(MIN_VISIBLE_POINTS);
});

test('zooming out stops at the bounds', () => {
  expect(zoomViewport({ first: 3, last: 22 }, BOUNDS, 0.5)).toEqual(BOUNDS);
});

test('panning stops at the bounds and keeps its size', () => {
  expect(panViewport({ first: 8, last: 14 }, BOUNDS, -20)).toEqual({ first: 1, last: 7 });
});
