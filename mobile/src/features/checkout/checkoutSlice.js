import { createSlice } from '@reduxjs/toolkit';

/** `attempt`, `{key, request, tickets}`, is the purchase whose result the buyer hasn't seen yet. It outlives a restart. */
export const checkoutSlice = createSlice({
  name: 'checkout',
  initialState: { attempt: null, ticketEmails: {} },
  reducers: {
    attemptStarted(state, { payload: attempt }) {
      state.attempt = attempt;
      state.ticketEmails[attempt.tickets.game.teamId] = attempt.request.buyerTicketEmail;
    },
    attemptEnded(state, { payload: key }) {
      if (state.attempt?.key === key) state.attempt = null;
    },
  },
  selectors: {
    selectAttempt: (state) => state.attempt,
    selectTicketEmail: (state, teamId) => state.ticketEmails[teamId],
  },
});

export const { attemptStarted, attemptEnded } = checkoutSlice.actions;
export const { selectAttempt, selectTicketEmail } = checkoutSlice.selectors;
