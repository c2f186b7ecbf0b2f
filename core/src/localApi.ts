import type { AssetId, PhotoRef } from './model/photo';
import type { Analyzer, ByteCache, Listing, Look, PhotoLibrary, Progress, Storage } from './ports';

// How the app in a browser talks to the local process. A call is a POST to /api/NAME of its arguments, one
// after another, in MessagePack; the answer is a stream of frames, of which the last is the result or the error.

export interface LocalApi extends Omit<PhotoLibrary, 'list' | 'delete'> {
  describe(): Promise<{ libraryName: string; revision: number; concurrency: number }>;
  /** The photos come before the result, in frames. */
  list(): Promise<Omit<Listing, 'photos'>>;
  delete(ids: readonly AssetId[]): ReturnType<PhotoLibrary['delete']>;
  analyze(ids: readonly AssetId[], look: Look): Promise<Awaited<ReturnType<Analyzer['analyze']>>[]>;
  cancelAnalysis(): Promise<void>;
  readCache: ByteCache['getMany'];
  writeCache: ByteCache['putMany'];
  clearCache: ByteCache['clear'];
  storedKeys: Storage['keys'];
  readStored: Storage['read'];
  writeStored(key: string, ...partsOfText: string[]): Promise<void>;
  removeStored: Storage['remove'];
  /** Gives the address of a zip of these photos. */
  prepareZip(ids: readonly AssetId[]): Promise<string>;
  /** Takes the ids that POST /drop gave. */
  adoptDropped(ids: readonly AssetId[]): Promise<PhotoRef[]>;
}

/** Photos come as JSON: built field by field, as MessagePack's decoder does, each takes five times the memory. */
export type Update = { progress: Progress } | { photosJson: string };
export type Frame = Update | { result: unknown } | { error: string };
