import { useEffect } from 'react';
import { useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';
import { motion } from '../../ui/theme';
import { useReducedMotion } from '../../ui/useReducedMotion';
import { magnified, nudged, WHOLE, type Point, type Zoom } from './zoomGeometry';

const STEP = 2;

/** One zoom for every pane, which is what locks them together. */
export interface ZoomControl {
  value: SharedValue<Zoom>;
  glideTo: (zoom: Zoom) => void;
  zoomIn: () => void;
  zoomOut: () => void;
  look: (towards: Point) => void;
}

/** It holds from frame to frame of one `subject`, and shows the whole photo again for the next. */
export function useZoom(subject: string | undefined): ZoomControl {
  const value = useSharedValue(WHOLE);
  const isStill = useReducedMotion();
  useEffect(() => value.set(WHOLE), [value, subject]);

  function glideTo({ scale, x, y }: Zoom): void {
    value.set(isStill ? { scale, x, y } : withTiming({ scale, x, y }, { duration: motion.short }));
  }

  return {
    value,
    glideTo,
    zoomIn: () => glideTo(magnified(value.get(), STEP)),
    zoomOut: () => glideTo(magnified(value.get(), 1 / STEP)),
    look: (towards) => glideTo(nudged(value.get(), towards)),
  };
}
