import { createSlice } from '@reduxjs/toolkit';

export const connectionSlice = createSlice({
  name: 'connection',
  initialState: { reachable: true },
  reducers: {
    reachabilityChanged(state, { payload: reachable }) {
      state.reachable = reachable;
    },
  },
  selectors: { selectIsOffline: (state) => !state.reachable },
});

export const { reachabilityChanged } = connectionSlice.actions;
export const { selectIsOffline } = connectionSlice.selectors;
