import type { Shortcut } from '../keyboard/useShortcuts';
import { strings } from '../strings';

const MOVES = ['Left', 'Right', 'Up', 'Down'] as const;
export type Move = (typeof MOVES)[number];

export function moveShortcuts(onMove: (move: Move) => void): Shortcut[] {
  return MOVES.map((move) => ({ keys: [`Arrow${move}`], label: strings.moves[move], run: () => onMove(move) }));
}

/** Where an arrow key leads in rows of any length. Sideways it runs on into the next row, and at an end it stays. */
export function cellBeside<Cell>(cell: Cell, move: Move, rows: readonly (readonly Cell[])[]): Cell {
  const row = rows.findIndex((cells) => cells.includes(cell));
  if (row < 0) return rows[0]?.[0] ?? cell;
  const [above, cells, below] = [rows[row - 1], rows[row]!, rows[row + 1]];
  const column = cells.indexOf(cell);
  const neighbours = {
    Left: cells[column - 1] ?? above?.at(-1),
    Right: cells[column + 1] ?? below?.[0],
    Up: above?.[column] ?? above?.at(-1),
    Down: below?.[column] ?? below?.at(-1),
  };
  return neighbours[move] ?? cell;
}
