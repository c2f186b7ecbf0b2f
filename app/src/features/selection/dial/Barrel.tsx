import { SIZE_STOPS } from '@photo-cleaner/core/selection/opening';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import { themedStyles, useTheme } from '../../../ui/theme';
import { detentOf, DETENTS_PER_TURN } from './detents';
import { DIAMETER } from './useTurning';

const RADIUS = DIAMETER / 2;
const RIM = 5;
const DEGREES_PER_DETENT = 360 / DETENTS_PER_TURN;

function ticks(count: number, length: number): string {
  return Array.from({ length: count }, (_, i) => {
    const [sin, cos] = [Math.sin((2 * Math.PI * i) / count), Math.cos((2 * Math.PI * i) / count)];
    const pointAt = (arm: number): string => `${(RADIUS + arm * sin).toFixed(2)} ${(RADIUS - arm * cos).toFixed(2)}`;
    return `M${pointAt(RADIUS - RIM)}L${pointAt(RADIUS - RIM - length)}`;
  }).join('');
}

const FINE_TICKS = ticks(3 * DETENTS_PER_TURN, 6);
const DETENT_TICKS = ticks(DETENTS_PER_TURN, 10);

/** A dot that comes round to the index as its stop draws near. */
function StopMark({ detent, position }: { detent: number; position: SharedValue<number> }): ReactNode {
  const styles = useStyles();
  const nearness = useAnimatedStyle(() => ({
    opacity: Math.min(1, Math.max(0, (DETENTS_PER_TURN / 2 - Math.abs(position.get() - detent)) / 2)),
  }));
  return (
    <Animated.View style={[styles.layer, { transform: [{ rotate: `${-detent * DEGREES_PER_DETENT}deg` }] }, nearness]}>
      <View style={styles.stop} />
    </Animated.View>
  );
}

interface BarrelProps {
  position: SharedValue<number>;
  detents: readonly number[];
}

/** The ring of ticks that turns. */
export const Barrel = memo(function Barrel({ position, detents }: BarrelProps): ReactNode {
  const { colors } = useTheme();
  const turned = useAnimatedStyle(() => ({ transform: [{ rotate: `${position.get() * DEGREES_PER_DETENT}deg` }] }));
  return (
    <Animated.View style={[StyleSheet.absoluteFill, turned]}>
      <Svg width={DIAMETER} height={DIAMETER}>
        <Path d={FINE_TICKS} stroke={colors.secondary} strokeWidth={0.75} />
        <Path d={DETENT_TICKS} stroke={colors.text} strokeWidth={1.25} />
      </Svg>
      {Object.values(SIZE_STOPS)
        .filter((size) => detents.includes(size))
        .map((size) => (
          <StopMark key={size} detent={detentOf(size, detents)} position={position} />
        ))}
    </Animated.View>
  );
});

const useStyles = themedStyles((colors) => ({
  layer: { position: 'absolute', inset: 0, alignItems: 'center' },
  stop: { marginTop: 17, width: 5, height: 5, borderRadius: 2.5, backgroundColor: colors.accent },
}));
