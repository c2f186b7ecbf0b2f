import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes } from '../../ui/theme';
import { FaceStrip } from './FaceStrip';
import { Filmstrip } from './Filmstrip';
import { Pane } from './Pane';
import type { Swipe } from './usePaneGestures';
import { useSize } from './useSize';
import type { StageControl } from './useStage';
import { isStackedLarger } from './zoomGeometry';

/** One frame or two, their faces, and the rest of their set. */
export function Stage({ stage, onSwipe }: { stage: StageControl; onSwipe?: (swipe: Swipe) => void }): ReactNode {
  const [size, onLayout] = useSize();
  const lead = stage.staged[0]?.details;
  const isStacked = size && isStackedLarger(size, lead?.status === 'done' ? lead.value.photo : { width: 1, height: 1 });
  return (
    <>
      <View style={[styles.panes, !isStacked && styles.sideBySide]} onLayout={onLayout}>
        {stage.staged.map((frame, place) => (
          <View key={place} style={styles.place}>
            <Pane frame={frame} stage={stage} onSwipe={onSwipe} />
            <FaceStrip frame={frame} stage={stage} />
          </View>
        ))}
      </View>
      {stage.shown.frames.length > 1 && <Filmstrip stage={stage} />}
    </>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, gap: sizes.gridGap },
  sideBySide: { flexDirection: 'row' },
  place: { flex: 1 },
});
