import { gameChanges, gamesQuery, newGame } from '@beehive-seats/core/schemas/staff';
import { Bind, Body, Controller, Dependencies, Get, Patch, Post, Query } from '@nestjs/common';
import { StaffOnly, Viewer } from '../../http/access.js';
import { IdParam } from '../../http/params.js';
import { StaffGames } from './games.service.js';

@StaffOnly()
@Controller('api/staff/games')
@Dependencies(StaffGames)
export class StaffGamesController {
  constructor(games) {
    this.games = games;
  }

  @Get()
  @Bind(Query({ schema: gamesQuery }))
  list(query) {
    return this.games.list(query);
  }

  @Post()
  @Bind(Viewer(), Body({ schema: newGame }))
  create(staff, game) {
    return this.games.create(staff, game);
  }

  @Patch(':id')
  @Bind(Viewer(), IdParam(), Body({ schema: gameChanges }))
  update(staff, id, changes) {
    return this.games.update(staff, id, changes);
  }
}
