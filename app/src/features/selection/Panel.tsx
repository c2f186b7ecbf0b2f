import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../ui/announce';
import { Banner } from '../../ui/Banner';
import { space, themedStyles } from '../../ui/theme';
import { useWorkspaceLayout } from '../../ui/workspace/useWorkspaceLayout';
import { OutputBar } from './output/OutputBar';
import type { Outputs } from './output/useOutputs';
import { strings } from './strings';
import type { Editor } from './useEditor';

interface PanelProps {
  editor: Editor;
  outputs: Outputs;
  controls: ReactNode;
}

/** What stays within reach while the photos scroll. */
export function Panel({ editor, outputs, controls }: PanelProps): ReactNode {
  const styles = useStyles();
  const { isSplit, controlsAt } = useWorkspaceLayout();
  const note = editor.wasSizeRaised ? strings.notes.raised(editor.size) : null;
  useAnnouncement(note);
  return (
    <View style={controlsAt === 'beside' ? styles.beside : styles.below}>
      {note !== null && <Banner message={note} style={styles.note} />}
      <View style={[styles.parts, isSplit && styles.sideBySide]}>
        {controlsAt !== 'above' && <View style={[styles.part, isSplit && styles.half]}>{controls}</View>}
        <View style={[styles.part, isSplit && styles.half]}>
          <OutputBar outputs={outputs} />
        </View>
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  below: { borderTopWidth: StyleSheet.hairlineWidth, borderTopColor: colors.hairline },
  beside: { flex: 1, justifyContent: 'flex-end' },
  note: { borderRadius: 0 },
  parts: { alignItems: 'center', gap: space.sm, paddingHorizontal: space.md, paddingVertical: space.sm },
  sideBySide: { flexDirection: 'row', justifyContent: 'space-around' },
  part: { width: '100%', maxWidth: 480 },
  half: { flex: 1 },
}));
