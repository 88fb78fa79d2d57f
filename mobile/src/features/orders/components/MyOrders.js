import { useNavigation } from '@react-navigation/native';
import { EmptyState } from '../../../components/EmptyState';
import { HistoryList } from '../../../components/HistoryList';
import { makeStyles } from '../../../theme';
import { UnfinishedCheckout } from '../../checkout/components/UnfinishedCheckout';
import { useGetOrdersInfiniteQuery } from '../ordersApi';
import { OrderCard } from './OrderCard';

export function MyOrders() {
  const styles = useStyles();
  const navigation = useNavigation();

  return (
    <HistoryList
      useQuery={useGetOrdersInfiniteQuery}
      renderItem={(order) => <OrderCard order={order} />}
      header={<UnfinishedCheckout style={styles.unfinished} />}
      nothingUpcoming={
        <EmptyState
          icon="ticket-outline"
          title="No upcoming orders"
          message="Tickets you buy or sell show up here, with what to do next."
          action={{ title: 'Find tickets', onPress: () => navigation.navigate('Home') }}
        />
      }
      nothingPast="No past orders yet."
    />
  );
}

const useStyles = makeStyles(({ spacing }) => ({
  unfinished: { marginBottom: spacing.md },
}));
