import type { AssetId } from '@photo-cleaner/core/model/photo';
import type { ReviewSet } from '@photo-cleaner/core/model/review';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useState, type ReactNode } from 'react';
import { useAnnouncement } from '../../../ui/announce';
import { IconButton } from '../../../ui/Button';
import { ONWARD_KEYS, useShortcuts } from '../../../ui/keyboard/useShortcuts';
import { EmptyState } from '../../../ui/States';
import { shortcutsOf } from '../../../ui/tools';
import { undoAndRedo } from '../../../ui/workspace/history';
import { Darkroom, DarkroomBar } from '../../viewer/Darkroom';
import { historyOf, leadOf } from '../actions';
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
  const { places, totals } = reviewer;
  const place = assetId === null ? undefined : places.get(assetId);
  const index = place ? sets.indexOf(place.set) : sets.length;
  const next = sets[index + 1];
  const position = place ? words.position(index, sets.length) : words.title;
  useAnnouncement(place ? position : words.finished);

  const showRetraced = (id: AssetId): void => onShow(sets.includes(places.get(id)!.set) ? id : assetId);
  const retraces = undoAndRedo(historyOf(reviewer, showRetraced));
  const shortcuts = [...shortcutsOf(retraces), { keys: ONWARD_KEYS, label: strings.continue, run: onContinue }];
  useShortcuts(shortcuts);

  return (
    <>
      <DarkroomBar title={position} detail={place && words.hint} onClose={onClose}>
        {retraces.map((action) => (
          <IconButton key={action.label} {...action} />
        ))}
      </DarkroomBar>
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
    </>
  );
}

/** The review one set at a time, over the whole screen. */
export function SwipeMode({ first, onClose, ...deck }: SwipeModeProps): ReactNode {
  const { sets } = deck;
  const [assetId, setAssetId] = useState<AssetId | null>(() => leadOf(sets.includes(first) ? first : sets[0]!));
  const close = (): void => onClose(assetId ?? leadOf(sets.at(-1)!));
  return (
    <Darkroom title={words.title} onClose={close}>
      <Deck {...deck} assetId={assetId} onShow={setAssetId} onClose={close} />
    </Darkroom>
  );
}
