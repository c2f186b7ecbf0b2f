import type { Progress } from '@photo-cleaner/core/ports';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { radius, themedStyles } from './theme';

export function ProgressBar({ label, done, total }: Progress & { label: string }): ReactNode {
  const styles = useStyles();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={total}
      aria-valuenow={done}
      style={styles.track}
    >
      <View style={[styles.done, { width: `${(100 * done) / Math.max(1, total)}%` }]} />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  track: { height: 8, borderRadius: radius.capsule, backgroundColor: colors.fill, overflow: 'hidden' },
  done: { height: '100%', borderRadius: radius.capsule, backgroundColor: colors.accent },
}));
