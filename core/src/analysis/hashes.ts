import type { JudgedPhoto } from '../model/analysis';
import type { PhotoRef } from '../model/photo';
import type { OnProgress, Ports } from '../ports';
import { addTo, groupBy, inBatches } from '../work/collections';
import { each, stopIfCancelled, type Work } from '../work/slices';
import { remember, type Findings } from './cache';
import { isAnalysed } from './record';

const HASHED_AT_ONCE = 64;

/** The photos that are worth hashing. Reading every byte of every photo would double a scan. */
export function* mayBeIdentical(photos: readonly PhotoRef[]): Work<Set<PhotoRef>> {
  const bySize = new Map<number, PhotoRef[]>();
  const candidates = new Set<PhotoRef>();
  yield* each(photos, (photo) => addTo(bySize, photo.byteSize, photo));
  yield* each(bySize.values(), (sameSize) => {
    if (sameSize.length === 1) return;
    for (const sameShape of groupBy(sameSize, (photo) => photo.width / photo.height).values()) {
      if (sameShape.length > 1) sameShape.forEach((photo) => candidates.add(photo));
    }
  });
  return candidates;
}

/** Fills in `contentHash` for photos that were analysed before another of their size came. */
export async function addHashes(
  photos: ReadonlySet<PhotoRef>,
  findings: Findings,
  ports: Omit<Ports, 'storage'>,
  signal: AbortSignal | undefined,
  onProgress: OnProgress,
): Promise<void> {
  const unhashed: JudgedPhoto[] = [];
  for (const photo of photos) {
    const analysis = findings.get(photo);
    if (analysis && isAnalysed(analysis) && !analysis.contentHash) unhashed.push({ photo, analysis });
  }
  let done = 0;
  for (const batch of inBatches(unhashed, HASHED_AT_ONCE)) {
    stopIfCancelled(signal);
    const hashes = await ports.library.hash(batch.map(({ photo }) => photo.assetId));
    batch.forEach(({ analysis }, i) => (analysis.contentHash = hashes[i] ?? null));
    const hashed = batch.filter(({ analysis }) => analysis.contentHash);
    await remember(
      hashed.map(({ photo, analysis }) => [photo, analysis]),
      ports,
    );
    done += batch.length;
    if (hashed.length > 0) onProgress({ done, total: unhashed.length });
  }
}
