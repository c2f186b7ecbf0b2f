import type { ReactNode } from 'react';
import { View } from 'react-native';
import { radius, themedStyles } from './theme';

/** Only a drawing: the browser's `Switch` holds an input, which may not sit inside the row's own control. */
export function Toggle({ isOn }: { isOn: boolean }): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.track, isOn && styles.trackOn]}>
      <View style={[styles.thumb, isOn && styles.thumbOn]} />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  track: { width: 50, height: 30, padding: 3, borderRadius: radius.capsule, backgroundColor: colors.fill },
  trackOn: { alignItems: 'flex-end', backgroundColor: colors.accent },
  thumb: { width: 24, height: 24, borderRadius: radius.capsule, backgroundColor: colors.secondary },
  thumbOn: { backgroundColor: colors.onAccent },
}));
