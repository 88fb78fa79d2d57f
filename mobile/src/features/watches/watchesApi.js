import { api } from '../../api/api';

const without = (watches, id) => watches.filter((watch) => watch.id !== id);

/** Shows a saved change in the list at once, without waiting for the list to be fetched again. */
const showOnceSaved =
  (change) =>
  (request, { dispatch, queryFulfilled }) =>
    queryFulfilled.then(
      ({ data }) =>
        dispatch(
          api.util.updateQueryData('getWatches', undefined, (watches) => change(watches, request, data)),
        ),
      // The caller reports a failure.
      () => {},
    );

export const { useGetWatchesQuery, useAddWatchMutation, useRemoveWatchMutation } = api.injectEndpoints({
  endpoints: (build) => ({
    getWatches: build.query({
      query: () => '/watches',
      transformResponse: ({ items }) => items,
      providesTags: ['Watches'],
    }),
    addWatch: build.mutation({
      query: (target) => ({ method: 'POST', url: '/watches', data: target }),
      onQueryStarted: showOnceSaved((watches, target, watch) => [...without(watches, watch.id), watch]),
      invalidatesTags: ['Watches'],
    }),
    removeWatch: build.mutation({
      query: (id) => ({ method: 'DELETE', url: `/watches/${id}` }),
      onQueryStarted: showOnceSaved(without),
      invalidatesTags: ['Watches'],
    }),
  }),
});
