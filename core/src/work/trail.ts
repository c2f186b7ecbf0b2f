export type Direction = 'undo' | 'redo';

/** The steps that each direction leads to, the nearest last. */
export type Trail<Step> = Record<Direction, Step[]>;

export const NO_TRAIL: Trail<never> = { undo: [], redo: [] };

/** A step can hold tens of thousands of ids. */
const STEPS_KEPT = 500;

/** The trail after a new choice, which ends whatever could be redone. */
export function extended<Step>({ undo }: Trail<Step>, left: Step): Trail<Step> {
  return { undo: [...undo, left].slice(-STEPS_KEPT), redo: [] };
}

/** The trail after going to its nearest step in one direction. The other direction leads back to what was left. */
export function retraced<Step>({ undo, redo }: Trail<Step>, direction: Direction, left: Step): Trail<Step> {
  return direction === 'undo'
    ? { undo: undo.slice(0, -1), redo: [...redo, left] }
    : { undo: [...undo, left], redo: redo.slice(0, -1) };
}
