import type { AssetId } from '@photo-cleaner/core/model/photo';
import type { Chapter } from '@photo-cleaner/core/trips/chapters';
import { groupBy } from '@photo-cleaner/core/work/collections';
import { FlashList } from '@shopify/flash-list';
import { useMemo, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { LARGEST_TEXT_SCALE, Text } from '../../ui/Text';
import { motion, sizes, space, themedStyles } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { useReducedMotion } from '../../ui/useReducedMotion';
import type { Size } from '../viewer/zoomGeometry';
import { strings } from './strings';
import type { Story } from './useStory';

const NARROWEST = 86;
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
  const height = (size.height * picks) / mostPicks;
  const level = useAnimatedStyle(() => ({ height: isStill ? height : withTiming(height, { duration: motion.short }) }));
  const day = SHORT_DAY.format(Date.parse(chapter.day));
  return (
    <Touchable
      label={[day, chapter.place, strings.timeline.picks(picks, chapter.assetIds.length)].filter(Boolean).join(', ')}
      accessibilityHint={strings.timeline.hint}
      onPress={onPress}
      style={[styles.chapter, size]}
    >
      <Animated.View style={[styles.level, level]} />
      <View style={styles.line}>
        <Text variant="caption" isStrong numberOfLines={1}>
          {day}
        </Text>
        <Text variant="caption" isStrong style={styles.count}>
          {strings.figure(picks)}
        </Text>
      </View>
      <Text variant="caption" numberOfLines={1}>
        {chapter.place ?? chapter.day.slice(0, 4)}
      </Text>
    </Touchable>
  );
}

interface TimelineProps {
  story: Story;
  chosen: ReadonlySet<AssetId>;
  width: number;
  onPress: (chapter: Chapter) => void;
}

/** A bar for each day and place, filled by its number of picks. */
export function Timeline({ story, chosen, width, onPress }: TimelineProps): ReactNode {
  const scale = Math.min(Math.max(1, useWindowDimensions().fontScale), LARGEST_TEXT_SCALE);
  const picks = useMemo(() => groupBy(chosen, story.chapterOf), [chosen, story]);
  if (story.chapters.length < 2) return null;

  const mostPicks = [...picks.values()].reduce((most, ids) => Math.max(most, ids.length), 1);
  const size = { width: Math.max(NARROWEST * scale, width / story.chapters.length), height: sizes.touch * scale };
  return (
    <View role="group" aria-label={strings.timeline.label} style={{ height: size.height }}>
      <FlashList
        horizontal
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
  chapter: {
    justifyContent: 'center',
    paddingHorizontal: space.sm,
    borderRightWidth: sizes.gridGap,
    borderRightColor: colors.photoGround,
    borderBottomWidth: 2,
    borderBottomColor: colors.accent,
  },
  level: { position: 'absolute', left: 0, right: 0, bottom: 0, backgroundColor: colors.accent, opacity: 0.2 },
  line: { flexDirection: 'row', justifyContent: 'space-between', gap: space.xs },
  count: { flexShrink: 0 },
}));
