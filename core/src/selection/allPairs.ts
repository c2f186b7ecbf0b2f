import { LEADING_LENGTH } from '../likeness/distance';

// With no JIT, an operation costs the same however many bits it works on. So three prints share each number, as its
// digits in a large base, and one multiplication serves three pairs.

const DIGITS = 3;
/** Its cube is still exact. A digit holds the squares of a distance of 2.5, and no two prints are that far apart. */
const BASE = 208_000;
const PLACE_VALUES = [1, BASE, BASE * BASE];

/** Adds the products of eight of a print's numbers, from `start`, with those of the first `count` triples. */
function addProducts(sums: number[], print: number[], columns: number[][], start: number, count: number): void {
  const [a = 0, b = 0, c = 0, d = 0, e = 0, f = 0, g = 0, h = 0] = print.slice(start);
  const [as = [], bs = [], cs = [], ds = [], es = [], fs = [], gs = [], hs = []] = columns.slice(start);
  for (let i = 0; i < count; i++) {
    sums[i]! += a * as[i]! + b * bs[i]! + c * cs[i]! + d * ds[i]! + e * es[i]! + f * fs[i]! + g * gs[i]! + h * hs[i]!;
  }
}

/** For each print in turn, the sums of squares between its leading numbers and those of each print before it. */
export function* squaresToEarlier(prints: readonly Int8Array[]): Generator<number[], void> {
  const zeros = (): number[] => new Array<number>(Math.ceil(prints.length / DIGITS)).fill(0);
  const columns = Array.from({ length: LEADING_LENGTH }, zeros);
  const energies = zeros();
  for (const [index, whole] of prints.entries()) {
    const [triple, placeValue] = [Math.floor(index / DIGITS), PLACE_VALUES[index % DIGITS]!];
    const print = Array.from(whole.subarray(0, LEADING_LENGTH));
    let energy = 0;
    for (let i = 0; i < print.length; i++) {
      energy += print[i]! * print[i]!;
      columns[i]![triple]! -= 2 * print[i]! * placeValue;
    }
    energies[triple]! += energy * placeValue;

    // (a − b)² is a² − 2ab + b².
    const sums = energies.slice(0, triple + 1);
    for (let start = 0; start < print.length; start += 8) addProducts(sums, print, columns, start, sums.length);
    const inEveryDigit = energy * (1 + BASE + BASE * BASE);
    const squares: number[] = [];
    for (let i = 0; i <= triple; i++) {
      const all = sums[i]! + inEveryDigit;
      const upper = (all - (all % BASE)) / BASE;
      const top = (upper / BASE) | 0;
      squares.push((all - upper * BASE) | 0, (upper - top * BASE) | 0, top);
    }
    yield squares.slice(0, index);
  }
}
