import { gameTitle } from '@beehive-seats/core/games';
import { formatMoney, formatPrice } from '@beehive-seats/core/money';
import { formatDay } from '@beehive-seats/core/time';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { ListRow } from '../../../components/ListRow';
import { Pill } from '../../../components/Pill';
import { Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { useNow } from '../../../store/useNow';

const STATES = {
  held: { label: 'Held', tone: 'warning', icon: 'shield-lock-outline' },
  on_its_way: { label: 'On its way', tone: 'info', icon: 'bank-transfer-in' },
  paid: { label: 'Paid', tone: 'good', icon: 'bank-check' },
  failed: { label: 'Failed', tone: 'danger', icon: 'bank-remove' },
  stopped: { label: 'Stopped', tone: 'secondary', icon: 'bank-off-outline', refunded: true },
  owed_back: { label: 'Owed back', tone: 'warning', icon: 'cash-refund', refunded: true },
};

export function SaleRow({ sale: { orderId, game, quantity, pricePerTicketCents, amountCents, state, at } }) {
  const navigation = useNavigation();
  const now = useNow();
  const { label, tone, icon, refunded } = STATES[state];

  return (
    <ListRow
      divider
      icon={icon}
      title={gameTitle(game)}
      subtitle={`${quantity} × ${formatPrice(pricePerTicketCents)} · ${refunded ? 'Buyer refunded' : formatDay(at, now)}`}
      onPress={() => navigation.navigate('Order', { orderId })}
      trailing={
        <Stack gap="xs" align="flex-end">
          <Text variant="heading" tone={refunded ? 'secondary' : 'default'}>
            {formatMoney(amountCents)}
          </Text>
          <Pill label={label} tone={tone} style={styles.state} />
        </Stack>
      }
    />
  );
}

const styles = StyleSheet.create({
  state: { alignSelf: 'flex-end' },
});
