import {
  combineReducers,
  configureStore,
  type Store,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import { cleanupReducer } from '../features/cleanup/state/cleanupState';
import { selectionsSlice } from '../features/selection/selectionsSlice';
import { undoSlice } from '../features/selection/undoSlice';
import type { Platform } from '../platform/types';
import { accessSlice } from './accessSlice';
import { entitlementSlice } from './entitlementSlice';
import { libraryReducer } from './library';
import { noticesSlice } from './noticesSlice';
import { settingsSlice } from './settingsSlice';

const reducer = combineReducers({
  access: accessSlice.reducer,
  cleanup: cleanupReducer,
  entitlement: entitlementSlice.reducer,
  library: libraryReducer,
  notices: noticesSlice.reducer,
  selections: selectionsSlice.reducer,
  selectionUndo: undoSlice.reducer,
  settings: settingsSlice.reducer,
});

/** State that grows with the library. The development checks would walk all of it on every action. */
const LARGE_STATE = ['cleanup', 'library', 'selections'];
// With those left out, a slow check only means a busy machine.
const CHECKS = { ignoredPaths: LARGE_STATE, warnAfter: 1_000 };

export type RootState = ReturnType<typeof reducer>;
export type AppDispatch = ThunkDispatch<RootState, Platform, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<Result, RootState, Platform, UnknownAction>;
export type AppStore = Store<RootState> & { dispatch: AppDispatch };

export function createStore(platform: Platform): AppStore {
  return configureStore({
    reducer,
    devTools: __DEV__,
    middleware: (defaults) =>
      defaults({
        thunk: { extraArgument: platform },
        immutableCheck: CHECKS,
        serializableCheck: { ...CHECKS, ignoreActions: true },
      }),
  });
}
