export type AssetId = string;
export type AlbumId = string;

export interface GeoPoint {
  lat: number;
  lon: number;
}

export type MediaSubtype = 'screenshot' | 'edited' | 'live' | 'raw' | 'panorama' | 'hdr' | 'portrait' | 'video';

/** One photo as the library lists it. A pair, a Live Photo and a photo with sidecars are each one. */
export interface PhotoRef {
  assetId: AssetId;
  fileName: string;
  /** Milliseconds since 1970. */
  createdAt: number;
  /** Minutes east of UTC where the photo was taken. */
  utcOffset: number;
  /** False where `createdAt` only says when the file was saved. */
  hasCameraTime: boolean;
  /** Moves whenever the picture may have changed. */
  modifiedAt: number;
  location: GeoPoint | null;
  /** Of all the photo's files together. */
  byteSize: number;
  isByteSizeEstimated: boolean;
  isFavorite: boolean;
  mediaSubtype: readonly MediaSubtype[];
  burstId: string | null;
  /** As displayed. */
  width: number;
  height: number;
  albumIds: readonly AlbumId[];
  /** How many kinds of camera metadata the file carries, to tell an original from an export. */
  metadataCount: number;
  /** How many sidecars, captions and the like were added to it, where the library can tell. */
  noteCount?: number;
  /** False for photos that the system will not let go, such as those of a shared album. */
  canDelete: boolean;
  /** The library knows that the user wants it, as when it is in an album that they saved. */
  isWanted?: boolean;
  /** A file in an album that was saved by copying. No cleanup looks at it. */
  isSavedCopy?: boolean;
}

export interface Album {
  id: AlbumId;
  name: string;
}

export interface SkippedPhoto {
  assetId: AssetId;
  fileName: string;
  /** A sentence for the user. */
  cause: string;
}

export function hasSubtype(photo: PhotoRef, subtype: MediaSubtype): boolean {
  return photo.mediaSubtype.includes(subtype);
}

/** Not `localeCompare`: results must not depend on the device's language. */
export function compareText(a: string, b: string): number {
  return a < b ? -1 : a > b ? 1 : 0;
}

export function inCaptureOrder(a: PhotoRef, b: PhotoRef): number {
  return a.createdAt - b.createdAt || compareText(a.assetId, b.assetId);
}
