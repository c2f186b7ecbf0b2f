import type { PhotoRef } from './photo';

export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/** A calendar date, as `2024-05-31`. Such texts sort by date. */
export type Day = string;

type CaptureTime = Pick<PhotoRef, 'createdAt' | 'utcOffset'>;

const MONTHS = 'January February March April May June July August September October November December'.split(' ');

/** The time on the clocks where the photo was taken, written as if it were UTC. */
function wallClock({ createdAt, utcOffset }: CaptureTime): number {
  return createdAt + utcOffset * MINUTE;
}

function dayOn(clock: number): Day {
  return new Date(clock).toISOString().slice(0, 10);
}

export function localDay(time: CaptureTime): Day {
  return dayOn(wallClock(time));
}

/** The first and last local days of at least one photo. */
export function daySpan(times: readonly CaptureTime[]): { from: Day; to: Day } {
  const clocks = times.map(wallClock);
  return { from: dayOn(clocks.reduce((a, b) => Math.min(a, b))), to: dayOn(clocks.reduce((a, b) => Math.max(a, b))) };
}

export function deviceDay(time: number): Day {
  return localDay({ createdAt: time, utcOffset: -new Date(time).getTimezoneOffset() });
}

/** Both end days are included, and a missing one leaves that end open. */
export function takenBetween(from: Day | null, to: Day | null): (time: CaptureTime) => boolean {
  const start = from === null ? -Infinity : Date.parse(from);
  const end = to === null ? Infinity : Date.parse(to) + DAY;
  return (time) => wallClock(time) >= start && wallClock(time) < end;
}

export function localIsoTime(time: CaptureTime): string {
  const offset = new Date(Math.abs(time.utcOffset) * MINUTE).toISOString().slice(11, 16);
  return `${new Date(wallClock(time)).toISOString().slice(0, 19)}${time.utcOffset < 0 ? '-' : '+'}${offset}`;
}

function partsOf(day: Day): { year: string; month: string; date: number } {
  return { year: day.slice(0, 4), month: MONTHS[Number(day.slice(5, 7)) - 1]!, date: Number(day.slice(8)) };
}

export function monthText(day: Day): string {
  const { month, year } = partsOf(day);
  return `${month} ${year}`;
}

export function dayText(day: Day): string {
  const { month, date, year } = partsOf(day);
  return `${month} ${date}, ${year}`;
}

/** Hermes has no `Intl.DateTimeFormat.formatRange`. */
export function dayRangeText(from: Day, to: Day): string {
  const [first, last] = [partsOf(from), partsOf(to)];
  if (from === to) return dayText(from);
  if (first.year !== last.year) return `${dayText(from)} – ${dayText(to)}`;
  if (first.month !== last.month) return `${first.month} ${first.date} – ${dayText(to)}`;
  return `${first.month} ${first.date}–${last.date}, ${last.year}`;
}
