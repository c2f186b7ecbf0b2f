import { ONWARD_KEYS, type Shortcut } from '../../../ui/keyboard/useShortcuts';
import { strings as common } from '../../../ui/strings';
import { shortcutsOf } from '../../../ui/tools';
import { undoAndRedo } from '../../../ui/workspace/history';
import { moveShortcuts } from '../../../ui/workspace/moves';
import { strings as viewer } from '../../viewer/strings';
import { historyOf, photoVerdicts, sectionVerdicts, setVerdicts, type Verdicts } from '../actions';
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
    ...moveShortcuts(list.move),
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
    ...shortcutsOf(undoAndRedo(historyOf(reviewer, list.reveal))),
    { keys: ['c'], label: words.view, run: commands.view },
    { keys: ['s'], label: strings.swipe.title, run: commands.swipe },
    { keys: ['i'], label: words.fold, run: list.toggleFold },
    { keys: ONWARD_KEYS, label: strings.continue, run: commands.continue },
    { keys: ['Shift+?'], label: common.shortcuts, run: commands.listKeys },
  ];
}
