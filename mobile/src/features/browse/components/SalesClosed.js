import { whySalesClosed } from '@beehive-seats/core/games';
import { millis } from '@beehive-seats/core/time';
import { useNavigation } from '@react-navigation/native';
import { EmptyState } from '../../../components/EmptyState';

const willReopen = (game, now) =>
  game.status === 'postponed' || (game.status === 'scheduled' && millis(now) < millis(game.startsAt));

export function SalesClosed({ game, now }) {
  const navigation = useNavigation();
  const paused = willReopen(game, now);
  return (
    <EmptyState
      icon={paused ? 'calendar-clock-outline' : 'calendar-remove-outline'}
      title={paused ? 'Sales are paused' : 'No longer on sale'}
      message={whySalesClosed(game, now)}
      action={{ title: 'See other games', onPress: () => navigation.popTo('Team', { teamId: game.teamId }) }}
    />
  );
}
