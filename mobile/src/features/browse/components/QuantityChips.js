import { countOf } from '@beehive-seats/core/wording';
import { StyleSheet } from 'react-native';
import { Chip } from '../../../components/Chip';
import { ChipRow } from '../../../components/ChipRow';

const MOST_IN_ONE_ROW = 4;
// The rest of a row is left for the gaps.
const ROW_PERCENT = 88;

/** An undefined quantity stands for any number. */
export function QuantityChips({ quantities, value, onChange }) {
  // Many chips make two even rows, so that none is left alone on the second.
  const twoRows = quantities.length > MOST_IN_ONE_ROW;
  const minWidth = twoRows ? `${ROW_PERCENT / Math.ceil(quantities.length / 2)}%` : 50;
  return (
    <ChipRow role="radiogroup" aria-label="How many tickets" style={twoRows && styles.fullWidth}>
      {quantities.map((quantity) => (
        <Chip
          key={quantity ?? 'any'}
          role="radio"
          label={quantity ?? 'Any'}
          aria-label={quantity ? countOf(quantity, 'ticket') : 'Any number'}
          selected={quantity === value}
          onPress={() => onChange(quantity)}
          style={{ minWidth }}
        />
      ))}
    </ChipRow>
  );
}

const styles = StyleSheet.create({
  fullWidth: { width: '100%' },
});
