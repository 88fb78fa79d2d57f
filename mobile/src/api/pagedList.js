import { useMemo } from 'react';

/** Defines an endpoint for a list that is paged by cursor. `query(arg)` gives `{url, params?}`. */
export const pagedList = (build, { query, ...definition }) =>
  build.infiniteQuery({
    ...definition,
    infiniteQueryOptions: { initialPageParam: null, getNextPageParam: (page) => page.nextCursor },
    query({ queryArg, pageParam }) {
      const { url, params } = query(queryArg);
      return { url, params: { ...params, cursor: pageParam } };
    },
  });

// A row that was repriced between two pages comes twice. The later copy is the true one, in the true place.
function mergePages({ pages }) {
  const byId = new Map();
  for (const item of pages.flatMap((page) => page.items)) {
    byId.delete(item.id);
    byId.set(item.id, item);
  }
  return { ...pages[0], items: [...byId.values()] };
}

/** Turns a `pagedList` hook's result into one whose `data` is a single list, and adds `loadMore`. */
export function usePagedList(query) {
  const data = useMemo(() => query.data && mergePages(query.data), [query.data]);
  // A list at its end asks on every render, so a page that failed must wait for a retry or a refresh.
  const loadMore = () => {
    if (query.hasNextPage && !query.isFetching && !query.isError) query.fetchNextPage();
  };
  return { ...query, data, currentData: query.currentData && data, loadMore };
}
