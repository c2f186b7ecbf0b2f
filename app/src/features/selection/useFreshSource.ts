import { inSlices } from '@photo-cleaner/core/work/slices';
import { useEffect, useMemo, useState } from 'react';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { selectListing } from '../../state/library';
import { useLoad, type Load } from '../../ui/useLoad';
import { openSelection, type OpenSource } from './openSelection';

/** Follows the library's changes, while the grid stays on screen. */
export function useFreshSource(id: string, first: OpenSource): { source: OpenSource; refresh: Load<void> } {
  const dispatch = useAppDispatch();
  const listing = useAppSelector(selectListing);
  // It starts unchecked, since the library may have changed during a long analysis.
  const [checked, setChecked] = useState<{ listing?: typeof listing; source: OpenSource }>({ source: first });
  const { source } = checked;

  const refresh = useLoad(
    useMemo(() => {
      if (checked.listing === listing) return null;
      return async (signal: AbortSignal) => {
        const fresh = await dispatch(openSelection(id, { signal }, checked.source));
        if (fresh && !signal.aborted) setChecked({ listing, source: fresh });
      };
    }, [checked, dispatch, id, listing]),
  );

  useEffect(() => {
    const controller = new AbortController();
    // Warming up only saves time later, so nothing is lost where it stops early.
    inSlices(source.picker.warmUp(), controller.signal).catch(() => {});
    return () => controller.abort();
  }, [source]);

  return { source, refresh };
}
