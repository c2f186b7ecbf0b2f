import type { AssetId } from '@photo-cleaner/core/model/photo';
import type { Chapter } from '@photo-cleaner/core/trips/chapters';
import { groupBy } from '@photo-cleaner/core/work/collections';
import { FlashList } from '@shopify/flash-list';
import { useMemo, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { LARGEST_TEXT_SCALE, Text } from '../../ui/Text';
import { motion, space, themedStyles } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { useReducedMotion } from '../../ui/useReducedMotion';
import type { Size } from '../viewer/zoomGeometry';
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
  chapter: Chapter;
  picks: number;
  mostPicks: number;
  size: Size;
  onPress: () => void;
}

function ChapterBar({ chapter, picks, mostPicks, size, onPress }: ChapterBarProps): ReactNode {
  const styles = useStyles();
  const isStill = useReducedMotion();
  const height = LEVEL.lowest + ((LEVEL.highest - LEVEL.lowest) * picks) / mostPicks;
  const level = useAnimatedStyle(() => ({ height: isStill ? height : withTiming(height, { duration: motion.short }) }));
  const day = SHORT_DAY.format(Date.parse(chapter.day));
  const where = chapter.place ?? chapter.day.slice(0, 4);
  return (
    <Touchable
      label={[day, where, strings.timeline.picks(picks, chapter.assetIds.length)].join(', ')}
      accessibilityHint={strings.timeline.hint}
      onPress={onPress}
      style={[styles.chapter, size]}
    >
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
          {strings.figure(picks)}
        </Text>
      </View>
    </Touchable>
  );
}

interface TimelineProps {
  story: Story;
  chosen: ReadonlySet<AssetId>;
  width: number;
  onPress: (chapter: Chapter) => void;
}

/** A bar for each day and place, as high as its number of picks. */
export function Timeline({ story, chosen, width, onPress }: TimelineProps): ReactNode {
  const scale = Math.min(Math.max(1, useWindowDimensions().fontScale), LARGEST_TEXT_SCALE);
  const picks = useMemo(() => groupBy(chosen, story.chapterOf), [chosen, story]);
  if (story.chapters.length < 2) return null;

  const mostPicks = [...picks.values()].reduce((most, ids) => Math.max(most, ids.length), FULL_AT_LEAST);
  const size = {
    width: Math.max(NARROWEST * scale, (width - 2 * MARGINS.paddingHorizontal) / story.chapters.length),
    height: (LEVEL.highest + 2 * LINE + space.sm) * scale,
  };
  return (
    <View role="group" aria-label={strings.timeline.label} style={{ height: size.height }}>
      <FlashList
        horizontal
        contentContainerStyle={MARGINS}
        data={story.chapters}
        renderItem={({ item }) => (
          <ChapterBar
            chapter={item}
            picks={picks.get(item)?.length ?? 0}
            mostPicks={mostPicks}
            size={size}
            onPress={() => onPress(item)}
          />
        )}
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
