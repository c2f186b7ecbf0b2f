import type { AssetId } from '@photo-cleaner/core/model/photo';
import { useNavigation } from '@react-navigation/native';
import { useCallback, useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ShortcutsSheet } from '../../../ui/keyboard/ShortcutsSheet';
import { useShortcuts } from '../../../ui/keyboard/useShortcuts';
import { Screen } from '../../../ui/Screen';
import { HeaderButtons } from '../../../ui/workspace/HeaderButtons';
import { useWorkspaceLayout } from '../../../ui/workspace/useWorkspaceLayout';
import { historyOf } from '../actions';
import { ReviewViewer } from '../ReviewViewer';
import { isExtra } from '../sections';
import { confirmMarks } from '../state/choices';
import type { Marks } from '../state/marks';
import { strings } from '../strings';
import { useReviewer } from '../useReviewer';
import { Footer } from './Footer';
import { Preview } from './Preview';
import { ReviewList } from './ReviewList';
import { reviewShortcuts } from './reviewShortcuts';
import { Summary } from './Summary';
import { SwipeMode } from './SwipeMode';
import { useList } from './useList';

/** The Review screen, once there is something to review. */
export function Workspace({ marks }: { marks: Marks }): ReactNode {
  const navigation = useNavigation();
  const { isSplit, gridWidth, columns } = useWorkspaceLayout();
  const reviewer = useReviewer(marks);
  const list = useList(marks, columns);
  const { current, point, sets } = list;
  const [overlay, setOverlay] = useState<'viewer' | 'swipe' | 'shortcuts' | null>(null);
  // A run of swipes must not carry on into lists in which nothing is proposed.
  const swiped = useMemo(() => sets.filter(({ section }) => !isExtra(section)), [sets]);

  const view = useCallback(
    (assetId: AssetId) => {
      point(assetId);
      if (!isSplit) setOverlay('viewer');
    },
    [point, isSplit],
  );

  function returnTo(assetId: AssetId): void {
    setOverlay(null);
    list.reveal(assetId);
  }

  function confirm(): void {
    setOverlay(null);
    reviewer.dispatch(confirmMarks());
    navigation.navigate('Confirmation');
  }

  const commands = {
    view: () => reviewer.hasPicture(current.set) && setOverlay('viewer'),
    swipe: () => swiped.length > 0 && setOverlay('swipe'),
    continue: confirm,
    listKeys: () => setOverlay('shortcuts'),
  };
  const shortcuts = reviewShortcuts(reviewer, list, commands);
  useShortcuts(shortcuts);

  const headerRight = <HeaderButtons history={historyOf(reviewer, list.reveal)} onShortcuts={commands.listKeys} />;
  const summary = <Summary marks={marks} list={list} onSwipeMode={swiped.length > 0 ? commands.swipe : undefined} />;
  const footer = <Footer totals={marks.totals} onContinue={confirm} />;

  return (
    <Screen title={strings.title} layout="fill" ground="photos" headerRight={headerRight} footer={footer}>
      <View style={styles.split}>
        <View style={{ width: gridWidth }}>
          <ReviewList list={list} reviewer={reviewer} header={summary} onView={view} />
        </View>
        {isSplit && <Preview place={current} reviewer={reviewer} onShow={point} onOpen={commands.view} />}
      </View>
      {overlay === 'viewer' && (
        <ReviewViewer firstId={current.item.assetId} places={list.places} reviewer={reviewer} onClose={returnTo} />
      )}
      {overlay === 'swipe' && (
        <SwipeMode sets={swiped} first={current.set} reviewer={reviewer} onClose={returnTo} onContinue={confirm} />
      )}
      {overlay === 'shortcuts' && <ShortcutsSheet shortcuts={shortcuts} isOpen onClose={() => setOverlay(null)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({ split: { flex: 1, flexDirection: 'row' } });
