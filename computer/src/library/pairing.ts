import { offsetBetween } from '@photo-cleaner/core/model/cameraClock';
import { compareText } from '@photo-cleaner/core/model/photo';
import { DAY } from '@photo-cleaner/core/model/time';
import { isAppleEdit } from './fileNames';
import type { ReadFile } from './readFiles';

const SAME_SHOT_MS = 2000;
const LONGEST_LIVE_SECONDS = 6;
const LARGEST_LIVE_BYTES = 30_000_000;

/** The first names the photo. */
export type Parts = [ReadFile, ...ReadFile[]];

/** An original before its edit, a HEIC before its export, and each before the RAW file and video that join it. */
function precedence({ kind, name, facts }: ReadFile): number {
  if (kind === 'video') return 4;
  if (isAppleEdit(name)) return 3;
  if (kind === 'raw') return 2;
  return facts.format === 'heic' ? 0 : 1;
}

function wereSavedTogether(a: ReadFile, b: ReadFile): boolean {
  return Math.abs(a.state.modifiedAt - b.state.modifiedAt) < DAY / 2;
}

function isSameShot(a: ReadFile, b: ReadFile): boolean {
  if (a.facts.wallTime === undefined || b.facts.wallTime === undefined) return wereSavedTogether(a, b);
  return Math.abs(a.facts.wallTime - b.facts.wallTime) <= SAME_SHOT_MS;
}

function isLiveVideoOf(still: ReadFile, video: ReadFile): boolean {
  const { liveId, seconds = 0, instant } = video.facts;
  if (liveId !== undefined && still.facts.liveId !== undefined) return liveId === still.facts.liveId;
  if (!/\.(mov|mp4?)$/i.test(video.name)) return false;
  if (seconds > LONGEST_LIVE_SECONDS || video.state.size > LARGEST_LIVE_BYTES) return false;
  if (instant === undefined || still.facts.wallTime === undefined) return wereSavedTogether(still, video);
  return offsetBetween(still.facts.wallTime, instant) !== undefined;
}

function belongsTo(main: ReadFile, file: ReadFile): boolean {
  if (main.kind === 'video' || main.facts.problem || file.facts.problem) return false;
  if (file.kind === 'video') return isLiveVideoOf(main, file);
  const isItsRaw = file.kind === 'raw' && /\.(jpe?g|hei[cf]|hif)$/i.test(main.name);
  const isItsEdit = isAppleEdit(file.name) && !isAppleEdit(main.name);
  return (isItsRaw || isItsEdit) && isSameShot(main, file);
}

/** Sorts pictures and videos of one name into photos. Cameras reuse names, so a name alone joins nothing. */
export function pairUp(media: readonly ReadFile[]): Parts[] {
  const photos: Parts[] = [];
  for (const file of media.toSorted((a, b) => precedence(a) - precedence(b) || compareText(a.name, b.name))) {
    const owner = photos.find(([main]) => belongsTo(main, file));
    if (owner) owner.push(file);
    else photos.push([file]);
  }
  return photos;
}
