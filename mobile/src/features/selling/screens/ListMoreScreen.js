import { EmptyState } from '../../../components/EmptyState';
import { LoadingScreen } from '../../../components/LoadingScreen';
import { Screen } from '../../../components/Screen';
import { useGetListingQuery } from '../../browse/browseApi';
import { MoreGamesForm } from '../components/MoreGamesForm';
import { useGetMoreGamesQuery } from '../sellingApi';

const TITLE = 'List for more games';

export function ListMoreScreen({ navigation, route }) {
  const listing = useGetListingQuery(route.params.listingId);
  const games = useGetMoreGamesQuery(route.params.listingId);

  if (!listing.data || !games.data)
    return <LoadingScreen title={TITLE} query={listing.data ? games : listing} />;
  if (games.data.items.length > 0)
    return <MoreGamesForm title={TITLE} listing={listing.data} games={games.data.items} />;
  return (
    <Screen title={TITLE}>
      <EmptyState
        icon="calendar-check"
        title="That’s every game"
        message="These seats are already listed or sold for each home game on sale."
        action={{ title: 'Done', onPress: navigation.goBack }}
      />
    </Screen>
  );
}
