import { QueryState } from '../../../components/QueryState';
import { Screen } from '../../../components/Screen';
import { SkeletonCards } from '../../../components/SkeletonCards';
import { SignInPrompt } from '../../auth/components/SignInPrompt';
import { useMe } from '../../auth/useMe';
import { OrderDetails } from '../components/OrderDetails';
import { useGetOrderQuery } from '../ordersApi';

function MyOrder({ orderId }) {
  const order = useGetOrderQuery(orderId);
  return (
    <Screen title={order.data ? `Order ${order.data.code}` : 'Order'} onRefresh={order.refetch}>
      <QueryState query={order} skeleton={<SkeletonCards heights={[320, 72, 220]} />}>
        {(data) => <OrderDetails order={data} />}
      </QueryState>
    </Screen>
  );
}

export function OrderScreen({ route }) {
  const { orderId } = route.params;
  if (useMe()) return <MyOrder key={orderId} orderId={orderId} />;
  return (
    <Screen title="Order">
      <SignInPrompt
        icon="ticket-outline"
        title="Sign in to see this order"
        message="Only its buyer and seller can open it."
      />
    </Screen>
  );
}
