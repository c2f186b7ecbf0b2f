import type { AssetId } from '@photo-cleaner/core/model/photo';
import { useState, type ReactNode } from 'react';
import { Viewer } from '../viewer/Viewer';
import { historyOf, shownOf } from './actions';
import type { Place } from './state/marks';
import type { Reviewer } from './useReviewer';

interface ReviewViewerProps {
  firstId: AssetId;
  /** Walked as they were on opening, whatever the user decides on the way. */
  places: readonly Place[];
  reviewer: Reviewer;
  onClose: (lastId: AssetId) => void;
}

export function ReviewViewer({ firstId, places, reviewer, onClose }: ReviewViewerProps): ReactNode {
  const [ids] = useState(() => places.filter(({ set }) => reviewer.hasPicture(set)).map(({ item }) => item.assetId));
  const [assetId, setAssetId] = useState(firstId);
  const show = (id: AssetId): void => setAssetId(reviewer.hasPicture(reviewer.places.get(id)!.set) ? id : assetId);
  const shown = shownOf(reviewer.places.get(assetId)!, reviewer);
  return (
    <Viewer
      ids={ids}
      shown={shown}
      history={historyOf(reviewer, show)}
      onShow={show}
      onClose={() => onClose(assetId)}
    />
  );
}
