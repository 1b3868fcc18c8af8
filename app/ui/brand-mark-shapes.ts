// A sunrise inside a bracelet of one bead a day, 100 units wide and centred on the origin.
import { getRingPoint, type Point } from './ring-geometry';
import type { ColorName } from './theme';

export interface Shape {
  path: string;
  color: ColorName;
  /** A shape without it is filled. */
  strokeWidth?: number;
}

const BEAD_COUNT = 28;
const RING_RADIUS = 45;

function createCirclePath({ x, y }: Point, radius: number): string {
  const arc = `a ${radius} ${radius} 0 0 1`;
  return `M ${(x - radius).toFixed(2)} ${y.toFixed(2)} ${arc} ${2 * radius} 0 ${arc} ${-2 * radius} 0 Z`;
}

/** The radius increases towards the top of the ring. */
function createBeadPath(index: number): string {
  const turn = index / BEAD_COUNT;
  const radius = Number((2.6 + 1.3 * Math.cos(2 * Math.PI * turn)).toFixed(2));
  return createCirclePath(getRingPoint(RING_RADIUS, turn), radius);
}

export const SUN_SHAPE: Shape = { path: 'M -17 5 A 17 17 0 0 1 17 5 Z', color: 'period' };

export const WATER_SHAPE: Shape = {
  path: 'M -25 5 H 25 M -15 12 H 15 M -6 19 H 6',
  color: 'accent',
  strokeWidth: 2,
};

export const BEADS_SHAPE: Shape = {
  path: Array.from({ length: BEAD_COUNT }, (_, index) => createBeadPath(index)).join(' '),
  color: 'accent',
};

export const BRAND_MARK_SHAPES: Shape[] = [
  { path: createCirclePath({ x: 0, y: 0 }, 35), color: 'accentTint' },
  SUN_SHAPE,
  WATER_SHAPE,
  BEADS_SHAPE,
];
