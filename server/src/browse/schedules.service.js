import { Dependencies, Injectable } from '@nestjs/common';
import { found } from '../http/api-error.js';
import { wholeList } from '../http/paging.js';
import { Viewpoints } from '../listings/viewpoints.service.js';
import { Answers } from './answers.service.js';
import { Tallies } from './tallies.service.js';

const countListings = (offers) => offers.reduce((sum, { count }) => sum + count, 0);

@Injectable()
@Dependencies(Viewpoints, Tallies, Answers)
export class Schedules {
  constructor(viewpoints, tallies, answers) {
    this.viewpoints = viewpoints;
    this.tallies = tallies;
    this.answers = answers;
  }

  async teamsJson() {
    const view = await this.viewpoints.of(null);
    const games = view.catalog.upcomingGames(view.now);
    return this.#list(['teams'], view, games, (offers) =>
      [...view.catalog.teams.values()].map((team) => ({
        ...team,
        listingCount: countListings(offers.filter((_, index) => games[index].teamId === team.id).flat()),
        nextGame: games.find(({ teamId, status }) => teamId === team.id && status === 'scheduled') ?? null,
      })),
    );
  }

  async gamesJson(viewer, teamId) {
    const view = await this.viewpoints.of(viewer);
    found(view.catalog.teams.get(teamId), 'team');
    const games = view.catalog.upcomingGames(view.now, teamId);
    return this.#list(['games', teamId], view, games, (offers) =>
      games.map((game, index) => ({
        ...game,
        listingCount: countListings(offers[index]),
        lowest: view.lowestPrice(offers[index]),
      })),
    );
  }

  async #list(question, view, games, present) {
    const { offers, version } = await this.tallies.of(games, view.now);
    // Nothing announces that a game has started; the list just gets shorter.
    return this.answers.remember(question, view, `${version} ${games.length}`, () =>
      wholeList(present(offers)),
    );
  }
}
