import type { Strictness } from '@photo-cleaner/core/model/options';
import type { AssetId } from '@photo-cleaner/core/model/photo';
import type { BadgeProps } from '../../ui/Badge';
import type { Tool } from '../../ui/tools';

export interface Frame {
  assetId: AssetId;
  caption?: string | null;
  badge?: Omit<BadgeProps, 'style'> | null;
}

/** The photo on show. */
export interface Shown {
  assetId: AssetId;
  /** Its set, best first, or itself alone. */
  frames: readonly Frame[];
  /** The frame that the others are compared with. */
  keeperId?: AssetId | null;
  onMakeKeeper?: (id: AssetId) => void;
  actions: readonly Tool[];
  /** Decides which eyes are marked as closed. */
  strictness?: Strictness;
}
