export interface Size {
  width: number;
  height: number;
}

const WIDEST_ORDINARY_SHAPE = 2.5;
const LONGEST_STRETCH = 4;

export function longerSideOf({ width, height }: Size): number {
  return Math.max(width, height);
}

export function pixelsIn({ width, height }: Size): number {
  return width * height;
}

export function largestOf<Item extends Size>(items: readonly Item[]): Item | undefined {
  return items.toSorted((a, b) => pixelsIn(b) - pixelsIn(a))[0];
}

/** Never larger than `size`. A panorama runs past `longerSide`, so that enough of its shorter side is left to judge. */
export function fitted(size: Size, longerSide: number): Size {
  const shape = longerSideOf(size) / Math.min(size.width, size.height);
  const stretch = Math.min(Math.max(1, shape / WIDEST_ORDINARY_SHAPE), LONGEST_STRETCH);
  const scale = Math.min(1, (longerSide * stretch) / longerSideOf(size));
  const scaled = (side: number): number => Math.max(1, Math.round(side * scale));
  return { width: scaled(size.width), height: scaled(size.height) };
}
