import { parseOffset, parseWallTime } from '@photo-cleaner/core/model/cameraClock';
import type { GeoPoint } from '@photo-cleaner/core/model/photo';
import { placeAt } from '@photo-cleaner/core/model/place';
import { MINUTE } from '@photo-cleaner/core/model/time';
import zoneAt from '@photostructure/tz-lookup';
import type { AssetRecord, HeaderRecord, ZonedTime } from '../../../modules/photo-engine/src/types';

export interface CaptureTime {
  createdAt: number;
  utcOffset: number;
  hasCameraTime: boolean;
}

export function placeOf({ location }: AssetRecord): GeoPoint | null {
  return placeAt(location?.lat, location?.lon);
}

/** What the camera's clock showed, written as if it were UTC. */
function clockIn(header: HeaderRecord | null): number | null {
  return parseWallTime(header?.cameraClock ?? '') ?? null;
}

/** PhotoKit gives an instant but no zone, so the zone is that of the photo's place, or else the device's. */
export function zonedTimeOf(asset: AssetRecord, header: HeaderRecord | null): ZonedTime {
  const place = placeOf(asset);
  return { time: asset.createdAt ?? clockIn(header) ?? asset.modifiedAt, zone: place && zoneAt(place.lat, place.lon) };
}

export function captureTimeOf(asset: AssetRecord, header: HeaderRecord | null, zoneOffset: number): CaptureTime {
  const clock = clockIn(header);
  const utcOffset = parseOffset(header?.cameraOffset ?? '') ?? zoneOffset;
  const takenAt = asset.createdAt ?? (clock === null ? null : clock - utcOffset * MINUTE);
  return {
    createdAt: takenAt ?? asset.modifiedAt,
    utcOffset,
    // A photo with no camera time can be a copy of one from any date, so only a header that was read may say so.
    hasCameraTime: takenAt !== null && (header === null || clock !== null),
  };
}
