import { skinGreyAt } from '@photo-cleaner/core/scoring/eyeVisibility';
import type { Region } from './region';

/** Rows of cells that each hold the same number of values: a picture, or a layer of a network. */
interface Grid {
  data: Uint8Array | Float32Array;
  width: number;
  height: number;
}

export type Cells = Float32Array<ArrayBuffer>;

/** The region as a square of `side` cells, sampled bilinearly as the models were trained, with zero beyond the grid. */
export function sample({ data, width, height }: Grid, { corner, across, down }: Region, side: number, gain = 1): Cells {
  const channels = (data.length / (width * height)) | 0;
  const cells = new Float32Array(side * side * channels);
  for (let row = 0; row < side; row++) {
    const v = (row + 0.5) / side;
    for (let column = 0; column < side; column++) {
      const u = (column + 0.5) / side;
      const x = corner.x + u * across.x + v * down.x - 0.5;
      const y = corner.y + u * across.y + v * down.y - 0.5;
      if (!(x >= 0 && y >= 0 && x < width - 1 && y < height - 1)) continue;
      const right = x - (x | 0);
      const below = y - (y | 0);
      let top = ((y | 0) * width + (x | 0)) * channels;
      let bottom = top + width * channels;
      let cell = (row * side + column) * channels;
      for (const end = cell + channels; cell < end; cell++, top++, bottom++) {
        const upper = data[top]! + right * (data[top + channels]! - data[top]!);
        const lower = data[bottom]! + right * (data[bottom + channels]! - data[bottom]!);
        cells[cell] = gain * (upper + below * (lower - upper));
      }
    }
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
