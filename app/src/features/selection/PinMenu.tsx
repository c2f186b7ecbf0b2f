import { photosIn } from '@photo-cleaner/core/model/lookAlikes';
import type { AssetId } from '@photo-cleaner/core/model/photo';
import { dayText, localDay } from '@photo-cleaner/core/model/time';
import Columns2 from 'lucide-react-native/icons/columns-2';
import Maximize2 from 'lucide-react-native/icons/maximize-2';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../ui/Badge';
import { Row } from '../../ui/Row';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { radius, space } from '../../ui/theme';
import { Thumbnail } from '../../ui/Thumbnail';
import { pinActions } from './actions';
import type { EditorSheetProps } from './Overlays';
import { BADGES, reasonFor, standingOf } from './standing';
import { strings } from './strings';

const THUMBNAIL = 88;

interface PinMenuProps extends EditorSheetProps {
  assetId: AssetId;
  onView: () => void;
}

/** What a long press opens. */
export function PinMenu({ assetId, editor, onView, ...sheet }: PinMenuProps): ReactNode {
  const candidate = editor.picker.find(assetId);
  if (!candidate) return null;

  const { photo } = candidate.judged;
  const standing = standingOf(assetId, editor);
  const lookAlikes = photosIn(candidate.set).length - 1;
  const view =
    lookAlikes > 0 ? { icon: Columns2, label: strings.compare(lookAlikes) } : { icon: Maximize2, label: strings.view };

  function choose(pin: () => void): void {
    sheet.onClose();
    pin();
  }

  return (
    <Sheet {...sheet} title={dayText(localDay(photo))}>
      <View style={styles.photo}>
        <Thumbnail photo={photo} size={THUMBNAIL} style={styles.thumbnail} />
        <View accessible style={styles.facts}>
          <Badge {...BADGES[standing]} tone="quiet" />
          <Text>{reasonFor(assetId, editor)}</Text>
          <Text variant="caption" color="secondary" numberOfLines={1}>
            {photo.fileName}
          </Text>
        </View>
      </View>
      <View style={styles.choices}>
        {pinActions(assetId, standing, editor.edit).map(({ kind, label, icon, isDisabled, onPress }) => (
          <Row
            key={kind}
            label={label}
            detail={strings.pinEffects[kind]}
            icon={icon}
            isDisabled={isDisabled}
            onPress={() => choose(onPress)}
          />
        ))}
        <Row {...view} onPress={onView} />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  photo: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  thumbnail: { width: THUMBNAIL, height: THUMBNAIL, borderRadius: radius.card },
  facts: { flex: 1, gap: space.xs },
  choices: { marginHorizontal: -space.lg },
});
