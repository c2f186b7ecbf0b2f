import { placeAt } from '@photo-cleaner/core/model/place';
import { readFile, stat } from 'node:fs/promises';
import * as z from 'zod';
import type { Facts } from './facts';
import { holdsEdits, parseXmp } from './xmp';

export const MAX_SIDECAR_BYTES = 16_000_000;

const YEAR_2200_SECONDS = 7_258_118_400;

const Place = z.object({ latitude: z.number(), longitude: z.number() }).optional().catch(undefined);
const Takeout = z.object({
  photoTakenTime: z
    .object({ timestamp: z.coerce.number().min(-YEAR_2200_SECONDS).max(YEAR_2200_SECONDS).catch(0) })
    .optional()
    .catch(undefined),
  geoData: Place,
  geoDataExif: Place,
  favorited: z.unknown().optional(),
});

export async function readSidecarText(path: string): Promise<string> {
  if ((await stat(path)).size > MAX_SIDECAR_BYTES) throw new Error(`It is larger than ${MAX_SIDECAR_BYTES / 1e6} MB.`);
  return new TextDecoder().decode(await readFile(path));
}

export function parseXmpSidecar(text: string): Facts {
  // The part that a cut-off file has lost may have held the rating.
  return /<\/(\w+:)?RDF\s*>|<(\w+:)?RDF[^<>]*\/>/.test(text) && !text.includes('\0')
    ? { ...parseXmp(text), subtype: holdsEdits(text) ? 'edited' : undefined }
    : { problem: 'It is cut short or is not XMP.' };
}

export function parseTakeoutSidecar(text: string): Facts {
  let json: unknown;
  try {
    json = JSON.parse(text);
  } catch {
    return { problem: 'It is not valid JSON.' };
  }
  const { photoTakenTime, geoData, geoDataExif, favorited } = Takeout.safeParse(json).data ?? {};
  if (photoTakenTime === undefined && favorited === undefined) return { isForeign: true };
  return {
    instant: photoTakenTime?.timestamp ? Math.round(photoTakenTime.timestamp * 1000) : undefined,
    ...(placeAt(geoData?.latitude, geoData?.longitude) ?? placeAt(geoDataExif?.latitude, geoDataExif?.longitude)),
    isFavorite: Boolean(favorited),
  };
}
