import { bytesText } from '@photo-cleaner/core/model/amounts';
import { SECTION_TITLES } from '@photo-cleaner/core/model/options';
import type { CleanupSweep, Removal } from '@photo-cleaner/core/model/sweep';
import { DAY, dayText, deviceDay } from '@photo-cleaner/core/model/time';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import { useState, type ReactElement, type ReactNode } from 'react';
import { usePlatform } from '../../../platform/PlatformContext';
import { useAppSelector } from '../../../state/hooks';
import { Group } from '../../../ui/Group';
import { LongList } from '../../../ui/LongList';
import { Row } from '../../../ui/Row';
import { Screen } from '../../../ui/Screen';
import { Sheet } from '../../../ui/Sheet';
import { EmptyState } from '../../../ui/States';
import { SECTION_ICONS } from '../sections';
import { selectHistory } from '../state/cleanupState';
import { RECOVERY_DAYS, removedText, strings } from '../strings';

const words = strings.history;

const endOf = (sweep: CleanupSweep): number => sweep.finishedAt ?? sweep.listedAt;
const dateOf = (time: number): string => dayText(deviceDay(time));

function SweepRow({ sweep, onPress }: { sweep: CleanupSweep; onPress: () => void }): ReactNode {
  const { kind } = usePlatform();
  const [now] = useState(Date.now);
  const amount = `${removedText(sweep.deleted)}, ${bytesText(sweep.bytesFreed)}`;
  const expiry = endOf(sweep) + RECOVERY_DAYS * DAY;
  const recovery = expiry > now ? words.recoverableUntil(dateOf(expiry)) : words.expired;
  return (
    <Row
      label={dateOf(endOf(sweep))}
      detail={kind === 'phone' ? `${amount}. ${recovery}` : amount}
      hasChevron
      onPress={onPress}
    />
  );
}

function renderRemoval({ item: { fileName, byteSize, section } }: { item: Removal }): ReactElement {
  return (
    <Row icon={SECTION_ICONS[section]} label={fileName} value={bytesText(byteSize)} detail={SECTION_TITLES[section]} />
  );
}

export function HistoryScreen(): ReactNode {
  const { kind } = usePlatform();
  const history = useAppSelector(selectHistory);
  // Kept after closing, so that the sheet fades out whole.
  const [listed, setListed] = useState<{ sweep: CleanupSweep; isOpen: boolean }>();

  if (history.length === 0) {
    return (
      <Screen title={words.title}>
        <EmptyState icon={ArchiveRestore} title={words.empty} message={words.emptyHelp} />
      </Screen>
    );
  }
  return (
    <Screen title={words.title}>
      <Group title={words.recovery}>
        <Row icon={ArchiveRestore} label={words.places[kind]} detail={words.steps[kind]} />
      </Group>
      <Group title={words.sweeps}>
        {history.map((sweep) => (
          <SweepRow key={sweep.id} sweep={sweep} onPress={() => setListed({ sweep, isOpen: true })} />
        ))}
      </Group>
      {listed && (
        <Sheet
          title={dateOf(endOf(listed.sweep))}
          layout="fill"
          isOpen={listed.isOpen}
          onClose={() => setListed({ ...listed, isOpen: false })}
        >
          <LongList
            tabIndex={0}
            data={listed.sweep.deleted}
            keyExtractor={({ assetId }) => assetId}
            renderItem={renderRemoval}
          />
        </Sheet>
      )}
    </Screen>
  );
}
