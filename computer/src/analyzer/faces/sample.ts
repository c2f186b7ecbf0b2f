import { skinGreyAt } from '@photo-cleaner/core/scoring/eyeVisibility';
import type { Point } from '@photo-cleaner/core/scoring/faceMeasurement';
import { pointIn, type Region } from './region';

/** Rows of cells that each hold the same number of values: a picture, or a layer of a network. */
interface Grid {
  data: Uint8Array | Float32Array;
  width: number;
  height: number;
}

export type Cells = Float32Array<ArrayBuffer>;

/** A value becomes `offset + gain * value`. */
interface Scale {
  gain: number;
  offset: number;
}

const UNCHANGED: Scale = { gain: 1, offset: 0 };

function sampleRow({ data, width, height }: Grid, start: Point, across: Point, scale: Scale, cells: Cells): void {
  const { gain, offset } = scale;
  const channels = (data.length / (width * height)) | 0;
  const side = (cells.length / channels) | 0;
  for (let column = 0; column < side; column++) {
    const u = (column + 0.5) / side;
    const x = start.x + u * across.x - 0.5;
    const y = start.y + u * across.y - 0.5;
    if (!(x >= 0 && y >= 0 && x < width - 1 && y < height - 1)) continue;
    const right = x - (x | 0);
    const below = y - (y | 0);
    let top = ((y | 0) * width + (x | 0)) * channels;
    let bottom = top + width * channels;
    for (let cell = column * channels, end = cell + channels; cell < end; cell++, top++, bottom++) {
      const upper = data[top]! * (1 - right) + data[top + channels]! * right;
      const lower = data[bottom]! * (1 - right) + data[bottom + channels]! * right;
      cells[cell] = offset + gain * (upper + below * (lower - upper));
    }
  }
}

/** The region as a square of `side` cells, sampled bilinearly as the models were trained, with zero beyond the grid. */
export function sample(grid: Grid, region: Region, side: number, scale: Scale = UNCHANGED): Cells {
  const inARow = (side * grid.data.length) / (grid.width * grid.height);
  const cells = new Float32Array(side * inARow).fill(scale.offset);
  for (let row = 0; row < side; row++) {
    const start = pointIn(region, 0, (row + 0.5) / side);
    sampleRow(grid, start, region.across, scale, cells.subarray(row * inARow, (row + 1) * inARow));
  }
  return cells;
}

/** In place, and still three values a cell. */
export function toGrey(rgb: Cells): Cells {
  for (let i = 0; i < rgb.length; i += 3) {
    rgb[i] = rgb[i + 1] = rgb[i + 2] = skinGreyAt(rgb, i);
  }
  return rgb;
}
