import type { Source } from '@photo-cleaner/core/model/selection';
import { NO_PHOTOS } from '@photo-cleaner/core/selection/opening';
import { useNavigation } from '@react-navigation/native';
import Images from 'lucide-react-native/icons/images';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePlatform } from '../../platform/PlatformContext';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { selectLibrary } from '../../state/library';
import { useListingWork } from '../../state/useListingWork';
import { Button } from '../../ui/Button';
import { ONWARD_KEYS, useShortcuts } from '../../ui/keyboard/useShortcuts';
import { Column } from '../../ui/Page';
import { Screen } from '../../ui/Screen';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { EmptyState, ErrorState } from '../../ui/States';
import { centredColumn, space } from '../../ui/theme';
import { ReadingLibrary } from '../analysis/ReadingLibrary';
import { LimitedAccessBanner } from '../permission/LimitedAccessBanner';
import { startSelection } from '../selection/selectionsSlice';
import { OfferGrid } from './OfferGrid';
import { offersOf, type Days, type Offers } from './offers';
import { RangeTab } from './RangeTab';
import { strings } from './strings';
import { useRange } from './useRange';

const TABS = ['album', 'trip', 'range'] as const;
type Tab = (typeof TABS)[number];

function SourceTabs({ offers, span }: { offers: Offers; span: Days }): ReactNode {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const [tab, setTab] = useState<Tab>('album');
  const [chosenKeys, setChosenKeys] = useState<Partial<Record<Tab, string>>>({});
  const range = useRange(span);

  const shown = tab === 'range' ? [] : offers[tab];
  const chosen = shown.find(({ key }) => key === chosenKeys[tab]) ?? shown[0];
  const source: Source | undefined =
    tab === 'range' && range.found?.count ? { type: 'range', ...range.days } : chosen?.source;

  function next(): void {
    if (source) navigation.navigate('Selection', { selectionId: dispatch(startSelection(source)) });
  }
  useShortcuts([{ keys: ONWARD_KEYS, label: strings.next, run: next }]);

  return (
    <Screen
      title={strings.title}
      layout="fill"
      footer={<Button label={strings.next} onPress={next} isDisabled={!source} />}
    >
      <View style={styles.tabs}>
        <SegmentedControl
          kind="tabs"
          label={strings.tabsLabel}
          options={TABS}
          labelOf={(option) => strings.tabs[option]}
          value={tab}
          onChange={setTab}
        />
      </View>
      {tab === 'range' && <RangeTab range={range} />}
      {tab === 'trip' && !chosen && (
        <Column>
          <EmptyState
            icon={MapPinOff}
            title={strings.noTrips}
            message={strings.noTripsHelp}
            action={{ label: strings.chooseDates, onPress: () => setTab('range') }}
          />
        </Column>
      )}
      {chosen && (
        <OfferGrid
          key={tab}
          label={strings.tabs[tab]}
          shape={tab === 'trip' ? 'wide' : 'square'}
          offers={shown}
          chosen={chosen}
          onChoose={({ key }) => setChosenKeys({ ...chosenKeys, [tab]: key })}
          header={tab === 'album' ? <LimitedAccessBanner message={strings.limited} style={styles.banner} /> : undefined}
        />
      )}
    </Screen>
  );
}

export function SourceScreen(): ReactNode {
  const { kind } = usePlatform();
  const { progress } = useAppSelector(selectLibrary);
  const offers = useListingWork(offersOf);
  if (offers.status === 'done' && offers.value.span)
    return <SourceTabs offers={offers.value} span={offers.value.span} />;
  return (
    <Screen title={strings.title}>
      {offers.status === 'loading' && <ReadingLibrary progress={progress} />}
      {offers.status === 'failed' && (
        <ErrorState title={strings.failed} message={offers.message} onRetry={offers.retry} />
      )}
      {offers.status === 'done' && (
        <>
          <LimitedAccessBanner />
          <EmptyState icon={Images} title={NO_PHOTOS} message={strings.emptyLibrary[kind]} />
        </>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  tabs: { ...centredColumn, paddingVertical: space.xs },
  banner: { margin: space.sm },
});
