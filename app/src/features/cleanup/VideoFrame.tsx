import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { space, themedStyles } from '../../ui/theme';
import { SECTION_ICONS } from './sections';

/** Takes the place of a video's picture, which a computer cannot draw. */
export function VideoFrame({ name, detail }: { name: string | undefined; detail: string | null }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.frame}>
      <Icon icon={SECTION_ICONS.videos} size={28} color="secondary" />
      <Text variant="caption" numberOfLines={2} isStrong isCentered style={styles.words}>
        {name}
      </Text>
      <Text variant="caption" color="secondary" numberOfLines={1} style={styles.words}>
        {detail}
      </Text>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  frame: {
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    padding: space.sm,
    backgroundColor: colors.fill,
    overflow: 'hidden',
  },
  words: { maxWidth: '100%' },
}));
