import { useController } from 'react-hook-form';
import { Chip } from '../../../components/Chip';
import { FieldFrame } from '../../../components/FieldFrame';
import { QueryState } from '../../../components/QueryState';
import { Row } from '../../../components/Row';
import { Skeleton } from '../../../components/Skeleton';
import { useGetTeamsQuery } from '../../catalog/catalogApi';

// A chip's touch target already leaves room above and below it.
const CHIP_ROWS = { rowGap: 0 };

export function TeamChoice({ control }) {
  const teams = useGetTeamsQuery();
  const { field, fieldState } = useController({ control, name: 'teamId' });
  return (
    <FieldFrame label="Team" error={fieldState.error?.message}>
      <QueryState query={teams} skeleton={<Skeleton height={88} />}>
        {({ items }) => (
          <Row wrap role="radiogroup" aria-label="Team" style={CHIP_ROWS}>
            {items.map(({ id, name }) => (
              <Chip
                key={id}
                role="radio"
                label={name}
                selected={id === field.value}
                onPress={() => field.onChange(id)}
              />
            ))}
          </Row>
        )}
      </QueryState>
    </FieldFrame>
  );
}
