import type { JudgedPhoto } from '../model/analysis';
import type { OnProgress, Ports } from '../ports';
import { addTo, groupBy, inBatches } from '../work/collections';
import { each, inSlices, stopIfCancelled, type Work } from '../work/slices';
import { remember } from './cache';

const HASHED_AT_ONCE = 64;

function* mayBeIdentical(photos: readonly JudgedPhoto[]): Work<JudgedPhoto[]> {
  const bySize = new Map<number, JudgedPhoto[]>();
  const candidates: JudgedPhoto[] = [];
  yield* each(photos, (judged) => addTo(bySize, judged.photo.byteSize, judged));
  yield* each(bySize.values(), (sameSize) => {
    if (sameSize.length === 1) return;
    for (const sameShape of groupBy(sameSize, ({ photo }) => photo.width / photo.height).values()) {
      if (sameShape.length > 1) sameShape.forEach((judged) => candidates.push(judged));
    }
  });
  return candidates;
}

/** Fills in `contentHash` where it can matter. Reading every byte of every photo would double a scan. */
export async function addHashes(
  photos: readonly JudgedPhoto[],
  ports: Omit<Ports, 'storage'>,
  signal: AbortSignal | undefined,
  onProgress: OnProgress,
): Promise<void> {
  const unhashed = (await inSlices(mayBeIdentical(photos), signal)).filter(({ analysis }) => !analysis.contentHash);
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
