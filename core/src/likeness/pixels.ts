export type Channel = (red: number, green: number, blue: number) => number;

/** Keeps the noise of deep shadows from reading as strong colour or contrast. */
export const SHADOW_FLOOR = 25;

export const lumaOf: Channel = (red, green, blue) => 0.299 * red + 0.587 * green + 0.114 * blue;

// Both axes of colour are relative to brightness, so that another exposure of a scene has the same colours.

/** From blue to orange. */
export const warmthOf: Channel = (red, green, blue) =>
  (0.665 * red - 0.088 * green - 0.577 * blue) / (lumaOf(red, green, blue) + SHADOW_FLOOR);

/** From green to magenta, doubled, since scenes vary half as much this way. */
export const tintOf: Channel = (red, green, blue) =>
  (0.66 * red - 1.49 * green + 0.83 * blue) / (lumaOf(red, green, blue) + SHADOW_FLOOR);

export function planeOf(rgb: Float32Array, channel: Channel): Float32Array {
  const plane = new Float32Array(rgb.length / 3);
  for (let i = 0; i < plane.length; i++) plane[i] = channel(rgb[3 * i]!, rgb[3 * i + 1]!, rgb[3 * i + 2]!);
  return plane;
}

export function meanOf(values: Float32Array): number {
  let sum = 0;
  for (let i = 0; i < values.length; i++) sum += values[i]!;
  return sum / values.length;
}

/** Box-averages RGB pixels to a square. A picture smaller than that repeats its pixels. */
export function toSquare(rgb: ArrayLike<number>, width: number, height: number, side: number): Float32Array {
  const square = new Float32Array(3 * side * side);
  for (let row = 0, out = 0; row < side; row++) {
    const top = Math.floor((row * height) / side);
    const bottom = Math.max(top + 1, Math.floor(((row + 1) * height) / side));
    for (let column = 0; column < side; column++) {
      const left = Math.floor((column * width) / side);
      const right = Math.max(left + 1, Math.floor(((column + 1) * width) / side));
      let red = 0;
      let green = 0;
      let blue = 0;
      for (let y = top; y < bottom; y++) {
        for (let at = 3 * (y * width + left), end = 3 * (y * width + right); at < end; at += 3) {
          red += rgb[at]!;
          green += rgb[at + 1]!;
          blue += rgb[at + 2]!;
        }
      }
      const area = (bottom - top) * (right - left);
      square[out++] = red / area;
      square[out++] = green / area;
      square[out++] = blue / area;
    }
  }
  return square;
}
