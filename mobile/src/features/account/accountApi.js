import { api } from '../../api/api';

export const {
  useChangePasswordMutation,
  useDeleteAccountMutation,
  useGetSessionsQuery,
  useRevokeSessionMutation,
  useGetVerificationsQuery,
  useRequestVerificationMutation,
} = api.injectEndpoints({
  endpoints: (build) => ({
    changePassword: build.mutation({
      query: (data) => ({ method: 'PUT', url: '/me/password', data }),
      invalidatesTags: ['Sessions'],
    }),
    deleteAccount: build.mutation({ query: () => ({ method: 'DELETE', url: '/me' }) }),
    getSessions: build.query({ query: () => '/sessions', providesTags: ['Sessions'] }),
    revokeSession: build.mutation({
      query: (sessionId) => ({ method: 'DELETE', url: `/sessions/${sessionId}` }),
      invalidatesTags: ['Sessions'],
    }),
    getVerifications: build.query({ query: () => '/me/verifications', providesTags: ['Verifications'] }),
    requestVerification: build.mutation({
      query: (data) => ({ method: 'POST', url: '/me/verifications', data }),
      invalidatesTags: ['Verifications'],
    }),
  }),
});
