import type { PhotoRef } from '@photo-cleaner/core/model/photo';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type Glyph } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { radius, sizes, space, themedStyles } from '../../ui/theme';
import { Thumbnail } from '../../ui/Thumbnail';
import { Touchable } from '../../ui/Touchable';
import { useIsWide } from '../../ui/useLayout';

interface JobCardProps {
  icon: Glyph;
  title: string;
  detail: string;
  covers: readonly PhotoRef[];
  /** A `mosaic` sets the first photo above the others, and a `strip` lines them up as equals. */
  arrangement: 'mosaic' | 'strip';
  onPress: () => void;
}

function Covers({ icon, covers, arrangement }: Pick<JobCardProps, 'icon' | 'covers' | 'arrangement'>): ReactNode {
  const styles = useStyles();
  if (covers.length === 0) {
    return (
      <View style={styles.blank}>
        <Icon icon={icon} size={48} color="hairline" />
      </View>
    );
  }
  const [first, ...others] = covers.map((photo, index) => {
    const isLead = arrangement === 'mosaic' && index === 0;
    return (
      <Thumbnail
        key={photo.assetId}
        photo={photo}
        size={isLead ? 320 : 180}
        style={isLead ? styles.lead : styles.even}
      />
    );
  });
  return (
    <>
      {first}
      {arrangement === 'mosaic' && others.length > 0 ? <View style={styles.stack}>{others}</View> : others}
    </>
  );
}

export function JobCard({ title, detail, onPress, ...covers }: JobCardProps): ReactNode {
  const styles = useStyles();
  const isWide = useIsWide();
  const aspectRatio = isWide ? 1.5 : { mosaic: 2.1, strip: 3.4 }[covers.arrangement];
  return (
    <Touchable label={`${title}, ${detail}`} onPress={onPress} style={[styles.card, isWide && styles.even]}>
      <View style={[styles.covers, { aspectRatio }]}>
        <Covers {...covers} />
      </View>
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
  // Beneath the browser's focus ring.
  covers: { flexDirection: 'row', gap: sizes.gridGap, zIndex: -1 },
  blank: { flex: 1, alignItems: 'center', justifyContent: 'center', backgroundColor: colors.fill },
  lead: { flex: 2 },
  even: { flex: 1 },
  stack: { flex: 1, gap: sizes.gridGap },
  caption: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: space.lg, paddingVertical: space.md },
}));
