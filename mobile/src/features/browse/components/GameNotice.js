import { whySalesClosed } from '@beehive-seats/core/games';
import { Notice } from '../../../components/Notice';

export function GameNotice({ game, now }) {
  const closed = whySalesClosed(game, now);
  if (closed) {
    return (
      <Notice tone="warning" icon="calendar-alert" title="Sales are paused">
        {closed}
      </Notice>
    );
  }
  return game.timeTba ? (
    <Notice icon="clock-outline">
      The start time isn’t announced yet. Tickets are good for whenever it starts.
    </Notice>
  ) : null;
}
