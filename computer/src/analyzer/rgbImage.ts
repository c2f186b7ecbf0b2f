/** Upright 8-bit sRGB, three bytes a pixel, row after row. */
export interface RgbImage {
  data: Uint8Array;
  width: number;
  height: number;
}
