import { formatMoney } from '@beehive-seats/core/money';
import { countOf, formatPlace } from '@beehive-seats/core/wording';
import { useNavigation } from '@react-navigation/native';
import { useDispatch } from 'react-redux';
import { Card } from '../../../components/Card';
import { Chevron } from '../../../components/Chevron';
import { Divider } from '../../../components/Divider';
import { GameSummary } from '../../../components/GameSummary';
import { Pill } from '../../../components/Pill';
import { Row } from '../../../components/Row';
import { Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { primeOrder } from '../ordersApi';
import { statusPill } from '../wording/statusPill';

function Deal({ order: { role, cancelReason, quantity, totalCents, sellerAmountCents } }) {
  const [verb, noun, cents] =
    role === 'buyer' ? ['Bought', 'Purchase', totalCents] : ['Sold', 'Sale', sellerAmountCents];
  return (
    <Text variant="caption" tone="secondary">
      {cancelReason ? `${noun} of ${countOf(quantity, 'ticket')}` : `${verb} ${quantity} · `}
      {!cancelReason && <Text variant="strong">{formatMoney(cents)}</Text>}
    </Text>
  );
}

export function OrderCard({ order }) {
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const pill = statusPill(order);

  function open() {
    dispatch(primeOrder(order));
    navigation.navigate('Order', { orderId: order.id });
  }

  return (
    <Card stripe={pill.tone} onPress={open}>
      <Stack>
        <GameSummary game={order.game} trailing={<Chevron />}>
          <Text variant="caption" tone="secondary">
            {formatPlace(order)}
          </Text>
        </GameSummary>
        <Divider />
        <Row justify="space-between" wrap>
          <Pill {...pill} />
          <Deal order={order} />
        </Row>
      </Stack>
    </Card>
  );
}
