import { Dependencies, Injectable } from '@nestjs/common';
import { found } from '../http/api-error.js';
import { Viewpoints } from '../listings/viewpoints.service.js';
import { Tallies } from './tallies.service.js';

const countListings = (offers) => offers.reduce((sum, { count }) => sum + count, 0);

@Injectable()
@Dependencies(Viewpoints, Tallies)
export class Schedules {
  constructor(viewpoints, tallies) {
    this.viewpoints = viewpoints;
    this.tallies = tallies;
  }

  async teams() {
    const { catalog, now } = await this.viewpoints.of(null);
    const teams = [...catalog.teams.values()].map(async (team) => {
      const games = catalog.upcomingGames(now, team.id);
      const offers = await this.tallies.of(games, now);
      return {
        ...team,
        listingCount: offers.reduce((sum, ofGame) => sum + countListings(ofGame), 0),
        nextGame: games.find(({ status }) => status === 'scheduled') ?? null,
      };
    });
    return Promise.all(teams);
  }

  async gamesOf(viewer, teamId) {
    const view = await this.viewpoints.of(viewer);
    found(view.catalog.teams.get(teamId), 'team');
    const games = view.catalog.upcomingGames(view.now, teamId);
    const offers = await this.tallies.of(games, view.now);
    return games.map((game, index) => ({
      ...game,
      listingCount: countListings(offers[index]),
      lowest: view.lowestPrice(offers[index]),
    }));
  }
}
