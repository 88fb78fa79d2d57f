import { whySalesClosed } from '@beehive-seats/core/games';
import { Card } from '../../../components/Card';
import { Chevron } from '../../../components/Chevron';
import { EmptyState } from '../../../components/EmptyState';
import { GameSummary } from '../../../components/GameSummary';
import { QueryState } from '../../../components/QueryState';
import { Text } from '../../../components/Text';
import { useNow } from '../../../store/useNow';
import { useGetTeamGamesQuery } from '../../catalog/catalogApi';
import { useOpenGame } from '../../catalog/useOpenGame';

function GameChoice({ game }) {
  const open = useOpenGame('SellSeats', game);
  const closed = whySalesClosed(game, useNow());
  return (
    <Card onPress={closed ? undefined : open}>
      <GameSummary game={game} title={`vs ${game.opponent}`} trailing={!closed && <Chevron />}>
        {closed && (
          <Text variant="caption" tone="secondary">
            {closed}
          </Text>
        )}
      </GameSummary>
    </Card>
  );
}

export function GameChoices({ team, onChangeTeam }) {
  return (
    <QueryState query={useGetTeamGamesQuery(team.id)} inline>
      {({ items }) =>
        items.length > 0 ? (
          items.map((game) => <GameChoice key={game.id} game={game} />)
        ) : (
          <EmptyState
            icon="calendar-clock"
            title="No games announced yet"
            message={`You can list seats as soon as the next ${team.name} home dates are out.`}
            action={{ title: 'Pick another team', onPress: onChangeTeam }}
          />
        )
      }
    </QueryState>
  );
}
