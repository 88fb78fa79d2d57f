import { configureStore } from '@reduxjs/toolkit';
import { persistReducer, persistStore } from 'redux-persist';
import { api } from '../api/api';
import { createClient } from '../api/client';
import { createLiveUpdates } from '../api/liveUpdates';
import { recheckReachability } from '../api/reachability';
import { createPendingSignOuts } from '../features/auth/pendingSignOuts';
import { expireSession, repriceOnCreditChange, restoreSession } from '../features/auth/session';
import { serverTimeRead } from './clockSlice';
import { selectIsOffline } from './connectionSlice';
import { keepFresh } from './keepFresh';
import { persistConfig } from './persistence';
import { rootReducer } from './rootReducer';

export function createDataLayer({ apiUrl, tokenStore }) {
  const isOffline = () => selectIsOffline(store.getState());
  const live = createLiveUpdates(apiUrl);
  const client = createClient({
    apiUrl,
    onAnswer(serverTime) {
      store.dispatch(serverTimeRead(serverTime));
      live.resume();
      signOuts.send();
      if (isOffline()) recheckReachability();
    },
    onNoAnswer() {
      if (!isOffline()) recheckReachability();
    },
    onTokenRefused: () => store.dispatch(expireSession()),
  });
  const signOuts = createPendingSignOuts({ client, tokenStore });
  live.on('connect', signOuts.send);

  const store = configureStore({
    reducer: persistReducer(persistConfig, rootReducer),
    middleware: (defaults) =>
      defaults({
        thunk: { extraArgument: { client, live, tokenStore, signOuts, flush: () => persistor.flush() } },
        // Both checks walk every cached listing on every action.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(api.middleware, repriceOnCreditChange),
  });

  let persistor;
  const rehydrated = new Promise((resolve) => {
    persistor = persistStore(store, null, resolve);
  });

  /** Calls `onReady` once the saved state and session are back, and returns a function that stops it all. */
  function start(onReady) {
    const stopRefreshing = keepFresh({ store, live, apiUrl });
    rehydrated.then(() => store.dispatch(restoreSession())).finally(onReady);
    return () => {
      stopRefreshing();
      live.close();
      persistor.flush();
    };
  }

  return { store, live, start };
}
