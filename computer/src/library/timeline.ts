import { offsetBetween } from '@photo-cleaner/core/model/cameraClock';
import type { PhotoRef } from '@photo-cleaner/core/model/photo';
import { DAY, MINUTE } from '@photo-cleaner/core/model/time';
import type { Item } from './items';
import type { Facts } from './metadata/facts';

/** A stretch of wall-clock time in which the photos that know their offset agree on it. */
export type ZoneSpan = [from: number, to: number, utcOffset: number];

type Clock = Pick<Facts, 'wallTime' | 'utcOffset' | 'instant'>;

/** How far a photo's offset is trusted for its neighbors. */
const REACH = 2 * DAY;

function clockOf({ media, sidecars }: Item): Clock {
  const sources = [...media, ...sidecars.map(({ file }) => file)].map(({ facts }) => facts);
  const { wallTime, utcOffset } = sources.find((facts) => facts.wallTime !== undefined) ?? {};
  const instant = sources.find((facts) => facts.instant !== undefined)?.instant;
  return { wallTime, instant, utcOffset: utcOffset ?? offsetBetween(wallTime, instant) };
}

export function zoneSpansOf(items: readonly Item[]): ZoneSpan[] {
  const known = items
    .map(clockOf)
    .filter((clock): clock is Required<Clock> => clock.utcOffset !== undefined)
    .sort((a, b) => a.wallTime - b.wallTime || a.utcOffset - b.utcOffset);
  const spans: ZoneSpan[] = [];
  for (const { wallTime, utcOffset } of known) {
    const last = spans.at(-1);
    if (last?.[2] === utcOffset && wallTime - last[1] <= 2 * REACH) last[1] = wallTime;
    else spans.push([wallTime, wallTime, utcOffset]);
  }
  return spans;
}

function neighborsOffset(spans: readonly ZoneSpan[], wallTime: number): number | undefined {
  let low = 0;
  for (let high = spans.length; low < high;) {
    const middle = (low + high) >> 1;
    if (spans[middle]![0] <= wallTime) low = middle + 1;
    else high = middle;
  }
  const [before, after] = [spans[low - 1], spans[low]];
  const since = before ? wallTime - before[1] : Infinity;
  const until = after ? after[0] - wallTime : Infinity;
  return Math.min(since, until) > REACH ? undefined : (since <= until ? before : after)?.[2];
}

function computersOffset(instant: number): number {
  return 0 - Math.round(new Date(instant).getTimezoneOffset());
}

export function captureTimeOf(
  item: Item,
  spans: readonly ZoneSpan[],
): Pick<PhotoRef, 'createdAt' | 'utcOffset' | 'hasCameraTime'> {
  const { wallTime, instant, utcOffset: ownOffset } = clockOf(item);
  if (wallTime !== undefined) {
    const utcOffset =
      ownOffset ?? neighborsOffset(spans, wallTime) ?? computersOffset(wallTime - computersOffset(wallTime) * MINUTE);
    return { createdAt: wallTime - utcOffset * MINUTE, utcOffset, hasCameraTime: true };
  }
  if (instant !== undefined) {
    const utcOffset = neighborsOffset(spans, instant) ?? computersOffset(instant);
    return { createdAt: instant, utcOffset, hasCameraTime: true };
  }
  const savedAt = item.main.state.modifiedAt;
  return { createdAt: savedAt, utcOffset: computersOffset(savedAt), hasCameraTime: false };
}
