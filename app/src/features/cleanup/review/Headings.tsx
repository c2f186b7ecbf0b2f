import { losesEveryPhoto } from '@photo-cleaner/core/cleanup/reviewSummary';
import { SECTION_TITLES } from '@photo-cleaner/core/model/options';
import type { ReviewSet } from '@photo-cleaner/core/model/review';
import { dayText, localDay } from '@photo-cleaner/core/model/time';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../../ui/Icon';
import { Text } from '../../../ui/Text';
import { radius, sizes, space, themedStyles } from '../../../ui/theme';
import { Touchable } from '../../../ui/Touchable';
import { sectionVerdicts, setVerdicts, type Verdicts } from '../actions';
import { isExtra } from '../sections';
import { standingOf } from '../standing';
import { strings } from '../strings';
import type { Reviewer } from '../useReviewer';
import type { SectionRow } from './rows';

interface VerdictButtonsProps {
  verdicts: Verdicts;
  /** What they act on, for a screen reader. */
  subject: string;
  isFilled?: boolean;
  isTabStop: boolean;
}

function VerdictButtons({ verdicts, subject, isFilled, isTabStop }: VerdictButtonsProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.verdicts}>
      {verdicts.map(({ label, isDisabled, onPress }) => (
        <Touchable
          key={label}
          label={`${label}, ${subject}`}
          disabled={isDisabled}
          tabIndex={isTabStop ? 0 : -1}
          onPress={onPress}
          style={styles.target}
        >
          <View style={[styles.verdict, isFilled && styles.filled]}>
            <Text variant="caption" color="accent" isStrong>
              {label}
            </Text>
          </View>
        </Touchable>
      ))}
    </View>
  );
}

export function Warning({ children }: { children: string }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.warning}>
      <Icon icon={TriangleAlert} size={14} color="danger" />
      <Text variant="caption" color="danger" isStrong>
        {children}
      </Text>
    </View>
  );
}

export function SectionHeading({ row, reviewer }: { row: SectionRow; reviewer: Reviewer }): ReactNode {
  const styles = useStyles();
  const title = SECTION_TITLES[row.section];
  const marked = reviewer.totals.bySection.get(row.section)!.count;
  return (
    <View style={styles.section}>
      <Text heading={2} variant="title" style={styles.title}>
        {title}
      </Text>
      <View style={styles.line}>
        <Text variant="detail" color="secondary">
          {isExtra(row.section) && marked === 0 ? strings.extraHelp : strings.share(marked, row.count)}
        </Text>
        <VerdictButtons verdicts={sectionVerdicts(row, reviewer)} subject={title} isFilled isTabStop />
      </View>
    </View>
  );
}

interface SetHeadingProps {
  set: ReviewSet;
  reviewer: Reviewer;
  hasCursor: boolean;
}

function showTheSame(before: SetHeadingProps, { set, reviewer, hasCursor }: SetHeadingProps): boolean {
  return (
    set === before.set &&
    hasCursor === before.hasCursor &&
    reviewer.photoOf === before.reviewer.photoOf &&
    set.items.every((item) => standingOf(item, reviewer) === standingOf(item, before.reviewer))
  );
}

export const SetHeading = memo(function SetHeading({ set, reviewer, hasCursor }: SetHeadingProps): ReactNode {
  const styles = useStyles();
  const { marked } = reviewer;
  const best = reviewer.photoOf(set.items[0]!.assetId);
  return (
    <View style={[styles.line, styles.set]}>
      <View style={styles.words}>
        <Text variant="detail" isStrong>
          {best ? dayText(localDay(best)) : strings.lookAlikes}
        </Text>
        {losesEveryPhoto(set, marked) ? (
          <Warning>{strings.wholeSet}</Warning>
        ) : (
          <Text variant="caption" color="secondary">
            {strings.share(set.items.filter(({ assetId }) => marked.has(assetId)).length, set.items.length)}
          </Text>
        )}
      </View>
      <VerdictButtons
        verdicts={setVerdicts(set, reviewer)}
        subject={strings.setOf(best?.fileName)}
        isTabStop={hasCursor}
      />
    </View>
  );
}, showTheSame);

const useStyles = themedStyles((colors) => ({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: space.md,
    paddingBottom: space.xs,
  },
  set: { paddingTop: space.sm },
  title: { paddingHorizontal: space.md, marginBottom: -space.xs },
  section: {
    marginTop: space.md,
    paddingTop: space.md,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.hairline,
  },
  words: { flexShrink: 1 },
  verdicts: { flexShrink: 1, flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -2 },
  target: { minHeight: sizes.touch, justifyContent: 'center', padding: 2, borderRadius: radius.capsule },
  verdict: { paddingHorizontal: 6, paddingVertical: 7, borderRadius: radius.capsule },
  filled: { paddingHorizontal: 10, backgroundColor: colors.fill },
  warning: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
}));
