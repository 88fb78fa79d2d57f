import { SECOND } from '@beehive-seats/core/time';
import { setupListeners } from '@reduxjs/toolkit/query';
import { AppState } from 'react-native';
import { ALL_TAGS, api } from '../api/api';
import { recheckReachability, watchReachability } from '../api/reachability';
import { reachabilityChanged, selectIsOffline } from './connectionSlice';

const REFETCH_GAP = SECOND;

const STALE_AFTER = {
  // Whatever changed while the socket was down went unannounced.
  connect: () => ALL_TAGS,
  listings: ({ gameId }) => [{ type: 'Game', id: gameId }, 'Listing'],
  game: ({ gameId }) => [{ type: 'Game', id: gameId }, 'Listing', 'Teams'],
  order: () => ['Order', 'Payouts', 'MyListings', 'Me'],
  account: () => ['Me', 'Verifications', 'Payouts', 'MyListings'],
  notification: () => ['Notifications', 'Watches', 'MyListings'],
};

/** Refetches at once, then at most once a gap, so that a busy game doesn't cause a storm of requests. */
function refetchOnLiveUpdates({ dispatch }, live) {
  let stale = [];
  let pause = null;

  function refetch() {
    pause = stale.length > 0 ? setTimeout(refetch, REFETCH_GAP) : null;
    if (pause) dispatch(api.util.invalidateTags(stale));
    stale = [];
  }

  const stops = Object.entries(STALE_AFTER).map(([event, tagsOf]) =>
    live.on(event, (change) => {
      stale.push(...tagsOf(change));
      if (!pause) refetch();
    }),
  );
  return [...stops, () => clearTimeout(pause)];
}

const refetchOnReturn = (store, apiUrl) =>
  setupListeners(store.dispatch, (dispatch, { onFocus, onOnline }) => {
    const appState = AppState.addEventListener(
      'change',
      (state) => state === 'active' && dispatch(onFocus()),
    );
    const stopWatching = watchReachability(apiUrl, (reachable) => {
      if (reachable && selectIsOffline(store.getState())) dispatch(onOnline());
      dispatch(reachabilityChanged(reachable));
    });
    return () => {
      appState.remove();
      stopWatching();
    };
  });

/** Keeps what is on screen up to date until the returned function is called. */
export function keepFresh({ store, live, apiUrl }) {
  const stops = [
    refetchOnReturn(store, apiUrl),
    ...refetchOnLiveUpdates(store, live),
    live.on('disconnect', recheckReachability),
  ];
  return () => stops.forEach((stop) => stop());
}
