import { listingsQuery, quantityQuery, sectionQuery } from '@beehive-seats/core/schemas/listings';
import { Bind, Controller, Dependencies, Get, Header, Query } from '@nestjs/common';
import { Public, Viewer } from '../http/access.js';
import { IdParam, SlugParam } from '../http/params.js';
import { Schedules } from './schedules.service.js';
import { SeatFinder } from './seat-finder.service.js';

const JsonBytes = () => Header('Content-Type', 'application/json; charset=utf-8');

@Public()
@Controller('api')
@Dependencies(Schedules, SeatFinder)
export class BrowseController {
  constructor(schedules, seatFinder) {
    this.schedules = schedules;
    this.seatFinder = seatFinder;
  }

  @Get('teams')
  @JsonBytes()
  teams() {
    return this.schedules.teamsJson();
  }

  @Get('teams/:id/games')
  @JsonBytes()
  @Bind(Viewer(), SlugParam())
  games(viewer, teamId) {
    return this.schedules.gamesJson(viewer, teamId);
  }

  @Get('games/:id/listings')
  @JsonBytes()
  @Bind(Viewer(), IdParam(), Query({ schema: listingsQuery }))
  listings(viewer, gameId, query) {
    return this.seatFinder.listingsJson(viewer, gameId, query);
  }

  @Get('games/:id/sections')
  @JsonBytes()
  @Bind(Viewer(), IdParam(), Query({ schema: quantityQuery }))
  sections(viewer, gameId, { quantity }) {
    return this.seatFinder.sectionsJson(viewer, gameId, quantity);
  }

  @Get('games/:id/comparables')
  @Bind(Viewer(), IdParam(), Query({ schema: sectionQuery }))
  async comparables(viewer, gameId, { sectionId }) {
    return { comparables: await this.seatFinder.comparables(viewer, gameId, sectionId) };
  }
}
