import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes } from '../../ui/theme';
import { useSize } from '../../ui/useSize';
import { Caption, CAPTION_HEIGHT } from './Caption';
import { FACE_STRIP_HEIGHT, FaceStrip } from './FaceStrip';
import { Filmstrip } from './Filmstrip';
import { Pane } from './Pane';
import type { Swipe } from './usePaneGestures';
import type { StageControl } from './useStage';
import { isStackedLarger } from './zoomGeometry';

const SQUARE = { width: 1, height: 1 };

/** One frame or two, their faces, and the rest of their set. */
export function Stage({ stage, onSwipe }: { stage: StageControl; onSwipe?: (swipe: Swipe) => void }): ReactNode {
  const [size, onLayout] = useSize();
  const loaded = stage.staged.flatMap(({ details }) => (details.status === 'done' ? details.value : []));
  const hasFaces = loaded.some(({ faces }) => faces.length > 0);
  const beneathEach = CAPTION_HEIGHT + (hasFaces ? FACE_STRIP_HEIGHT : 0);
  const isStacked = size && isStackedLarger(size, loaded[0]?.photo ?? SQUARE, beneathEach);
  const rows = isStacked ? stage.staged.map((frame) => [frame]) : [stage.staged];
  return (
    <>
      <View style={styles.fill} onLayout={onLayout}>
        {rows.map((frames, row) => (
          <View key={row} style={styles.fill}>
            <View style={[styles.fill, styles.row]}>
              {frames.map((frame, place) => (
                <Pane key={place} frame={frame} stage={stage} onSwipe={onSwipe} />
              ))}
            </View>
            <View style={styles.row}>
              {frames.map((frame, place) => (
                <View key={place} style={styles.fill}>
                  <Caption frame={frame} stage={stage} />
                  {hasFaces && <FaceStrip frame={frame} stage={stage} />}
                </View>
              ))}
            </View>
          </View>
        ))}
      </View>
      {stage.shown.frames.length > 1 && <Filmstrip stage={stage} />}
    </>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 }, row: { flexDirection: 'row', gap: sizes.gridGap } });
