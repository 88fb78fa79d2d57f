import { SECOND } from '@beehive-seats/core/time';
import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { createTransform } from 'redux-persist';
import { api } from '../api/api';
import { offlineSnapshot } from './offlineCache';

// Raise this when an answer's shape changes: the saved answers are dropped, and the rest is kept.
const CACHE_VERSION = 1;

async function dropOutdatedCache(saved) {
  if (!saved || saved._persist.version === CACHE_VERSION) return saved;
  const { [api.reducerPath]: outdated, ...rest } = saved;
  return rest;
}

export const persistConfig = {
  key: 'state',
  storage: createAsyncStorage('beehive-seats'),
  whitelist: [api.reducerPath, 'session', 'clock', 'checkout'],
  transforms: [createTransform(offlineSnapshot, null, { whitelist: [api.reducerPath] })],
  version: CACHE_VERSION,
  migrate: dropOutdatedCache,
  throttle: SECOND / 4,
  // Giving up on a slow read would overwrite an unfinished checkout with nothing.
  timeout: 0,
};

/** Resolves once everything dispatched so far is on disk. */
export const saveToDisk =
  () =>
  (dispatch, getState, { flush }) =>
    flush();
