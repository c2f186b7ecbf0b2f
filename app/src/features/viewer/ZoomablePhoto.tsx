import type { PhotoRef } from '@photo-cleaner/core/model/photo';
import { useRef, useState, type ComponentRef, type ReactNode } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedReaction, useAnimatedStyle } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { usePlatform } from '../../platform/PlatformContext';
import type { Size } from '../../ui/useSize';
import { useBrowserInput } from './useBrowserInput';
import { usePaneGestures, type PaneEvents } from './usePaneGestures';
import type { ZoomControl } from './useZoom';
import { bounded, fitIn, magnifiedAt } from './zoomGeometry';

/** Pixels along the longer side, of the rendering that shows at once and of the one for a zoomed photo. */
export const RENDERINGS = { quick: 512, detailed: 4096 };

interface ZoomablePhotoProps extends PaneEvents {
  photo: PhotoRef;
  pane: Size;
  zoom: ZoomControl;
}

export function ZoomablePhoto({ photo, pane, zoom, ...events }: ZoomablePhotoProps): ReactNode {
  const { PhotoImage } = usePlatform();
  const view = useRef<ComponentRef<typeof View>>(null);
  const fit = fitIn(pane, photo);
  const { picture } = fit;
  const { value } = zoom;
  const { gesture, pull } = usePaneGestures(zoom, fit, events);
  useBrowserInput(view, (factor, at) => value.set(magnifiedAt(value.get(), factor, at, fit)));

  const [wasZoomed, setWasZoomed] = useState(false);
  useAnimatedReaction(
    () => value.get().scale > 1,
    (isZoomed, before) => {
      if (isZoomed && !before) scheduleOnRN(setWasZoomed, true);
    },
  );

  const placement = useAnimatedStyle(() => {
    const { scale, x, y } = bounded(value.get(), fit);
    const translateX = (0.5 - x) * picture.width * scale + pull.get().x;
    const translateY = (0.5 - y) * picture.height * scale + pull.get().y;
    return { transform: [{ translateX }, { translateY }, { scale }] };
  });

  const fitting = PixelRatio.getPixelSizeForLayoutSize(Math.max(picture.width, picture.height));
  // Each rendering lies over the one before, which shows while it loads.
  const renderings = [RENDERINGS.quick, fitting, ...(wasZoomed ? [RENDERINGS.detailed] : [])];
  return (
    <GestureDetector gesture={gesture}>
      <View ref={view} style={styles.pane}>
        <Animated.View style={[picture, placement]}>
          {renderings.map((pixels, layer) => (
            <PhotoImage
              key={layer}
              assetId={photo.assetId}
              version={photo.modifiedAt}
              pixels={pixels}
              fit="contain"
              style={StyleSheet.absoluteFill}
            />
          ))}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  pane: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
