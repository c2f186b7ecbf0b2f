export function cityTable() {
  return { rows: '' };
}
