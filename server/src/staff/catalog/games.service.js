import { gameEndsAt, gameStart } from '@beehive-seats/core/games';
import { Dependencies, Injectable } from '@nestjs/common';
import { Catalog } from '../../catalog/catalog.service.js';
import { Game } from '../../catalog/game.entity.js';
import { found } from '../../http/api-error.js';
import { wholeList } from '../../http/paging.js';
import { Database } from '../../platform/database.service.js';
import { CLOCK } from '../../platform/tokens.js';
import { lockRow } from '../locking.js';
import { GameEditor } from './game-editor.service.js';

const toStart = (text) =>
  text.includes('T') ? { startsAt: new Date(text), timeTba: false } : gameStart(text);

@Injectable()
@Dependencies(Database, Catalog, GameEditor, CLOCK)
export class StaffGames {
  constructor(database, catalog, editor, clock) {
    this.database = database;
    this.catalog = catalog;
    this.editor = editor;
    this.clock = clock;
  }

  /** Games of any status: those to come soonest first, or those that are over latest first. */
  async list({ teamId, past }) {
    const { teams, games } = await this.catalog.current();
    if (teamId) found(teams.get(teamId), 'team');
    const isOver = (game) => game.status !== 'postponed' && gameEndsAt(game) <= this.clock.now();
    const items = [...games.values()].filter(
      (game) => (!teamId || game.teamId === teamId) && isOver(game) === past,
    );
    return wholeList(past ? items.reverse() : items);
  }

  async create(staff, { teamId, opponent, startsAt }) {
    const { teams } = await this.catalog.current();
    const team = found(teams.get(teamId), 'team');
    const game = { opponent, ...toStart(startsAt) };
    return this.#view(await this.database.transaction((tx) => this.editor.add(tx, staff, team, game)));
  }

  async update(staff, id, { startsAt, ...changes }) {
    await this.database.transaction(async (tx) => {
      const game = await lockRow(tx, Game, id, 'game');
      await this.editor.change(tx, staff, game, { ...changes, ...(startsAt && toStart(startsAt)) });
    });
    return this.#view(id);
  }

  async #view(id) {
    const { games } = await this.catalog.current();
    return games.get(id);
  }
}
