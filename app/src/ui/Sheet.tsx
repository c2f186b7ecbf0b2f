import X from 'lucide-react-native/icons/x';
import { useEffect, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './Button';
import { Overlay, type OverlayProps } from './Overlay';
import { strings } from './strings';
import { Text } from './Text';
import { motion, radius, space, themedStyles } from './theme';
import { useIsWide } from './useLayout';
import { useReducedMotion } from './useReducedMotion';

const RISE = 48;

interface SheetProps extends OverlayProps {
  /** A `column` is padded, as tall as its content, and scrolls. `fill` is tall, for a list that scrolls by itself. */
  layout?: 'column' | 'fill';
  footer?: ReactNode;
}

function Panel({ title, isOpen, onClose, layout = 'column', footer, children }: SheetProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isWide = useIsWide();
  const rise = useReducedMotion() ? 0 : RISE;
  const drop = useSharedValue(rise);
  useEffect(() => drop.set(withTiming(isOpen ? 0 : rise, { duration: motion.short })), [drop, isOpen, rise]);
  const rising = useAnimatedStyle(() => ({ transform: [{ translateY: drop.get() }] }));

  return (
    <View style={[styles.place, isWide && styles.middle, { paddingTop: insets.top + space.xl }]}>
      <Animated.View
        style={[
          styles.panel,
          layout === 'fill' && styles.fill,
          isWide ? styles.card : { paddingBottom: Math.max(insets.bottom, space.lg) },
          rising,
        ]}
      >
        <View style={styles.header}>
          <Text heading={2} variant="title" numberOfLines={2}>
            {title}
          </Text>
          <IconButton icon={X} label={strings.close} variant="secondary" onPress={onClose} />
        </View>
        {layout === 'fill' ? (
          <View style={styles.fill}>{children}</View>
        ) : (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            alwaysBounceVertical={false}
            contentContainerStyle={styles.column}
          >
            {children}
          </ScrollView>
        )}
        {footer && <View style={styles.footer}>{footer}</View>}
      </Animated.View>
    </View>
  );
}

/** Rises from the bottom of a phone, and sits in the middle of a wide window. */
export function Sheet(props: SheetProps): ReactNode {
  return (
    <Overlay {...props}>
      <Panel {...props} />
    </Overlay>
  );
}

const useStyles = themedStyles((colors) => ({
  place: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  middle: { justifyContent: 'center', alignItems: 'center', paddingBottom: space.xl },
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.surface,
    boxShadow: '0 8px 40px rgba(0, 0, 0, 0.25)',
  },
  card: { width: 480, borderRadius: radius.sheet, paddingBottom: space.lg },
  fill: { flex: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.md,
    padding: space.lg,
  },
  column: { gap: space.lg, paddingHorizontal: space.lg },
  footer: { gap: space.sm, paddingHorizontal: space.lg, paddingTop: space.lg },
}));
