import { ALL_TAGS, api } from '../../api/api';
import { navigationRef } from '../../navigation/navigationRef';
import { authApi } from './authApi';
import { selectHasSession, selectUser, sessionEnded, sessionStarted } from './sessionSlice';

const PRICED_TAGS = ['Teams', 'Game', 'Listing', 'Watches'];

function identifyAs(token, { client, live }) {
  client.setToken(token);
  live.connectAs(token);
}

export const startSession =
  ({ token, user }) =>
  async (dispatch, getState, extra) => {
    // If the keystore refuses, the session still lasts until the app is closed.
    await extra.tokenStore.save(token).catch(() => {});
    identifyAs(token, extra);
    dispatch(sessionStarted(user));
    dispatch(api.util.invalidateTags(ALL_TAGS));
  };

/** Forgets the user on this phone. Even public answers go, since their prices reflect the user's fee credits. */
export const endSession =
  ({ expired = false } = {}) =>
  async (dispatch, getState, extra) => {
    identifyAs(null, extra);
    dispatch(sessionEnded({ expired }));
    dispatch(api.util.resetApiState());
    await Promise.all([extra.tokenStore.clear(), extra.flush()]);
  };

export const restoreSession = () => async (dispatch, getState, extra) => {
  // A keystore that can't be read, as after a restore to a new phone, must not keep the app from opening.
  const token = await extra.tokenStore.load().catch(() => null);
  if (!token && selectHasSession(getState())) return dispatch(endSession());

  identifyAs(token, extra);
  if (!token) return;
  const savedUser = selectUser(getState());
  dispatch(sessionStarted(savedUser));
  if (!savedUser) await dispatch(authApi.endpoints.getMe.initiate(undefined, { subscribe: false }));
};

/** Doesn't wait for the server, so that a phone can be signed out with no signal. */
export const signOut =
  () =>
  (dispatch, getState, { client, signOuts }) => {
    const token = client.getToken();
    if (token) signOuts.add(token);
    return dispatch(endSession());
  };

function openSignIn() {
  if (navigationRef.isReady()) return navigationRef.navigate('SignIn', { expired: true });
  const stopWaiting = navigationRef.addListener('ready', () => {
    stopWaiting();
    openSignIn();
  });
}

export const expireSession = () => (dispatch) => {
  dispatch(endSession({ expired: true }));
  openSignIn();
};

const hasFeeCredit = (state) => selectUser(state)?.feeCreditCount > 0;

/** Every price a buyer sees depends on whether they hold a fee credit. */
export const repriceOnCreditChange = (store) => (next) => (action) => {
  const hadCredit = hasFeeCredit(store.getState());
  const result = next(action);
  if (authApi.endpoints.getMe.matchFulfilled(action) && hasFeeCredit(store.getState()) !== hadCredit) {
    store.dispatch(api.util.invalidateTags(PRICED_TAGS));
  }
  return result;
};
