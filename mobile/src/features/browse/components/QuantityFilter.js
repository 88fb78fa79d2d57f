import { MAX_QUANTITY } from '@beehive-seats/core/seats';
import { countOf } from '@beehive-seats/core/wording';
import { useState } from 'react';
import { Chip } from '../../../components/Chip';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { QuantityChips } from './QuantityChips';

const QUANTITIES = [undefined, ...Array.from({ length: MAX_QUANTITY }, (_, index) => index + 1)];

export function QuantityFilter({ value, onChange }) {
  const [open, setOpen] = useState(false);

  function choose(quantity) {
    setOpen(false);
    onChange(quantity);
  }

  return (
    <>
      <Chip
        label={value ? countOf(value, 'ticket') : 'How many'}
        selected={Boolean(value)}
        trailingIcon="chevron-down"
        onPress={() => setOpen(true)}
      />
      {open && (
        <Sheet visible title="How many tickets?" onClose={() => setOpen(false)}>
          <Text tone="secondary">See who can sell that many side by side, and your total with the fee.</Text>
          <QuantityChips quantities={QUANTITIES} value={value} onChange={choose} />
        </Sheet>
      )}
    </>
  );
}
