/** Sorts by time, and differs between two programs that start something in the same millisecond. */
export function newId(now: number): string {
  return `${now.toString(36)}-${Math.random().toString(36).slice(2, 10)}`;
}
