import { formatGameClock } from '@beehive-seats/core/games';
import { formatDay } from '@beehive-seats/core/time';
import { memo } from 'react';
import { useController } from 'react-hook-form';
import { Card } from '../../../components/Card';
import { FormField } from '../../../components/FormField';
import { GameSummary } from '../../../components/GameSummary';
import { Icon } from '../../../components/Icon';
import { Stack } from '../../../components/Stack';
import { Touchable } from '../../../components/Touchable';

export const MoreGameRow = memo(function MoreGameRow({ control, game }) {
  const { field } = useController({ control, name: `${game.id}.ticked` });
  const ticked = Boolean(field.value);
  const name = `${game.opponent}, ${formatDay(game.startsAt)}`;
  return (
    <Card>
      <Stack>
        <Touchable
          role="checkbox"
          aria-label={name}
          aria-checked={ticked}
          onPress={() => field.onChange(!ticked)}
        >
          <GameSummary
            game={game}
            title={`vs ${game.opponent}`}
            detail={formatGameClock(game)}
            trailing={
              <Icon
                name={ticked ? 'checkbox-marked' : 'checkbox-blank-outline'}
                size={26}
                tone={ticked ? 'accent' : 'secondary'}
              />
            }
          />
        </Touchable>
        {ticked && (
          <FormField
            control={control}
            name={`${game.id}.price`}
            label="Price per ticket"
            aria-label={`Price per ticket for ${name}`}
            prefix="$"
            inputMode="decimal"
            selectTextOnFocus
          />
        )}
      </Stack>
    </Card>
  );
});
