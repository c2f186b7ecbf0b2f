import type { Piscina } from 'piscina';

type Options = Piscina['options'];
type Queued = Parameters<Options['taskQueue']['push']>[0] & { name?: string };
type Balancer = NonNullable<Options['loadBalancer']>;

export const LIGHT_TASKS_A_THREAD = 2;

/** Someone is looking at an empty tile, so pictures go before analyses. */
export function rendersFirst(): Options['taskQueue'] {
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

/** Light tasks share a thread, so that no core idles between the steps of one. Any other has a thread to itself. */
export function sharingWhenLight(isLight: (task: Parameters<Balancer>[0]) => boolean): Balancer {
  const isShared = new Map<number, boolean>();
  return (task, threads) => {
    const thread =
      threads.find(({ currentUsage }) => currentUsage === 0) ??
      threads.find(({ id, currentUsage }) => isLight(task) && isShared.get(id) && currentUsage < LIGHT_TASKS_A_THREAD);
    if (thread) isShared.set(thread.id, isLight(task));
    return thread ?? null;
  };
}
