import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Access } from '../platform/types';
import type { AppThunk, RootState } from './store';

export const accessSlice = createSlice({
  name: 'access',
  initialState: 'undetermined' as Access,
  reducers: { accessRead: (_, { payload }: PayloadAction<Access>) => payload },
});

const { accessRead } = accessSlice.actions;

export const selectAccess = (state: RootState): Access => state.access;

export function checkAccess(): AppThunk<Promise<void>> {
  return async (dispatch, _, { access }) => void dispatch(accessRead(await access.current()));
}

export function requestAccess(): AppThunk<Promise<void>> {
  return async (dispatch, _, { access }) => void dispatch(accessRead(await access.request()));
}
