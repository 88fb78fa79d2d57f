import { useMemo } from 'react';
import { usePagedList } from '../../api/pagedList';
import { useGetGameListingsInfiniteQuery, useLoadedGameListings } from './browseApi';

/**
 * A game's rows under its filters. Until a section's own page arrives, its rows are picked out of those
 * loaded for the whole game: both lists are in the same order, so the page only adds to them.
 */
export function useGameListings({ gameId, sectionId, quantity }) {
  const list = usePagedList(useGetGameListingsInfiniteQuery({ gameId, sectionId, quantity }));
  const { currentData: wholeGame } = usePagedList(useLoadedGameListings({ gameId, quantity }));
  const loaded = list.currentData;

  const rows = useMemo(
    () => loaded?.items ?? wholeGame?.items.filter((row) => row.sectionId === sectionId) ?? [],
    [loaded, wholeGame, sectionId],
  );

  return {
    rows,
    total: loaded?.total,
    complete: Boolean(loaded) && !list.hasNextPage,
    error: list.isFetching ? undefined : list.error,
    loadMore: list.loadMore,
    refetch: list.refetch,
    retry: loaded ? list.loadMore : () => list.refetch(),
  };
}
