import type { MediaSubtype } from '@photo-cleaner/core/model/photo';
import type { ImageFile } from '../../images/imageFile';

/** What one file says about itself. Whatever it does not say is absent. */
export interface Facts {
  format?: ImageFile['format'];
  /** As displayed. */
  width?: number;
  height?: number;
  metadataCount?: number;
  /** The kinds of things that a person added, such as a caption or keywords. */
  noteCount?: number;
  /** What the camera's clock showed, in milliseconds as if that were UTC. */
  wallTime?: number;
  utcOffset?: number;
  lat?: number;
  lon?: number;
  /** Shared by the still and the video of a Live Photo. */
  liveId?: number;
  subtype?: MediaSubtype;
  isFavorite?: boolean;
  burstId?: string;
  /** The moment of capture, in milliseconds since 1970. */
  instant?: number;
  seconds?: number;
  /** Named like a sidecar, but some other program's file. */
  isForeign?: boolean;
  /** Why the file is of no use, as a sentence. */
  problem?: string;
  /** The problem is the disk's, and says nothing about what the file holds. */
  isOutOfReach?: boolean;
}

export function isFavoriteRating(rating: number): boolean {
  return rating >= 4 && rating <= 5;
}

/** The first 32 bits are plenty to tell apart files that share a name, and keep the cache small. */
export function liveIdIn(text: string): number | undefined {
  const uuid = /([\da-f]{8})(-[\da-f]{4}){3}-[\da-f]{12}/i.exec(text);
  return uuid ? parseInt(uuid[1]!, 16) : undefined;
}
