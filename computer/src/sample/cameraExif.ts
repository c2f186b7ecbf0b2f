import { TAG } from '../images/tiffTags';
import { type TiffDirectory, type TiffValue, writeDirectory } from '../images/writeTiff';
import type { Frame } from './frames';

const CAMERA = { make: 0x10f, model: 0x110, exif: 0x8769, gps: 0x8825 };
const EXIF = { version: 0x9000, taken: 0x9003, offset: 0x9011, makerNote: 0x927c, milliseconds: 0x9291 };
const GPS = { northOrSouth: 1, latitude: 2, eastOrWest: 3, longitude: 4 };
const APPLE_HEADER = Buffer.from('Apple iOS\0\0\x01MM');
const APPLE_BURST_ID = 0x0b;

function sexagesimal(signedDegrees: number): TiffValue {
  const degrees = Math.abs(signedDegrees);
  return { rationals: [Math.floor(degrees), Math.floor((degrees * 60) % 60), (degrees * 3600) % 60] };
}

function makerNote(burstId: string): Buffer {
  return Buffer.concat([APPLE_HEADER, writeDirectory({ [APPLE_BURST_ID]: burstId }, APPLE_HEADER.length)]);
}

export function cameraExif({ takenAt, offset, location, burstId }: Frame): TiffDirectory {
  const clock = new Date(takenAt - Date.parse(`1970-01-01T00:00${offset}`)).toISOString();
  return {
    [CAMERA.make]: 'Apple',
    [CAMERA.model]: 'iPhone 15',
    [TAG.orientation]: { shorts: [1] },
    [CAMERA.exif]: {
      directory: {
        [EXIF.version]: Buffer.from('0232'),
        [EXIF.taken]: clock.slice(0, 19).replaceAll('-', ':').replace('T', ' '),
        [EXIF.offset]: offset,
        [EXIF.milliseconds]: clock.slice(20, 23),
        ...(burstId ? { [EXIF.makerNote]: makerNote(burstId) } : {}),
      },
    },
    [CAMERA.gps]: {
      directory: {
        [GPS.northOrSouth]: location.lat < 0 ? 'S' : 'N',
        [GPS.latitude]: sexagesimal(location.lat),
        [GPS.eastOrWest]: location.lon < 0 ? 'W' : 'E',
        [GPS.longitude]: sexagesimal(location.lon),
      },
    },
  };
}
