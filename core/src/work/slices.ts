import { nextTurn, SLICE_MS } from './nextTurn';

/** Long work, written to `yield` every few milliseconds so that the screen can be drawn in between. */
export type Work<Result> = Generator<void, Result, void>;

const SORTED_AT_ONCE = 512;

export class Cancelled extends Error {
  constructor() {
    super('Cancelled.');
  }
}

export function stopIfCancelled(signal: AbortSignal | undefined): void {
  if (signal?.aborted) throw new Cancelled();
}

/** Shared, since jobs that follow one another would otherwise each add a slice to the same hold. */
let sliceEnd = 0;

/** Gives a function to await between steps of work, which lets the screen draw whenever a slice is used up. */
export function pacer(signal?: AbortSignal): () => Promise<void> | undefined {
  const followsAJob = Math.abs(Date.now() - sliceEnd) <= SLICE_MS;
  if (!followsAJob) sliceEnd = Date.now() + SLICE_MS;
  const rest = async (): Promise<void> => {
    await new Promise<void>(nextTurn);
    sliceEnd = Date.now() + SLICE_MS;
  };
  return () => {
    stopIfCancelled(signal);
    return Date.now() < sliceEnd ? undefined : rest();
  };
}

export async function inSlices<Result>(work: Work<Result>, signal?: AbortSignal): Promise<Result> {
  const pace = pacer(signal);
  for (;;) {
    const resting = pace();
    if (resting) await resting;
    const step = work.next();
    if (step.done) return step.value;
  }
}

export function atOnce<Result>(work: Work<Result>): Result {
  for (;;) {
    const step = work.next();
    if (step.done) return step.value;
  }
}

/** `forEach` for a cheap `visit` over many items. */
export function* each<Item>(items: Iterable<Item>, visit: (item: Item, index: number) => void): Work<void> {
  let index = 0;
  for (const item of items) {
    visit(item, index++);
    if (index % 256 === 0) yield;
  }
}

/** A stable sort. The built-in one cannot pause, and holds a phone for a second on 100,000 photos. */
export function* sorted<Item>(items: readonly Item[], compare: (a: Item, b: Item) => number): Work<Item[]> {
  yield;
  if (items.length <= SORTED_AT_ONCE) return items.slice().sort(compare);
  const middle = items.length >> 1;
  const left = yield* sorted(items.slice(0, middle), compare);
  const right = yield* sorted(items.slice(middle), compare);
  if (compare(left[middle - 1]!, right[0]!) <= 0) return left.concat(right);
  const merged: Item[] = [];
  let l = 0;
  let r = 0;
  while (l < left.length && r < right.length) {
    merged.push(compare(left[l]!, right[r]!) <= 0 ? left[l++]! : right[r++]!);
    if ((l + r) % 2048 === 0) yield;
  }
  return merged.concat(left.slice(l), right.slice(r));
}
