import { MOSAIC_START, PATTERN_START, SIDE } from './signature';

/** In levels of 255. */
const LEVELS = { unmovedWithin: 3, edgeFrom: 8, changedFrom: 30 };
const LEAST_SHARE = { unmovedEdges: 0.15, changedCells: 0.1 };
/** The next cell of the same colour in a row. */
const NEIGHBOUR = 3;

function hasChangedCells(a: Uint8Array, b: Uint8Array): boolean {
  const least = LEVELS.changedFrom * LEVELS.changedFrom;
  let changed = 0;
  for (let i = MOSAIC_START, end = PATTERN_START; i < end; i++) {
    const change = a[i]! - b[i]!;
    if (change * change >= least) changed++;
  }
  return changed >= LEAST_SHARE.changedCells * SIDE * SIDE;
}

function hasUnmovedEdges(a: Uint8Array, b: Uint8Array): boolean {
  let edges = 0;
  let unmovedEdges = 0;
  for (let row = MOSAIC_START; row < PATTERN_START; row += SIDE) {
    let unmovedRun = 0;
    for (let i = row; i < row + SIDE; i++) {
      unmovedRun = Math.abs(a[i]! - b[i]!) <= LEVELS.unmovedWithin ? unmovedRun + 1 : 0;
      const left = i - NEIGHBOUR;
      if (left < row || Math.abs(a[i]! + b[i]! - a[left]! - b[left]!) < 2 * LEVELS.edgeFrom) continue;
      edges++;
      if (unmovedRun > NEIGHBOUR) unmovedEdges++;
    }
  }
  return unmovedEdges > LEAST_SHARE.unmovedEdges * edges;
}

/**
 * Whether the camera stood still while a good part of the picture was replaced, as in a photo booth or a series of
 * things for sale. The backdrop alone would make such photos line up.
 */
export function hasChangedSubject(a: Uint8Array, b: Uint8Array): boolean {
  return hasChangedCells(a, b) && hasUnmovedEdges(a, b);
}
