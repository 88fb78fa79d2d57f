import { api } from '../../api/api';
import { pagedList } from '../../api/pagedList';

const invalidatesTags = ['MyListings', 'Listing', 'Game', 'Teams'];

export const {
  useGetMyListingsInfiniteQuery,
  useGetComparablesQuery,
  useGetMoreGamesQuery,
  usePublishListingMutation,
  useCopyListingMutation,
  useChangeListingMutation,
  useConfirmTodayMutation,
  useDeleteListingMutation,
} = api.injectEndpoints({
  endpoints: (build) => ({
    getMyListings: pagedList(build, {
      query: ({ past }) => ({ url: '/me/listings', params: { past } }),
      providesTags: ['MyListings'],
    }),
    getComparables: build.query({
      query: ({ gameId, sectionId }) => ({ url: `/games/${gameId}/comparables`, params: { sectionId } }),
    }),
    getMoreGames: build.query({ query: (id) => `/listings/${id}/copies`, keepUnusedDataFor: 0 }),
    publishListing: build.mutation({
      query: (data) => ({ method: 'POST', url: '/listings', data }),
      invalidatesTags,
    }),
    copyListing: build.mutation({
      query: ({ id, games }) => ({ method: 'POST', url: `/listings/${id}/copies`, data: { games } }),
      invalidatesTags,
    }),
    changeListing: build.mutation({
      query: ({ id, ...data }) => ({ method: 'PATCH', url: `/listings/${id}`, data }),
      invalidatesTags,
    }),
    confirmToday: build.mutation({
      query: (id) => ({ method: 'POST', url: `/listings/${id}/confirm-today` }),
      invalidatesTags,
    }),
    deleteListing: build.mutation({
      query: (id) => ({ method: 'DELETE', url: `/listings/${id}` }),
      invalidatesTags,
    }),
  }),
});
