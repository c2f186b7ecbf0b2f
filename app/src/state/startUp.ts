import { reportUnreadable } from '@photo-cleaner/core/storage/documents';
import { loadSweeps } from '../features/cleanup/state/sweeps';
import { loadSelections } from '../features/selection/selectionsSlice';
import { checkAccess } from './accessSlice';
import { loadEntitlement } from './entitlementSlice';
import { noticeShown } from './noticesSlice';
import { loadSettings } from './settingsSlice';
import type { AppThunk } from './store';

/** All that the first screen waits for. The library's listing and the store's answer are not among it. */
export function startUp(): AppThunk<Promise<void>> {
  return async (dispatch, _, { storage }) => {
    await Promise.all([
      dispatch(checkAccess()),
      dispatch(loadSettings()),
      dispatch(loadEntitlement()),
      dispatch(loadSelections()),
      dispatch(loadSweeps()),
    ]);
    const unreadable = await reportUnreadable(storage);
    if (unreadable) dispatch(noticeShown(unreadable));
  };
}
