import type { PhotoRef } from '@photo-cleaner/core/model/photo';
import type { Platform } from '../types';
import { callLocal, fetchLocal } from './callLocal';

async function handOver(items: readonly DataTransferItem[]): Promise<PhotoRef[]> {
  if (items.some((item) => item.webkitGetAsEntry()?.isDirectory)) {
    throw new Error('Drop photos, not folders. To work on a folder, start photo-cleaner on it.');
  }
  const ids: string[] = [];
  for (const file of items.flatMap((item) => item.getAsFile() ?? [])) {
    const query = new URLSearchParams({ name: file.name, modifiedAt: String(file.lastModified) });
    ids.push(await (await fetchLocal(`/drop?${query}`, { method: 'POST', body: file })).text());
  }
  return callLocal('adoptDropped', [ids]);
}

export const onDroppedPhotos: Platform['onSharedPhotos'] = (listener) => {
  const listening = new AbortController();
  const { signal } = listening;
  window.addEventListener(
    'dragover',
    (event) => event.dataTransfer?.types.includes('Files') && event.preventDefault(),
    { signal },
  );
  window.addEventListener(
    'drop',
    (event) => {
      const files = [...(event.dataTransfer?.items ?? [])].filter((item) => item.kind === 'file');
      if (files.length === 0) return;
      event.preventDefault();
      listener(handOver(files));
    },
    { signal },
  );
  return () => listening.abort();
};
