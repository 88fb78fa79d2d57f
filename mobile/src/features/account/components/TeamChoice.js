import { useController } from 'react-hook-form';
import { Chip } from '../../../components/Chip';
import { ChipRow } from '../../../components/ChipRow';
import { FieldFrame } from '../../../components/FieldFrame';
import { QueryState } from '../../../components/QueryState';
import { Skeleton } from '../../../components/Skeleton';
import { useGetTeamsQuery } from '../../catalog/catalogApi';

export function TeamChoice({ control }) {
  const teams = useGetTeamsQuery();
  const { field, fieldState } = useController({ control, name: 'teamId' });
  return (
    <FieldFrame label="Team" error={fieldState.error?.message}>
      <QueryState query={teams} inline skeleton={<Skeleton height={88} />}>
        {({ items }) => (
          <ChipRow role="radiogroup" aria-label="Team">
            {items.map(({ id, name }) => (
              <Chip
                key={id}
                role="radio"
                label={name}
                selected={id === field.value}
                onPress={() => field.onChange(id)}
              />
            ))}
          </ChipRow>
        )}
      </QueryState>
    </FieldFrame>
  );
}
