import { id } from '@beehive-seats/core/schemas/fields';
import { gameRoom } from './rooms.js';

const MAX_FOLLOWS = 20;

/** Lets a socket follow and unfollow games. Each message is acknowledged with `{ok}`. */
export function acceptFollows(socket) {
  const followed = new Set();

  function unfollow(gameId) {
    followed.delete(gameId);
    socket.leave(gameRoom(gameId));
  }

  // Past the limit the oldest gives way, as the newest is the one on screen.
  function follow(gameId) {
    followed.add(gameId);
    socket.join(gameRoom(gameId));
    const [oldest] = followed;
    if (followed.size > MAX_FOLLOWS) unfollow(oldest);
  }

  for (const [event, apply] of Object.entries({ follow, unfollow })) {
    socket.on(event, (message, acknowledge) => {
      const { success, data: gameId } = id.safeParse(message?.gameId);
      if (success) apply(gameId);
      if (typeof acknowledge === 'function') acknowledge({ ok: success });
    });
  }
}
