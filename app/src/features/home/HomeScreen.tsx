import { countText } from '@photo-cleaner/core/model/amounts';
import { dayText, deviceDay } from '@photo-cleaner/core/model/time';
import BrushCleaning from 'lucide-react-native/icons/brush-cleaning';
import Settings from 'lucide-react-native/icons/settings';
import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { RouteProps } from '../../navigation/routes';
import { usePlatform } from '../../platform/PlatformContext';
import { useAppSelector } from '../../state/hooks';
import { selectLibrary } from '../../state/library';
import { selectSettings } from '../../state/settingsSlice';
import { useListingWork } from '../../state/useListingWork';
import { Banner } from '../../ui/Banner';
import { IconButton } from '../../ui/Button';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { space } from '../../ui/theme';
import { useIsWide } from '../../ui/useLayout';
import { CleanupRows } from '../cleanup/CleanupRows';
import { LimitedAccessBanner } from '../permission/LimitedAccessBanner';
import { ProStatus } from '../upgrade/ProStatus';
import { cardCovers } from './cardCovers';
import { JobCard } from './JobCard';
import { SavedSelections } from './SavedSelections';
import { strings } from './strings';

function Masthead(): ReactNode {
  const { libraryName } = usePlatform();
  const { listing, failure } = useAppSelector(selectLibrary);
  const extent = listing ? countText(listing.photos.length, 'photo') : failure === null && strings.reading;
  return (
    <View style={styles.masthead}>
      <Text heading={1} variant="largeTitle">
        {strings.title}
      </Text>
      <Text variant="detail" color="secondary">
        {[libraryName, extent].filter(Boolean).join(' · ')}
      </Text>
    </View>
  );
}

export function HomeScreen({ navigation }: RouteProps<'Home'>): ReactNode {
  const isWide = useIsWide();
  const { lastSweepAt } = useAppSelector(selectSettings);
  const covers = useListingWork(cardCovers);
  const { pick, clean } = covers.status === 'done' ? covers.value : { pick: [], clean: [] };

  return (
    <Screen
      title=""
      layout="wideColumn"
      headerRight={
        <IconButton icon={Settings} label={strings.settings} onPress={() => navigation.navigate('Settings')} />
      }
    >
      <Masthead />
      {covers.status === 'failed' && (
        <Banner tone="problem" title={strings.libraryFailed} message={covers.message} onRetry={covers.retry} />
      )}
      <LimitedAccessBanner />
      <View style={[styles.cards, isWide && styles.sideBySide]}>
        <JobCard
          icon={Star}
          title={strings.pick}
          detail={strings.pickDetail}
          photos={pick}
          arrangement="lead"
          onPress={() => navigation.navigate('Source')}
        />
        <JobCard
          icon={BrushCleaning}
          title={strings.clean}
          detail={lastSweepAt === null ? strings.neverSwept : strings.lastSweep(dayText(deviceDay(lastSweepAt)))}
          photos={clean}
          arrangement="strip"
          onPress={() => navigation.navigate('CleanupSetup')}
        />
      </View>
      <CleanupRows />
      <SavedSelections />
      <ProStatus />
    </Screen>
  );
}

const styles = StyleSheet.create({
  // A large title sits right under the navigation bar.
  masthead: { marginTop: -space.lg, marginBottom: -space.sm },
  cards: { gap: space.lg },
  sideBySide: { flexDirection: 'row' },
});
