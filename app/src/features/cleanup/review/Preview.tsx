import { SECTION_TITLES } from '@photo-cleaner/core/model/options';
import type { AssetId } from '@photo-cleaner/core/model/photo';
import { memo, useDeferredValue, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '../../../ui/States';
import { PreviewPane } from '../../viewer/PreviewPane';
import { shownOf } from '../actions';
import { SECTION_ICONS } from '../sections';
import type { Place } from '../state/marks';
import { strings } from '../strings';
import type { Reviewer } from '../useReviewer';

interface PreviewProps {
  place: Place;
  reviewer: Reviewer;
  onShow: (id: AssetId) => void;
  onOpen: () => void;
}

const Pane = memo(function Pane({ place, reviewer, ...events }: PreviewProps): ReactNode {
  if (reviewer.hasPicture(place.set)) return <PreviewPane shown={shownOf(place, reviewer)} {...events} />;
  const name = reviewer.photoOf(place.item.assetId)?.fileName ?? SECTION_TITLES.videos;
  return (
    <View style={styles.pane}>
      <EmptyState icon={SECTION_ICONS.videos} title={name} message={strings.noPicture} />
    </View>
  );
});

/** It is drawn after the list, so that a tap shows first where it fell. */
export function Preview(props: PreviewProps): ReactNode {
  return <Pane {...useDeferredValue(props)} />;
}

const styles = StyleSheet.create({ pane: { flex: 1 } });
