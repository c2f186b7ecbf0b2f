import { countText } from '@photo-cleaner/core/model/amounts';
import type { Selection } from '@photo-cleaner/core/model/selection';
import { dayText, deviceDay } from '@photo-cleaner/core/model/time';
import { useNavigation } from '@react-navigation/native';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePlatform } from '../../platform/PlatformContext';
import { useSelectorInFront } from '../../state/hooks';
import { usePhotos } from '../../state/usePhotos';
import { IconButton } from '../../ui/Button';
import { Group } from '../../ui/Group';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';
import { radius, space } from '../../ui/theme';
import { Thumbnail } from '../../ui/Thumbnail';
import { Touchable } from '../../ui/Touchable';
import { selectSavedSelections } from '../selection/selectionsSlice';
import { SelectionOptions, type Step } from './SelectionOptions';
import { strings } from './strings';

const COVER_SIZE = 60;
const SHOWN_AT_ONCE = 20;

function SelectionRow({ selection, onOptions }: { selection: Selection; onOptions: () => void }): ReactNode {
  const navigation = useNavigation();
  const { id, name, resultIds, updatedAt } = selection;
  // A few, in case the first has been deleted elsewhere.
  const [cover] = usePhotos(resultIds.slice(0, 3));
  const details = [countText(resultIds.length, 'photo'), dayText(deviceDay(updatedAt))];
  return (
    <View style={styles.row}>
      <Touchable
        label={[name, ...details].join(', ')}
        onPress={() => navigation.navigate('Selection', { selectionId: id })}
        style={styles.open}
      >
        <Thumbnail photo={cover} size={COVER_SIZE} style={styles.cover} />
        <View style={styles.words}>
          <Text variant="headline" numberOfLines={2}>
            {name}
          </Text>
          <Text variant="detail" color="secondary">
            {details.join(' · ')}
          </Text>
        </View>
      </Touchable>
      <IconButton icon={Ellipsis} label={strings.options(name)} onPress={onOptions} />
    </View>
  );
}

export function SavedSelections(): ReactNode {
  const { kind } = usePlatform();
  const selections = useSelectorInFront(selectSavedSelections);
  const [shownCount, setShownCount] = useState(SHOWN_AT_ONCE);
  // Kept after closing, so that the sheet fades out whole.
  const [options, setOptions] = useState<{ selection: Selection; step: Step; isOpen: boolean }>();

  return (
    <View style={styles.section}>
      <Text heading={2} variant="title">
        {strings.selections}
      </Text>
      <Group>
        {selections.length === 0 && <Row label={strings.noSelections} detail={strings.noSelectionsHelp[kind]} />}
        {selections.slice(0, shownCount).map((selection) => (
          <SelectionRow
            key={selection.id}
            selection={selection}
            onOptions={() => setOptions({ selection, step: 'menu', isOpen: true })}
          />
        ))}
        {selections.length > shownCount && (
          <Row label={strings.showMore} tone="accent" onPress={() => setShownCount(shownCount + SHOWN_AT_ONCE)} />
        )}
      </Group>
      {options && (
        <SelectionOptions
          key={options.selection.id}
          {...options}
          onStep={(step) => setOptions({ ...options, step })}
          onClose={() => setOptions({ ...options, isOpen: false })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: space.sm },
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: space.xs },
  open: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingLeft: space.lg,
    paddingVertical: space.md,
  },
  cover: { width: COVER_SIZE, height: COVER_SIZE, borderRadius: radius.small },
  words: { flex: 1, gap: 2 },
});
