/** 0 at `from` and before it, 1 at `to` and past it, and a straight line between. Either may be the larger. */
export function ramp(value: number, from: number, to: number): number {
  return Math.min(1, Math.max(0, (value - from) / (to - from)));
}

/** Straight lines through `points`, which run left to right, and level beyond their ends. */
export function curve(value: number, points: readonly (readonly [x: number, y: number])[]): number {
  const next = Math.max(1, Math.min(points.length - 1, points.filter(([x]) => x <= value).length));
  const [[fromX, fromY], [toX, toY]] = [points[next - 1]!, points[next]!];
  return fromY + (toY - fromY) * ramp(value, fromX, toX);
}
