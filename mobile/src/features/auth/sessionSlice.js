import { createAction, createSlice, isAnyOf } from '@reduxjs/toolkit';
import { authApi } from './authApi';

const { getMe, updateMe, verifyPhone, refreshBank } = authApi.endpoints;
const isUserAnswer = isAnyOf(...[getMe, updateMe, verifyPhone, refreshBank].map((it) => it.matchFulfilled));

/** The token is not here: this slice is saved to disk, and the token belongs in the keystore. */
export const sessionSlice = createSlice({
  name: 'session',
  initialState: { active: false, user: null },
  reducers: {
    sessionStarted: (state, { payload: user }) => ({ active: true, user }),
  },
  extraReducers: (builder) =>
    builder.addMatcher(isUserAnswer, (state, { payload: user }) => {
      if (state.active) state.user = user;
    }),
  selectors: {
    selectHasSession: (state) => state.active,
    selectUser: (state) => state.user,
  },
});

export const sessionEnded = createAction('session/ended');
export const { sessionStarted } = sessionSlice.actions;
export const { selectHasSession, selectUser } = sessionSlice.selectors;
