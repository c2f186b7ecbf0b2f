import { useEffectEvent, useLayoutEffect, type ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import Animated, { ReduceMotion, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { motion } from '../../ui/theme';
import { useReducedMotion } from '../../ui/useReducedMotion';

const SMALLEST = 0.8;

interface ArrivalProps {
  /** Names what is shown. A list reuses a view for other content, so mounting says nothing. */
  subject: string;
  isNew: () => boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Grows a new subject into place. Under reduced motion it only fades in. */
export function Arrival({ subject, isNew, style, children }: ArrivalProps): ReactNode {
  const smallest = useReducedMotion() ? 1 : SMALLEST;
  const progress = useSharedValue(1);
  const arrive = useEffectEvent(() => {
    if (!isNew()) return;
    progress.set(0);
    progress.set(withTiming(1, { duration: motion.short, reduceMotion: ReduceMotion.Never }));
  });
  useLayoutEffect(() => arrive(), [subject]);

  const arriving = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ scale: smallest + (1 - smallest) * progress.get() }],
  }));
  return <Animated.View style={[style, arriving]}>{children}</Animated.View>;
}
