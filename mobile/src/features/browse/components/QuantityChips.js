import { countOf } from '@beehive-seats/core/wording';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../../components/Chip';

/** An undefined quantity stands for any number. */
export function QuantityChips({ quantities, value, onChange }) {
  return (
    <View role="radiogroup" aria-label="How many tickets" style={styles.chips}>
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
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6, maxWidth: '100%' },
  chip: { minWidth: 50 },
});
