import { bytesText } from '@photo-cleaner/core/model/amounts';
import { REASON_TEXTS, type ReviewItem } from '@photo-cleaner/core/model/review';
import Check from 'lucide-react-native/icons/check';
import Heart from 'lucide-react-native/icons/heart';
import Lock from 'lucide-react-native/icons/lock';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Trash from 'lucide-react-native/icons/trash';
import type { BadgeProps } from '../../ui/Badge';
import type { Marks, Place } from './state/marks';
import { strings } from './strings';

export type Standing = keyof typeof strings.standings;

const words = strings.standings;

export const BADGES: Record<Standing, Omit<BadgeProps, 'style'>> = {
  kept: { icon: Check, label: words.kept, tone: 'accent' },
  marked: { icon: Trash, label: words.marked, tone: 'danger' },
  favorite: { icon: Heart, label: words.favorite },
  undeletable: { icon: Lock, label: words.undeletable },
  spared: { icon: ShieldCheck, label: words.spared },
};

export function standingOf({ assetId, lock }: ReviewItem, { marked, spared }: Marks): Standing {
  if (marked.has(assetId)) return 'marked';
  return lock ?? (spared.has(assetId) ? 'spared' : 'kept');
}

export function isLocked(standing: Standing): standing is keyof typeof strings.locks {
  return standing in strings.locks;
}

/** Why the photo is locked, proposed or the keeper. One on an extra list is there for its size. */
export function captionOf({ set, item }: Place, marks: Marks): string | null {
  const standing = standingOf(item, marks);
  if (isLocked(standing)) return strings.locks[standing];
  if (standing === 'kept' && marks.keeperIds[set.id] === item.assetId) return strings.keepers.chosen;
  if (item.proposal) return REASON_TEXTS[item.proposal.reason];
  if (set.isAlone) return bytesText(item.byteSize, item.isByteSizeEstimated);
  const isOfCopies = set.section === 'exact' || set.section === 'resaved';
  if (item.assetId === set.id) return isOfCopies ? strings.keepers.original : strings.keepers.best;
  return isOfCopies ? null : strings.keepers.runnerUp;
}
