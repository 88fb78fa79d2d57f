import { api } from '../../api/api';
import { pagedList } from '../../api/pagedList';
import { selectUser } from '../auth/sessionSlice';

const gameTag = (result, error, { gameId }) => [{ type: 'Game', id: gameId }];

const browseApi = api.injectEndpoints({
  endpoints: (build) => ({
    getGameListings: pagedList(build, {
      query: ({ gameId, ...filters }) => ({ url: `/games/${gameId}/listings`, params: filters }),
      providesTags: gameTag,
    }),
    getSectionPrices: build.query({
      query: ({ gameId, quantity }) => ({ url: `/games/${gameId}/sections`, params: { quantity } }),
      transformResponse: ({ items }) => Object.fromEntries(items.map((item) => [item.sectionId, item])),
      providesTags: gameTag,
    }),
    getListing: build.query({
      query: (id) => `/listings/${id}`,
      providesTags: (result, error, id) => [{ type: 'Listing', id }],
    }),
  }),
});

export const { useGetSectionPricesQuery, useGetListingQuery } = browseApi;

/** Fetches the pages and keeps them fresh, and reads nothing. */
export const useGameListingsFetch = browseApi.endpoints.getGameListings.useInfiniteQuerySubscription;

/** Reads the pages that are already loaded, and fetches nothing. */
export const useLoadedGameListings = browseApi.endpoints.getGameListings.useInfiniteQueryState;

/** Fetches the game again, with its rows and its section prices. */
export const refreshGame = (gameId) => api.util.invalidateTags([{ type: 'Game', id: gameId }]);

/**
 * A row holds all that a buyer sees of a listing, so Listing can open at once, and offline too. Its own
 * seller's screens need more than that, and wait for the server.
 */
export const primeListing = (row, game) => (dispatch, getState) => {
  if (row.seller.id === selectUser(getState())?.id) return;
  const value = { ...row, game, status: 'active' };
  dispatch(api.util.upsertQueryEntries([{ endpointName: 'getListing', arg: row.id, value }]));
};
