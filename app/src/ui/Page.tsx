import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { centredColumn, sizes, space, themedStyles } from './theme';

export interface PageProps {
  /** A column is centred, padded and scrolls. `fill` is for content that scrolls by itself. */
  layout?: 'column' | 'wideColumn' | 'fill';
  ground?: 'list' | 'photos';
  /** The bar at the bottom, which holds the main action. */
  footer?: ReactNode;
  children: ReactNode;
}

export function Column({ style, children }: { style?: StyleProp<ViewStyle>; children: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.grow}>
      <View style={[styles.column, style]}>{children}</View>
    </ScrollView>
  );
}

/** A screen's body, clear of the notch and the home bar. */
export function Page({ layout = 'column', ground = 'list', footer, children }: PageProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const homeBar = footer ? 0 : insets.bottom;
  return (
    <View style={[styles.fill, styles[ground], { paddingLeft: insets.left, paddingRight: insets.right }]}>
      {layout === 'fill' ? (
        <View style={[styles.fill, { paddingBottom: homeBar }]}>{children}</View>
      ) : (
        <Column style={[layout === 'wideColumn' && styles.wide, { marginBottom: homeBar }]}>{children}</Column>
      )}
      {footer && (
        <View style={[styles.bar, { paddingBottom: Math.max(insets.bottom, space.md) }]}>
          <View style={styles.actions}>{footer}</View>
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
  column: { ...centredColumn, flexGrow: 1, gap: space.xl, paddingVertical: space.lg },
  wide: { maxWidth: sizes.wideColumn },
  bar: { paddingTop: space.md, borderTopWidth: StyleSheet.hairlineWidth, borderTopColor: colors.hairline },
  actions: { ...centredColumn, gap: space.sm },
}));
