import { QUARTER_TOLERANCE } from '../likeness/resavingError';
import { QUARTERS } from '../likeness/signature';
import type { JudgedPhoto } from '../model/analysis';
import { secondInQuarterHour } from './captureTime';

const CELL_BITS = 2;
const KEY_BITS = 8 - CELL_BITS;
/** Thousands of frames of a time-lapse fall into one cell. Missing a copy there is cheaper than comparing all. */
const CELL_CAPACITY = 32;

const UNTIMED = -1;
const ANY_TIME = -2;

function cellOf(signature: Uint8Array): number {
  let cell = 0;
  for (let i = 0; i < QUARTERS; i++) cell |= (signature[i]! >> CELL_BITS) << (KEY_BITS * i);
  return cell;
}

/** Every cell in which a copy could lie. */
function cellsAround(signature: Uint8Array): number[] {
  const cells = [cellOf(signature)];
  for (let i = 0; i < QUARTERS; i++) {
    const mean = signature[i]!;
    const step =
      ((mean - QUARTER_TOLERANCE) >> CELL_BITS) + ((mean + QUARTER_TOLERANCE) >> CELL_BITS) - 2 * (mean >> CELL_BITS);
    if (step === 0) continue;
    for (let known = cells.length - 1; known >= 0; known--) cells.push(cells[known]! + (step << (KEY_BITS * i)));
  }
  return cells;
}

/** Narrows a library to the few photos that could be copies of one, by capture time and the brightness of each quarter. */
export class SignatureIndex<Item> {
  private readonly shelves = new Map<number, Map<number, Item[]>>();

  add({ photo, analysis }: JudgedPhoto, item: Item): void {
    const cell = cellOf(analysis.signature);
    this.shelve(ANY_TIME, cell, item);
    this.shelve(photo.hasCameraTime ? secondInQuarterHour(photo) : UNTIMED, cell, item);
  }

  candidatesFor({ photo, analysis }: JudgedPhoto): Item[] {
    const cells = cellsAround(analysis.signature);
    if (!photo.hasCameraTime) return this.itemsOn(ANY_TIME, cells);
    return this.itemsOn(secondInQuarterHour(photo), cells).concat(this.itemsOn(UNTIMED, cells));
  }

  private shelve(time: number, cell: number, item: Item): void {
    let shelf = this.shelves.get(time);
    if (!shelf) this.shelves.set(time, (shelf = new Map()));
    const items = shelf.get(cell);
    if (!items) shelf.set(cell, [item]);
    else if (items.length < CELL_CAPACITY) items.push(item);
  }

  private itemsOn(time: number, cells: readonly number[]): Item[] {
    const shelf = this.shelves.get(time);
    const found: Item[] = [];
    for (let i = 0; shelf && i < cells.length; i++) {
      const items = shelf.get(cells[i]!);
      if (items) found.push(...items);
    }
    return found;
  }
}
