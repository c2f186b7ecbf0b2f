import { groupBy } from '@photo-cleaner/core/work/collections';
import { pixelsIn, type Size } from '../size';

export interface EmbeddedJpeg extends Size {
  start: number;
}

const START_OF_IMAGE = Buffer.from([0xff, 0xd8, 0xff]);
// Baseline, extended and progressive. The lossless kind, 0xC3, holds sensor data and is no picture.
const FRAMES = [0xc0, 0xc1, 0xc2];
const TABLES_AND_COMMENT = [0xc4, 0xdb, 0xdd, 0xfe];
const COLOUR_FRAME = { length: 17, bits: 8, channels: 3 };
const MOST_SEGMENTS = 64;
const MOST_TRIES = 10_000;
const FEWEST_TILES = 4;

function frameOf(bytes: Buffer, start: number): Size | null {
  let at = start + 2;
  for (let segment = 0; segment < MOST_SEGMENTS && at + 10 <= bytes.length && bytes[at] === 0xff; segment++) {
    const marker = bytes[at + 1]!;
    const length = bytes.readUInt16BE(at + 2);
    if (FRAMES.includes(marker)) {
      const isColour =
        length === COLOUR_FRAME.length &&
        bytes[at + 4] === COLOUR_FRAME.bits &&
        bytes[at + 9] === COLOUR_FRAME.channels;
      return isColour ? { height: bytes.readUInt16BE(at + 5), width: bytes.readUInt16BE(at + 7) } : null;
    }
    const isMetadata = marker >> 4 === 0xe;
    if (!isMetadata && !TABLES_AND_COMMENT.includes(marker)) return null;
    at += 2 + length;
  }
  return null;
}

/** Every maker points to its previews in another way, but all store them as whole JPEGs, so they are searched for. */
export function embeddedJpegsIn(bytes: Buffer): EmbeddedJpeg[] {
  const found: EmbeddedJpeg[] = [];
  let start = bytes.indexOf(START_OF_IMAGE);
  for (let tries = 0; start >= 0 && tries < MOST_TRIES; tries++) {
    const frame = frameOf(bytes, start);
    if (frame && pixelsIn(frame) > 0) found.push({ start, ...frame });
    start = bytes.indexOf(START_OF_IMAGE, start + 2);
  }
  // A lossy DNG stores the sensor's data as many ordinary JPEGs of one size, each a tile of the picture.
  const bySize = groupBy(found, ({ width, height }) => `${width} ${height}`);
  return [...bySize.values()].filter((alike) => alike.length < FEWEST_TILES).flat();
}
