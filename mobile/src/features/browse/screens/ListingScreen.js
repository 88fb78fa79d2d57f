import { formatGameStart, gameTitle, isOnSale } from '@beehive-seats/core/games';
import { formatPlace } from '@beehive-seats/core/wording';
import { Button } from '../../../components/Button';
import { Notice } from '../../../components/Notice';
import { QueryState } from '../../../components/QueryState';
import { Screen } from '../../../components/Screen';
import { useLiveGame } from '../../../store/useLive';
import { useNow } from '../../../store/useNow';
import { useMe } from '../../auth/useMe';
import { useGetConfigQuery } from '../../catalog/catalogApi';
import { OrderBill } from '../../checkout/components/OrderBill';
import { WatchButton } from '../../watches/components/WatchButton';
import { useGetListingQuery } from '../browseApi';
import { BrowseSkeleton } from '../components/BrowseSkeleton';
import { BuyBar } from '../components/BuyBar';
import { ListingBadges } from '../components/ListingBadges';
import { ListingGone } from '../components/ListingGone';
import { ListingMap } from '../components/ListingMap';
import { ListingNotice } from '../components/ListingNotice';
import { QuantityCard } from '../components/QuantityCard';
import { SellerCard } from '../components/SellerCard';
import { offerOf } from '../offer';

export function ListingScreen({ navigation, route }) {
  const { listingId, quantity: wanted } = route.params;
  const viewer = useMe();
  const now = useNow();
  const config = useGetConfigQuery();
  const query = useGetListingQuery(listingId);
  const listing = query.data;
  useLiveGame(listing?.gameId);

  if (query.error?.status === 404) return <ListingGone gameId={query.currentData?.gameId} />;

  const offer =
    listing &&
    config.data &&
    offerOf({ listing, viewer, wanted, serviceFeeCents: config.data.serviceFeeCents, now });
  const forSale = offer?.price && !offer.own;

  return (
    <Screen
      title={listing ? formatPlace(listing) : 'Listing'}
      subtitle={listing && `${gameTitle(listing.game)} · ${formatGameStart(listing.game, now)}`}
      onRefresh={query.refetch}
      footer={forSale && <BuyBar listingId={listing.id} price={offer.price} />}
    >
      <QueryState query={listing && !config.data ? config : query} skeleton={<BrowseSkeleton />}>
        {() => (
          <>
            <ListingNotice game={listing.game} offer={offer} gameOnSale={isOnSale(listing.game, now)} />
            <ListingMap listing={listing} action={forSale && <WatchButton listingId={listing.id} />} />
            {offer.price && (
              <>
                <ListingBadges listing={listing} />
                <QuantityCard
                  listing={listing}
                  quantities={offer.quantities}
                  quantity={offer.price.quantity}
                  onChange={(quantity) => navigation.setParams({ quantity })}
                />
                <OrderBill price={offer.price} />
              </>
            )}
            {forSale && (
              <Notice tone="good" title="Payment protected">
                We hold your money until the tickets are in your own account. If they never arrive, you get it
                all back.
              </Notice>
            )}
            <SellerCard seller={listing.seller} now={now} />
            {!offer.own && (
              <Button
                variant="link"
                icon="flag-outline"
                title="Report this listing"
                onPress={() => navigation.navigate('Feedback', { screen: 'listing', listingId: listing.id })}
              />
            )}
          </>
        )}
      </QueryState>
    </Screen>
  );
}
