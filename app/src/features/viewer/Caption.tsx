import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Badge } from '../../ui/Badge';
import { Text } from '../../ui/Text';
import { space, themedStyles } from '../../ui/theme';
import { strings } from './strings';
import type { FrameProps } from './useStage';

export const CAPTION_HEIGHT = 42;

/** A frame's state and reason. Of two frames, the one that the actions apply to is ringed. */
export function Caption({ frame, stage }: FrameProps): ReactNode {
  const styles = useStyles();
  const isSingledOut = stage.staged.length > 1 && frame.assetId === stage.shown.assetId;
  return (
    <View accessible style={[styles.caption, isSingledOut && styles.current]}>
      {stage.shown.frames.length > 1 && (
        <Text variant="detail" color={isSingledOut ? 'accent' : 'secondary'} isStrong>
          {strings.frame(frame.index)}
        </Text>
      )}
      {frame.badge && <Badge {...frame.badge} style={styles.badge} />}
      {frame.caption ? (
        <Text variant="detail" isCentered>
          {frame.caption}
        </Text>
      ) : null}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  caption: {
    minHeight: CAPTION_HEIGHT - 2 * space.xs,
    maxWidth: '100%',
    alignSelf: 'center',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'center',
    columnGap: space.sm,
    marginVertical: space.xs,
    paddingVertical: 3,
    paddingHorizontal: space.sm,
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: 17,
  },
  current: { borderColor: colors.accent },
  badge: { alignSelf: 'center' },
}));
