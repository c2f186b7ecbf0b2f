import type { Selection } from '@photo-cleaner/core/model/selection';
import type { Picker } from '@photo-cleaner/core/selection/picker';
import { useNavigation } from '@react-navigation/native';
import Keyboard from 'lucide-react-native/icons/keyboard';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../ui/announce';
import { Banner } from '../../ui/Banner';
import { IconButton } from '../../ui/Button';
import { useShortcuts } from '../../ui/keyboard/useShortcuts';
import { Screen } from '../../ui/Screen';
import { strings as common } from '../../ui/strings';
import { space, themedStyles } from '../../ui/theme';
import { useIsWide } from '../../ui/useLayout';
import { PreviewPane } from '../viewer/PreviewPane';
import { retraceAction, shownOf } from './actions';
import { Controls } from './controls/Controls';
import { Grid } from './grid/Grid';
import type { PhotoItem } from './grid/gridItems';
import { useGrid } from './grid/useGrid';
import { ViewChips } from './grid/ViewChips';
import { OutputBar } from './output/OutputBar';
import { useOutputs } from './output/useOutputs';
import { Overlays, type Overlay } from './Overlays';
import { selectionShortcuts } from './selectionShortcuts';
import { strings } from './strings';
import { Timeline } from './Timeline';
import { useEditor } from './useEditor';
import { useStory } from './useStory';
import { useWorkspaceLayout } from './useWorkspaceLayout';

interface WorkspaceProps {
  selection: Selection;
  picker: Picker;
  notes: ReactNode;
}

/** The Selection screen, once there are photos to pick from. */
export function Workspace({ selection, picker, notes }: WorkspaceProps): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation();
  const isWide = useIsWide();
  const { isSplit, isCramped, gridWidth, columns } = useWorkspaceLayout();
  const [overlay, setOverlay] = useState<Overlay | null>(null);

  const editor = useEditor(selection, picker, () => {
    setOverlay(null);
    navigation.navigate('Upgrade');
  });
  const story = useStory(picker);
  const grid = useGrid(editor, story, columns);
  const outputs = useOutputs(editor, () => setOverlay({ kind: 'album' }));
  const shortcuts = selectionShortcuts(editor, grid, outputs, setOverlay);
  useShortcuts(shortcuts);
  const raisedNote = editor.wasSizeRaised ? strings.notes.raised(editor.size) : null;
  useAnnouncement(raisedNote);

  const { cursor } = grid;
  const previewed = isSplit ? cursor.assetId : undefined;

  function pressTile(tile: PhotoItem): void {
    // Beside a preview, the first tap shows the photo there.
    if (!isSplit || tile.assetId === previewed) setOverlay({ kind: 'viewer', assetId: tile.assetId });
    cursor.place(tile);
  }

  const timeline = (
    <Timeline
      story={story}
      chosen={editor.chosen}
      width={gridWidth}
      onPress={({ assetIds }) => grid.reveal({ assetId: assetIds[0]! }, 'top')}
    />
  );
  const controls = (
    <View style={[styles.controls, isWide && !isCramped && styles.half]} onFocus={grid.leaveKeys}>
      <Controls editor={editor} onType={(digits) => setOverlay({ kind: 'size', digits })} />
    </View>
  );
  const header = (
    <>
      {isCramped && controls}
      {isCramped && timeline}
      {notes}
      <ViewChips view={grid.view} othersCount={editor.total - editor.chosen.size} />
    </>
  );
  const headerRight = (
    <>
      {isWide && (
        <IconButton icon={Keyboard} label={common.shortcuts} onPress={() => setOverlay({ kind: 'shortcuts' })} />
      )}
      <IconButton {...retraceAction('undo', editor)} />
      <IconButton {...retraceAction('redo', editor)} />
    </>
  );

  return (
    <Screen title={selection.name} layout="fill" ground="photos" headerRight={headerRight}>
      <View style={styles.photos}>
        <View style={[styles.grid, { width: gridWidth }]}>
          {!isCramped && timeline}
          <Grid
            grid={grid}
            editor={editor}
            width={gridWidth}
            header={header}
            onPress={pressTile}
            onLongPress={({ assetId }) => setOverlay({ kind: 'menu', assetId })}
          />
        </View>
        {previewed !== undefined && (
          <PreviewPane
            shown={shownOf(previewed, editor)}
            onShow={(assetId) => cursor.place({ assetId })}
            onOpen={() => setOverlay({ kind: 'viewer', assetId: previewed })}
          />
        )}
      </View>
      {raisedNote !== null && <Banner message={raisedNote} style={styles.note} />}
      <View style={[styles.bar, isWide && styles.wideBar]}>
        {!isCramped && controls}
        <View style={[styles.outputs, isCramped && styles.alone, isWide && styles.half]}>
          <OutputBar outputs={outputs} />
        </View>
      </View>
      <Overlays overlay={overlay} onChange={setOverlay} editor={editor} grid={grid} shortcuts={shortcuts} />
    </Screen>
  );
}

const useStyles = themedStyles((colors) => ({
  photos: { flex: 1, flexDirection: 'row' },
  grid: { overflow: 'hidden' },
  note: { borderRadius: 0 },
  bar: { borderTopWidth: StyleSheet.hairlineWidth, borderTopColor: colors.hairline },
  wideBar: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-around' },
  controls: { paddingHorizontal: space.md, paddingVertical: space.sm },
  outputs: { paddingHorizontal: space.md, paddingBottom: space.sm },
  alone: { paddingTop: space.sm },
  half: { flex: 1, maxWidth: 480, paddingTop: space.sm },
}));
