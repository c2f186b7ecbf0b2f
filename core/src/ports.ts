import type { Likeness, PhotoScores } from './model/analysis';
import type { Entitlement } from './model/entitlement';
import type { Album, AlbumId, AssetId, PhotoRef, SkippedPhoto } from './model/photo';

// Every port rejects with an Error whose message is a sentence for the user.

export interface Progress {
  done: number;
  total: number;
}

export type OnProgress = (progress: Progress) => void;

export interface Listing {
  photos: PhotoRef[];
  /** Listed for their size alone, never analysed. */
  videos: PhotoRef[];
  albums: Album[];
  /** Files that look like photos and cannot be read. */
  skipped: SkippedPhoto[];
}

/** What the system said. Core reads the library afterwards to learn what really went. */
export type DeleteAnswer = { kind: 'done' } | { kind: 'declined' } | { kind: 'failed'; cause: string };

export interface PhotoLibrary {
  /** Rejects when the library is out of reach, which must never look like an empty library. */
  list(onProgress?: OnProgress): Promise<Listing>;
  /** These photos or videos as they are now, without those that are gone. Rejects where it cannot tell. */
  read(ids: readonly AssetId[]): Promise<PhotoRef[]>;
  /** For each id, a SHA-256 in hex over all the photo's resources, or null where one is not at hand. */
  hash(ids: readonly AssetId[]): Promise<(string | null)[]>;
  /** Always a new album, whatever albums have that name. */
  createAlbum(name: string, ids: readonly AssetId[]): Promise<Album>;
  addToAlbum(albumId: AlbumId, ids: readonly AssetId[]): Promise<void>;
  markFavorites(ids: readonly AssetId[]): Promise<void>;
  /** Moves photos to where the system can restore them, with at most one system prompt. */
  delete(ids: readonly AssetId[], onProgress?: OnProgress): Promise<DeleteAnswer>;
}

export interface Unanalysable {
  cause: string;
  /** True where the same file would fail again, so that it is not retried until it changes. */
  isLasting: boolean;
}

/** `quick` lets the analyser stop at a glance where the photo is plainly fine. */
export type Look = 'quick' | 'close';

/** A distance of `toBeat` (0.35 at most) or more may be given as infinity. */
export type Distance = (a: Likeness, b: Likeness, toBeat?: number) => number;

export interface Analyzer {
  /** Cached results of another revision are analysed again. From 0 to 65,535. */
  readonly revision: number;
  /** How many `analyze` calls to keep under way. An adapter sends them across its boundary in batches. */
  readonly concurrency: number;
  /** Rejects only where the analyser itself fails, never for one bad photo. */
  analyze(assetId: AssetId, look: Look): Promise<PhotoScores | Unanalysable>;
  /** Below 0.35, two photos are tries at the same shot. */
  readonly distance: Distance;
  /** Of photos whose preview was too small, those that now have a better one on the device. */
  withBetterPreview(ids: readonly AssetId[]): Promise<AssetId[]>;
  /** Gives up the calls under way. They settle soon, in any manner. */
  cancel(): void;
}

/** Disposable records. A missing or damaged cache reads as empty. */
export interface ByteCache {
  getMany(keys: readonly string[]): Promise<(Uint8Array | null)[]>;
  putMany(entries: readonly (readonly [key: string, value: Uint8Array])[]): Promise<void>;
  clear(): Promise<void>;
}

/** What the user chose, as text by key. Keys match `[a-z0-9.-]+`. A write is whole or not at all. */
export interface Storage {
  keys(): Promise<string[]>;
  read(key: string): Promise<string | null>;
  write(key: string, text: string): Promise<void>;
  remove(key: string): Promise<void>;
}

export interface Product {
  id: string;
  /** In the user's currency, ready to show. */
  price: string;
}

export type PurchaseOutcome =
  { kind: 'purchased'; entitlement: Entitlement } | { kind: 'pending' } | { kind: 'cancelled' };

/** Each call rejects when the store is slow or unreachable. */
export interface Store {
  product(): Promise<Product>;
  purchase(): Promise<PurchaseOutcome>;
  /** May ask the user to sign in. */
  restore(): Promise<Entitlement>;
  /** Asks nothing of the user. It is read at every launch, since a refund sends no event. */
  entitlement(): Promise<Entitlement>;
  /** Reports a purchase that completes later, such as one that a parent approves. Returns how to stop. */
  onEntitlement(listener: (entitlement: Entitlement) => void): () => void;
}

export interface Ports {
  library: PhotoLibrary;
  analyzer: Analyzer;
  cache: ByteCache;
  storage: Storage;
}
