import type { AssetId, PhotoRef } from '@photo-cleaner/core/model/photo';
import type { OnProgress } from '@photo-cleaner/core/ports';
import { inBatches } from '@photo-cleaner/core/work/collections';
import type { MMKV } from 'react-native-mmkv';
import { z } from 'zod';
import type { AssetRecord, PhotoEngine } from '../../../modules/photo-engine/src/types';
import { captureTimeOf, placeOf, zonedTimeOf } from './timeAndPlace';

/** Reads the photos that are in reach, without their albums. What is slow to read is cached until a photo changes. */
export type PhotoReader = (ids: readonly AssetId[], onProgress?: OnProgress) => Promise<PhotoRef[]>;

/** Small enough that converting a page never holds the screen. */
const PAGE_SIZE = 500;
/** Between what an iPhone's HEIC and its JPEG take. */
const ESTIMATED_BYTES_A_PIXEL = 0.2;

const FILE_FACTS = z.object({
  modifiedAt: z.number(),
  fileName: z.string(),
  byteSize: z.number().nullable(),
  hasRaw: z.boolean(),
  createdAt: z.number(),
  utcOffset: z.number(),
  hasCameraTime: z.boolean(),
});
type FileFacts = z.infer<typeof FILE_FACTS>;

/** A damaged record reads as none. */
function factsIn(text: string | undefined): FileFacts | undefined {
  try {
    return text === undefined ? undefined : FILE_FACTS.parse(JSON.parse(text));
  } catch {
    return undefined;
  }
}

export function canDelete(asset: AssetRecord): boolean {
  // Deleting the frame that stands for a burst can take every other frame along, the kept ones too.
  return asset.allowsDelete && !asset.representsBurst && !asset.isBurstPick;
}

function photoOf(asset: AssetRecord, facts: FileFacts): PhotoRef {
  const location = placeOf(asset);
  const cameraModes = asset.subtypes.filter((subtype) => ['hdr', 'panorama', 'portrait'].includes(subtype));
  return {
    assetId: asset.id,
    fileName: facts.fileName,
    createdAt: asset.createdAt ?? facts.createdAt,
    utcOffset: facts.utcOffset,
    hasCameraTime: facts.hasCameraTime,
    modifiedAt: asset.modifiedAt,
    location,
    byteSize: facts.byteSize ?? Math.round(asset.width * asset.height * ESTIMATED_BYTES_A_PIXEL),
    isByteSizeEstimated: facts.byteSize === null,
    isFavorite: asset.isFavorite,
    mediaSubtype: facts.hasRaw ? [...asset.subtypes, 'raw'] : asset.subtypes,
    burstId: asset.burstId,
    width: asset.width,
    height: asset.height,
    albumIds: [],
    // Only what is known of every photo counts. By their headers, an original in iCloud would lose to its local export.
    metadataCount: Number(location !== null) + cameraModes.length,
    canDelete: canDelete(asset),
  };
}

export function createPhotoReader(engine: PhotoEngine, cache: MMKV): PhotoReader {
  function recall({ id, modifiedAt }: AssetRecord): FileFacts | undefined {
    const facts = factsIn(cache.getString(id));
    return facts?.modifiedAt === modifiedAt ? facts : undefined;
  }

  async function readFacts(assets: readonly AssetRecord[]): Promise<Map<AssetId, FileFacts>> {
    if (assets.length === 0) return new Map();
    const byId = new Map(assets.map((asset) => [asset.id, asset]));
    const files = await engine.readFiles([...byId.keys()]);
    const offsets = await engine.utcOffsets(files.map(({ id, header }) => zonedTimeOf(byId.get(id)!, header)));
    return new Map(
      files.map(({ id, header, ...file }, i) => {
        const asset = byId.get(id)!;
        return [id, { ...file, ...captureTimeOf(asset, header, offsets[i]!), modifiedAt: asset.modifiedAt }];
      }),
    );
  }

  function remember(fresh: Map<AssetId, FileFacts>): void {
    try {
      for (const [id, facts] of fresh) cache.set(id, JSON.stringify(facts));
    } catch {
      // A full device must still be listed, or it could never be cleaned. The facts are read again next time.
    }
  }

  async function readPage(ids: readonly AssetId[]): Promise<PhotoRef[]> {
    const assets = await engine.readAssets(ids);
    const known = assets.map(recall);
    const fresh = await readFacts(assets.filter((_, i) => !known[i]));
    remember(fresh);
    return assets.flatMap((asset, i) => {
      const facts = known[i] ?? fresh.get(asset.id);
      return facts ? photoOf(asset, facts) : [];
    });
  }

  return async (ids, onProgress) => {
    const photos: PhotoRef[] = [];
    let done = 0;
    for (const page of inBatches(ids, PAGE_SIZE)) {
      photos.push(...(await readPage(page)));
      done += page.length;
      onProgress?.({ done, total: ids.length });
    }
    return photos;
  };
}
