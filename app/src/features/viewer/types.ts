import type { Strictness } from '@photo-cleaner/core/model/options';
import type { AssetId } from '@photo-cleaner/core/model/photo';
import type { BadgeProps } from '../../ui/Badge';
import type { Action } from '../../ui/Button';
import type { Glyph } from '../../ui/Icon';

export interface Frame {
  assetId: AssetId;
  caption?: string | null;
  badge?: Omit<BadgeProps, 'style'> | null;
}

export interface ViewerAction extends Action {
  icon: Glyph;
  /** They answer in the full-screen viewer. Beside a preview pane, the keys are the screen's. */
  keys?: readonly string[];
  isDisabled?: boolean;
}

/** The photo on show. */
export interface Shown {
  assetId: AssetId;
  /** Its set, best first, or itself alone. */
  frames: readonly Frame[];
  /** The frame that the others are compared with. */
  keeperId?: AssetId | null;
  onMakeKeeper?: (id: AssetId) => void;
  actions: readonly ViewerAction[];
  /** Decides which eyes are marked as closed. */
  strictness?: Strictness;
}
