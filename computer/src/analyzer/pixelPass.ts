// PixelPass.swift is this file's twin. Both use whole numbers alone, so that they agree exactly.
import { toSquare } from '@photo-cleaner/core/likeness/pixels';
import { STEPS, THUMBNAIL_SIDE, TONES, type PixelMeasurements } from '@photo-cleaner/core/scoring/measurements';
import type { RgbImage } from './rgbImage';

export { PREVIEW_SIDE } from '@photo-cleaner/core/scoring/measurements';

const TILES_ALONG = 16;
const LONGEST_STEP = 2;

interface Size {
  width: number;
  height: number;
}

interface GreyImage extends Size {
  greys: Uint8Array;
}

interface Cell {
  left: number;
  right: number;
  top: number;
  bottom: number;
}

export interface Edges {
  slopes: number[];
  bends: number[];
}

type Grid = Pick<PixelMeasurements, 'columns' | 'rows'>;
type Tones = Pick<PixelMeasurements, 'histogram' | 'darkest' | 'medians' | 'brightest'>;

export function measurePixels(preview: RgbImage): PixelMeasurements {
  const longerSide = Math.max(preview.width, preview.height);
  const tilesIn = (length: number): number => Math.max(1, Math.round((TILES_ALONG * length) / longerSide));
  const grid = { columns: tilesIn(preview.width), rows: tilesIn(preview.height) };
  const tiles = cellsOf(preview, grid);
  const grey = inGrey(preview);
  return { thumbnail: thumbnailOf(preview), longerSide, ...grid, ...tonesOf(grey, tiles), ...edgesOf(grey, tiles) };
}

export function measureEdges(image: RgbImage, grid: Grid): Edges {
  return edgesOf(inGrey(image), cellsOf(image, grid));
}

/** Every cell holds a pixel, however small the picture. */
function cellsOf({ width, height }: Size, { columns, rows }: Grid): Cell[] {
  const cells: Cell[] = [];
  for (let row = 0; row < rows; row++) {
    const top = Math.floor((row * height) / rows);
    const bottom = Math.max(top + 1, Math.floor(((row + 1) * height) / rows));
    for (let column = 0; column < columns; column++) {
      const left = Math.floor((column * width) / columns);
      cells.push({ left, right: Math.max(left + 1, Math.floor(((column + 1) * width) / columns)), top, bottom });
    }
  }
  return cells;
}

function thumbnailOf({ data, width, height }: RgbImage): Uint8Array {
  return new Uint8Array(toSquare(data, width, height, THUMBNAIL_SIDE).map(Math.round));
}

function greysOf({ data, width, height }: RgbImage): Uint8Array {
  const greys = new Uint8Array(width * height);
  for (let i = 0, at = 0; i < greys.length; i++, at += 3) {
    greys[i] = (77 * data[at]! + 150 * data[at + 1]! + 29 * data[at + 2]! + 128) >> 8;
  }
  return greys;
}

const inGrey = (image: RgbImage): GreyImage => ({ greys: greysOf(image), width: image.width, height: image.height });

function countGreys({ greys, width }: GreyImage, { left, right, top, bottom }: Cell, counts: Int32Array): void {
  counts.fill(0);
  for (let y = top; y < bottom; y++) {
    for (let i = y * width + left, end = y * width + right; i < end; i++) counts[greys[i]!]!++;
  }
}

function greyAtRank(counts: Int32Array, rank: number): number {
  let grey = 0;
  for (let passed = counts[0]!; passed <= rank; passed += counts[grey]!) grey++;
  return grey;
}

function tonesOf(image: GreyImage, tiles: Cell[]): Tones {
  const histogram = new Uint32Array(TONES);
  const darkest: number[] = [];
  const medians: number[] = [];
  const brightest: number[] = [];
  const counts = new Int32Array(256);
  for (const tile of tiles) {
    countGreys(image, tile, counts);
    for (let grey = 0; grey < 256; grey++) histogram[(grey * TONES) >> 8]! += counts[grey]!;
    const area = (tile.right - tile.left) * (tile.bottom - tile.top);
    darkest.push(greyAtRank(counts, 0));
    medians.push(greyAtRank(counts, area >> 1));
    brightest.push(greyAtRank(counts, area - 1));
  }
  return { histogram, darkest, medians, brightest };
}

/**
 * Most of the pass is spent here, so it takes two steps at a time. Squares are quicker than `Math.abs`, and `| 0`
 * spares the checks for overflow.
 */
function addEdges({ greys, width }: GreyImage, cell: Cell, step: number, nextStep: number, edges: Edges): void {
  const { left, right, top, bottom } = cell;
  const reach = step | 0;
  const nextReach = nextStep | 0;
  let slope = 0;
  let bend = 0;
  let nextSlope = 0;
  let nextBend = 0;
  for (let y = top; y < bottom; y++) {
    // A chessboard's half of the pixels judges as well as all of them.
    for (let i = (y * width + left + (y & 1)) | 0, end = (y * width + right) | 0; i < end; i = (i + 2) | 0) {
      const twice = greys[i]! << 1;
      let a = greys[(i - reach) | 0]!;
      let b = greys[(i + reach) | 0]!;
      slope = orSquare(slope, a - b);
      bend = orSquare(bend, a + b - twice);
      a = greys[(i - nextReach) | 0]!;
      b = greys[(i + nextReach) | 0]!;
      nextSlope = orSquare(nextSlope, a - b);
      nextBend = orSquare(nextBend, a + b - twice);
    }
  }
  edges.slopes.push(Math.sqrt(slope), Math.sqrt(nextSlope));
  edges.bends.push(Math.sqrt(bend), Math.sqrt(nextBend));
}

function orSquare(largest: number, value: number): number {
  const square = Math.imul(value, value);
  return square > largest ? square : largest;
}

function edgesOf(image: GreyImage, tiles: Cell[]): Edges {
  const edges: Edges = { slopes: [], bends: [] };
  const steps = STEPS.map(([right, down]) => down * image.width + right);
  for (const { left, right, top, bottom } of tiles) {
    const inner = {
      left: Math.max(left, LONGEST_STEP),
      right: Math.min(right, image.width - LONGEST_STEP),
      top: Math.max(top, LONGEST_STEP),
      bottom: Math.min(bottom, image.height - LONGEST_STEP),
    };
    for (let i = 0; i < steps.length; i += 2) addEdges(image, inner, steps[i]!, steps[i + 1]!, edges);
  }
  return edges;
}
