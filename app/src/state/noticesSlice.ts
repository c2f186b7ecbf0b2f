import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

interface Notices {
  /** Sentences that stay above every screen until dismissed. */
  messages: string[];
  /** Why some of the user's choices are not stored yet. */
  saveFailure: string | null;
}

const initialState: Notices = { messages: [], saveFailure: null };

export const noticesSlice = createSlice({
  name: 'notices',
  initialState,
  reducers: {
    noticeShown(state, { payload }: PayloadAction<string>) {
      if (!state.messages.includes(payload)) state.messages.push(payload);
    },
    noticeDismissed(state, { payload }: PayloadAction<string>) {
      state.messages = state.messages.filter((message) => message !== payload);
    },
    savesEnded(state, { payload }: PayloadAction<{ failure: string | null }>) {
      state.saveFailure = payload.failure;
    },
  },
});

export const { noticeShown, noticeDismissed, savesEnded } = noticesSlice.actions;
