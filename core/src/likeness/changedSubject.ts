import { MOSAIC_START, PATTERN_START, SIDE } from './signature';

/** In levels of 255. */
const LEVELS = { unmovedWithin: 3, edgeFrom: 8, changedFrom: 30 };
const LEAST_SHARE = { unmovedEdges: 0.15, changedCells: 0.1 };
/** The next cell of the same colour in a row. */
const NEIGHBOUR = 3;

/**
 * Whether the camera stood still while a good part of the picture was replaced, as in a photo booth or a series of
 * things for sale. The backdrop alone would make such photos line up.
 */
export function hasChangedSubject(a: Uint8Array, b: Uint8Array): boolean {
  let changedCells = 0;
  let edges = 0;
  let unmovedEdges = 0;
  for (let row = MOSAIC_START; row < PATTERN_START; row += SIDE) {
    let unmovedRun = 0;
    for (let i = row; i < row + SIDE; i++) {
      const change = Math.abs(a[i]! - b[i]!);
      if (change >= LEVELS.changedFrom) changedCells++;
      unmovedRun = change <= LEVELS.unmovedWithin ? unmovedRun + 1 : 0;
      const left = i - NEIGHBOUR;
      if (left < row || Math.abs(a[i]! + b[i]! - a[left]! - b[left]!) < 2 * LEVELS.edgeFrom) continue;
      edges++;
      if (unmovedRun > NEIGHBOUR) unmovedEdges++;
    }
  }
  return changedCells >= LEAST_SHARE.changedCells * SIDE * SIDE && unmovedEdges > LEAST_SHARE.unmovedEdges * edges;
}
