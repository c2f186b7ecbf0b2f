import { photosIn } from '@photo-cleaner/core/model/lookAlikes';
import type { AssetId } from '@photo-cleaner/core/model/photo';
import { dayText, localDay } from '@photo-cleaner/core/model/time';
import Columns2 from 'lucide-react-native/icons/columns-2';
import Maximize2 from 'lucide-react-native/icons/maximize-2';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../ui/Badge';
import { Row } from '../../ui/Row';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { radius, space } from '../../ui/theme';
import { Thumbnail } from '../../ui/Thumbnail';
import { pinActions } from './actions';
import { BADGES, reasonFor, standingOf } from './standing';
import { strings } from './strings';
import type { Editor } from './useEditor';

const THUMBNAIL = 88;

interface PinMenuProps {
  assetId: AssetId;
  editor: Editor;
  onView: () => void;
  onClosed: () => void;
}

/** What a long press opens. The choice takes effect once the sheet has gone, in plain view and free to open Upgrade. */
export function PinMenu({ assetId, editor, onView, onClosed }: PinMenuProps): ReactNode {
  const [leaving, setLeaving] = useState<{ choice?: () => void } | null>(null);
  const candidate = editor.picker.find(assetId);
  if (!candidate) return null;

  const { photo } = candidate.judged;
  const lookAlikes = photosIn(candidate.set).length - 1;
  const view =
    lookAlikes > 0 ? { icon: Columns2, label: strings.compare(lookAlikes) } : { icon: Maximize2, label: strings.view };

  function finish(): void {
    onClosed();
    leaving?.choice?.();
  }

  return (
    <Sheet
      title={dayText(localDay(photo))}
      isOpen={!leaving}
      onClose={() => setLeaving(leaving ?? {})}
      onClosed={finish}
    >
      <View style={styles.photo}>
        <Thumbnail photo={photo} size={THUMBNAIL} style={styles.thumbnail} />
        <View accessible style={styles.facts}>
          <Badge {...BADGES[standingOf(assetId, editor)]} tone="quiet" />
          <Text>{reasonFor(assetId, editor)}</Text>
          <Text variant="caption" color="secondary" numberOfLines={1}>
            {photo.fileName}
          </Text>
        </View>
      </View>
      <View style={styles.choices}>
        {pinActions(assetId, editor).map(({ kind, label, icon, isDisabled, onPress }) => (
          <Row
            key={kind}
            label={label}
            detail={strings.pinEffects[kind]}
            icon={icon}
            isDisabled={isDisabled}
            onPress={() => setLeaving({ choice: onPress })}
          />
        ))}
        <Row {...view} onPress={() => setLeaving({ choice: onView })} />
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
