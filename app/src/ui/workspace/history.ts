import type { Direction } from '@photo-cleaner/core/work/trail';
import Redo2 from 'lucide-react-native/icons/redo-2';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { strings } from '../strings';
import type { Tool } from '../tools';

export interface History {
  can: Record<Direction, boolean>;
  retrace: (direction: Direction) => void;
}

const RETRACES = { undo: { icon: Undo2, keys: ['$mod+z'] }, redo: { icon: Redo2, keys: ['$mod+Shift+z'] } };

export function undoAndRedo({ can, retrace }: History): [undo: Tool, redo: Tool] {
  const toolFor = (direction: Direction): Tool => ({
    ...RETRACES[direction],
    label: strings[direction],
    isDisabled: !can[direction],
    onPress: () => retrace(direction),
  });
  return [toolFor('undo'), toolFor('redo')];
}
