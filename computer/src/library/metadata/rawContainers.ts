const TIFF_START = Buffer.from('II*\0', 'latin1');
const FUJI_JPEG_POINTER = 84;

/**
 * For the RAW formats that are not plain TIFF, the parts that an EXIF reader understands.
 * Null for any other file.
 */
export function exifPartsOfRaw(head: Buffer): Buffer[] | null {
  const signature = head.toString('latin1', 0, 16);
  // Olympus and Panasonic only change TIFF's first bytes.
  if (/^II(RO|RS|U\0)/.test(signature)) return [Buffer.concat([TIFF_START, head.subarray(TIFF_START.length)])];
  if (signature.startsWith('FUJIFILMCCD-RAW') && head.length >= FUJI_JPEG_POINTER + 4) {
    return [head.subarray(head.readUInt32BE(FUJI_JPEG_POINTER))];
  }
  if (signature.startsWith('ftypcrx ', 4)) {
    const canonBoxes = ['CMT1', 'CMT2'].map((type) => head.indexOf(`${type}II*`));
    return canonBoxes.filter((at) => at >= 0).map((at) => head.subarray(at + 4));
  }
  return null;
}
