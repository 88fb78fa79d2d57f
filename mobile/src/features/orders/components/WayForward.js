import { isOnSale } from '@beehive-seats/core/games';
import { useNavigation } from '@react-navigation/native';
import { Button } from '../../../components/Button';

/** Where to go from an order that has ended. */
export function WayForward({ facts: { stage, isBuyer, game, payout, listingId, now } }) {
  const navigation = useNavigation();
  const showTab = (screen, params) => navigation.popTo('Tabs', { screen, params });

  if (payout?.status === 'failed')
    return <Button title="Fix bank" onPress={() => navigation.navigate('Bank')} />;
  if (stage === 'completed') {
    return isBuyer ? (
      <Button
        variant="secondary"
        title="Tell us about a problem"
        onPress={() => navigation.navigate('Feedback', { screen: 'order', listingId })}
      />
    ) : (
      <Button
        variant="secondary"
        title="See my earnings"
        onPress={() => navigation.navigate('Earnings', undefined, { pop: true })}
      />
    );
  }
  if (stage !== 'failed') return null;
  if (!isBuyer)
    return (
      <Button
        variant="secondary"
        title="See my listings"
        onPress={() => showTab('Activity', { tab: 'listings' })}
      />
    );
  return isOnSale(game, now) ? (
    <Button title="Find other seats" onPress={() => navigation.navigate('Game', { gameId: game.id })} />
  ) : (
    <Button title="Find another game" onPress={() => showTab('Home')} />
  );
}
