import { createPlatform as createWithoutIt } from '../app/src/platform/createPlatform';
import type { Platform } from '../app/src/platform/types';
import { localStore } from './localStore';

/** Chosen by `PHOTO_CLEANER_STORE=local`. Every launch starts on the free tier. */
export async function createPlatform(): Promise<Platform> {
  return { ...(await createWithoutIt()), store: localStore() };
}
