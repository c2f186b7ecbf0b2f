export const TAG = {
  width: 0x100,
  height: 0x101,
  bitsPerSample: 0x102,
  photometric: 0x106,
  stripOffsets: 0x111,
  orientation: 0x112,
  samplesPerPixel: 0x115,
  stripByteCounts: 0x117,
  subDirectories: 0x14a,
  iccProfile: 0x8773,
} as const;

export const PHOTOMETRIC_RGB = 2;
