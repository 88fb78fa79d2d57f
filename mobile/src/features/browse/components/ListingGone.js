import { useNavigation } from '@react-navigation/native';
import { EmptyState } from '../../../components/EmptyState';
import { Screen } from '../../../components/Screen';

export function ListingGone({ gameId }) {
  const navigation = useNavigation();
  const action = gameId
    ? { title: 'See other seats', onPress: () => navigation.popTo('Game', { gameId }) }
    : { title: 'Find a game', onPress: () => navigation.popTo('Tabs', { screen: 'Home' }) };
  return (
    <Screen title="Listing">
      <EmptyState
        icon="tag-off-outline"
        title="This listing was taken down"
        message="These seats are no longer for sale."
        action={action}
      />
    </Screen>
  );
}
