import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { figure } from '../../../ui/figure';
import { Text } from '../../../ui/Text';
import { radius, themedStyles } from '../../../ui/theme';
import { Touchable } from '../../../ui/Touchable';
import { useReducedMotion } from '../../../ui/useReducedMotion';
import { Arrival } from '../Arrival';
import { strings } from '../strings';
import { Barrel } from './Barrel';
import { detentsUpTo } from './detents';
import { DIAMETER, useTurning } from './useTurning';

const HUB = 76;
/** The hub cannot grow, and its figure is large already. */
const HUB_TEXT_SCALE = 1.2;
const ADJUSTMENTS = [{ name: 'increment' }, { name: 'decrement' }];
const STEPS: Record<string, number | undefined> = {
  increment: 1,
  decrement: -1,
  ArrowUp: 1,
  ArrowRight: 1,
  ArrowDown: -1,
  ArrowLeft: -1,
  PageUp: 10,
  PageDown: -10,
  End: Infinity,
  Home: -Infinity,
};

interface DialProps {
  size: number;
  total: number;
  /** May be asked for a size beyond either end. False stops a turn. */
  onChange: (size: number) => boolean;
  /** The user wants to type a size, and may have begun. */
  onType: (digits: string) => void;
}

export function Dial({ size, total, onChange, onType }: DialProps): ReactNode {
  const styles = useStyles();
  const isStill = useReducedMotion();
  const detents = useMemo(() => detentsUpTo(total), [total]);
  const { gesture, position, isHeld } = useTurning(size, detents, onChange);

  /** Says whether the key or the screen reader's action is one of the dial's. */
  function answer(name: string): boolean {
    const step = STEPS[name];
    if (step !== undefined) onChange(size + step);
    else if (/^\d$/.test(name)) onType(name);
    else return false;
    return true;
  }

  return (
    <GestureDetector gesture={gesture}>
      <View style={styles.dial}>
        <View
          accessible
          // VoiceOver adjusts by this older name alone, and not by `role="slider"`.
          accessibilityRole="adjustable"
          aria-label={strings.size.label}
          aria-valuemin={1}
          aria-valuemax={total}
          aria-valuenow={size}
          aria-valuetext={strings.size.spoken(size, total)}
          accessibilityActions={ADJUSTMENTS}
          onAccessibilityAction={({ nativeEvent }) => answer(nativeEvent.actionName)}
          tabIndex={0}
          onKeyDown={(event) => {
            if (answer(event.nativeEvent.key)) event.preventDefault();
          }}
          style={styles.ring}
        >
          <Arrival subject={String(size)} isNew={() => isStill && !isHeld} style={styles.barrel}>
            <Barrel position={position} detents={detents} />
          </Arrival>
          <View style={styles.index} />
        </View>
        <Touchable
          label={`${figure(size)} ${strings.size.outOf(total)}, ${strings.size.type}`}
          onPress={() => isHeld || onType('')}
          style={styles.hub}
        >
          <Text
            variant="title"
            maxFontSizeMultiplier={HUB_TEXT_SCALE}
            numberOfLines={1}
            style={size < 1000 ? styles.figure : styles.longFigure}
          >
            {figure(size)}
          </Text>
          <Text variant="caption" color="secondary" maxFontSizeMultiplier={HUB_TEXT_SCALE} numberOfLines={1}>
            {strings.size.outOf(total)}
          </Text>
        </Touchable>
      </View>
    </GestureDetector>
  );
}

const useStyles = themedStyles((colors) => ({
  dial: { width: DIAMETER, height: DIAMETER, alignItems: 'center', justifyContent: 'center' },
  ring: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    borderRadius: radius.capsule,
    backgroundColor: colors.fill,
    overflow: 'hidden',
    cursor: 'pointer',
  },
  barrel: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  index: { marginTop: 2, width: 4, height: 14, borderRadius: 2, backgroundColor: colors.accent },
  hub: {
    width: HUB,
    height: HUB,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.capsule,
    backgroundColor: colors.photoGround,
  },
  figure: { fontSize: 30, lineHeight: 32 },
  longFigure: { fontSize: 19, lineHeight: 24 },
}));
