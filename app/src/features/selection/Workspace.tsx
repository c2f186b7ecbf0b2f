import type { AssetId } from '@photo-cleaner/core/model/photo';
import type { Selection } from '@photo-cleaner/core/model/selection';
import type { Picker } from '@photo-cleaner/core/selection/picker';
import { useNavigation } from '@react-navigation/native';
import { useCallback, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useShortcuts } from '../../ui/keyboard/useShortcuts';
import { Screen } from '../../ui/Screen';
import { space } from '../../ui/theme';
import { HeaderButtons } from '../../ui/workspace/HeaderButtons';
import { useWorkspaceLayout } from '../../ui/workspace/useWorkspaceLayout';
import { PreviewPane } from '../viewer/PreviewPane';
import { shownOf } from './actions';
import { Controls } from './controls/Controls';
import { Grid } from './grid/Grid';
import { Hint } from './grid/Hint';
import type { Target } from './grid/useCursor';
import { useGrid } from './grid/useGrid';
import { ViewChips } from './grid/ViewChips';
import { useOutputs } from './output/useOutputs';
import { Overlays, type Overlay } from './Overlays';
import { Panel } from './Panel';
import { selectionShortcuts } from './selectionShortcuts';
import { Timeline } from './Timeline';
import { useEditor } from './useEditor';
import { useStory } from './useStory';

interface WorkspaceProps {
  selection: Selection;
  picker: Picker;
  notes: ReactNode;
  footer: ReactElement;
}

/** The Selection screen, once there are photos to pick from. */
export function Workspace({ selection, picker, notes, footer }: WorkspaceProps): ReactNode {
  const navigation = useNavigation();
  const { isSplit, controlsAt, gridWidth, columns } = useWorkspaceLayout();
  const [overlay, setOverlay] = useState<Overlay | null>(null);

  const offerUpgrade = useCallback(() => {
    setOverlay(null);
    navigation.navigate('Upgrade');
  }, [navigation]);
  const editor = useEditor(selection, picker, offerUpgrade);
  const story = useStory(picker);
  const grid = useGrid(editor, story, columns);
  const outputs = useOutputs(editor, () => setOverlay({ kind: 'album' }));
  const shortcuts = selectionShortcuts(editor, grid, outputs, setOverlay);
  useShortcuts(shortcuts);

  const { place } = grid.cursor;
  const previewed = isSplit ? grid.cursor.assetId : undefined;
  const openMenu = useCallback((assetId: AssetId) => setOverlay({ kind: 'menu', assetId }), []);
  const pressTile = useCallback(
    (tile: Target) => {
      // Beside a preview, the first tap shows the photo there.
      if (!isSplit || tile.assetId === previewed) setOverlay({ kind: 'viewer', assetId: tile.assetId });
      place(tile);
    },
    [isSplit, place, previewed],
  );

  const timeline = (
    <Timeline
      story={story}
      chosen={editor.chosen}
      width={gridWidth}
      onPress={({ assetIds }) => grid.reveal({ assetId: assetIds[0]! }, 'top')}
    />
  );
  const controls = (
    <View style={controlsAt === 'above' && styles.scrollingControls} onFocus={grid.leaveKeys}>
      <Controls editor={editor} onType={(digits) => setOverlay({ kind: 'size', digits })} />
    </View>
  );
  const header = (
    <>
      {controlsAt === 'above' && controls}
      {controlsAt === 'above' && timeline}
      {notes}
      <ViewChips view={grid.view} othersCount={editor.total - editor.chosen.size} />
      <Hint grid={grid} />
    </>
  );
  const headerRight = useMemo(
    () => <HeaderButtons history={editor.history} onShortcuts={() => setOverlay({ kind: 'shortcuts' })} />,
    [editor.history],
  );

  return (
    <Screen title={selection.name} layout="fill" ground="photos" headerRight={headerRight}>
      <View style={[styles.fill, controlsAt === 'beside' && styles.row]}>
        <View style={[styles.row, controlsAt !== 'beside' && styles.fill]}>
          <View style={[styles.grid, { width: gridWidth }]}>
            {controlsAt !== 'above' && timeline}
            <Grid
              grid={grid}
              editor={editor}
              width={gridWidth}
              header={header}
              footer={footer}
              onPress={pressTile}
              onLongPress={openMenu}
            />
          </View>
          {previewed !== undefined && (
            <PreviewPane
              shown={shownOf(previewed, editor)}
              onShow={(assetId) => place({ assetId })}
              onOpen={() => setOverlay({ kind: 'viewer', assetId: previewed })}
            />
          )}
        </View>
        <Panel editor={editor} outputs={outputs} controls={controls} />
      </View>
      {overlay && (
        <Overlays overlay={overlay} onChange={setOverlay} editor={editor} grid={grid} shortcuts={shortcuts} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row' },
  grid: { overflow: 'hidden' },
  scrollingControls: { paddingHorizontal: space.md, paddingVertical: space.sm },
});
