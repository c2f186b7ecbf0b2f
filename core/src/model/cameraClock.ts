import { MINUTE } from './time';

const OFFSETS_OFF_THE_HOUR = [-570, -270, -210, -150, 210, 270, 330, 345, 390, 525, 570, 630, 765, 825];
const REAL_OFFSETS = [...Array.from({ length: 27 }, (_, i) => (i - 12) * 60), ...OFFSETS_OFF_THE_HOUR];
const CLOCK_DRIFT_MINUTES = 5;

/** Reads EXIF's `2024:05:01 09:30:00` and XMP's `2024-05-01T09:30:00.25`, ignoring any offset. */
export function parseWallTime(text: string): number | undefined {
  const parts = /^([12]\d{3})[:/-](\d\d)[:/-](\d\d)[ T](\d\d:\d\d)(:\d\d)?(\.\d+)?/.exec(text);
  if (!parts) return undefined;
  const [, year, month, day, time, seconds = ':00', fraction = '0'] = parts;
  const wallTime =
    Date.parse(`${year}-${month}-${day}T${time}${seconds}Z`) + Math.round(Number(fraction.slice(0, 4)) * 1000);
  return Number.isNaN(wallTime) ? undefined : wallTime;
}

/** The `+05:45` that ends the text, in minutes. */
export function parseOffset(text: string): number | undefined {
  const parts = /([+-])(0\d|1[0-4]):([0-5]\d)$/.exec(text);
  if (!parts) return undefined;
  const minutes = Number(parts[2]) * 60 + Number(parts[3]);
  return parts[1] === '-' ? 0 - minutes : minutes;
}

/** None where the two differ by no real zone's offset, as with an old GPS fix. */
export function offsetBetween(wallTime: number | undefined, instant: number | undefined): number | undefined {
  if (wallTime === undefined || instant === undefined) return undefined;
  return REAL_OFFSETS.find((offset) => Math.abs((wallTime - instant) / MINUTE - offset) <= CLOCK_DRIFT_MINUTES);
}
