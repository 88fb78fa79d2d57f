import { formatPrice } from '@beehive-seats/core/money';
import { StyleSheet, View } from 'react-native';
import { Text } from './Text';

function Amount({ cents, tone, unit }) {
  return (
    <Text variant="heading" tone={tone}>
      {formatPrice(cents)}
      <Text variant="small" tone="secondary" style={styles.unit}>{` ${unit}`}</Text>
    </Text>
  );
}

export function AllInPrice({ eachCents, totalCents, quantity, from }) {
  return (
    <View style={styles.price}>
      {from && (
        <Text variant="small" tone="secondary">
          from
        </Text>
      )}
      {quantity > 1 && <Amount cents={eachCents} unit="each" />}
      <Amount cents={totalCents} tone="accent" unit={`for ${quantity}`} />
    </View>
  );
}

const styles = StyleSheet.create({
  price: { alignItems: 'flex-end' },
  unit: { lineHeight: 22 },
});
