const FIGURES = new Intl.NumberFormat('en-US');

export function figure(count: number): string {
  return FIGURES.format(count);
}
