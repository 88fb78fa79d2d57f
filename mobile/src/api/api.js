import { createApi } from '@reduxjs/toolkit/query/react';
import { REHYDRATE } from 'redux-persist';

export const ALL_TAGS = [
  'Me',
  'Config',
  'Teams',
  'Game',
  'Listing',
  'MyListings',
  'Order',
  'Payouts',
  'Watches',
  'Notifications',
  'Verifications',
  'Sessions',
];

/** Features inject their endpoints. A query is a path under /api, or an axios request. */
export const api = createApi({
  baseQuery: (request, { extra }) =>
    extra.client.send(typeof request === 'string' ? { url: request } : request),
  tagTypes: ALL_TAGS,
  // What is cached shows at once, but prices and orders change too often to trust it.
  refetchOnMountOrArgChange: true,
  refetchOnFocus: true,
  refetchOnReconnect: true,
  // Otherwise one slow request would hold back every live update.
  invalidationBehavior: 'immediately',
  extractRehydrationInfo: (action, { reducerPath }) =>
    action.type === REHYDRATE ? action.payload?.[reducerPath] : undefined,
  endpoints: () => ({}),
});
