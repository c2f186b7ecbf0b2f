import type { AssetId } from '@photo-cleaner/core/model/photo';
import { whyLeftOut, whyPicked } from '@photo-cleaner/core/selection/pickReasons';
import Ban from 'lucide-react-native/icons/ban';
import Check from 'lucide-react-native/icons/check';
import Minus from 'lucide-react-native/icons/minus';
import Pin from 'lucide-react-native/icons/pin';
import type { BadgeProps } from '../../ui/Badge';
import { strings } from './strings';
import type { Picks } from './useEditor';

export const BADGES = {
  kept: { icon: Pin, label: strings.states.kept, tone: 'accent' },
  cut: { icon: Ban, label: strings.states.cut, tone: 'neutral' },
  chosen: { icon: Check, label: strings.states.chosen, tone: 'accent' },
  leftOut: { icon: Minus, label: strings.states.leftOut, tone: 'quiet' },
} as const satisfies Record<string, BadgeProps>;

export type Standing = keyof typeof BADGES;

export function standingOf(assetId: AssetId, { selection, chosen }: Picks): Standing {
  if (selection.pinnedIn.includes(assetId)) return 'kept';
  if (selection.pinnedOut.includes(assetId)) return 'cut';
  return chosen.has(assetId) ? 'chosen' : 'leftOut';
}

export function reasonFor(assetId: AssetId, { selection, picker, chosen }: Picks): string {
  return (chosen.has(assetId) ? whyPicked : whyLeftOut)(picker.find(assetId)!, selection);
}
