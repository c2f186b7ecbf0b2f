import { writeFile } from 'node:fs/promises';
import { join, relative, resolve, sep } from 'node:path';
import * as z from 'zod';
import { readSidecarText } from './metadata/sidecar';

export const ALBUM_MARKER = '.photo-cleaner-album.json';

/** Paths are relative to the album, so that they hold wherever the drive is mounted. */
const Marker = z.object({ version: z.literal(1), originals: z.array(z.string()) });

/** Writes into `place` the marker of the album that will be at `album`. All paths are absolute. */
export async function writeAlbumMarker(place: string, album: string, originals: readonly string[]): Promise<void> {
  const marker: z.infer<typeof Marker> = {
    version: 1,
    originals: originals.map((path) => relative(album, path).replaceAll(sep, '/')),
  };
  await writeFile(join(place, ALBUM_MARKER), JSON.stringify(marker), { flag: 'wx' });
}

export async function originalsOf(album: string): Promise<string[]> {
  try {
    const { originals } = Marker.parse(JSON.parse(await readSidecarText(join(album, ALBUM_MARKER))));
    return originals.map((path) => resolve(album, path));
  } catch {
    // A damaged marker still keeps its folder out of every cleanup.
    return [];
  }
}
