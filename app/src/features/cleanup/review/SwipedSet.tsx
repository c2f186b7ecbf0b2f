import { proposalsButTheKeeper } from '@photo-cleaner/core/cleanup/chosenKeepers';
import type { Verdict } from '@photo-cleaner/core/cleanup/decisions';
import { losesEveryPhoto } from '@photo-cleaner/core/cleanup/reviewSummary';
import type { AssetId } from '@photo-cleaner/core/model/photo';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../ui/Button';
import { ShortcutsSheet } from '../../../ui/keyboard/ShortcutsSheet';
import { useShortcuts, type Shortcut } from '../../../ui/keyboard/useShortcuts';
import { strings as common } from '../../../ui/strings';
import { Text } from '../../../ui/Text';
import { centredColumn, space } from '../../../ui/theme';
import { Stage } from '../../viewer/Stage';
import { stageShortcuts } from '../../viewer/stageShortcuts';
import { Tools } from '../../viewer/Tools';
import { useStage } from '../../viewer/useStage';
import { shownOf } from '../actions';
import { standingOf } from '../standing';
import { mark } from '../state/choices';
import type { Place } from '../state/marks';
import { strings } from '../strings';
import type { Reviewer } from '../useReviewer';
import { Warning } from './Headings';

interface SwipedSetProps {
  place: Place;
  reviewer: Reviewer;
  /** Listed in the sheet of shortcuts beside its own. */
  otherKeys: readonly Shortcut[];
  onShow: (id: AssetId) => void;
  onDecided: () => void;
  onClose: () => void;
}

export function SwipedSet({ place, reviewer, otherKeys, onShow, onDecided, onClose }: SwipedSetProps): ReactNode {
  const { set, item } = place;
  const stage = useStage(shownOf(place, reviewer), onShow);
  const [isListingKeys, setIsListingKeys] = useState(false);
  const marked = set.items.filter(({ assetId }) => reviewer.marked.has(assetId));
  // A swipe to delete leaves the user's own choices in the set as they are.
  const going =
    marked.length > 0
      ? marked
      : proposalsButTheKeeper(set, reviewer).filter((one) => standingOf(one, reviewer) === 'kept');

  const settle = (verdict: Verdict) => (): void => {
    reviewer.dispatch(mark(going, verdict, item.assetId));
    onDecided();
  };
  const remove = { label: strings.swipe.accept(going.length), onPress: settle('delete') };
  const keep = { label: set.isAlone ? strings.keep : strings.keepAll, onPress: settle('keep') };
  const swipes = { next: remove.onPress, previous: keep.onPress, down: onClose };

  const shortcuts = [
    { keys: ['ArrowLeft'], label: remove.label, run: remove.onPress },
    { keys: ['ArrowRight'], label: strings.keepAll, run: keep.onPress },
    ...stageShortcuts(stage),
    { keys: ['Shift+?'], label: common.shortcuts, run: () => setIsListingKeys(true) },
  ];
  useShortcuts(shortcuts);

  return (
    <>
      <Stage stage={stage} onSwipe={(swipe) => swipes[swipe]()} />
      <View style={styles.controls}>
        {!set.isAlone && <Tools actions={stage.actions} />}
        {losesEveryPhoto(set, reviewer.marked) && <Warning>{strings.wholeSet}</Warning>}
        <View style={styles.answers}>
          <Button {...remove} icon={ArrowLeft} variant="danger" style={styles.answer} />
          <Button {...keep} icon={ArrowRight} style={[styles.answer, styles.rightwards]} />
        </View>
        <Text variant="caption" color="secondary" isCentered>
          {strings.swipe.promise}
        </Text>
      </View>
      <ShortcutsSheet
        shortcuts={[...shortcuts, ...otherKeys]}
        isOpen={isListingKeys}
        onClose={() => setIsListingKeys(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  controls: { ...centredColumn, alignItems: 'center', gap: space.xs, paddingBottom: space.md },
  answers: { alignSelf: 'stretch', flexDirection: 'row', gap: space.sm },
  answer: { flex: 1, paddingHorizontal: space.sm },
  rightwards: { flexDirection: 'row-reverse' },
});
