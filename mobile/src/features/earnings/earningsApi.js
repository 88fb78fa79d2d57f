import { api } from '../../api/api';
import { pagedList } from '../../api/pagedList';

export const { useGetEarningsInfiniteQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    getEarnings: pagedList(build, {
      query: () => ({ url: '/me/earnings' }),
      transformResponse: (page) => ({
        ...page,
        items: page.items.map((sale) => ({ ...sale, id: sale.orderId })),
      }),
      providesTags: ['Payouts'],
    }),
  }),
});
