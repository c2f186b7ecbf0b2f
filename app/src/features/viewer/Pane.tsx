import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Badge } from '../../ui/Badge';
import { Banner } from '../../ui/Banner';
import { Text } from '../../ui/Text';
import { space, themedStyles } from '../../ui/theme';
import { strings } from './strings';
import type { Swipe } from './usePaneGestures';
import { useSize } from './useSize';
import type { StageControl, StagedFrame } from './useStage';
import { ZoomablePhoto } from './ZoomablePhoto';

interface PaneProps {
  frame: StagedFrame;
  stage: StageControl;
  onSwipe?: (swipe: Swipe) => void;
}

/** One frame, with its state and its reason beneath it. */
export function Pane({ frame, stage, onSwipe }: PaneProps): ReactNode {
  const styles = useStyles();
  const [pane, onLayout] = useSize();
  const { assetId, badge, caption, details } = frame;
  const name = stage.shown.frames.length > 1 ? strings.frame(frame.index) : null;
  const photo = details.status === 'done' ? details.value.photo : null;
  const isSingledOut = stage.staged.length > 1 && assetId === stage.shown.assetId;
  return (
    <View style={styles.pane}>
      <View style={styles.picture} onLayout={onLayout}>
        {details.status === 'failed' && (
          <Banner tone="problem" message={details.message} onRetry={details.retry} style={styles.failure} />
        )}
        {photo && (
          <View accessible role="img" aria-label={photo.fileName} style={styles.pane}>
            {pane && (
              <ZoomablePhoto
                key={assetId}
                photo={photo}
                pane={pane}
                zoom={stage.zoom}
                onTap={() => stage.show(assetId)}
                onSwipe={onSwipe}
              />
            )}
          </View>
        )}
      </View>
      <View accessible style={[styles.caption, isSingledOut && styles.current]}>
        {name && (
          <Text variant="detail" color={isSingledOut ? 'accent' : 'secondary'} isStrong={isSingledOut}>
            {name}
          </Text>
        )}
        {badge && <Badge {...badge} style={styles.badge} />}
        {caption ? <Text variant="detail">{caption}</Text> : null}
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  pane: { flex: 1 },
  picture: { flex: 1, justifyContent: 'center' },
  failure: { margin: space.lg },
  caption: {
    minHeight: 38,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'center',
    columnGap: space.sm,
    paddingHorizontal: space.sm,
    borderTopWidth: 3,
    borderTopColor: 'transparent',
  },
  current: { borderTopColor: colors.accent },
  badge: { alignSelf: 'center' },
}));
