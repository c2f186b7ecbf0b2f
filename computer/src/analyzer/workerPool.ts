import { messageOf } from '@photo-cleaner/core/work/errors';
import { availableParallelism, totalmem } from 'node:os';
import type { Piscina } from 'piscina';
import { isLight } from '../images/imageFile';
import { LIGHT_TASKS_A_THREAD, rendersFirst, sharingWhenLight } from './scheduling';
import type * as worker from './worker';

type Tasks = typeof worker;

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

interface Started {
  threads: Piscina;
  /** The key under which Piscina shows a task's options to its balancer. */
  optionsKey: symbol;
  failure?: PoolFailure;
}

/** Nothing is loaded or started before the first task. */
export function createWorkerPool(filename: string): WorkerPool {
  let starting: Promise<Started> | undefined;

  async function start(): Promise<Started> {
    const { default: Piscina } = await import('piscina');
    const optionsKey = Piscina.queueOptionsSymbol;
    const threads = new Piscina({
      filename,
      name: 'ready',
      // Piscina replaces a crashed thread only up to the minimum.
      minThreads: THREADS,
      maxThreads: THREADS,
      taskQueue: rendersFirst(),
      concurrentTasksPerWorker: LIGHT_TASKS_A_THREAD,
      loadBalancer: sharingWhenLight((task) => Boolean(Reflect.get(task, optionsKey)?.isLight)),
      stricterFIFO: true,
      recordTiming: false,
      // Left alone, each thread's grows to 48 MB in the course of a long scan, and is no quicker.
      resourceLimits: { maxYoungGenerationSizeMb: 24 },
    });
    const started: Started = { threads, optionsKey };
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
      const options = { isLight: task !== undefined && isLight(task.file) };
      return started.threads
        .run({ ...task, [started.optionsKey]: options }, { name })
        .catch((error: unknown) => Promise.reject(started.failure ?? error));
    },
    async close() {
      const closing = starting;
      starting = undefined;
      await (await closing)?.threads.close();
    },
  };
}
