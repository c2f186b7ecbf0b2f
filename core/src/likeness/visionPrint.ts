import type { Distance } from '../ports';
import { printDistance, toPrint } from './distance';

const LENGTH = 64;

export function fromVisionPrint(values: Float32Array): Int8Array {
  const folded = new Float32Array(LENGTH);
  for (let i = 0; i < values.length; i++) {
    folded[i % LENGTH]! += Math.imul(i * i, 0x9e3779b1) < 0 ? -values[i]! : values[i]!;
  }
  return toPrint(folded);
}

export const visionDistance: Distance = (a, b) => printDistance(a.featurePrint, b.featurePrint);
