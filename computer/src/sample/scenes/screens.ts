import { BOTTOM, type Canvas } from '../art/canvas';
import { along, box, oval, rounded, steps } from '../art/shapes';

/** Dashes stand for words, since no font can be counted on. */
function words(c: Canvas, left: number, y: number, width: number): string {
  return along(left, left + width - 36, 38, (x) => rounded(x, y, c.between(22, 34), 8, 3));
}

function phoneScreen(c: Canvas, ground: string, ink: string): void {
  c.fill(c.band(), ground);
  c.fill(
    words(c, -180, 42, 50) +
      rounded(150, 38, 32, 15, 4) +
      along(0, 3, 1, (bar) => box(112 + bar * 7, 48 - bar * 3, 4, 5 + bar * 3)) +
      rounded(-75, BOTTOM - 34, 150, 6, 3),
    ink,
  );
}

export function boardingPass(c: Canvas): void {
  phoneScreen(c, '#f2f2f7', '#111111');
  c.fill(rounded(-200, 120, 400, 700, 18), '#12467e');
  c.fill(
    along(300, 440, 70, (y) => words(c, -170, y, 120) + words(c, 50, y, 120) + words(c, -170, y + 20, 80)) +
      rounded(-170, 190, 110, 44, 6) +
      rounded(60, 190, 110, 44, 6) +
      'M-20 198L24 212L-20 226L-10 212z' +
      rounded(-120, 540, 240, 240, 10),
    '#ffffff',
  );
  c.fill(
    along(-100, 92, 8, (x) => along(560, 752, 8, (y) => (c.chance(0.5) ? box(x, y, 8, 8) : ''))),
    '#111111',
  );
}

export function chat(c: Canvas): void {
  phoneScreen(c, '#ffffff', '#111111');
  c.fill(oval(0, 105, 28) + words(c, -36, 144, 76), '#8e8e93');
  for (const y of steps(190, 820, 88)) {
    const [isMine, width] = [c.chance(0.5), c.whole(4, 7) * 38 + 30];
    const left = isMine ? 205 - width : -205;
    c.fill(rounded(left, y, width, 70, 20), isMine ? '#1a82f7' : '#e9e9eb');
    c.fill(
      words(c, left + 18, y + 20, width - 30) + words(c, left + 18, y + 42, width - 100),
      isMine ? '#ffffff' : '#222222',
    );
  }
  c.stroke(rounded(-200, 905, 400, 40, 20), '#c6c6c8', 1.5);
}
