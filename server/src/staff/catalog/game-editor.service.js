import { Dependencies, Injectable } from '@nestjs/common';
import { Game } from '../../catalog/game.entity.js';
import { ApiError } from '../../http/api-error.js';
import { CLOCK } from '../../platform/tokens.js';
import { differences } from '../differences.js';
import { StaffLog } from '../log/staff-log.service.js';

const AS_SCHEDULED = ['scheduled', 'final'];
const STAYS_CANCELLED = new ApiError(
  409,
  'game_cancelled',
  'This game was canceled and its orders were refunded, so it stays canceled. Add a new game instead.',
);

/** The one way in which a game is added or changed, by hand or by an import. */
@Injectable()
@Dependencies(StaffLog, CLOCK)
export class GameEditor {
  constructor(log, clock) {
    this.log = log;
    this.clock = clock;
  }

  async add(tx, staff, team, { opponent, startsAt, timeTba }) {
    const game = { teamId: team.id, opponent, startsAt, timeTba };
    const { identifiers } = await tx.of(Game).insert({ ...game, venueId: team.venueId });
    const [{ id }] = identifiers;
    await this.log.record(tx, staff, 'game.add', id, game);
    tx.announce('catalog', { gameId: id });
    return id;
  }

  /** `game` must be locked. Its orders and listings follow by themselves once they see the new revision. */
  async change(tx, staff, game, { opponent, startsAt, timeTba, status }) {
    const moved = differences(game, { startsAt, timeTba });
    const change = differences(game, {
      opponent,
      startsAt,
      timeTba,
      status: status ?? (moved ? 'scheduled' : game.status),
    });
    if (!change) return;

    const revised = moved || change.to.status;
    if (revised && game.status === 'cancelled') throw STAYS_CANCELLED;
    // That a game was played as scheduled is no news to its orders.
    const onlyEnded = !moved && [game.status, change.to.status].every((each) => AS_SCHEDULED.includes(each));
    const revision = revised && !onlyEnded && { revision: game.revision + 1, revisedAt: this.clock.now() };
    await tx.of(Game).update(game.id, { ...change.to, ...revision });
    await this.log.record(tx, staff, 'game.edit', game.id, change);
    tx.announce('catalog', { gameId: game.id });
  }
}
