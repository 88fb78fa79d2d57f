import { formatMoney, formatPrice } from '@beehive-seats/core/money';
import { countOf, formatSeats } from '@beehive-seats/core/wording';
import { useNavigation } from '@react-navigation/native';
import { Card } from '../../../components/Card';
import { Chevron } from '../../../components/Chevron';
import { Divider } from '../../../components/Divider';
import { GameSummary } from '../../../components/GameSummary';
import { Pill } from '../../../components/Pill';
import { Row } from '../../../components/Row';
import { Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { ListingBadges } from '../../browse/components/ListingBadges';
import { askingPrice } from '../askingPrice';

const STATUS_PILLS = {
  active: { label: 'For sale', tone: 'good', icon: 'tag' },
  paused: { label: 'Paused', tone: 'warning', icon: 'pause' },
  sold: { label: 'Sold', tone: 'info', icon: 'check' },
  expired: { label: 'Expired', tone: 'secondary', icon: 'clock-outline' },
};

export function MyListingCard({ listing, children }) {
  const navigation = useNavigation();
  const { id, game, status, pricePerTicketCents, quantityAvailable: left } = listing;
  const pill = STATUS_PILLS[status];
  const isLive = status === 'active' || status === 'paused';
  const { sellerAmountCents } = askingPrice(pricePerTicketCents, left).price;

  return (
    <Card stripe={pill.tone}>
      <Stack>
        <Touchable onPress={() => navigation.navigate('Listing', { listingId: id })}>
          <GameSummary game={game} trailing={<Chevron />}>
            <Text variant="caption" tone="secondary">
              {formatSeats(left > 0 ? listing : { ...listing, ...listing.asListed })}
            </Text>
          </GameSummary>
        </Touchable>
        <ListingBadges listing={listing} />
        <Divider />
        <Row justify="space-between" wrap>
          <Pill {...pill} />
          <Text variant="caption" tone="secondary">
            {isLive && `${countOf(left, 'ticket')} at `}
            {formatPrice(pricePerTicketCents)}
            {isLive ? ' · you get ' : ' a ticket'}
            {isLive && <Text variant="strong">{formatMoney(sellerAmountCents)}</Text>}
          </Text>
        </Row>
        {children}
      </Stack>
    </Card>
  );
}
