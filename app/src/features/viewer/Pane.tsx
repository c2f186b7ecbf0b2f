import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../ui/Banner';
import { space } from '../../ui/theme';
import { useSize } from '../../ui/useSize';
import type { Swipe } from './usePaneGestures';
import type { FrameProps } from './useStage';
import { ZoomablePhoto } from './ZoomablePhoto';

export function Pane({ frame, stage, onSwipe }: FrameProps & { onSwipe?: (swipe: Swipe) => void }): ReactNode {
  const [pane, onLayout] = useSize();
  const { assetId, details } = frame;
  return (
    <View style={styles.pane} onLayout={onLayout}>
      {details.status === 'failed' && (
        <Banner tone="problem" message={details.message} onRetry={details.retry} style={styles.failure} />
      )}
      {details.status === 'done' && (
        <View accessible role="img" aria-label={details.value.photo.fileName} style={styles.pane}>
          {pane && (
            <ZoomablePhoto
              key={assetId}
              photo={details.value.photo}
              pane={pane}
              zoom={stage.zoom}
              onTap={() => stage.show(assetId)}
              onSwipe={onSwipe}
            />
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ pane: { flex: 1, justifyContent: 'center' }, failure: { margin: space.lg } });
