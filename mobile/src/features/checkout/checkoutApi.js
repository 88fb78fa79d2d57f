import { api } from '../../api/api';
import { showAnsweredOrder } from '../orders/ordersApi';

export const checkoutApi = api.injectEndpoints({
  endpoints: (build) => ({
    getQuote: build.query({
      query: ({ listingId, quantity }) => ({ url: `/listings/${listingId}/quote`, params: { quantity } }),
      providesTags: (result, error, { listingId }) => [{ type: 'Listing', id: listingId }],
    }),
    openCardPage: build.mutation({
      query: () => ({ method: 'POST', url: '/card-pages' }),
    }),
    placeOrder: build.mutation({
      query: ({ key, request }) => ({
        method: 'POST',
        url: '/orders',
        data: request,
        headers: { 'Idempotency-Key': key },
      }),
      onQueryStarted: showAnsweredOrder,
      invalidatesTags: ['Order', 'Me', 'Game', 'Listing'],
    }),
    getCheckout: build.query({
      query: (key) => `/checkouts/${key}`,
    }),
  }),
});

export const { useGetQuoteQuery, useOpenCardPageMutation, usePlaceOrderMutation, useGetCheckoutQuery } =
  checkoutApi;
