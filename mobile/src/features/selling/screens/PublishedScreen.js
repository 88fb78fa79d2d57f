import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { QueryState } from '../../../components/QueryState';
import { Screen } from '../../../components/Screen';
import { SkeletonRows } from '../../../components/SkeletonRows';
import { useGetListingQuery } from '../../browse/browseApi';
import { MyListingCard } from '../components/MyListingCard';
import { useGetMoreGamesQuery } from '../sellingApi';

export function PublishedScreen({ navigation, route }) {
  const { listingId } = route.params;
  const noMoreGames = useGetMoreGamesQuery(listingId).data?.items.length === 0;

  const footer = (
    <>
      {!noMoreGames && (
        <Button
          title="List these seats for more games"
          onPress={() => navigation.navigate('ListMore', { listingId })}
        />
      )}
      <Button
        variant="secondary"
        title="See my listings"
        onPress={() => navigation.popTo('Tabs', { screen: 'Activity', params: { tab: 'listings' } })}
      />
    </>
  );

  return (
    <Screen variant="modal" title="Sell tickets" footer={footer}>
      <EmptyState
        icon="check-decagram"
        title="Your seats are live"
        message="Hold on to the tickets. We’ll text you when they sell, with where to send them."
      />
      <QueryState query={useGetListingQuery(listingId)} inline skeleton={<SkeletonRows count={1} />}>
        {(listing) => <MyListingCard listing={listing} />}
      </QueryState>
    </Screen>
  );
}
