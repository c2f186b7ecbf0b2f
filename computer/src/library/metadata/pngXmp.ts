import ExifReader from 'exifreader';
import { LONGEST_PACKET } from './xmp';

const ADOBE_KEY = 'XML:com.adobe.xmp';
/** ImageMagick's: the name, the length, and then the packet in hex. */
const HEX_KEY = 'Raw profile type xmp';

/** PNG alone may compress its XMP packet. Empty where it has none. */
export async function compressedXmpOf(png: Buffer): Promise<string> {
  if (!png.includes(ADOBE_KEY) && !png.includes(HEX_KEY)) return '';
  const { xmp, pngText } = await ExifReader.load(png, {
    expanded: true,
    async: true,
    includeTags: { xmp: true, png: true },
    decompress: { maxDecompressedSize: LONGEST_PACKET },
  });
  const textUnder = (key: string): string => String(pngText?.[key]?.value ?? '');
  const hex = textUnder(HEX_KEY).trim().split(/\s+/).slice(2).join('');
  return xmp?._raw ?? textUnder(ADOBE_KEY) + Buffer.from(hex, 'hex').toString();
}
