import type { Entitlement } from '@photo-cleaner/core/model/entitlement';
import { readEntitlement, saveEntitlement } from '@photo-cleaner/core/storage/userData';
import { limitsFor, type Limits } from '@photo-cleaner/core/tier/limits';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { save } from './saving';
import type { AppThunk, RootState } from './store';

interface EntitlementState {
  hasStore: boolean;
  lastVerified: Entitlement | null;
}

const initialState: EntitlementState = { hasStore: true, lastVerified: null };

export const entitlementSlice = createSlice({
  name: 'entitlement',
  initialState,
  reducers: { entitlementRead: (_, { payload }: PayloadAction<EntitlementState>) => payload },
});

const { entitlementRead } = entitlementSlice.actions;

export const selectLimits = ({ entitlement }: RootState): Limits =>
  limitsFor(entitlement.hasStore, entitlement.lastVerified);

export const selectIsPro = ({ entitlement }: RootState): boolean => entitlement.lastVerified?.isPro ?? false;

export function loadEntitlement(): AppThunk<Promise<void>> {
  return async (dispatch, _, { store, storage }) => {
    dispatch(entitlementRead({ hasStore: store !== null, lastVerified: store && (await readEntitlement(storage)) }));
  };
}

export function acceptEntitlement(entitlement: Entitlement): AppThunk {
  return (dispatch) => {
    dispatch(entitlementRead({ hasStore: true, lastVerified: entitlement }));
    dispatch(save('entitlement', (storage) => saveEntitlement(storage, entitlement)));
  };
}

/** Where the store does not answer, the last verified entitlement stands. */
export function verifyEntitlement(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { store }) => {
    const before = getState().entitlement;
    const entitlement = await store?.entitlement().catch(() => null);
    // A slow answer must not undo a purchase made while it was on its way.
    if (entitlement && getState().entitlement === before) dispatch(acceptEntitlement(entitlement));
  };
}
