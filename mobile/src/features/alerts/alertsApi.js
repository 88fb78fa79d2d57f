import { api } from '../../api/api';
import { pagedList } from '../../api/pagedList';

export const alertsApi = api.injectEndpoints({
  endpoints: (build) => ({
    getAlerts: pagedList(build, {
      query: () => ({ url: '/me/notifications' }),
      providesTags: ['Notifications'],
    }),
    markAlertsRead: build.mutation({
      query: () => ({ method: 'POST', url: '/me/notifications/read' }),
      invalidatesTags: (result, error) => (error ? [] : ['Notifications']),
    }),
    savePushToken: build.mutation({
      query: (token) => ({ method: 'PUT', url: '/sessions/current/push-token', data: { token } }),
    }),
  }),
});

export const { useGetAlertsInfiniteQuery, useMarkAlertsReadMutation } = alertsApi;
