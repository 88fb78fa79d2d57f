import { Dependencies, Injectable } from '@nestjs/common';
import { Catalog } from '../../catalog/catalog.service.js';
import { Game } from '../../catalog/game.entity.js';
import { Team } from '../../catalog/team.entity.js';
import { found } from '../../http/api-error.js';
import { Database } from '../../platform/database.service.js';
import { CLOCK } from '../../platform/tokens.js';
import { GameEditor } from '../catalog/game-editor.service.js';
import { CALENDAR, badFile } from '../file-body.js';
import { FOR_EDITING, lockRow } from '../locking.js';
import { planImport } from './plan-import.js';
import { readCalendar } from './read-calendar.js';
import { readCsv } from './read-csv.js';

@Injectable()
@Dependencies(Database, Catalog, GameEditor, CLOCK)
export class ScheduleImport {
  constructor(database, catalog, editor, clock) {
    this.database = database;
    this.catalog = catalog;
    this.editor = editor;
    this.clock = clock;
  }

  async run(staff, teamId, { type, text }, { preview }) {
    const { teams } = await this.catalog.current();
    const team = found(teams.get(teamId), 'team');
    const schedule = (type === CALENDAR ? readCalendar : readCsv)(text, team);
    if (schedule.games.length + schedule.skipped.length === 0) {
      throw badFile(null, `This file has no ${team.name} games.`);
    }

    return this.database.transaction(async (tx) => {
      // Imports for one team take turns, so the second finds what the first added.
      await lockRow(tx, Team, teamId, 'team');
      const games = await tx.of(Game).find({ where: { teamId }, order: { id: 'ASC' }, lock: FOR_EDITING });
      const plan = planImport(schedule, games, team, this.clock.now());
      if (!preview) await this.#apply(tx, staff, team, games, plan);
      return { preview, ...plan };
    });
  }

  async #apply(tx, staff, team, games, { added, moved, renamed }) {
    for (const entry of added) await this.editor.add(tx, staff, team, entry);
    for (const entry of [...moved, ...renamed]) {
      const game = games.find(({ id }) => id === entry.gameId);
      await this.editor.change(tx, staff, game, entry);
    }
  }
}
