import { api } from '../../api/api';

export const { useGetConfigQuery, useGetTeamsQuery, useGetTeamGamesQuery, useGetGameQuery } =
  api.injectEndpoints({
    endpoints: (build) => ({
      getConfig: build.query({ query: () => '/config', providesTags: ['Config'] }),
      getTeams: build.query({ query: () => '/teams', providesTags: ['Teams'] }),
      getTeamGames: build.query({
        query: (teamId) => `/teams/${teamId}/games`,
        providesTags: ['Teams', 'Game'],
      }),
      getGame: build.query({
        query: (gameId) => `/games/${gameId}`,
        providesTags: (game, error, gameId) => [{ type: 'Game', id: gameId }],
      }),
    }),
  });

/** A schedule's row holds the whole game, so the next screen needn't wait for it. */
export const primeGame = (game) =>
  api.util.upsertQueryEntries([{ endpointName: 'getGame', arg: game.id, value: game }]);
