import { impactAsync, ImpactFeedbackStyle, selectionAsync } from 'expo-haptics';
import { useEffect, useState } from 'react';
import { usePanGesture, type PanGesture } from 'react-native-gesture-handler';
import { useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { motion } from '../../../ui/theme';
import { useReducedMotion } from '../../../ui/useReducedMotion';
import { detentOf, DETENTS_PER_TURN, isStop } from './detents';

export const DIAMETER = 124;
/** Nearer the middle than this a finger has no more leverage, or a slip there would spin the dial. */
const SHORTEST_ARM = 30;

interface Turning {
  gesture: PanGesture;
  /** In detents from the first. */
  position: SharedValue<number>;
  isHeld: boolean;
}

/** The ring follows the finger, and reports each size that it passes. It lets go once `onTurn` refuses one. */
export function useTurning(size: number, detents: readonly number[], onTurn: (size: number) => boolean): Turning {
  const rest = detentOf(size, detents);
  const position = useSharedValue(rest);
  const hasGrip = useSharedValue(false);
  const [isHeld, setIsHeld] = useState(false);
  const isStill = useReducedMotion();

  useEffect(() => {
    if (!isHeld) position.set(isStill ? rest : withTiming(rest, { duration: motion.short }));
  }, [isHeld, isStill, position, rest]);

  function letGo(): void {
    hasGrip.set(false);
    // A browser ends a drag with a click, which must still find the dial held.
    setTimeout(() => setIsHeld(false));
  }

  function click(reached: number): void {
    void (isStop(reached) ? impactAsync(ImpactFeedbackStyle.Medium) : selectionAsync());
    if (!onTurn(reached)) letGo();
  }

  const gesture = usePanGesture({
    testID: 'dial',
    minDistance: 3,
    onActivate: () => {
      'worklet';
      position.set(rest);
      hasGrip.set(true);
      scheduleOnRN(setIsHeld, true);
    },
    onUpdate: ({ x, y, changeX, changeY }) => {
      'worklet';
      if (!hasGrip.get()) return;
      const to = { x: x - DIAMETER / 2, y: y - DIAMETER / 2 };
      const from = { x: to.x - changeX, y: to.y - changeY };
      const angle = Math.atan2(
        from.x * to.y - from.y * to.x,
        Math.max(from.x * to.x + from.y * to.y, SHORTEST_ARM ** 2),
      );
      const before = position.get();
      const now = Math.min(detents.length - 1, Math.max(0, before + (angle / (2 * Math.PI)) * DETENTS_PER_TURN));
      position.set(now);
      const reached = detents[Math.round(now)]!;
      if (reached !== detents[Math.round(before)]) scheduleOnRN(click, reached);
    },
    onDeactivate: () => {
      'worklet';
      scheduleOnRN(letGo);
    },
  });

  return { gesture, position, isHeld };
}
