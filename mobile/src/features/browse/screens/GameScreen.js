import { formatGameStart, gameTitle, isOnSale } from '@beehive-seats/core/games';
import { useDispatch } from 'react-redux';
import { QueryState } from '../../../components/QueryState';
import { Screen } from '../../../components/Screen';
import { useLiveGame } from '../../../store/useLive';
import { useNow } from '../../../store/useNow';
import { useGetConfigQuery, useGetGameQuery } from '../../catalog/catalogApi';
import { refreshGame } from '../browseApi';
import { BrowseSkeleton } from '../components/BrowseSkeleton';
import { GameListings } from '../components/GameListings';
import { SalesClosed } from '../components/SalesClosed';

export function GameScreen({ route }) {
  const { gameId, sectionId } = route.params;
  const query = useGetGameQuery(gameId);
  const now = useNow();
  const dispatch = useDispatch();
  const refetch = () => dispatch(refreshGame(gameId));
  useLiveGame(gameId);
  // Listing needs the fee, and the signal may be gone by the time a row is tapped.
  useGetConfigQuery();

  return (
    <Screen
      scroll={false}
      title={query.data ? gameTitle(query.data) : 'Game'}
      subtitle={query.data && `${formatGameStart(query.data, now)} · ${query.data.venueName}`}
    >
      <QueryState query={{ ...query, refetch }} skeleton={<BrowseSkeleton />} padded>
        {(game) =>
          isOnSale(game, now) ? (
            <GameListings key={`${game.id} ${sectionId}`} game={game} firstSectionId={sectionId} now={now} />
          ) : (
            <SalesClosed game={game} now={now} />
          )
        }
      </QueryState>
    </Screen>
  );
}
