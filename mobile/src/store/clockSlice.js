import { millis, SECOND } from '@beehive-seats/core/time';
import { createSlice } from '@reduxjs/toolkit';

// Smaller differences are network delay, and following them would make countdowns stutter.
const TOLERANCE = 2 * SECOND;

export const clockSlice = createSlice({
  name: 'clock',
  initialState: { offset: 0 },
  reducers: {
    serverTimeRead: {
      prepare: (serverTime) => ({ payload: millis(serverTime) - Date.now() }),
      reducer(state, { payload: offset }) {
        if (Math.abs(offset - state.offset) > TOLERANCE) state.offset = offset;
      },
    },
  },
  selectors: { selectClockOffset: (state) => state.offset },
});

export const { serverTimeRead } = clockSlice.actions;
export const { selectClockOffset } = clockSlice.selectors;
