import { DEFAULT_SETTINGS, type Settings } from '@photo-cleaner/core/model/settings';
import { changeSettings, readSettings } from '@photo-cleaner/core/storage/userData';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { save } from './saving';
import type { AppThunk, RootState } from './store';

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: DEFAULT_SETTINGS,
  reducers: { settingsChanged: (state, { payload }: PayloadAction<Partial<Settings>>) => ({ ...state, ...payload }) },
});

const { settingsChanged } = settingsSlice.actions;

export const selectSettings = (state: RootState): Settings => state.settings;

/** Also for after a sweep, when core has stored a new `lastSweepAt`. */
export function loadSettings(): AppThunk<Promise<void>> {
  return async (dispatch, _, { storage }) => void dispatch(settingsChanged(await readSettings(storage)));
}

export function changeSetting<Name extends keyof Settings>(name: Name, value: Settings[Name]): AppThunk {
  return (dispatch) => {
    dispatch(settingsChanged({ [name]: value }));
    dispatch(save(`settings.${name}`, (storage) => changeSettings(storage, { [name]: value })));
  };
}
