import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { PhotoImageProps } from '../types';

const FILL = {
  position: 'absolute',
  width: '100%',
  height: '100%',
  pointerEvents: 'none',
  userSelect: 'none',
} as const;

export function photoAddress(id: string, pixels: number, version = 0): string {
  // A few sizes only, so that the browser's cache still serves after the window is resized.
  const side = 2 ** Math.ceil(Math.log2(Math.max(1, pixels)));
  return `/photo?${new URLSearchParams({ id, pixels: String(side), version: String(version) })}`;
}

export function PhotoImage({ assetId, version, pixels, fit, style }: PhotoImageProps): ReactElement {
  // With the key, a recycled tile never shows its former photo while the new one loads.
  return (
    <View style={style} aria-hidden>
      <img
        key={assetId}
        src={photoAddress(assetId, pixels, version)}
        alt=""
        loading="lazy"
        decoding="async"
        draggable={false}
        style={{ ...FILL, objectFit: fit }}
      />
    </View>
  );
}
