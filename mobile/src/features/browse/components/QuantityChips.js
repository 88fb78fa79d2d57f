import { countOf } from '@beehive-seats/core/wording';
import { StyleSheet } from 'react-native';
import { Chip } from '../../../components/Chip';
import { Row } from '../../../components/Row';

/** An undefined quantity stands for any number. */
export function QuantityChips({ quantities, value, onChange }) {
  return (
    <Row role="radiogroup" aria-label="How many tickets" wrap style={styles.chips}>
      {quantities.map((quantity) => (
        <Chip
          key={quantity ?? 'any'}
          role="radio"
          label={quantity ?? 'Any'}
          aria-label={quantity ? countOf(quantity, 'ticket') : 'Any number'}
          selected={quantity === value}
          onPress={() => onChange(quantity)}
          style={styles.chip}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  chips: { maxWidth: '100%', rowGap: 0 },
  chip: { minWidth: 52 },
});
