import { api } from '../../api/api';
import { pagedList } from '../../api/pagedList';

export const { useGetOrdersInfiniteQuery, useGetOrderQuery, useActOnOrderMutation } = api.injectEndpoints({
  endpoints: (build) => ({
    getOrders: pagedList(build, {
      query: ({ past }) => ({ url: '/orders', params: { past } }),
      providesTags: ['Order'],
    }),
    getOrder: build.query({
      query: (orderId) => `/orders/${orderId}`,
      providesTags: ['Order'],
    }),
    actOnOrder: build.mutation({
      query: ({ orderId, action, data }) => ({ method: 'POST', url: `/orders/${orderId}/${action}`, data }),
      // Showing the answer at once leaves no moment in which the same button can be tapped again.
      onQueryStarted: ({ orderId }, { dispatch, queryFulfilled }) =>
        queryFulfilled.then(
          ({ data: order }) => dispatch(api.util.updateQueryData('getOrder', orderId, () => order)),
          () => {},
        ),
      invalidatesTags: ['Order', 'Payouts', 'MyListings', 'Me'],
    }),
  }),
});
