import type { Shortcut } from '../../ui/keyboard/useShortcuts';
import { shortcutsOf } from '../../ui/tools';
import { strings } from './strings';
import type { StageControl } from './useStage';
import { WHOLE } from './zoomGeometry';

const DIRECTIONS = [
  { name: 'Left', x: -1, y: 0 },
  { name: 'Right', x: 1, y: 0 },
  { name: 'Up', x: 0, y: -1 },
  { name: 'Down', x: 0, y: 1 },
] as const;

export function stageShortcuts({ actions, stepFrame, toggleComparing, zoom }: StageControl): Shortcut[] {
  return [
    { keys: ['ArrowUp'], label: strings.previousFrame, run: () => stepFrame(-1) },
    { keys: ['ArrowDown'], label: strings.nextFrame, run: () => stepFrame(1) },
    { keys: ['c'], label: strings.compareShortcut, run: toggleComparing },
    ...shortcutsOf(actions),
    { keys: ['='], label: strings.zoomIn, run: zoom.zoomIn },
    { keys: ['-'], label: strings.zoomOut, run: zoom.zoomOut },
    { keys: ['0'], label: strings.zoomToFit, run: () => zoom.glideTo(WHOLE) },
    ...DIRECTIONS.map(({ name, x, y }) => ({
      keys: [`Shift+Arrow${name}`],
      label: strings.pan[name],
      run: () => zoom.look({ x, y }),
    })),
  ];
}
