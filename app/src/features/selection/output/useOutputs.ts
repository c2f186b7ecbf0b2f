import { usePlatform } from '../../../platform/PlatformContext';
import { useAppDispatch } from '../../../state/hooks';
import { refreshLibrary } from '../../../state/library';
import { toast } from '../../../ui/toast';
import { useAttempt, type Attempt } from '../../../ui/useAttempt';
import { strings } from '../strings';
import type { Picks } from '../useEditor';

export interface Outputs {
  /** True once every photo is cut. */
  isEmpty: boolean;
  saveAlbum: () => void;
  favorites: Attempt;
  share: Attempt;
}

export function useOutputs({ selection, chosen }: Picks, saveAlbum: () => void): Outputs {
  const platform = usePlatform();
  const dispatch = useAppDispatch();
  return {
    isEmpty: chosen.size === 0,
    saveAlbum,
    favorites: useAttempt(async () => {
      await platform.library.markFavorites([...chosen]);
      dispatch(refreshLibrary());
      toast(strings.favorites.done, strings.photos(chosen.size));
    }),
    share: useAttempt(async () => {
      const outcome = await platform.share([...chosen], selection.name);
      if (outcome !== 'cancelled') toast(strings.share.done[outcome], strings.photos(chosen.size));
    }),
  };
}
