import { mkdir, mkdtemp, realpath, rm, utimes, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import sharp from 'sharp';
import { onTestFinished } from 'vitest';

export interface PhotoOptions {
  /** The same number draws the same picture, at any size. */
  scene?: number;
  width?: number;
  height?: number;
  format?: 'jpeg' | 'png' | 'webp' | 'avif' | 'tiff';
  quality?: number;
  /** A Gaussian's sigma in pixels. */
  blur?: number;
  /** The camera's clock, as `2024-05-01T10:00:00` or with a fraction. */
  taken?: string;
  /** As `+01:00`. */
  offset?: string;
  gps?: { lat: number; lon: number };
  /** UTC, as `2024-05-01T09:00:00`. */
  gpsTime?: string;
  orientation?: number;
  rating?: number;
  /** More tags for the first EXIF directory, such as Make. */
  tags?: Record<string, string>;
  savedAt?: Date;
}

/** Removed when the test ends. */
export async function temporaryFolder() {
  const folder = await realpath(await mkdtemp(join(tmpdir(), 'photo-cleaner-')));
  onTestFinished(() => rm(folder, { recursive: true, force: true }));
  return folder;
}

export function seededRandom(seed: number) {
  let state = Math.imul(seed + 1, 0x9e3779b1);
  return () => {
    state = (Math.imul(state, 1664525) + 1013904223) | 0;
    return (Math.imul(state ^ (state >>> 15), 0x85ebca6b) >>> 0) / 2 ** 32;
  };
}

function sceneSvg(scene: number, width: number, height: number) {
  const random = seededRandom(scene);
  const upTo = (limit: number) => Math.floor(random() * limit);
  const color = () => `hsl(${upTo(360)},${30 + upTo(50)}%,${15 + upTo(70)}%)`;
  const shapes = Array.from({ length: 160 }, (_, i) => {
    const size = i < 12 ? 120 + upTo(250) : 6 + upTo(40);
    return random() < 0.5
      ? `<circle cx="${upTo(800)}" cy="${upTo(600)}" r="${size / 2}" fill="${color()}"/>`
      : `<rect x="${upTo(800) - size / 2}" y="${upTo(600) - size / 2}" width="${size}" height="${size}" fill="${color()}"/>`;
  });
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" viewBox="0 0 800 600" preserveAspectRatio="none"><rect width="800" height="600" fill="${color()}"/>${shapes.join('')}</svg>`;
}

function exifOf({ taken, offset, gps, gpsTime, tags }: PhotoOptions) {
  const [time, fraction] = taken?.replaceAll('-', ':').replace('T', ' ').split('.') ?? [];
  const degrees = (value: number) => `${Math.round(Math.abs(value) * 1e6)}/1000000 0/1 0/1`;
  return {
    IFD0: { ...tags },
    IFD2: {
      ...(time && { DateTimeOriginal: time }),
      ...(fraction && { SubSecTimeOriginal: fraction }),
      ...(offset && { OffsetTimeOriginal: offset }),
    },
    IFD3: {
      ...(gps && {
        GPSLatitudeRef: gps.lat < 0 ? 'S' : 'N',
        GPSLatitude: degrees(gps.lat),
        GPSLongitudeRef: gps.lon < 0 ? 'W' : 'E',
        GPSLongitude: degrees(gps.lon),
      }),
      ...(gpsTime && {
        GPSDateStamp: gpsTime.slice(0, 10).replaceAll('-', ':'),
        GPSTimeStamp: `${gpsTime.slice(11).replaceAll(':', '/1 ')}/1`,
      }),
    },
  };
}

/** A drawn scene, with no metadata but what is asked for. */
export async function photoBytes(options: PhotoOptions = {}) {
  const { scene = 1, width = 800, height = 600, format = 'jpeg', quality, blur, orientation, rating } = options;
  const image = sharp(Buffer.from(sceneSvg(scene, width, height))).removeAlpha();
  if (blur) image.blur(blur);
  if (options.taken || options.gps || options.tags) image.withExif(exifOf(options));
  if (orientation) image.withMetadata({ orientation });
  if (rating !== undefined) image.withXmp(xmpRated(rating));
  return image.toFormat(format, quality ? { quality } : {}).toBuffer();
}

/** Makes the folders on the way, and returns `path`. */
export async function writeAnyFile(path: string, content: string | Uint8Array, savedAt?: Date) {
  await mkdir(dirname(path), { recursive: true });
  await writeFile(path, content);
  if (savedAt) await utimes(path, savedAt, savedAt);
  return path;
}

export async function writePhoto(path: string, options: PhotoOptions = {}) {
  return writeAnyFile(path, await photoBytes(options), options.savedAt);
}

export function xmpRated(rating: number) {
  return `<x:xmpmeta xmlns:x="adobe:ns:meta/">
 <rdf:RDF xmlns:rdf="http://www.w3.org/1999/02/22-rdf-syntax-ns#">
  <rdf:Description rdf:about="" xmlns:xmp="http://ns.adobe.com/xap/1.0/" xmp:Rating="${rating}"/>
 </rdf:RDF>
</x:xmpmeta>`;
}

export function takeoutJson({ taken = '2024-05-01T09:00:00Z', lat = 0, lon = 0, isStarred = false } = {}) {
  return JSON.stringify({
    photoTakenTime: { timestamp: String(Date.parse(taken) / 1000) },
    geoData: { latitude: lat, longitude: lon },
    ...(isStarred && { favorited: true }),
  });
}
