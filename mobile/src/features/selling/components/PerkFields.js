import { useController, useWatch } from 'react-hook-form';
import { Chip } from '../../../components/Chip';
import { ChipRow } from '../../../components/ChipRow';
import { FieldFrame } from '../../../components/FieldFrame';
import { FormField } from '../../../components/FormField';

function PerkChip({ control, name, label }) {
  const { field } = useController({ control, name });
  return (
    <Chip
      role="checkbox"
      label={label}
      trailingIcon={field.value ? 'check' : 'plus'}
      selected={field.value}
      onPress={() => field.onChange(!field.value)}
    />
  );
}

export function PerkFields({ control, canSplit }) {
  const { hasParking, hasClubCash, hasOther } = useWatch({ control });
  const hasPerks = hasParking || hasClubCash || hasOther;
  return (
    <>
      <FieldFrame label="Perks" hint={canSplit && hasPerks && 'Perks go to the first buyer.'}>
        <ChipRow>
          <PerkChip control={control} name="hasParking" label="Parking" />
          <PerkChip control={control} name="hasClubCash" label="Club cash" />
          <PerkChip control={control} name="hasOther" label="Other" />
        </ChipRow>
      </FieldFrame>
      {hasClubCash && (
        <FormField
          control={control}
          name="clubCash"
          label="Club cash amount"
          prefix="$"
          inputMode="decimal"
        />
      )}
      {hasOther && <FormField control={control} name="perkNote" label="What else is included" />}
    </>
  );
}
