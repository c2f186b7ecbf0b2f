import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '../Text';
import { space, themedStyles } from '../theme';

/** Why a photo stands as it does, along the foot of its tile. */
export function TileCaption({ children }: { children: string }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.scrim}>
      <Text variant="caption" color="onScrim" numberOfLines={3} style={styles.caption}>
        {children}
      </Text>
    </View>
  );
}

/** Marks the tile that the keys act on and the preview shows. */
export function CursorRing(): ReactNode {
  return <View style={useStyles().ring} />;
}

const useStyles = themedStyles((colors) => ({
  scrim: {
    padding: 6,
    paddingTop: space.lg,
    backgroundImage: `linear-gradient(rgba(0, 0, 0, 0), rgba(0, 0, 0, 0.56) ${space.lg}px)`,
  },
  caption: { lineHeight: 15 },
  ring: {
    position: 'absolute',
    inset: 0,
    pointerEvents: 'none',
    borderWidth: 3,
    borderColor: colors.accent,
    boxShadow: `inset 0 0 0 2px ${colors.photoGround}`,
  },
}));
