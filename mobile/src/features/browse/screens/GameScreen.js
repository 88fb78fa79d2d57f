import { formatGameStart, gameTitle, whySalesClosed } from '@beehive-seats/core/games';
import { millis } from '@beehive-seats/core/time';
import { EmptyState } from '../../../components/EmptyState';
import { QueryState } from '../../../components/QueryState';
import { Screen } from '../../../components/Screen';
import { useLiveGame } from '../../../store/useLive';
import { useNow } from '../../../store/useNow';
import { useGetGameQuery } from '../../catalog/catalogApi';
import { BrowseSkeleton } from '../components/BrowseSkeleton';
import { GameListings } from '../components/GameListings';

const mayStillSell = (game, now) =>
  game.status === 'postponed' || (game.status === 'scheduled' && millis(now) < millis(game.startsAt));

export function GameScreen({ navigation, route }) {
  const { gameId, sectionId } = route.params;
  const query = useGetGameQuery(gameId);
  const now = useNow();
  useLiveGame(gameId);

  return (
    <Screen
      scroll={false}
      title={query.data ? gameTitle(query.data) : 'Game'}
      subtitle={query.data && `${formatGameStart(query.data, now)} · ${query.data.venueName}`}
    >
      <QueryState query={query} skeleton={<BrowseSkeleton />} padded>
        {(game) =>
          mayStillSell(game, now) ? (
            <GameListings key={`${game.id} ${sectionId}`} game={game} firstSectionId={sectionId} now={now} />
          ) : (
            <EmptyState
              icon={game.status === 'cancelled' ? 'calendar-remove-outline' : 'whistle-outline'}
              title="No longer on sale"
              message={whySalesClosed(game, now)}
              action={{
                title: 'See other games',
                onPress: () => navigation.popTo('Team', { teamId: game.teamId }),
              }}
            />
          )
        }
      </QueryState>
    </Screen>
  );
}
