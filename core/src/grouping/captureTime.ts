import type { PhotoRef } from '../model/photo';

const secondOf = (photo: PhotoRef): number => Math.floor(photo.createdAt / 1000);

/** What the camera's clock showed, which an export keeps even where it loses the offset. */
export const clockSecondOf = (photo: PhotoRef): number => secondOf(photo) + 60 * photo.utcOffset;

/** Zero where the camera wrote none, or an export lost them. */
export const subSecondsOf = (photo: PhotoRef): number =>
  photo.hasCameraTime ? photo.createdAt - 1000 * secondOf(photo) : 0;

/** The part of a capture time that no offset changes, since offsets are whole quarters of an hour. */
export const secondInQuarterHour = (photo: PhotoRef): number => ((secondOf(photo) % 900) + 900) % 900;

export function haveDifferentCaptureTimes(a: PhotoRef, b: PhotoRef): boolean {
  if (!a.hasCameraTime || !b.hasCameraTime) return false;
  if (secondOf(a) !== secondOf(b) && clockSecondOf(a) !== clockSecondOf(b)) return true;
  return subSecondsOf(a) > 0 && subSecondsOf(b) > 0 && subSecondsOf(a) !== subSecondsOf(b);
}
