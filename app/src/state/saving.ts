import type { Storage } from '@photo-cleaner/core/ports';
import { messageOf } from '@photo-cleaner/core/work/errors';
import { savesEnded } from './noticesSlice';
import { perStore } from './perStore';
import type { AppThunk } from './store';

type Write = (storage: Storage) => Promise<unknown>;

const queueOf = perStore(() => ({ unsaved: new Map<string, Write>(), tail: Promise.resolve(true) }));

/** Writes whatever is not stored yet, and tells whether all of it is now. It never rejects. */
export function flushSaves(): AppThunk<Promise<boolean>> {
  return (dispatch, getState, { storage }) => {
    const queue = queueOf(getState);
    queue.tail = queue.tail.then(async () => {
      let failure: string | null = null;
      for (const [key, write] of queue.unsaved) {
        try {
          await write(storage);
          if (queue.unsaved.get(key) === write) queue.unsaved.delete(key);
        } catch (error) {
          failure = messageOf(error);
        }
      }
      if (failure !== getState().notices.saveFailure) dispatch(savesEnded({ failure }));
      return failure === null;
    });
    return queue.tail;
  };
}

/**
 * Stores user data, one write at a time and in order. A write replaces a waiting one of the same `key`.
 * One that fails is shown above every screen with a retry, and is tried again with the next save.
 */
export function save(key: string, write: Write, waitMs = 0): AppThunk {
  return (dispatch, getState) => {
    const { unsaved } = queueOf(getState);
    unsaved.delete(key);
    unsaved.set(key, write);
    if (waitMs > 0) setTimeout(() => void dispatch(flushSaves()), waitMs);
    else void dispatch(flushSaves());
  };
}

/** A page that is closing cannot wait its turn. The writes stay queued, so one that lives on repeats them in order. */
export function saveAtOnce(): AppThunk {
  return (_, getState, { storage }) => {
    const queue = queueOf(getState);
    const { tail, unsaved } = queue;
    queue.tail = Promise.allSettled([...unsaved.values()].map((write) => write(storage))).then(() => tail);
  };
}
