import pMap from 'p-map';
import type { PhotoRef } from '../model/photo';
import type { Analyzer, Look, Ports } from '../ports';
import { stopIfCancelled } from '../work/slices';
import { remember } from './cache';
import { analysisOf, isAnalysed, type Finding } from './record';

/** A crash costs at most this much work. */
const SAVE_EVERY_MS = 2_000;

interface QueueOptions {
  look: Look;
  signal: AbortSignal | undefined;
  /** Null for a photo that can have no identical copy. */
  hashOf: (photo: PhotoRef) => Promise<string | null>;
  onFinding: (photo: PhotoRef, finding: Finding) => void;
}

/** Analyses photos in the given order. What is done stays cached, also after a cancel or a failure. */
export async function runQueue(
  photos: readonly PhotoRef[],
  ports: Pick<Ports, 'analyzer' | 'cache'>,
  { look, signal, hashOf, onFinding }: QueueOptions,
): Promise<void> {
  const { analyzer } = ports;
  const unsaved: [PhotoRef, Finding][] = [];
  const byHash = new Map<string | null, ReturnType<Analyzer['analyze']>>();
  let savedAt = Date.now();

  /** Identical files are decoded once. */
  async function findingOf(photo: PhotoRef): Promise<Finding> {
    const hash = await hashOf(photo);
    let result = byHash.has(hash) ? await byHash.get(hash) : undefined;
    if (!result || !isAnalysed(result)) {
      stopIfCancelled(signal);
      const analysing = analyzer.analyze(photo.assetId, look);
      if (hash) byHash.set(hash, analysing);
      result = await analysing;
    }
    return isAnalysed(result) ? analysisOf(photo, result, Date.now(), hash) : result;
  }

  async function analyse(photo: PhotoRef): Promise<void> {
    stopIfCancelled(signal);
    const finding = await findingOf(photo).finally(() => stopIfCancelled(signal));
    unsaved.push([photo, finding]);
    onFinding(photo, finding);
    if (Date.now() - savedAt < SAVE_EVERY_MS) return;
    savedAt = Date.now();
    await remember(unsaved.splice(0), ports);
  }

  const cancel = (): void => analyzer.cancel();
  signal?.addEventListener('abort', cancel);
  try {
    await pMap(photos, analyse, { concurrency: analyzer.concurrency });
  } finally {
    signal?.removeEventListener('abort', cancel);
    await remember(unsaved.splice(0), ports);
  }
}
