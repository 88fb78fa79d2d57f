import { SECOND } from '@beehive-seats/core/time';
import { useNavigation } from '@react-navigation/native';
import { useDispatch } from 'react-redux';
import { EmptyState } from '../../../components/EmptyState';
import { LoadingScreen } from '../../../components/LoadingScreen';
import { Screen } from '../../../components/Screen';
import { SkeletonCards } from '../../../components/SkeletonCards';
import { useToast } from '../../../components/ToastProvider';
import { useLiveGame } from '../../../store/useLive';
import { useGetListingQuery } from '../../browse/browseApi';
import { useGetQuoteQuery } from '../checkoutApi';
import { attemptEnded } from '../checkoutSlice';
import { deadEndOf } from '../checkoutWording';
import { usePurchase } from '../usePurchase';
import { AttemptStatus } from './AttemptStatus';
import { CheckoutForm } from './CheckoutForm';

// A quote's deadlines count from the moment it was made.
const QUOTE_LIFE = 30 * SECOND;

export function Purchase({ listingId, quantity }) {
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const toast = useToast();
  const purchase = usePurchase();
  const listing = useGetListingQuery(listingId);
  const quote = useGetQuoteQuery({ listingId, quantity }, { pollingInterval: QUOTE_LIFE });
  const gameId = listing.data?.gameId;
  useLiveGame(gameId);

  function endUnplaced(refusal) {
    const { key, request } = purchase.unfinished;
    dispatch(attemptEnded(key));
    if (request.listingId === listingId) purchase.setRefusal(refusal);
    else toast('Your earlier order wasn’t placed, and you weren’t charged');
  }

  if (purchase.unfinished) return <AttemptStatus attempt={purchase.unfinished} onUnplaced={endUnplaced} />;

  // While the order is on its way, it may be this very buyer who took the seats.
  const deadEnd = !purchase.sending && (deadEndOf(purchase.refusal) ?? deadEndOf(quote.error));
  if (deadEnd) {
    const seeOthers = () =>
      gameId ? navigation.popTo('Game', { gameId }) : navigation.popTo('Tabs', { screen: 'Home' });
    return (
      <Screen title="Checkout">
        <EmptyState
          icon="ticket-outline"
          title={deadEnd.title}
          message={`${deadEnd.message} You haven’t been charged.`}
          action={{ title: 'See other seats', onPress: seeOthers }}
        />
      </Screen>
    );
  }

  const missing = [listing, quote].find(({ data }) => !data);
  if (!missing) return <CheckoutForm listing={listing.data} quote={quote.data} purchase={purchase} />;
  return (
    <LoadingScreen
      title="Checkout"
      query={missing}
      skeleton={<SkeletonCards heights={[92, 92, 74, 74, 140]} />}
    />
  );
}
