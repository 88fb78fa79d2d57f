import { nanoid } from '@reduxjs/toolkit';
import { saveToDisk } from '../../store/persistence';
import { checkoutApi } from './checkoutApi';
import { attemptStarted, selectAttempt } from './checkoutSlice';

/** Sends an order under a new key, unless another attempt is unfinished. Resolves to `{key, data, error}`. */
export const startPurchase = (request, tickets) => async (dispatch, getState) => {
  if (selectAttempt(getState())) return {};
  const attempt = { key: nanoid(), request, tickets };
  dispatch(attemptStarted(attempt));
  // If the app dies from here on, the saved key is the only way to learn whether the card was charged.
  await dispatch(saveToDisk());
  return { key: attempt.key, ...(await dispatch(checkoutApi.endpoints.placeOrder.initiate(attempt))) };
};
