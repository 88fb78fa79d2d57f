import { createSlice } from '@reduxjs/toolkit';

export const sellDraftsSlice = createSlice({
  name: 'sellDrafts',
  initialState: {},
  reducers: {
    draftChanged(drafts, { payload: { name, values } }) {
      drafts[name] = values;
    },
    draftsCleared: () => ({}),
  },
});

export const { draftChanged, draftsCleared } = sellDraftsSlice.actions;
