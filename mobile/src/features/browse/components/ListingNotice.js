import { formatMoney } from '@beehive-seats/core/money';
import { useNavigation } from '@react-navigation/native';
import { Notice } from '../../../components/Notice';

/** Says why there is no Buy button, and where to go instead. */
export function ListingNotice({ game, offer: { own, unavailable, price }, gameOnSale }) {
  const navigation = useNavigation();

  if (own) {
    const manage = () => navigation.popTo('Tabs', { screen: 'Activity', params: { tab: 'listings' } });
    return (
      <Notice
        icon="tag-outline"
        title="This is your listing"
        action={{ title: 'Manage listing', onPress: manage }}
      >
        {unavailable ??
          `A buyer pays ${formatMoney(price.totalCents)}, and you receive ${formatMoney(price.sellerAmountCents)}.`}
      </Notice>
    );
  }
  if (!unavailable) return null;

  const elsewhere = gameOnSale
    ? { title: 'See other seats', onPress: () => navigation.popTo('Game', { gameId: game.id }) }
    : { title: 'See other games', onPress: () => navigation.popTo('Team', { teamId: game.teamId }) };
  return (
    <Notice tone="warning" title="Not available" action={elsewhere}>
      {unavailable}
    </Notice>
  );
}
