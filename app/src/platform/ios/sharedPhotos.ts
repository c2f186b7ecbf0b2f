import type { AssetId, PhotoRef } from '@photo-cleaner/core/model/photo';
import { clearSharedPayloads, getSharedPayloads, type SharePayload } from 'expo-sharing';
import type { PhotoEngine } from '../../../modules/photo-engine/src/types';
import type { Unsubscribe } from '../types';
import { whenOpenedWithAccess } from './access';
import { rethrowAsSentence } from './engineErrors';
import { findOriginals } from './findOriginals';
import type { PhotoReader } from './photoReader';

export function onSharedPhotos(
  engine: PhotoEngine,
  readPhotos: PhotoReader,
  listener: (photos: Promise<PhotoRef[]>) => void,
): Unsubscribe {
  // One share both opens a link and brings the app forward, and must be handed over once.
  let isTaking = false;

  async function take(payloads: readonly SharePayload[]): Promise<AssetId[]> {
    isTaking = true;
    try {
      return await engine.keepSharedFiles(
        payloads.flatMap(({ shareType, value }) => (shareType === 'image' ? value : [])),
      );
    } finally {
      isTaking = false;
      clearSharedPayloads();
    }
  }

  async function receive(payloads: readonly SharePayload[]): Promise<PhotoRef[]> {
    const files = await readPhotos(await take(payloads));
    const originals = await findOriginals(files, engine, readPhotos);
    await engine.discardSharedFiles([...originals.keys()]);
    return files.map((file) => originals.get(file.assetId) ?? file);
  }

  return whenOpenedWithAccess(() => {
    const payloads = isTaking ? [] : getSharedPayloads();
    if (payloads.length > 0) listener(receive(payloads).catch(rethrowAsSentence));
  });
}
