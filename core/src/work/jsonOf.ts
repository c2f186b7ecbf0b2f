import { inBatches } from './collections';
import type { Work } from './slices';

const ITEMS_AT_ONCE = 256;

/** `JSON.stringify` for plain data, with pauses in its long lists. It adds to one text, as joining would copy it all. */
export function* jsonOf(value: unknown): Work<string> {
  if (typeof value !== 'object' || value === null) return JSON.stringify(value);
  let inside = '';
  const add = (part: string): string => (inside += inside ? `,${part}` : part);
  if (Array.isArray(value)) {
    for (const batch of inBatches(value, ITEMS_AT_ONCE)) {
      add(JSON.stringify(batch).slice(1, -1));
      yield;
    }
    return `[${inside}]`;
  }
  for (const [name, field] of Object.entries(value)) {
    if (field !== undefined) add(`${JSON.stringify(name)}:${yield* jsonOf(field)}`);
  }
  return `{${inside}}`;
}
