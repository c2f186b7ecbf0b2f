import type { AssetId } from '@photo-cleaner/core/model/photo';
import Maximize2 from 'lucide-react-native/icons/maximize-2';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { themedStyles } from '../../ui/theme';
import { Stage } from './Stage';
import { strings } from './strings';
import { Tools } from './Tools';
import type { Shown } from './types';
import { useStage } from './useStage';

interface PreviewPaneProps {
  shown: Shown;
  onShow: (id: AssetId) => void;
  /** Opens the full-screen viewer. */
  onOpen: () => void;
}

/** The large half of a split view. */
export function PreviewPane({ shown, onShow, onOpen }: PreviewPaneProps): ReactNode {
  const styles = useStyles();
  const stage = useStage(shown, onShow);
  return (
    <View role="region" aria-label={strings.preview} style={styles.pane}>
      <Stage stage={stage} />
      <Tools actions={[...stage.actions, { label: strings.fullScreen, icon: Maximize2, onPress: onOpen }]} />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  pane: {
    flex: 1,
    backgroundColor: colors.listGround,
    borderLeftWidth: StyleSheet.hairlineWidth,
    borderLeftColor: colors.hairline,
  },
}));
