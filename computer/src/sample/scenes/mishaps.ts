import type { Canvas } from '../art/canvas';

/** A little light through cloth and a finger. */
export function insideOfAPocket(c: Canvas): void {
  c.fill(c.band(), '#0a0506');
  c.glow(c.half * 0.8, c.between(100, 900), 900, c.inTurn(['#5c160c', '#3c1c10']), 0.8);
}
