import { useState } from 'react';
import { View } from 'react-native';
import { usePagedList } from '../api/pagedList';
import { RefreshableList } from './RefreshableList';
import { makeStyles } from '../theme';
import { Button } from './Button';
import { QueryState } from './QueryState';
import { SkeletonRows } from './SkeletonRows';
import { Text } from './Text';

const PAST_TOGGLE = { id: 'past-toggle' };

/** What is upcoming, with the past one tap away. `useQuery` is a `pagedList` hook that takes `{past}`. */
export function HistoryList({ useQuery, renderItem, header, nothingUpcoming, nothingPast }) {
  const styles = useStyles();
  const [showsPast, setShowsPast] = useState(false);
  const upcoming = usePagedList(useQuery({ past: false }));
  const past = usePagedList(useQuery({ past: true }, { skip: !showsPast }));

  const toggle = (
    <Button
      variant="link"
      icon={showsPast ? 'chevron-up' : 'history'}
      title={showsPast ? 'Hide past' : 'Show past'}
      onPress={() => setShowsPast(!showsPast)}
    />
  );
  const pastStatus = (
    <QueryState query={past} inline skeleton={<SkeletonRows count={2} />}>
      {({ items }) =>
        items.length === 0 && (
          <Text tone="secondary" align="center">
            {nothingPast}
          </Text>
        )
      }
    </QueryState>
  );

  return (
    <QueryState query={upcoming} padded>
      {({ items }) => (
        <RefreshableList
          onRefresh={() => Promise.all([upcoming.refetch(), showsPast && past.refetch()])}
          data={[...items, PAST_TOGGLE, ...((showsPast && past.data?.items) || [])]}
          getItemType={(item) => (item === PAST_TOGGLE ? 'toggle' : 'item')}
          renderItem={({ item }) => (
            <View style={styles.item}>{item === PAST_TOGGLE ? toggle : renderItem(item)}</View>
          )}
          ListHeaderComponent={
            <>
              {header}
              {items.length === 0 && nothingUpcoming}
            </>
          }
          ListFooterComponent={showsPast ? pastStatus : null}
          onEndReached={showsPast && !upcoming.hasNextPage ? past.loadMore : upcoming.loadMore}
        />
      )}
    </QueryState>
  );
}

const useStyles = makeStyles(({ spacing }) => ({
  item: { marginBottom: spacing.md },
}));
