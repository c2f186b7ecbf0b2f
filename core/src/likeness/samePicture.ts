import { CHROMA_START, LUMA_START, SIGNATURE_LENGTH } from './signature';

export const QUARTER_TOLERANCE = 1;
const TOLERANCE = 4;
const LEAST_CONTRAST = 24;

export function showSamePicture(a: Uint8Array, b: Uint8Array): boolean {
  if (a.length !== SIGNATURE_LENGTH || b.length !== SIGNATURE_LENGTH) return false;
  for (let i = 0; i < SIGNATURE_LENGTH; i++) {
    if (Math.abs(a[i]! - b[i]!) > (i < LUMA_START ? QUARTER_TOLERANCE : TOLERANCE)) return false;
  }
  const luma = a.subarray(LUMA_START, CHROMA_START);
  return Math.max(...luma) - Math.min(...luma) >= LEAST_CONTRAST;
}
