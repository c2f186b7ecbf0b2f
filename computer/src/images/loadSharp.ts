import type sharp from 'sharp';

let loading: Promise<typeof sharp> | undefined;

/** The bundler hoists a plain import, and a run that finds everything cached would then pay for loading libvips. */
export function loadSharp(): Promise<typeof sharp> {
  return (loading ??= import('sharp').then(({ default: loaded }) => {
    // Each core has a photo of its own, and the cache would keep files open that are about to be deleted.
    loaded.concurrency(1);
    loaded.cache(false);
    // It would search every JPEG for a gain map, of which nothing is used.
    loaded.block({ operation: ['VipsForeignLoadUhdr'] });
    return loaded;
  }));
}
