import type { AssetId } from '@photo-cleaner/core/model/photo';
import type { ReviewSet } from '@photo-cleaner/core/model/review';
import { StatusBar } from 'expo-status-bar';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAnnouncement } from '../../../ui/announce';
import { IconButton } from '../../../ui/Button';
import { useShortcuts } from '../../../ui/keyboard/useShortcuts';
import { Overlay } from '../../../ui/Overlay';
import { Page } from '../../../ui/Page';
import { EmptyState } from '../../../ui/States';
import { strings as common } from '../../../ui/strings';
import { Text } from '../../../ui/Text';
import { space, ThemeProvider } from '../../../ui/theme';
import { shortcutsOf } from '../../viewer/stageShortcuts';
import { leadOf, retraceActions } from '../actions';
import { strings } from '../strings';
import type { Reviewer } from '../useReviewer';
import { SwipedSet } from './SwipedSet';

const words = strings.swipe;

interface SwipeModeProps {
  sets: readonly ReviewSet[];
  /** Where it starts, if that is one of the sets. */
  first: ReviewSet;
  reviewer: Reviewer;
  onClose: (lastId: AssetId) => void;
  onContinue: () => void;
}

interface DeckProps extends Pick<SwipeModeProps, 'sets' | 'reviewer' | 'onContinue'> {
  /** Null after the last set. */
  assetId: AssetId | null;
  onShow: (id: AssetId | null) => void;
  onClose: () => void;
}

function Deck({ sets, reviewer, assetId, onShow, onClose, onContinue }: DeckProps): ReactNode {
  const { top } = useSafeAreaInsets();
  const { places, totals } = reviewer;
  const place = assetId === null ? undefined : places.get(assetId);
  const index = place ? sets.indexOf(place.set) : sets.length;
  const next = sets[index + 1];
  const position = place ? words.position(index, sets.length) : words.title;
  useAnnouncement(place ? position : words.finished);

  const showRetraced = (id: AssetId): void => onShow(sets.includes(places.get(id)!.set) ? id : assetId);
  const retraces = retraceActions(reviewer, showRetraced);
  const shortcuts = [...shortcutsOf(retraces), { keys: ['Shift+c'], label: strings.continue, run: onContinue }];
  useShortcuts(shortcuts);

  return (
    <Page layout="fill" ground="photos">
      <StatusBar style="light" />
      <View style={[styles.bar, { marginTop: top }]}>
        <IconButton icon={X} label={common.close} onPress={onClose} />
        <View style={styles.title}>
          <Text role="status" variant="headline">
            {position}
          </Text>
          {place && (
            <Text variant="caption" color="secondary">
              {words.hint}
            </Text>
          )}
        </View>
        {retraces.map((action) => (
          <IconButton key={action.label} {...action} />
        ))}
      </View>
      {place ? (
        <SwipedSet
          place={place}
          reviewer={reviewer}
          otherKeys={shortcuts}
          onShow={onShow}
          onDecided={() => onShow(next ? leadOf(next) : null)}
          onClose={onClose}
        />
      ) : (
        <EmptyState
          icon={CircleCheck}
          title={words.finished}
          message={`${strings.toDelete(totals)}. ${strings.frees(totals)}.`}
          action={{ label: strings.continue, onPress: onContinue }}
        />
      )}
    </Page>
  );
}

/** The review one set at a time, over the whole screen. */
export function SwipeMode({ first, onClose, ...deck }: SwipeModeProps): ReactNode {
  const { sets } = deck;
  const [assetId, setAssetId] = useState<AssetId | null>(() => leadOf(sets.includes(first) ? first : sets[0]!));
  const close = (): void => onClose(assetId ?? leadOf(sets.at(-1)!));
  return (
    <ThemeProvider scheme="dark">
      <Overlay title={words.title} isOpen onClose={close}>
        <Deck {...deck} assetId={assetId} onShow={setAssetId} onClose={close} />
      </Overlay>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  bar: { minHeight: 52, flexDirection: 'row', alignItems: 'center', paddingHorizontal: space.xs },
  title: { flex: 1, paddingHorizontal: space.xs },
});
