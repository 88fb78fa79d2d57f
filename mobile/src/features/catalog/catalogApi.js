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
