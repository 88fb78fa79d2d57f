import { seatsForOrder } from '@beehive-seats/core/seats';
import { countOf, formatSeatNumbers } from '@beehive-seats/core/wording';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../components/Card';
import { Row } from '../../../components/Row';
import { Text } from '../../../components/Text';
import { QuantityChips } from './QuantityChips';

const SPLITS = { any: 'Buy any number', pairs: 'Sold in pairs', all: 'Sold together' };

export function QuantityCard({ listing, quantities, quantity, onChange }) {
  const seats = formatSeatNumbers(seatsForOrder(listing.seats, quantity)).toLowerCase();
  const hasChoice = quantities.length > 1;
  return (
    <Card>
      <Row justify="space-between" wrap>
        <View style={styles.words}>
          <Text variant="heading">{hasChoice ? 'How many?' : countOf(quantity, 'ticket')}</Text>
          <Text variant="caption" tone="secondary">
            {listing.quantityAvailable > 1
              ? `${SPLITS[listing.splitRule]} · you get ${seats}`
              : `You get ${seats}`}
          </Text>
        </View>
        {hasChoice && <QuantityChips quantities={quantities} value={quantity} onChange={onChange} />}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  words: { maxWidth: '100%' },
});
