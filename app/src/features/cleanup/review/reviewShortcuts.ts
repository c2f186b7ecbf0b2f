import type { Shortcut } from '../../../ui/keyboard/useShortcuts';
import { strings as common } from '../../../ui/strings';
import { MOVES } from '../../selection/grid/useCursor';
import { strings as selection } from '../../selection/strings';
import { shortcutsOf } from '../../viewer/stageShortcuts';
import { strings as viewer } from '../../viewer/strings';
import { photoVerdicts, retraceActions, sectionVerdicts, setVerdicts, type Verdicts } from '../actions';
import { chooseKeeper } from '../state/choices';
import { strings } from '../strings';
import type { Reviewer } from '../useReviewer';
import type { ListControl } from './useList';

const words = strings.keys;

type Commands = Record<'view' | 'swipe' | 'continue' | 'listKeys', () => void>;

function named(verdicts: Verdicts, nameOf: (label: string) => string): Shortcut[] {
  return shortcutsOf(verdicts.map((verdict) => ({ ...verdict, label: nameOf(verdict.label) })));
}

export function reviewShortcuts(reviewer: Reviewer, list: ListControl, commands: Commands): Shortcut[] {
  const { current } = list;
  const onPhoto = photoVerdicts(current, reviewer);
  const section = list.sections.find((row) => row.section === current.set.section)!;
  return [
    ...MOVES.map((move) => ({ keys: [`Arrow${move}`], label: selection.moves[move], run: () => list.move(move) })),
    { keys: ['n'], label: words.nextSet, run: () => list.moveBySet(1) },
    { keys: ['p'], label: words.previousSet, run: () => list.moveBySet(-1) },
    { keys: ['Space'], label: words.toggle, run: () => onPhoto.find(({ isDisabled }) => !isDisabled)?.onPress() },
    ...shortcutsOf(onPhoto),
    {
      keys: ['m'],
      label: viewer.makeKeeper,
      run: () => current.set.isAlone || reviewer.dispatch(chooseKeeper(current)),
    },
    ...named(setVerdicts(current.set, reviewer), words.inSet),
    ...named(sectionVerdicts(section, reviewer), words.inSection),
    ...shortcutsOf(retraceActions(reviewer, list.reveal)),
    { keys: ['c'], label: words.view, run: commands.view },
    { keys: ['s'], label: strings.swipe.title, run: commands.swipe },
    { keys: ['i'], label: words.fold, run: list.toggleFold },
    { keys: ['Shift+c'], label: strings.continue, run: commands.continue },
    { keys: ['Shift+?'], label: common.shortcuts, run: commands.listKeys },
  ];
}
