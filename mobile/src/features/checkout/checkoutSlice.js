import { createSlice } from '@reduxjs/toolkit';
import { sessionStarted } from '../auth/sessionSlice';

/** `attempt`, `{key, request, tickets}`, is the purchase whose result the buyer hasn't seen yet. It outlives a restart. */
export const checkoutSlice = createSlice({
  name: 'checkout',
  initialState: { attempt: null, interrupted: null, ticketEmails: {} },
  reducers: {
    attemptStarted(state, { payload: attempt }) {
      state.attempt = attempt;
      state.ticketEmails[attempt.tickets.game.teamId] = attempt.request.buyerTicketEmail;
    },
    attemptEnded(state, { payload: key }) {
      if (state.attempt?.key === key) state.attempt = null;
    },
  },
  extraReducers: (builder) =>
    builder.addCase(sessionStarted, (state, { payload: user }) => {
      if (user && state.interrupted?.buyerId === user.id) state.attempt = state.interrupted.attempt;
      state.interrupted = null;
    }),
  selectors: {
    selectAttempt: (state) => state.attempt,
    selectTicketEmail: (state, teamId) => state.ticketEmails[teamId],
  },
});

/** What is kept when a session expires: the attempt, out of sight until the same buyer signs in again. */
export const interruptedCheckout = ({ attempt }, buyer) => ({
  ...checkoutSlice.getInitialState(),
  interrupted: attempt && { buyerId: buyer?.id, attempt },
});

export const { attemptStarted, attemptEnded } = checkoutSlice.actions;
export const { selectAttempt, selectTicketEmail } = checkoutSlice.selectors;
