import {
  useCompetingGestures,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
  type ComposedGesture,
} from 'react-native-gesture-handler';
import { useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { motion } from '../../ui/theme';
import type { ZoomControl } from './useZoom';
import { magnifiedAt, panned, WHOLE, type Fit, type Point } from './zoomGeometry';

export type Swipe = 'previous' | 'next' | 'down';

export interface PaneEvents {
  onTap: () => void;
  onSwipe?: (swipe: Swipe) => void;
}

const DOUBLE_TAP_SCALE = 3;
const TAP_SLOP = 10;
const SWIPE_DISTANCE = 70;
/** A flick counts as far as it would coast in this time. */
const COAST_SECONDS = 0.1;

function swipeOf({ x, y }: Point): Swipe | null {
  'worklet';
  if (y > Math.max(Math.abs(x), 2 * SWIPE_DISTANCE)) return 'down';
  if (Math.abs(x) < Math.max(Math.abs(y), SWIPE_DISTANCE)) return null;
  return x < 0 ? 'next' : 'previous';
}

/** A drag pans a zoomed photo, and swipes a whole one, which meanwhile follows the finger by `pull`. */
export function usePaneGestures(
  { value: zoom, glideTo }: ZoomControl,
  fit: Fit,
  { onTap, onSwipe }: PaneEvents,
): { gesture: ComposedGesture; pull: SharedValue<Point> } {
  const pull = useSharedValue({ x: 0, y: 0 });
  const isSwiping = useSharedValue(false);

  const pinch = usePinchGesture({
    onUpdate: ({ scaleChange, focalX, focalY }) => {
      'worklet';
      isSwiping.set(false);
      zoom.set(magnifiedAt(zoom.get(), scaleChange, { x: focalX, y: focalY }, fit));
    },
  });
  const pan = usePanGesture({
    averageTouches: true,
    onActivate: () => {
      'worklet';
      isSwiping.set(onSwipe !== undefined && zoom.get().scale === 1);
    },
    onUpdate: ({ changeX, changeY, translationX: x, translationY: y }) => {
      'worklet';
      if (isSwiping.get()) pull.set(y > Math.abs(x) ? { x: 0, y } : { x, y: 0 });
      else zoom.set(panned(zoom.get(), { x: changeX, y: changeY }, fit));
    },
    onDeactivate: ({ translationX, translationY, velocityX, velocityY, canceled }) => {
      'worklet';
      const reach = { x: translationX + velocityX * COAST_SECONDS, y: translationY + velocityY * COAST_SECONDS };
      const swipe = isSwiping.get() && !canceled ? swipeOf(reach) : null;
      pull.set(withTiming({ x: 0, y: 0 }, { duration: motion.short }));
      if (swipe && onSwipe) scheduleOnRN(onSwipe, swipe);
    },
  });
  const doubleTap = useTapGesture({
    numberOfTaps: 2,
    maxDistance: 3 * TAP_SLOP,
    runOnJS: true,
    onActivate: (at) => glideTo(zoom.get().scale > 1 ? WHOLE : magnifiedAt(WHOLE, DOUBLE_TAP_SCALE, at, fit)),
  });
  const tap = useTapGesture({ maxDistance: TAP_SLOP, runOnJS: true, onActivate: () => onTap() });

  const gesture = useCompetingGestures(useSimultaneousGestures(pinch, pan), useSimultaneousGestures(doubleTap, tap));
  return { gesture, pull };
}
