import { messageOf } from '@photo-cleaner/core/work/errors';
import { availableParallelism, totalmem } from 'node:os';
import type { Piscina } from 'piscina';
import type * as worker from './worker';

type Tasks = typeof worker;
type TaskQueue = Piscina['options']['taskQueue'];
type Queued = Parameters<TaskQueue['push']>[0] & { name?: string };

const BYTES_A_THREAD = 512e6;
export const THREADS = Math.max(1, Math.min(availableParallelism(), Math.floor(totalmem() / BYTES_A_THREAD)));

/** No worker can run at all, which is no fault of any one photo. */
export class PoolFailure extends Error {}

export interface WorkerPool {
  run<Name extends keyof Tasks>(
    name: Name,
    task: Parameters<Tasks[Name]>[0],
  ): Promise<Awaited<ReturnType<Tasks[Name]>>>;
  /** Waits for the tasks that were handed in. */
  close(): Promise<void>;
}

/** Someone is looking at an empty tile, so pictures go before analyses. */
function rendersFirst(): TaskQueue {
  const renders: Queued[] = [];
  const analyses: Queued[] = [];
  const lineOf = (task: Queued): Queued[] => (task.name === 'render' ? renders : analyses);
  return {
    get size(): number {
      return renders.length + analyses.length;
    },
    shift: () => renders.shift() ?? analyses.shift() ?? null,
    push: (task) => lineOf(task).push(task),
    unshift: (task) => lineOf(task).unshift(task),
    remove: (task) => lineOf(task).splice(lineOf(task).indexOf(task), 1),
  };
}

interface Started {
  threads: Piscina;
  failure?: PoolFailure;
}

/** Nothing is loaded or started before the first task. */
export function createWorkerPool(filename: string): WorkerPool {
  let starting: Promise<Started> | undefined;

  async function start(): Promise<Started> {
    const { default: Piscina } = await import('piscina');
    const threads = new Piscina({
      filename,
      name: 'ready',
      // Piscina replaces a crashed thread only up to the minimum.
      minThreads: THREADS,
      maxThreads: THREADS,
      taskQueue: rendersFirst(),
      stricterFIFO: true,
      recordTiming: false,
      // Left alone, each thread's grows to 48 MB in the course of a long scan, and is no quicker.
      resourceLimits: { maxYoungGenerationSizeMb: 24 },
    });
    const started: Started = { threads };
    const fail = (error: unknown): void => {
      if (started.failure) return;
      started.failure = new PoolFailure(`The analyser could not run (${messageOf(error)}).`);
      starting = undefined;
      void threads.destroy();
    };
    threads.on('error', fail);
    await threads.run(null).catch(fail);
    return started;
  }

  return {
    async run(name, task) {
      const started = await (starting ??= start());
      if (started.failure) throw started.failure;
      return started.threads.run(task, { name }).catch((error: unknown) => Promise.reject(started.failure ?? error));
    },
    async close() {
      const closing = starting;
      starting = undefined;
      await (await closing)?.threads.close();
    },
  };
}
