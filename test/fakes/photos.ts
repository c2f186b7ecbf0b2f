import { analysisOf } from '@photo-cleaner/core/analysis/record';
import { toPrint } from '@photo-cleaner/core/likeness/distance';
import type { JudgedPhoto, PhotoScores } from '@photo-cleaner/core/model/analysis';
import type { PhotoRef } from '@photo-cleaner/core/model/photo';

export const NOON = Date.UTC(2024, 4, 10, 12);
export const LISBON = { lat: 38.7139, lon: -9.1334 };

export function aPhoto(assetId: string, fields: Partial<PhotoRef> = {}): PhotoRef {
  return {
    assetId,
    fileName: `${assetId}.jpg`,
    createdAt: NOON,
    utcOffset: 0,
    hasCameraTime: true,
    modifiedAt: NOON,
    location: null,
    byteSize: 2_000_000,
    isByteSizeEstimated: false,
    isFavorite: false,
    mediaSubtype: [],
    burstId: null,
    width: 4032,
    height: 3024,
    albumIds: [],
    metadataCount: 5,
    canDelete: true,
    ...fields,
  };
}

/** Prints of one scene lie `drift` apart, and prints of different scenes far apart. */
export function printOfScene(scene: string, drift = 0): Int8Array {
  let state = [...scene].reduce((hash, letter) => Math.imul(hash ^ letter.charCodeAt(0), 16777619), 2166136261);
  const values = Array.from({ length: 60 }, () => {
    state = Math.imul(state ^ (state >>> 15), 2246822519) + 1;
    return (state >>> 20) & 1 ? 0.085 : -0.085;
  });
  return toPrint([...values, ...Array<number>(4).fill(drift / 2)]);
}

export type FixedScores = Partial<PhotoScores> & { scene?: string; drift?: number };

export function scoresOf(assetId: string, { scene = assetId, drift, ...scores }: FixedScores = {}): PhotoScores {
  return {
    sharpness: 0.8,
    eyesOpen: null,
    framing: 0.7,
    exposure: 0.8,
    content: 'scene',
    preview: 'full',
    faces: [],
    featurePrint: printOfScene(scene, drift),
    signature: new Uint8Array(),
    ...scores,
  };
}

export function aJudgedPhoto(
  assetId: string,
  fields: Partial<PhotoRef> = {},
  { contentHash = null, ...scores }: FixedScores & { contentHash?: string | null } = {},
): JudgedPhoto {
  const photo = aPhoto(assetId, fields);
  return { photo, analysis: analysisOf(photo, scoresOf(assetId, scores), NOON, contentHash) };
}
