import { useNavigation } from '@react-navigation/native';
import { usePagedList } from '../../../api/pagedList';
import { EmptyState } from '../../../components/EmptyState';
import { QueryState } from '../../../components/QueryState';
import { RefreshableList } from '../../../components/RefreshableList';
import { SectionLabel } from '../../../components/SectionLabel';
import { SkeletonCards } from '../../../components/SkeletonCards';
import { Stack } from '../../../components/Stack';
import { makeStyles } from '../../../theme';
import { useGetEarningsInfiniteQuery } from '../earningsApi';
import { EarningsSummary } from './EarningsSummary';
import { PayoutNotices } from './PayoutNotices';
import { SaleRow } from './SaleRow';

export function SalesList({ seller }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const earnings = usePagedList(useGetEarningsInfiniteQuery());

  return (
    <QueryState query={earnings} padded skeleton={<SkeletonCards heights={[200, 64, 56, 56, 56]} />}>
      {({ items, totals }) => (
        <RefreshableList
          onRefresh={earnings.refetch}
          data={items}
          renderItem={({ item }) => <SaleRow sale={item} />}
          ListHeaderComponent={
            <Stack>
              <EarningsSummary totals={totals} />
              <PayoutNotices seller={seller} totals={totals} />
              {items.length > 0 && <SectionLabel style={styles.label}>Sales</SectionLabel>}
            </Stack>
          }
          ListEmptyComponent={
            <EmptyState
              icon="tag-outline"
              title="No sales yet"
              message="List seats you can’t use, and every dollar you ask for lands here."
              action={{ title: 'Sell tickets', onPress: () => navigation.popTo('Tabs', { screen: 'Sell' }) }}
            />
          }
          onEndReached={earnings.loadMore}
        />
      )}
    </QueryState>
  );
}

const useStyles = makeStyles(({ spacing }) => ({
  label: { marginTop: spacing.xs },
}));
