/** The format is what the file's first bytes say, whatever its name. */
export interface ImageFile {
  path: string;
  format: 'heic' | 'raw' | 'standard';
  /** As it was listed. */
  pixels?: number;
}

const MOST_PIXELS_IF_LIGHT = 26e6;

/** It is decoded off the thread that asks for it, and in little memory. */
export function isLight({ format, pixels = Infinity }: ImageFile): boolean {
  return format === 'standard' && pixels <= MOST_PIXELS_IF_LIGHT;
}
