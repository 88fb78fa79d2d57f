import { api } from '../../api/api';
import { pagedList } from '../../api/pagedList';

/** A list's row holds the whole order, so Order can open at once, and offline too. */
export const primeOrder = (order) =>
  api.util.upsertQueryEntries([{ endpointName: 'getOrder', arg: order.id, value: order }]);

/** Showing the answer at once saves a wait, and leaves no moment in which the same button can be tapped again. */
export const showAnsweredOrder = (request, { dispatch, queryFulfilled }) =>
  queryFulfilled.then(
    ({ data: order }) => dispatch(primeOrder(order)),
    () => {},
  );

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
      onQueryStarted: showAnsweredOrder,
      invalidatesTags: ['Order', 'Payouts', 'MyListings', 'Me'],
    }),
  }),
});
