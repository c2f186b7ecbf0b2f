import type { AssetId, SkippedPhoto } from '@photo-cleaner/core/model/photo';
import Cloud from 'lucide-react-native/icons/cloud';
import ImageOff from 'lucide-react-native/icons/image-off';
import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePhotos } from '../../state/usePhotos';
import { Button } from '../../ui/Button';
import { LongList } from '../../ui/LongList';
import { Row } from '../../ui/Row';
import { Sheet } from '../../ui/Sheet';
import { radius, sizes, space } from '../../ui/theme';
import { Thumbnail } from '../../ui/Thumbnail';
import { strings } from './strings';

const words = strings.unjudged;

interface UnjudgedNoteProps {
  skipped: readonly SkippedPhoto[];
  cloudOnlyIds: readonly AssetId[];
}

function CloudRow({ assetId }: { assetId: AssetId }): ReactNode {
  const photo = usePhotos([assetId]).find((read) => read.assetId === assetId);
  return (
    <View style={styles.cloudRow}>
      <Thumbnail photo={photo} size={sizes.touch} style={styles.thumbnail} />
      <View style={styles.words}>
        <Row label={photo?.fileName ?? words.unnamed} detail={words.cloudCause} />
      </View>
    </View>
  );
}

/** Counts the photos that could not be judged, and opens the list of them. */
export function UnjudgedNote({ skipped, cloudOnlyIds }: UnjudgedNoteProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const unjudged = useMemo(() => [...skipped, ...cloudOnlyIds], [skipped, cloudOnlyIds]);
  if (unjudged.length === 0) return null;

  const counts = [
    skipped.length > 0 && words.skipped(skipped.length),
    cloudOnlyIds.length > 0 && words.cloudOnly(cloudOnlyIds.length),
  ];
  return (
    <>
      <Button
        label={counts.filter(Boolean).join(', ')}
        icon={skipped.length > 0 ? ImageOff : Cloud}
        variant="plain"
        size="small"
        onPress={() => setIsOpen(true)}
      />
      <Sheet title={words.title} layout="fill" isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <LongList
          tabIndex={0}
          data={unjudged}
          keyExtractor={(item) => (typeof item === 'string' ? item : item.assetId)}
          getItemType={(item) => typeof item}
          renderItem={({ item }) =>
            typeof item === 'string' ? (
              <CloudRow assetId={item} />
            ) : (
              <Row icon={ImageOff} label={item.fileName} detail={item.cause} />
            )
          }
        />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  cloudRow: { flexDirection: 'row', alignItems: 'center', paddingLeft: space.lg },
  thumbnail: { width: sizes.touch, height: sizes.touch, borderRadius: radius.small },
  words: { flex: 1 },
});
