import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { usePagedList } from '../../../api/pagedList';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { QueryState } from '../../../components/QueryState';
import { SkeletonRows } from '../../../components/SkeletonRows';
import { Text } from '../../../components/Text';
import { usePullToRefresh } from '../../../components/usePullToRefresh';
import { makeStyles } from '../../../theme';
import { useGetOrdersInfiniteQuery } from '../ordersApi';
import { OrderCard } from './OrderCard';

const PAST_TOGGLE = { id: 'past-toggle' };

export function MyOrders() {
  const styles = useStyles();
  const navigation = useNavigation();
  const [showsPast, setShowsPast] = useState(false);
  const upcoming = usePagedList(useGetOrdersInfiniteQuery({ past: false }));
  const past = usePagedList(useGetOrdersInfiniteQuery({ past: true }, { skip: !showsPast }));
  const refresh = usePullToRefresh(() => Promise.all([upcoming.refetch(), showsPast && past.refetch()]));

  const renderItem = ({ item }) =>
    item === PAST_TOGGLE ? (
      <Button
        variant="link"
        icon={showsPast ? 'chevron-up' : 'history'}
        title={showsPast ? 'Hide past' : 'Show past'}
        onPress={() => setShowsPast(!showsPast)}
        style={styles.item}
      />
    ) : (
      <OrderCard order={item} style={styles.item} />
    );

  const nothingUpcoming = (
    <EmptyState
      icon="ticket-outline"
      title="No upcoming orders"
      message="Tickets you buy or sell show up here, with what to do next."
      action={{ title: 'Find tickets', onPress: () => navigation.navigate('Home') }}
    />
  );
  const pastStatus = (
    <QueryState query={past} skeleton={<SkeletonRows count={2} />}>
      {({ items }) =>
        items.length === 0 && (
          <Text tone="secondary" align="center">
            No past orders yet.
          </Text>
        )
      }
    </QueryState>
  );

  return (
    <QueryState query={upcoming} padded>
      {({ items }) => (
        <FlashList
          {...refresh}
          data={[...items, PAST_TOGGLE, ...((showsPast && past.data?.items) || [])]}
          keyExtractor={({ id }) => id}
          getItemType={(item) => (item === PAST_TOGGLE ? 'toggle' : 'order')}
          renderItem={renderItem}
          ListHeaderComponent={items.length === 0 ? nothingUpcoming : null}
          ListFooterComponent={showsPast ? pastStatus : null}
          onEndReached={showsPast && !upcoming.hasNextPage ? past.loadMore : upcoming.loadMore}
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={styles.list}
        />
      )}
    </QueryState>
  );
}

const useStyles = makeStyles(({ spacing }) => ({
  list: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.md },
  item: { marginBottom: spacing.md },
}));
