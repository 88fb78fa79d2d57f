import { formatMoney } from '@beehive-seats/core/money';
import { countOf } from '@beehive-seats/core/wording';
import { useNavigation } from '@react-navigation/native';
import { ActionBar } from '../../../components/ActionBar';
import { useIsOffline } from '../../../store/useIsOffline';
import { useGate } from '../../auth/useGate';

export function BuyBar({ listingId, price: { quantity, totalCents } }) {
  const navigation = useNavigation();
  const gate = useGate();
  const offline = useIsOffline();

  async function buy() {
    if (await gate('signIn', 'phone')) navigation.navigate('Checkout', { listingId, quantity });
  }

  return (
    <ActionBar
      caption={offline ? 'Reconnect to buy' : 'Total, nothing added'}
      amount={formatMoney(totalCents)}
      title={`Buy ${countOf(quantity, 'ticket')}`}
      disabled={offline}
      onPress={buy}
    />
  );
}
