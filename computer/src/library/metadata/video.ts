import { type Facts, liveIdIn } from './facts';
import { readRange } from './readRange';

const BOX_HEADER_BYTES = 16;
const MOST_BOXES = 32;
const MOVIE_BOX_BYTES = 256 * 1024;
const SECONDS_FROM_1904_TO_1970 = 2_082_844_800;
const LIVE_ID_KEY = 'com.apple.quicktime.content.identifier';

/** Enough of a QuickTime or MP4 file to tell a Live Photo's video from a film. Other formats say nothing. */
export async function readVideoFacts(path: string, fileSize: number): Promise<Facts> {
  for (let at = 0, boxes = 0; at + BOX_HEADER_BYTES <= fileSize && boxes < MOST_BOXES; boxes++) {
    const header = await readRange(path, at, BOX_HEADER_BYTES);
    const size = header.readUInt32BE(0) === 1 ? Number(header.readBigUInt64BE(8)) : header.readUInt32BE(0);
    if (header.toString('latin1', 4, 8) === 'moov') {
      return parseMovieBox(await readRange(path, at, Math.min(size || Infinity, MOVIE_BOX_BYTES)));
    }
    at += size || fileSize;
  }
  return {};
}

function parseMovieBox(movie: Buffer): Facts {
  const headerAt = movie.indexOf('mvhd');
  if (headerAt < 0 || headerAt + 36 > movie.length) return {};
  const header = movie.subarray(headerAt + 4);
  // Version 1 widens the times to 64 bits, of which the lower half is read.
  const at = header[0] === 1 ? { created: 8, scale: 20, length: 28 } : { created: 4, scale: 12, length: 16 };
  const created = header.readUInt32BE(at.created) - SECONDS_FROM_1904_TO_1970;
  const seconds = header.readUInt32BE(at.length) / header.readUInt32BE(at.scale);
  const keyAt = movie.indexOf(LIVE_ID_KEY);
  return {
    instant: created > 0 ? created * 1000 : undefined,
    // A film that was written in fragments states no length.
    seconds: seconds || Infinity,
    liveId: keyAt < 0 ? undefined : liveIdIn(movie.toString('latin1', keyAt)),
  };
}
