import { api } from '../../api/api';

export const { useGetVenueQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    getVenue: build.query({
      query: ({ venueId }) => `/venues/${venueId}`,
      providesTags: ['Teams'],
    }),
  }),
});
