import { widestQuarterGap } from '../likeness/resavingError';
import { QUARTERS } from '../likeness/signature';
import type { JudgedPhoto } from '../model/analysis';
import { secondInQuarterHour } from './captureTime';
import { canBeToldBySignature, mayBeCopies } from './resaved';

const CELL_BITS = 2;
const KEY_BITS = 8 - CELL_BITS;
/**
 * Enough for the night photos of a large library, which share a few dark cells. Thousands of frames of a time-lapse
 * fall into one, and missing an undated copy there is cheaper than comparing all with all.
 */
const CELL_CAPACITY = 256;

const UNTIMED = -1;
const ANY_TIME = -2;

function cellOf(signature: Uint8Array): number {
  let cell = 0;
  for (let i = 0; i < QUARTERS; i++) cell |= (signature[i]! >> CELL_BITS) << (KEY_BITS * i);
  return cell;
}

/** Every cell in which a copy could lie. */
function cellsAround(signature: Uint8Array, gap: number): number[] {
  const cells = [cellOf(signature)];
  for (let i = 0; i < QUARTERS; i++) {
    const mean = signature[i]!;
    const step = ((mean - gap) >> CELL_BITS) + ((mean + gap) >> CELL_BITS) - 2 * (mean >> CELL_BITS);
    if (step === 0) continue;
    for (let known = cells.length - 1; known >= 0; known--) cells.push(cells[known]! + (step << (KEY_BITS * i)));
  }
  return cells;
}

/** Narrows a library to the few photos that could be copies of one, by capture time and the brightness of each quarter. */
export class SignatureIndex {
  private readonly shelves = new Map<number, Map<number, JudgedPhoto[]>>();
  private holdsAGlance = false;

  add(judged: JudgedPhoto): void {
    if (!canBeToldBySignature(judged)) return;
    const { photo, analysis } = judged;
    const cell = cellOf(analysis.signature);
    this.holdsAGlance ||= analysis.preview === 'glance';
    this.shelve(ANY_TIME, cell, judged);
    this.shelve(photo.hasCameraTime ? secondInQuarterHour(photo) : UNTIMED, cell, judged);
  }

  candidatesFor(judged: JudgedPhoto): JudgedPhoto[] {
    const found: JudgedPhoto[] = [];
    if (!canBeToldBySignature(judged)) return found;
    const { photo, analysis } = judged;
    const loosest = this.holdsAGlance || analysis.preview === 'glance' ? 'thumbnail' : 'resized';
    const cells = cellsAround(analysis.signature, widestQuarterGap(loosest));
    const gather = (time: number): void => {
      const shelf = this.shelves.get(time);
      for (let i = 0; shelf && i < cells.length; i++) {
        const others = shelf.get(cells[i]!);
        for (let j = 0; others && j < others.length; j++) {
          if (mayBeCopies(others[j]!, judged)) found.push(others[j]!);
        }
      }
    };
    if (photo.hasCameraTime) gather(secondInQuarterHour(photo));
    gather(photo.hasCameraTime ? UNTIMED : ANY_TIME);
    return found;
  }

  private shelve(time: number, cell: number, judged: JudgedPhoto): void {
    let shelf = this.shelves.get(time);
    if (!shelf) this.shelves.set(time, (shelf = new Map()));
    const others = shelf.get(cell);
    if (!others) shelf.set(cell, [judged]);
    else if (others.length < CELL_CAPACITY) others.push(judged);
  }
}
