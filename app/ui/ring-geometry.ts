// Rings are centred on the origin. A `turn` is a fraction of a circle, clockwise from the top.

export interface Point {
  x: number;
  y: number;
}

export function getRingPoint(radius: number, turn: number): Point {
  const angle = 2 * Math.PI * turn;
  return { x: radius * Math.sin(angle), y: -radius * Math.cos(angle) };
}

/** SVG omits an arc whose ends coincide, and with it the round cap that draws a single day. */
const MIN_ARC_TURN = 0.0001;

export function createArcPath(radius: number, startTurn: number, endTurn: number): string {
  const start = getRingPoint(radius, startTurn);
  const end = getRingPoint(radius, Math.max(endTurn, startTurn + MIN_ARC_TURN));
  const largeArcFlag = endTurn - startTurn > 0.5 ? 1 : 0;
  return `M ${start.x} ${start.y} A ${radius} ${radius} 0 ${largeArcFlag} 1 ${end.x} ${end.y}`;
}
