import type { ReviewTotals } from '@photo-cleaner/core/cleanup/reviewSummary';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePlatform } from '../../../platform/PlatformContext';
import { Banner } from '../../../ui/Banner';
import { Icon, type Glyph } from '../../../ui/Icon';
import { Text } from '../../../ui/Text';
import { centredColumn, space } from '../../../ui/theme';
import { useHasLargeText } from '../../../ui/useLayout';
import { strings } from '../strings';
import type { Setback } from './useDeletion';

const words = strings.confirmation;

function Reminder({ icon, children }: { icon: Glyph; children: string }): ReactNode {
  return (
    <View style={styles.reminder}>
      <Icon icon={icon} size={20} color="accent" />
      <Text variant="detail">{children}</Text>
    </View>
  );
}

function SetbackBanner({ setback }: { setback: Setback }): ReactNode {
  switch (setback.kind) {
    case 'declined':
      return <Banner message={words.declined} />;
    case 'changed':
      return <Banner tone="problem" title={words.askAgain} message={setback.message} />;
    case 'failed':
      return <Banner tone="problem" title={setback.message} message={setback.cause} />;
  }
}

/** What the user agrees to by deleting, under what became of their last try. */
export function Terms({ totals, setback }: { totals: ReviewTotals; setback: Setback | null }): ReactNode {
  const { kind } = usePlatform();
  const hasLargeText = useHasLargeText();
  const { count, setsLosingEveryPhoto } = totals;
  return (
    <View style={styles.terms}>
      {setback && <SetbackBanner setback={setback} />}
      <View style={styles.question}>
        <Text heading={2} variant={hasLargeText ? 'title' : 'largeTitle'}>
          {count > 0 ? words.question(totals) : strings.toDelete(totals)}
        </Text>
        <Text color="secondary">{count > 0 ? strings.frees(totals) : words.nothingHelp}</Text>
      </View>
      {setsLosingEveryPhoto > 0 && (
        <Banner
          tone="problem"
          icon={TriangleAlert}
          title={strings.wholeSets(setsLosingEveryPhoto)}
          message={words.wholeSetsHelp}
        />
      )}
      {count > 0 && <Reminder icon={ArchiveRestore}>{words.recovery[kind]}</Reminder>}
      {count > 0 && kind === 'phone' && <Reminder icon={Users}>{words.sharedLibrary}</Reminder>}
    </View>
  );
}

const styles = StyleSheet.create({
  terms: { ...centredColumn, gap: space.lg, paddingTop: space.sm, paddingBottom: space.xl },
  question: { gap: space.xs },
  reminder: { flexDirection: 'row', gap: space.md },
});
