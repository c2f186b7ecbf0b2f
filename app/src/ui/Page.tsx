import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sizes, space, themedStyles } from './theme';

export interface PageProps {
  /** A `column` is centred, padded and scrolls. `fill` is for content that scrolls by itself. */
  layout?: 'column' | 'fill';
  ground?: 'list' | 'photos';
  /** The bar at the bottom, which holds the main action. */
  footer?: ReactNode;
  children: ReactNode;
}

/** A screen's body, clear of the notch and the home bar. */
export function Page({ layout = 'column', ground = 'list', footer, children }: PageProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const sides = { paddingLeft: insets.left, paddingRight: insets.right };
  const clear = { ...sides, paddingBottom: footer ? 0 : insets.bottom };
  return (
    <View style={[styles.fill, styles[ground]]}>
      {layout === 'fill' ? (
        <View style={[styles.fill, clear]}>{children}</View>
      ) : (
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={[styles.grow, clear]}>
          <View style={[styles.column, styles.content]}>{children}</View>
        </ScrollView>
      )}
      {footer && (
        <View style={[styles.bar, sides, { paddingBottom: Math.max(insets.bottom, space.md) }]}>
          <View style={[styles.column, styles.actions]}>{footer}</View>
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
  list: { backgroundColor: colors.listGround },
  photos: { backgroundColor: colors.photoGround },
  column: { width: '100%', maxWidth: sizes.column, alignSelf: 'center', paddingHorizontal: space.lg },
  content: { flexGrow: 1, gap: space.xl, paddingVertical: space.lg },
  bar: { paddingTop: space.md, borderTopWidth: StyleSheet.hairlineWidth, borderTopColor: colors.hairline },
  actions: { gap: space.sm },
}));
