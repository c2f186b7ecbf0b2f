// What a pretend iPhone holds. The stand-ins beside this file follow Apple's documentation as we read it, so they
// show that the adapters handle each answer, and not that a device gives it.
import type { PurchaseOutcome } from '@photo-cleaner/core/ports';
import { NOON } from '../../../../test/fakes/photos';
import type { AlbumRecord, AssetRecord, FaceRecord, FilesRecord } from '../../../modules/photo-engine/src/types';
import type { Access } from '../../../src/platform/types';

export interface Asset extends AssetRecord, FilesRecord {
  /** Stands for the bytes of each of its files. */
  contents: string[];
  /** Pictures of one scene are retakes. */
  scene: number;
  faces: FaceRecord[];
  onDevice: 'everything' | 'thumbnail' | 'nothing';
  /** Whether limited access covers it. */
  isChosen: boolean;
}

export function anAsset(id: string, fields: Partial<Asset> = {}): Asset {
  return {
    id,
    isInLibrary: true,
    createdAt: NOON,
    modifiedAt: NOON,
    location: null,
    width: 4032,
    height: 3024,
    isFavorite: false,
    subtypes: [],
    burstId: null,
    representsBurst: false,
    isBurstPick: false,
    allowsDelete: true,
    fileName: `${id}.HEIC`,
    byteSize: 2_000_000,
    hasRaw: false,
    header: null,
    contents: [id],
    scene: 1,
    faces: [],
    onDevice: 'everything',
    isChosen: true,
    ...fields,
  };
}

export function newPhone() {
  return {
    access: 'full' as Access,
    accessAnswer: 'full' as Access,
    isLibraryAvailable: true,
    assets: [] as Asset[],
    albums: [] as AlbumRecord[],
    /** The share extension's files, by URL. */
    inbox: {} as Record<string, Asset>,
    /** What the user does at the next system prompt or sheet. */
    answer: 'allow' as 'allow' | 'decline' | 'none',
    hasSpace: true,
    vision: 'works' as 'works' | 'constantPrint' | 'fails',
    changeListeners: new Set<() => void>(),
    /** What the app has done. */
    log: { deletePrompts: 0, filesRead: [] as string[], batches: [] as number[], shared: [] as string[] },
    store: {
      ownsPro: false,
      isReachable: true,
      isSlow: false,
      /** Whether StoreKit's own copy of the purchases is there when offline. */
      remembersOffline: true,
      nextPurchase: 'purchased' as PurchaseOutcome['kind'],
      unfinished: new Set<string>(),
      listeners: new Set<(purchase: unknown) => void>(),
    },
  };
}

export const phone = newPhone();

export function listenerIn<Listener>(listeners: Set<Listener>, listener: Listener) {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
}

/** As Expo wraps what a module throws. */
export function nativeError(code: string, reason = 'A reason for programmers') {
  return Object.assign(new Error(`Calling the function has failed\n→ Caused by: ${reason}`), { code });
}
