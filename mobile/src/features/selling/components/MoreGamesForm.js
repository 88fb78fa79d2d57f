import { formatMoney } from '@beehive-seats/core/money';
import { countOf, formatSeats } from '@beehive-seats/core/wording';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import * as z from 'zod';
import { ActionBar } from '../../../components/ActionBar';
import { Chip } from '../../../components/Chip';
import { Notice } from '../../../components/Notice';
import { Row } from '../../../components/Row';
import { Screen } from '../../../components/Screen';
import { SectionLabel } from '../../../components/SectionLabel';
import { useToast } from '../../../components/ToastProvider';
import { useIsOffline } from '../../../store/useIsOffline';
import { useConfirmDiscard } from '../../../utils/useConfirmDiscard';
import { useSubmitForm } from '../../../utils/useSubmitForm';
import { ListingBadges } from '../../browse/components/ListingBadges';
import { askingPrice, priceText } from '../askingPrice';
import { centsIn, typedPrice } from '../sellForms';
import { useCopyListingMutation } from '../sellingApi';
import { MoreGameRow } from './MoreGameRow';

const schema = z.record(
  z.string(),
  z.discriminatedUnion('ticked', [
    z.object({ ticked: z.literal(false) }),
    z.object({ ticked: z.literal(true), price: typedPrice }),
  ]),
);

export function MoreGamesForm({ title, listing, games: gamesOnOffer }) {
  // A refresh in the background must not change the rows under the seller's fingers.
  const [games] = useState(gamesOnOffer);
  const navigation = useNavigation();
  const toast = useToast();
  const offline = useIsOffline();
  const [copyListing] = useCopyListingMutation();
  const tickedIn = (choices) => games.filter(({ id }) => choices[id]?.ticked);
  const start = { ticked: false, price: priceText(listing.pricePerTicketCents) };

  const { control, watch, setValue, submit, busy, failure } = useSubmitForm({
    schema,
    defaultValues: Object.fromEntries(games.map(({ id }) => [id, start])),
    async onSubmit(choices) {
      const copies = tickedIn(choices).map(({ id }) => ({
        gameId: id,
        pricePerTicketCents: choices[id].price,
      }));
      await copyListing({ id: listing.id, games: copies }).unwrap();
      toast(`Listed for ${countOf(copies.length, 'more game')}`);
      navigation.popTo('Tabs', { screen: 'Activity', params: { tab: 'listings' } });
    },
  });
  const choices = watch();
  const ticked = tickedIn(choices);
  const allTicked = ticked.length === games.length;
  const payoutCents = ticked
    .map(
      ({ id }) => askingPrice(centsIn(choices[id].price), listing.asListed.quantity).price.sellerAmountCents,
    )
    .reduce((sum, cents) => sum + cents, 0);
  useConfirmDiscard(ticked.length > 0 && !busy);

  const footer = (
    <>
      {failure && <Notice tone="danger">{failure}</Notice>}
      <ActionBar
        caption={offline ? 'Reconnect to publish' : 'If all sell, you get'}
        amount={formatMoney(payoutCents)}
        title={ticked.length > 0 ? `Publish ${ticked.length}` : 'Publish'}
        busy={busy}
        disabled={offline || ticked.length === 0}
        onPress={submit}
      />
    </>
  );

  return (
    <Screen title={title} subtitle={formatSeats({ ...listing, ...listing.asListed })} footer={footer}>
      <ListingBadges listing={listing.asListed} />
      <Row justify="space-between" wrap>
        <SectionLabel>Games you can’t make</SectionLabel>
        <Chip
          label={allTicked ? 'Clear all' : 'Select all'}
          onPress={() => games.forEach(({ id }) => setValue(`${id}.ticked`, !allTicked))}
        />
      </Row>
      {games.map((game) => (
        <MoreGameRow key={game.id} control={control} game={game} />
      ))}
    </Screen>
  );
}
