import { distance } from '@photo-cleaner/core/likeness/distance';
import type { AssetId } from '@photo-cleaner/core/model/photo';
import type { Analyzer } from '@photo-cleaner/core/ports';
import { SCORING_REVISION } from '@photo-cleaner/core/scoring/score';
import { builtPath } from '../builtPath';
import type { ImageFile } from '../images/imageFile';
import { LIGHT_TASKS_A_THREAD } from './scheduling';
import { GONE, unanalysable } from './unanalysable';
import { createWorkerPool, PoolFailure, THREADS } from './workerPool';

export interface ComputerAnalyzer extends Analyzer {
  /** An upright JPEG with no metadata. */
  render(id: AssetId, longerSide: number): Promise<Uint8Array>;
  /** Has the threads load their libraries now. What fails here fails again, and is told, with the first photo. */
  warmUp(): void;
  close(): Promise<void>;
}

const sharedFlag = (): Uint8Array => new Uint8Array(new SharedArrayBuffer(1));

export function createComputerAnalyzer(
  imageFile: (id: AssetId) => Promise<ImageFile | null>,
  workerPath: string = builtPath('worker.js'),
): ComputerAnalyzer {
  const pool = createWorkerPool(workerPath);
  let cancelledFlag = sharedFlag();

  function cancel(): void {
    Atomics.store(cancelledFlag, 0, 1);
    cancelledFlag = sharedFlag();
  }

  return {
    revision: SCORING_REVISION,
    // With a photo in waiting, no thread idles while the main one looks up the next.
    concurrency: THREADS * (LIGHT_TASKS_A_THREAD + 1),
    distance,
    cancel,
    withBetterPreview: async () => [],

    async analyze(id, look) {
      const cancelled = cancelledFlag;
      try {
        const file = await imageFile(id);
        return file ? await pool.run('analyze', { file, look, cancelled }) : GONE;
      } catch (error) {
        if (error instanceof PoolFailure) throw error;
        return unanalysable(error);
      }
    },

    async render(id, longerSide) {
      const file = await imageFile(id);
      if (!file) throw new Error(GONE.cause);
      return pool.run('render', { file, longerSide });
    },

    warmUp() {
      for (let thread = 0; thread < THREADS; thread++) pool.run('warmUp', undefined).catch(() => {});
    },

    async close() {
      cancel();
      await pool.close();
    },
  };
}
