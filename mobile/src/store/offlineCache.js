import { QueryStatus } from '@reduxjs/toolkit/query';
import { api } from '../api/api';
import { isRefusal } from '../api/errors';

const KEPT_TAGS = new Set(['Config', 'Teams', 'Game', 'Listing', 'MyListings', 'Order', 'Watches']);
const MAX_KEPT_ANSWERS = 60;

function keptKeys({ queries, provided }) {
  const isKept = (key) =>
    queries[key].data &&
    !isRefusal(queries[key].error) &&
    provided.keys[key]?.some((tag) => KEPT_TAGS.has(tag.type));

  return Object.keys(queries)
    .filter(isKept)
    .sort((one, other) => queries[other].fulfilledTimeStamp - queries[one].fulfilledTimeStamp)
    .slice(0, MAX_KEPT_ANSWERS);
}

/** RTK Query forgets an answer that no screen is showing. The newest ones stay, to be browsed offline. */
export function cacheReducer(state, action) {
  const forgetsKeptAnswer =
    api.internalActions.removeQueryResult.match(action) &&
    keptKeys(state).includes(action.payload.queryCacheKey);
  return forgetsKeptAnswer ? state : api.reducer(state, action);
}

const firstPageOf = ({ pages, pageParams }) => ({
  pages: pages.slice(0, 1),
  pageParams: pageParams.slice(0, 1),
});

function lastGoodAnswer({ error, data, ...entry }) {
  return { ...entry, status: QueryStatus.fulfilled, data: data.pages ? firstPageOf(data) : data };
}

/** The part of the cache that goes to disk. */
export function offlineSnapshot(cache) {
  const keys = keptKeys(cache);
  const byKey = (valueOf) => Object.fromEntries(keys.map((key) => [key, valueOf(key)]));
  return {
    queries: byKey((key) => lastGoodAnswer(cache.queries[key])),
    provided: { keys: byKey((key) => cache.provided.keys[key]) },
    mutations: {},
  };
}
