import {
  combineReducers,
  configureStore,
  type Store,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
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
  entitlement: entitlementSlice.reducer,
  library: libraryReducer,
  notices: noticesSlice.reducer,
  selections: selectionsSlice.reducer,
  selectionUndo: undoSlice.reducer,
  settings: settingsSlice.reducer,
});

/** State that grows with the library. The development checks would walk all of it on every action. */
const LARGE_STATE = ['library', 'selections'];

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
        immutableCheck: { ignoredPaths: LARGE_STATE },
        serializableCheck: { ignoredPaths: LARGE_STATE, ignoreActions: true },
      }),
  });
}
