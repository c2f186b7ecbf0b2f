import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '../../ui/Icon';
import { Mosaic, type MosaicProps } from '../../ui/Mosaic';
import { Text } from '../../ui/Text';
import { radius, space, themedStyles } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { useIsWide } from '../../ui/useLayout';

interface JobCardProps extends Pick<MosaicProps, 'photos' | 'arrangement' | 'icon'> {
  title: string;
  detail: string;
  onPress: () => void;
}

export function JobCard({ title, detail, onPress, ...cover }: JobCardProps): ReactNode {
  const styles = useStyles();
  const isWide = useIsWide();
  const aspectRatio = isWide ? 1.5 : { lead: 2.1, strip: 3.4 }[cover.arrangement];
  return (
    <Touchable label={`${title}, ${detail}`} onPress={onPress} style={[styles.card, isWide && styles.even]}>
      <Mosaic {...cover} width={isWide ? 600 : 380} style={{ aspectRatio }} />
      <View style={styles.caption}>
        <View style={styles.even}>
          <Text variant="title">{title}</Text>
          <Text variant="detail" color="secondary">
            {detail}
          </Text>
        </View>
        <Icon icon={ChevronRight} color="accent" />
      </View>
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  card: { borderRadius: radius.card, backgroundColor: colors.surface, overflow: 'hidden' },
  even: { flex: 1 },
  caption: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: space.lg, paddingVertical: space.md },
}));
