import type { AssetId } from '@photo-cleaner/core/model/photo';
import type { Platform } from '../types';
import { callLocal, fetchLocal } from './callLocal';
import { photoAddress } from './PhotoImage';

/** Chromium's share sheet refuses more files than this. */
const MOST_IN_A_SHEET = 10;
const SHARED_SIDE = 4096;

async function jpegOf(id: AssetId, name: string): Promise<File> {
  const response = await fetchLocal(photoAddress(id, SHARED_SIDE), { cache: 'no-store' });
  return new File([await response.blob()], `${name}.jpg`, { type: 'image/jpeg' });
}

function hasShareSheet(): boolean {
  return 'canShare' in navigator && navigator.canShare({ files: [new File([], 'photo.jpg', { type: 'image/jpeg' })] });
}

export const share: Platform['share'] = async (ids, name) => {
  if (ids.length <= MOST_IN_A_SHEET && hasShareSheet()) {
    const files = await Promise.all(ids.map((id, index) => jpegOf(id, `${name} ${index + 1}`)));
    try {
      await navigator.share({ title: name, files });
      return 'shared';
    } catch (error) {
      // Any other refusal, as when the tap is too long ago, leaves the zip.
      if (error instanceof DOMException && error.name === 'AbortError') return 'cancelled';
    }
  }
  const href = await callLocal('prepareZip', [ids]);
  Object.assign(document.createElement('a'), { href, download: `${name}.zip` }).click();
  return 'downloaded';
};
