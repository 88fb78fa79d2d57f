import { combineSlices } from '@reduxjs/toolkit';
import { api } from '../api/api';
import { alertsSlice } from '../features/alerts/alertsSlice';
import { sessionEnded, sessionSlice } from '../features/auth/sessionSlice';
import { checkoutSlice, interruptedCheckout } from '../features/checkout/checkoutSlice';
import { sellDraftsSlice } from '../features/selling/sellDraftsSlice';
import { clockSlice } from './clockSlice';
import { connectionSlice } from './connectionSlice';
import { cacheReducer } from './offlineCache';

const slices = combineSlices(
  { [api.reducerPath]: cacheReducer },
  clockSlice,
  connectionSlice,
  // A feature's slice belongs to whoever is signed in, and starts over when they sign out.
  sessionSlice,
  alertsSlice,
  checkoutSlice,
  sellDraftsSlice,
);

const afterSession = ({ api, clock, connection, checkout, session }, { expired }) => ({
  api,
  clock,
  connection,
  checkout: expired ? interruptedCheckout(checkout, session.user) : undefined,
});

export const rootReducer = (state, action) =>
  slices(sessionEnded.match(action) ? afterSession(state, action.payload) : state, action);
