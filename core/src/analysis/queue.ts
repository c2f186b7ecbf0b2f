import pMap from 'p-map';
import type { PhotoRef } from '../model/photo';
import type { Look, Ports } from '../ports';
import { stopIfCancelled } from '../work/slices';
import { remember } from './cache';
import { analysisOf, isAnalysed, type Finding } from './record';

/** A crash costs at most this much work. */
const SAVE_EVERY_MS = 2_000;

interface QueueOptions {
  look: Look;
  signal: AbortSignal | undefined;
  onFinding: (photo: PhotoRef, finding: Finding) => void;
}

/** Analyses photos in the given order. What is done stays cached, also after a cancel or a failure. */
export async function runQueue(
  photos: readonly PhotoRef[],
  ports: Pick<Ports, 'analyzer' | 'cache'>,
  { look, signal, onFinding }: QueueOptions,
): Promise<void> {
  const { analyzer } = ports;
  const unsaved: [PhotoRef, Finding][] = [];
  let savedAt = Date.now();

  async function analyse(photo: PhotoRef): Promise<void> {
    stopIfCancelled(signal);
    const result = await analyzer.analyze(photo.assetId, look).finally(() => stopIfCancelled(signal));
    const finding = isAnalysed(result) ? analysisOf(photo, result, Date.now(), null) : result;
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
