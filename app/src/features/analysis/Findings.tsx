import type { FoundSoFar } from '@photo-cleaner/core/analysis/progress';
import Copy from 'lucide-react-native/icons/copy';
import EyeClosed from 'lucide-react-native/icons/eye-closed';
import Focus from 'lucide-react-native/icons/focus';
import ImageOff from 'lucide-react-native/icons/image-off';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePhotos } from '../../state/usePhotos';
import { figure } from '../../ui/figure';
import { Group } from '../../ui/Group';
import { Row } from '../../ui/Row';
import { sizes } from '../../ui/theme';
import { Thumbnail } from '../../ui/Thumbnail';
import { strings } from './strings';

const KINDS = [
  ['lookAlikes', Copy],
  ['blurry', Focus],
  ['eyes', EyeClosed],
  ['failed', ImageOff],
] as const;

const SHOWN = 4;
/** Slow enough to be looked at, and to take little from the analysis. */
const NEW_PHOTOS_EVERY_MS = 2_000;

function Latest({ ids }: { ids: FoundSoFar['latestIds'] }): ReactNode {
  const [shownIds, setShownIds] = useState(ids);
  const catchUp = useEffectEvent(() => setShownIds(ids));
  useEffect(() => {
    const timer = setInterval(() => catchUp(), NEW_PHOTOS_EVERY_MS);
    return () => clearInterval(timer);
  }, []);
  const photos = usePhotos(shownIds.slice(0, SHOWN));
  return (
    <View style={styles.strip}>
      {Array.from({ length: SHOWN }, (_, slot) => (
        <Thumbnail key={photos[slot]?.assetId ?? slot} photo={photos[slot]} size={120} style={styles.photo} />
      ))}
    </View>
  );
}

export function Findings({ found }: { found: FoundSoFar }): ReactNode {
  if (found.latestIds.length === 0) return null;
  return (
    <Group title={strings.foundSoFar}>
      <View>
        <Latest ids={found.latestIds} />
        {KINDS.filter(([kind]) => found[kind] > 0).map(([kind, icon]) => (
          <Row key={kind} icon={icon} label={strings.found[kind]} value={figure(found[kind])} />
        ))}
      </View>
    </Group>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', gap: sizes.gridGap },
  photo: { flex: 1, aspectRatio: 1 },
});
