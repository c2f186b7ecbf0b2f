import { countText } from '@photo-cleaner/core/model/amounts';
import type { PhotoRef } from '@photo-cleaner/core/model/photo';
import { dayRangeText } from '@photo-cleaner/core/model/time';
import { NO_PHOTOS } from '@photo-cleaner/core/selection/opening';
import { inBatches } from '@photo-cleaner/core/work/collections';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../ui/announce';
import { DateField } from '../../ui/DateField';
import { Group } from '../../ui/Group';
import { Column } from '../../ui/Page';
import { EmptyState } from '../../ui/States';
import { Text } from '../../ui/Text';
import { radius, sizes, space } from '../../ui/theme';
import { Thumbnail } from '../../ui/Thumbnail';
import { strings } from './strings';
import type { Range } from './useRange';

const COLUMNS = 4;

function Glimpse({ covers }: { covers: readonly PhotoRef[] }): ReactNode {
  return (
    <View style={styles.glimpse}>
      {inBatches(covers, COLUMNS).map((row, index) => (
        <View key={index} style={styles.row}>
          {row.map((photo) => (
            <Thumbnail key={photo.assetId} photo={photo} size={sizes.column / row.length} style={styles.photo} />
          ))}
        </View>
      ))}
    </View>
  );
}

export function RangeTab({ range: { typed, days, setDays, found } }: { range: Range }): ReactNode {
  const count = found && countText(found.count, 'photo');
  useAnnouncement(count ?? null);
  return (
    <Column>
      <Group>
        <DateField label={strings.from} value={typed.from} onChange={(from) => setDays({ ...typed, from })} />
        <DateField label={strings.to} value={typed.to} onChange={(to) => setDays({ ...typed, to })} />
      </Group>
      <View role="status" style={styles.found}>
        {found?.count === 0 && <EmptyState icon={CalendarOff} title={NO_PHOTOS} message={strings.emptyRange} />}
        {found && found.count > 0 && (
          <>
            <View>
              <Text variant="title">{count}</Text>
              <Text variant="detail" color="secondary">
                {dayRangeText(days.from, days.to)}
              </Text>
            </View>
            <Glimpse covers={found.covers} />
          </>
        )}
      </View>
    </Column>
  );
}

const styles = StyleSheet.create({
  found: { flexGrow: 1, gap: space.md },
  glimpse: { gap: sizes.gridGap, borderRadius: radius.card, overflow: 'hidden' },
  row: { flexDirection: 'row', gap: sizes.gridGap, aspectRatio: COLUMNS },
  photo: { flex: 1 },
});
