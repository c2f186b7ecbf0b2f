import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ProgressBar } from '../../ui/ProgressBar';
import { Text } from '../../ui/Text';
import { space } from '../../ui/theme';
import { strings as analysis } from '../analysis/strings';
import type { CleanupState } from './state/cleanupState';
import { strings } from './strings';

const words = strings.confirmation;

export function Deleting({ deletion }: { deletion: NonNullable<CleanupState['deletion']> }): ReactNode {
  const progress = deletion === 'checking' ? null : deletion;
  const label = progress ? words.deleting : words.checking;
  return (
    <View style={styles.progress}>
      <Text variant="detail" color="secondary" isCentered>
        {progress ? `${label} ${analysis.count(progress)}` : label}
      </Text>
      <ProgressBar label={label} {...(progress ?? { done: 0, total: 1 })} />
    </View>
  );
}

const styles = StyleSheet.create({ progress: { gap: space.sm, paddingBottom: space.xs } });
