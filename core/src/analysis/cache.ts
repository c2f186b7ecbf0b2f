import { pMapIterable } from 'p-map';
import type { PhotoRef } from '../model/photo';
import type { Ports } from '../ports';
import { inBatches } from '../work/collections';
import { pacer } from '../work/slices';
import { decodeRecord, encodeRecord, isAnalysed, type Finding } from './record';

type CachePorts = Pick<Ports, 'analyzer' | 'cache'>;

export type Findings = Map<PhotoRef, Finding>;

const READ_AT_ONCE = 500;
/** In a browser each read is a request, which is answered while the last one is decoded. */
const READS_UNDER_WAY = 3;

/** What is cached and still holds. */
export async function recall(
  photos: readonly PhotoRef[],
  { analyzer, cache }: CachePorts,
  signal?: AbortSignal,
): Promise<Findings> {
  const findings: Findings = new Map();
  const pace = pacer(signal);
  const reads = pMapIterable(
    inBatches(photos, READ_AT_ONCE),
    async (batch) => ({ batch, records: await cache.getMany(batch.map((photo) => photo.assetId)) }),
    { concurrency: READS_UNDER_WAY },
  );
  for await (const { batch, records } of reads) {
    const tooSmall: PhotoRef[] = [];
    batch.forEach((photo, i) => {
      const record = records[i];
      const finding = record && decodeRecord(photo, record, analyzer.revision);
      if (!finding) return;
      findings.set(photo, finding);
      if (isAnalysed(finding) && finding.preview === 'tooSmall') tooSmall.push(photo);
    });
    if (tooSmall.length > 0) {
      const improved = new Set(await analyzer.withBetterPreview(tooSmall.map((photo) => photo.assetId)));
      for (const photo of tooSmall) if (improved.has(photo.assetId)) findings.delete(photo);
    }
    await pace();
  }
  return findings;
}

export async function remember(
  findings: Iterable<[PhotoRef, Finding]>,
  { analyzer, cache }: CachePorts,
): Promise<void> {
  const records = [...findings]
    .filter(([, finding]) => isAnalysed(finding) || finding.isLasting)
    .map(([photo, finding]) => [photo.assetId, encodeRecord(photo, finding, analyzer.revision)] as const);
  if (records.length > 0) await cache.putMany(records);
}
