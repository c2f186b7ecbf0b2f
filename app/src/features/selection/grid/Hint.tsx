import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { usePlatform } from '../../../platform/PlatformContext';
import { Text } from '../../../ui/Text';
import { space } from '../../../ui/theme';
import { strings } from '../strings';
import type { GridControl } from './useGrid';

/** Names the gesture that nothing on screen shows, or says why Show groups has changed nothing. */
export function Hint({ grid: { view, items } }: { grid: GridControl }): ReactNode {
  const { kind } = usePlatform();
  const lacksGroups = view.shows('groups') && !view.shows('others') && !items.some((item) => item.kind === 'lookAlike');
  return (
    <Text role="status" variant="caption" color="secondary" style={styles.hint}>
      {lacksGroups ? strings.noGroups : strings.hint[kind]}
    </Text>
  );
}

const styles = StyleSheet.create({ hint: { paddingHorizontal: space.md, paddingBottom: 6 } });
