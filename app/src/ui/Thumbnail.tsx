import type { PhotoRef } from '@photo-cleaner/core/model/photo';
import { memo, type ReactNode } from 'react';
import { PixelRatio, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { usePlatform } from '../platform/PlatformContext';
import { themedStyles } from './theme';

export type ShownPhoto = Pick<PhotoRef, 'assetId' | 'modifiedAt'>;

interface ThumbnailProps {
  /** Without one, the frame stays empty. */
  photo: ShownPhoto | undefined;
  /** About how many points its longer side takes. `style` lays it out. */
  size: number;
  style?: StyleProp<ViewStyle>;
}

/** A frame crops a photo's longer side, so more pixels are needed than it shows. */
const CROP_ALLOWANCE = 4 / 3;

/** A photo that fills its frame. It is decoration: what is around it carries the label. */
export const Thumbnail = memo(function Thumbnail({ photo, size, style }: ThumbnailProps): ReactNode {
  const styles = useStyles();
  const { PhotoImage } = usePlatform();
  return (
    <View style={[styles.frame, style]}>
      {photo && (
        <PhotoImage
          assetId={photo.assetId}
          version={photo.modifiedAt}
          pixels={PixelRatio.getPixelSizeForLayoutSize(size * CROP_ALLOWANCE)}
          fit="cover"
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
});

const useStyles = themedStyles((colors) => ({
  frame: { backgroundColor: colors.fill, overflow: 'hidden', pointerEvents: 'none' },
}));
