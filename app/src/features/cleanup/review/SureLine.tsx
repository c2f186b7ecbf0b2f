import { totalsOf } from '@photo-cleaner/core/cleanup/reviewSummary';
import type { ReviewSet } from '@photo-cleaner/core/model/review';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../../ui/Icon';
import { Text } from '../../../ui/Text';
import { radius, sizes, space } from '../../../ui/theme';
import { Thumbnail } from '../../../ui/Thumbnail';
import { Touchable } from '../../../ui/Touchable';
import { useHasLargeText } from '../../../ui/useLayout';
import type { Marks } from '../state/marks';
import { strings } from '../strings';
import { Warning } from './Headings';

interface SureLineProps {
  sets: readonly ReviewSet[];
  copies: number;
  marks: Marks;
  isUnfolded: boolean;
  onPress: () => void;
}

/** Identical files need no judging, so all their sets fold into this line. */
export function SureLine({ sets, copies, marks, isUnfolded, onPress }: SureLineProps): ReactNode {
  const covers = sets.slice(0, useHasLargeText() ? 1 : 3);
  const emptied = marks.totals.setsLosingEveryPhoto && totalsOf(sets, marks.marked).setsLosingEveryPhoto;
  const detail = emptied > 0 ? strings.wholeSets(emptied) : strings.sureHelp;
  return (
    <Touchable
      label={`${strings.sure(copies)}, ${detail}`}
      aria-expanded={isUnfolded}
      onPress={onPress}
      style={styles.line}
    >
      <View style={styles.covers}>
        {covers.map(({ id, items }) => (
          <Thumbnail key={id} photo={items[0]} size={sizes.touch} style={styles.cover} />
        ))}
      </View>
      <View style={styles.words}>
        <Text variant="detail" isStrong>
          {strings.sure(copies)}
        </Text>
        {emptied > 0 ? (
          <Warning>{detail}</Warning>
        ) : (
          <Text variant="caption" color="secondary">
            {detail}
          </Text>
        )}
      </View>
      <Icon icon={isUnfolded ? ChevronUp : ChevronDown} color="accent" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
  },
  covers: { flexDirection: 'row', gap: sizes.gridGap, borderRadius: radius.small, overflow: 'hidden' },
  cover: { width: sizes.touch, height: sizes.touch },
  words: { flex: 1 },
});
