import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { Icon, type Glyph } from './Icon';
import { sizes, themedStyles } from './theme';
import { Thumbnail, type ShownPhoto } from './Thumbnail';

export interface MosaicProps {
  photos: readonly ShownPhoto[];
  /** `lead` sets the first photo above the others, and `strip` lines them up as equals. */
  arrangement: 'lead' | 'strip';
  /** Stands in where there is no photo. */
  icon: Glyph;
  /** About how many points wide it is drawn. `style` lays it out. */
  width: number;
  style: StyleProp<ViewStyle>;
}

/** A cover made of a few photos. */
export function Mosaic({ photos, arrangement, icon, width, style }: MosaicProps): ReactNode {
  const styles = useStyles();
  const hasLead = arrangement === 'lead' && photos.length > 1;
  const [first, ...others] = photos.map((photo, index) => {
    const flex = hasLead && index === 0 ? 2 : 1;
    return <Thumbnail key={photo.assetId} photo={photo} size={(width * flex) / photos.length} style={{ flex }} />;
  });
  return (
    <View style={[styles.mosaic, style]}>
      {first ?? (
        <View style={styles.blank}>
          <Icon icon={icon} size={48} color="hairline" />
        </View>
      )}
      {hasLead ? <View style={styles.stack}>{others}</View> : others}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  // Beneath the browser's focus ring. A press is lost if it began on a photo that is then replaced.
  mosaic: { flexDirection: 'row', gap: sizes.gridGap, overflow: 'hidden', zIndex: -1, pointerEvents: 'none' },
  blank: { flex: 1, alignItems: 'center', justifyContent: 'center', backgroundColor: colors.fill },
  stack: { flex: 1, gap: sizes.gridGap },
}));
