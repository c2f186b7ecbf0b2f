import { writeFile } from 'node:fs/promises';
import { join, relative, resolve, sep } from 'node:path';
import * as z from 'zod';
import { readSidecarText } from './metadata/sidecar';

export const ALBUM_MARKER = '.photo-cleaner-album.json';

/** The name of a file in the album, and the path of its original. */
export type Copy = [name: string, original: string];

/** Paths are relative to the album, so that they hold wherever the drive is mounted. */
const Marker = z.object({ version: z.literal(1), copies: z.array(z.tuple([z.string(), z.string()])) });

/** Writes into `place` the marker of the album that will be at `album`. All paths are absolute. */
export async function writeAlbumMarker(place: string, album: string, copies: readonly Copy[]): Promise<void> {
  const marker: z.infer<typeof Marker> = {
    version: 1,
    copies: copies.map(([name, original]) => [name, relative(album, original).replaceAll(sep, '/')]),
  };
  await writeFile(join(place, ALBUM_MARKER), JSON.stringify(marker), { flag: 'wx' });
}

export async function copiesIn(album: string): Promise<Copy[]> {
  try {
    const { copies } = Marker.parse(JSON.parse(await readSidecarText(join(album, ALBUM_MARKER))));
    return copies.map(([name, original]) => [name, resolve(album, original)]);
  } catch {
    // A damaged marker still keeps its folder out of every cleanup.
    return [];
  }
}
