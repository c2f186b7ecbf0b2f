import type { AssetId } from '@photo-cleaner/core/model/photo';
import type { Chapter } from '@photo-cleaner/core/trips/chapters';
import { groupBy } from '@photo-cleaner/core/work/collections';
import { memo, useMemo, type ReactElement, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { figure } from '../../ui/figure';
import { List } from '../../ui/List';
import { LARGEST_TEXT_SCALE, Text } from '../../ui/Text';
import { motion, space, themedStyles } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { useReducedMotion } from '../../ui/useReducedMotion';
import { strings } from './strings';
import type { Story } from './useStory';

const NARROWEST = 68;
const LINE = 16;
const LEVEL = { lowest: 2, highest: 18 };
/** Below this many picks no bar is full, so that a small selection looks small. */
const FULL_AT_LEAST = 6;
const MARGINS = { paddingHorizontal: 6 };
const SHORT_DAY = new Intl.DateTimeFormat('en-US', { month: 'short', day: 'numeric', timeZone: 'UTC' });

interface ChapterBarProps {
  day: string;
  where: string;
  picks: number;
  height: number;
}

const ChapterBar = memo(function ChapterBar({ day, where, picks, height }: ChapterBarProps): ReactNode {
  const styles = useStyles();
  const isStill = useReducedMotion();
  const level = useAnimatedStyle(() => ({ height: isStill ? height : withTiming(height, { duration: motion.short }) }));
  return (
    <>
      <View>
        <Text variant="caption" isStrong numberOfLines={1} style={styles.line}>
          {day}
        </Text>
        <Text variant="caption" color="secondary" numberOfLines={1} style={styles.line}>
          {where}
        </Text>
      </View>
      <View style={styles.gauge}>
        <Animated.View style={[styles.level, picks === 0 && styles.empty, level]} />
        <Text variant="caption" color={picks > 0 ? 'accent' : 'secondary'} isStrong style={[styles.line, styles.count]}>
          {figure(picks)}
        </Text>
      </View>
    </>
  );
});

interface TimelineProps {
  story: Story;
  chosen: ReadonlySet<AssetId>;
  width: number;
  onPress: (chapter: Chapter) => void;
}

/** A bar for each day and place, as high as its number of picks. */
export function Timeline({ story, chosen, width, onPress }: TimelineProps): ReactNode {
  const styles = useStyles();
  const scale = Math.min(Math.max(1, useWindowDimensions().fontScale), LARGEST_TEXT_SCALE);
  const picks = useMemo(() => groupBy(chosen, story.chapterOf), [chosen, story]);
  if (story.chapters.length < 2) return null;

  const mostPicks = [...picks.values()].reduce((most, ids) => Math.max(most, ids.length), FULL_AT_LEAST);
  const size = {
    width: Math.max(NARROWEST * scale, (width - 2 * MARGINS.paddingHorizontal) / story.chapters.length),
    height: (LEVEL.highest + 2 * LINE + space.sm) * scale,
  };

  function renderItem({ item: chapter }: { item: Chapter }): ReactElement {
    const count = picks.get(chapter)?.length ?? 0;
    const day = SHORT_DAY.format(Date.parse(chapter.day));
    const where = chapter.place ?? chapter.day.slice(0, 4);
    const height = Math.ceil(LEVEL.lowest + ((LEVEL.highest - LEVEL.lowest) * count) / mostPicks);
    return (
      <Touchable
        label={[day, where, strings.timeline.picks(count, chapter.assetIds.length)].join(', ')}
        accessibilityHint={strings.timeline.hint}
        onPress={() => onPress(chapter)}
        style={[styles.chapter, size]}
      >
        <ChapterBar day={day} where={where} picks={count} height={height} />
      </Touchable>
    );
  }

  return (
    <View role="group" aria-label={strings.timeline.label} style={{ height: size.height }}>
      <List
        horizontal
        contentContainerStyle={MARGINS}
        data={story.chapters}
        renderItem={renderItem}
        maintainVisibleContentPosition={{ disabled: true }}
        showsHorizontalScrollIndicator={false}
      />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  chapter: { flexDirection: 'column-reverse', paddingBottom: space.xs, ...MARGINS },
  gauge: { flexDirection: 'row', alignItems: 'flex-end', gap: space.xs, marginBottom: 3 },
  level: { flex: 1, maxWidth: 72, borderRadius: 3, backgroundColor: colors.accent },
  count: { minWidth: space.lg },
  empty: { backgroundColor: colors.hairline },
  line: { lineHeight: LINE, flexShrink: 0 },
}));
