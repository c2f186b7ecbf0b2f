import type { Box, Face } from '../model/analysis';
import { ramp } from './ramp';

/** Room that a face wants around it, in its own widths and heights. Its box starts at the brows. */
const HEAD_ROOM = { beside: 0.3, above: 0.5, below: 0.2 } as const;
const HALF_GONE = -0.4;
const OFF_CENTRE = { wellPlaced: 0.2, jammed: 0.42 } as const;
const CLEAR_OF_EDGE = 0.12;
/** The most that each fault takes off. What draws the eye is a guess, so it costs less than a face does. */
const COST = { cutFace: 0.7, jammed: 0.3 } as const;

export function framingOf(faces: readonly Face[], salientBox: Box | null): number {
  const boxes = faces.map(({ box }) => box);
  const subject = boxes.length > 0 ? around(boxes) : salientBox;
  return 1 - COST.cutFace * Math.max(0, ...boxes.map(cutOff)) - COST.jammed * (subject ? jammed(subject) : 0);
}

function around(boxes: readonly Box[]): Box {
  const x = Math.min(...boxes.map((box) => box.x));
  const y = Math.min(...boxes.map((box) => box.y));
  const right = Math.max(...boxes.map((box) => box.x + box.width));
  const bottom = Math.max(...boxes.map((box) => box.y + box.height));
  return { x, y, width: right - x, height: bottom - y };
}

function cutOff({ x, y, width, height }: Box): number {
  return Math.max(
    ramp(Math.min(x, 1 - x - width) / width, HEAD_ROOM.beside, HALF_GONE),
    ramp(y / height, HEAD_ROOM.above, HALF_GONE),
    ramp((1 - y - height) / height, HEAD_ROOM.below, HALF_GONE),
  );
}

/** Both far from the middle and close to an edge. A subject on a third, or one that fills the frame, is neither. */
function jammed({ x, y, width, height }: Box): number {
  const along = (start: number, length: number): number =>
    ramp(Math.abs(start + length / 2 - 0.5), OFF_CENTRE.wellPlaced, OFF_CENTRE.jammed) *
    ramp(Math.min(start, 1 - start - length), CLEAR_OF_EDGE, 0);
  return Math.max(along(x, width), along(y, height));
}
