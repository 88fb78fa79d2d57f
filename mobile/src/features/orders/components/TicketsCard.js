import { countOf, formatSeats } from '@beehive-seats/core/wording';
import { Card } from '../../../components/Card';
import { GameSummary } from '../../../components/GameSummary';
import { Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { ListingBadges } from '../../browse/components/ListingBadges';

/** The game, seats and perks of an order, placed or about to be. */
export function TicketsCard({ tickets, inset }) {
  const { game, seats, quantity, perks } = tickets;
  return (
    <Card inset={inset}>
      <Stack>
        <GameSummary game={game}>
          <Text variant="caption" weight="medium">
            {formatSeats(tickets)}
            {seats.length === 0 && ` · ${countOf(quantity, 'ticket')}`}
          </Text>
        </GameSummary>
        <ListingBadges listing={{ perks }} />
      </Stack>
    </Card>
  );
}
