import { TIDY } from '@photo-cleaner/core/cleanup/messages';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import GalleryHorizontal from 'lucide-react-native/icons/gallery-horizontal';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../ui/Button';
import { EmptyState } from '../../../ui/States';
import { Text } from '../../../ui/Text';
import { space } from '../../../ui/theme';
import { UnjudgedNote } from '../../analysis/UnjudgedNote';
import type { Marks } from '../state/marks';
import { strings } from '../strings';
import { SpaceBar } from './SpaceBar';
import type { ListControl } from './useList';

interface SummaryProps {
  marks: Marks;
  list: ListControl;
  /** Absent where there is no set to go through. */
  onSwipeMode: (() => void) | undefined;
}

export function Summary({ marks: { sweep, review, totals }, list, onSwipeMode }: SummaryProps): ReactNode {
  return (
    <View style={styles.summary}>
      {sweep.proposedIds.length === 0 ? (
        <EmptyState icon={CircleCheck} title={TIDY} message={strings.judged(review.judgedCount)} />
      ) : (
        <SpaceBar sections={list.sections} totals={totals} onPress={list.goTo} />
      )}
      <View style={styles.actions}>
        {onSwipeMode && (
          <Button
            label={strings.swipe.title}
            icon={GalleryHorizontal}
            variant="secondary"
            size="small"
            onPress={onSwipeMode}
            style={styles.lead}
          />
        )}
        <UnjudgedNote skipped={review.skipped} cloudOnlyIds={review.cloudOnlyIds} />
      </View>
      <Text variant="caption" color="secondary">
        {strings.hint}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: space.sm, paddingHorizontal: space.md, paddingTop: space.xs },
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: space.xs },
  lead: { flexGrow: 1 },
});
