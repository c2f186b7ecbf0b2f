import { toPrint } from '@photo-cleaner/core/likeness/distance';
import type { RgbImage } from './rgbImage';

const SIDE = 4;

export function printOf({ data, width, height }: RgbImage): Int8Array {
  const layout = new Float32Array(SIDE * SIDE * 3);
  const samples = 16 * SIDE;
  for (let y = 0; y < samples; y++) {
    for (let x = 0; x < samples; x++) {
      const at = 3 * (Math.floor((y * height) / samples) * width + Math.floor((x * width) / samples));
      const cell = 3 * ((y >> 4) * SIDE + (x >> 4));
      for (let channel = 0; channel < 3; channel++) layout[cell + channel]! += (data[at + channel]! / 255 - 0.5) / 256;
    }
  }
  return toPrint(layout);
}
