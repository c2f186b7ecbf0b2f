import type { ReviewTotals } from '@photo-cleaner/core/cleanup/reviewSummary';
import { bytesText } from '@photo-cleaner/core/model/amounts';
import { SECTION_TITLES } from '@photo-cleaner/core/model/options';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '../../../ui/Icon';
import { Text } from '../../../ui/Text';
import { radius, sizes, space, themedStyles } from '../../../ui/theme';
import { Touchable } from '../../../ui/Touchable';
import { useHasLargeText } from '../../../ui/useLayout';
import { isExtra, SECTION_ICONS } from '../sections';
import { strings } from '../strings';
import type { SectionRow } from './rows';

/** A narrower part of the bar has no room for its icon. */
const SHARE_WITH_ICON = 0.06;

interface SpaceBarProps {
  sections: readonly SectionRow[];
  totals: ReviewTotals;
  onPress: (section: SectionRow) => void;
}

/** Where the space to free is. Its legend leads to each section. */
export function SpaceBar({ sections, totals, onPress }: SpaceBarProps): ReactNode {
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  const parts = [...totals.bySection].filter(([, { bytes }]) => bytes > 0);
  return (
    <View role="group" aria-label={strings.space} style={styles.space}>
      <View style={[styles.bar, parts.length === 0 && styles.empty]}>
        {parts.map(([section, { bytes }]) => (
          <View key={section} style={[styles.part, { flex: bytes / totals.bytes }]}>
            {bytes / totals.bytes >= SHARE_WITH_ICON && (
              <Icon icon={SECTION_ICONS[section]} size={15} color="onAccent" />
            )}
          </View>
        ))}
      </View>
      <View style={styles.legend}>
        {sections.map((row) => {
          const { section } = row;
          const { bytes } = totals.bySection.get(section)!;
          const size =
            isExtra(section) && bytes === 0 ? strings.upTo(bytesText(row.bytes)) : bytesText(bytes, totals.isEstimated);
          return (
            <Touchable
              key={section}
              label={`${SECTION_TITLES[section]}, ${size}`}
              onPress={() => onPress(row)}
              style={[styles.entry, hasLargeText && styles.whole]}
            >
              <Icon icon={SECTION_ICONS[section]} size={16} color="accent" />
              <View style={[styles.words, hasLargeText && styles.inLine]}>
                <Text variant="caption">{SECTION_TITLES[section]}</Text>
                <Text variant="caption" color="secondary">
                  {size}
                </Text>
              </View>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  space: { gap: space.xs },
  bar: { height: 28, flexDirection: 'row', gap: sizes.gridGap, borderRadius: radius.small, overflow: 'hidden' },
  empty: { backgroundColor: colors.fill },
  part: { minWidth: 3, alignItems: 'center', justifyContent: 'center', backgroundColor: colors.accent },
  legend: { flexDirection: 'row', flexWrap: 'wrap', marginRight: -space.md },
  entry: { width: '33.3%', minWidth: 118, minHeight: sizes.touch, flexDirection: 'row', alignItems: 'center', gap: 6 },
  whole: { width: '100%', paddingRight: space.md },
  words: { flex: 1 },
  inLine: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: space.md },
}));
