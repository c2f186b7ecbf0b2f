import type { AssetId } from '@photo-cleaner/core/model/photo';
import Crown from 'lucide-react-native/icons/crown';
import { useState } from 'react';
import type { Tool } from '../../ui/tools';
import type { Load } from '../../ui/useLoad';
import { strings } from './strings';
import type { Frame, Shown } from './types';
import { useDetails, type Details } from './useDetails';
import { useZoom, type ZoomControl } from './useZoom';

interface StagedFrame extends Frame {
  /** Its place in the set. */
  index: number;
  details: Load<Details>;
}

export interface StageControl {
  shown: Shown;
  show: (id: AssetId) => void;
  /** One frame, or the keeper and then its rival. */
  staged: readonly StagedFrame[];
  toggleComparing: () => void;
  stepFrame: (by: number) => void;
  zoom: ZoomControl;
  actions: readonly Tool[];
}

export interface FrameProps {
  frame: StagedFrame;
  stage: StageControl;
}

/** Any frame but the keeper is shown beside the keeper, until the user asks for one frame at a time. */
export function useStage(shown: Shown, show: (id: AssetId) => void): StageControl {
  const { assetId, frames, keeperId, onMakeKeeper } = shown;
  const ids = frames.map((frame) => frame.assetId);
  const standardId = keeperId ?? ids[0] ?? assetId;
  const [isSingle, setIsSingle] = useState(false);
  const [pair, setPair] = useState<readonly AssetId[]>([]);

  // The pair stays when the keeper becomes the current frame, by a tap on it or by Make keeper.
  const rivalId = [assetId, ...pair].find((id) => id !== standardId && ids.includes(id));
  if (rivalId !== undefined && (pair[0] !== rivalId || pair[1] !== standardId)) setPair([rivalId, standardId]);
  const isComparing = rivalId !== undefined && !isSingle;
  const stagedIds = isComparing ? [standardId, rivalId] : [assetId];
  const details = [useDetails(stagedIds[0]), useDetails(stagedIds[1])];

  const makeKeeper: Tool = {
    label: strings.makeKeeper,
    icon: Crown,
    keys: ['m'],
    isDisabled: assetId === keeperId,
    onPress: () => onMakeKeeper?.(assetId),
  };

  return {
    shown,
    show,
    staged: stagedIds.map((id, place) => {
      const index = ids.indexOf(id);
      return { ...frames[index], assetId: id, index, details: details[place]! };
    }),
    toggleComparing() {
      setIsSingle(isComparing);
      if (!isComparing) show(rivalId ?? ids.find((id) => id !== standardId) ?? assetId);
    },
    stepFrame: (by) => show(ids[ids.indexOf(assetId) + by] ?? assetId),
    zoom: useZoom(ids.reduce((least, id) => (id < least ? id : least), assetId)),
    actions: onMakeKeeper && frames.length > 1 ? [makeKeeper, ...shown.actions] : shown.actions,
  };
}
