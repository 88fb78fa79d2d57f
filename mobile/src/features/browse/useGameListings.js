import { useDeferredValue, useMemo } from 'react';
import { usePagedList } from '../../api/pagedList';
import { useGameListingsFetch, useGetSectionPricesQuery, useLoadedGameListings } from './browseApi';

// Every list is in the same order, so a section's own page only adds to these rows.
function rowsKnownOf(sectionId, wholeGame, prices) {
  const rows = wholeGame?.items.filter((row) => row.sectionId === sectionId) ?? [];
  const first = prices?.[sectionId]?.first;
  return rows.length === 0 && first ? [first] : rows;
}

/** A game's rows and section prices under its filters. A section shows what is known of it while it loads. */
export function useGameListings({ gameId, sectionId, quantity }) {
  // After a tap the known rows are drawn first, and the rest are asked for a frame later.
  const fetching = useGameListingsFetch({ gameId, sectionId: useDeferredValue(sectionId), quantity });
  const list = usePagedList({ ...useLoadedGameListings({ gameId, sectionId, quantity }), ...fetching });
  const { currentData: wholeGame } = usePagedList(useLoadedGameListings({ gameId, quantity }));
  const prices = useGetSectionPricesQuery({ gameId, quantity });
  const loaded = list.currentData;
  const refetch = () => Promise.all([list.refetch(), prices.refetch()]);

  const rows = useMemo(
    () => loaded?.items ?? rowsKnownOf(sectionId, wholeGame, prices.currentData),
    [loaded, sectionId, wholeGame, prices.currentData],
  );

  return {
    rows,
    // The last quantity's prices stay on the map while the new ones load, so that it doesn't blink.
    prices: prices.isError ? prices.currentData : prices.data,
    complete: loaded ? !list.hasNextPage : wholeGame?.nextCursor === null,
    error: list.isFetching ? undefined : list.error,
    loadMore: list.loadMore,
    refetch,
    retry: loaded ? list.fetchNextPage : refetch,
  };
}
