import { EmptyState } from '../../../components/EmptyState';
import { Screen } from '../../../components/Screen';
import { useGate } from '../../auth/useGate';
import { useMe } from '../../auth/useMe';
import { Purchase } from '../components/Purchase';

export function CheckoutScreen({ route }) {
  const { listingId, quantity } = route.params;
  const me = useMe();
  const gate = useGate();

  if (me?.phoneVerifiedAt)
    return <Purchase key={`${listingId}/${quantity}`} listingId={listingId} quantity={quantity} />;
  return (
    <Screen title="Checkout">
      <EmptyState
        icon="shield-lock-outline"
        title="One step before you buy"
        message="Buying takes an account with a verified mobile number, so we can reach you about your tickets."
        action={{ title: me ? 'Verify my number' : 'Sign in', onPress: () => gate('signIn', 'phone') }}
      />
    </Screen>
  );
}
