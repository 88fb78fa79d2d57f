import { isOnSale } from '@beehive-seats/core/games';
import { Dependencies, Injectable } from '@nestjs/common';
import { wholeList } from '../http/paging.js';
import { Viewpoints } from '../listings/viewpoints.service.js';
import { Answers } from './answers.service.js';
import { EMPTY_BOARD } from './board.js';
import { Boards } from './boards.service.js';
import { comparables } from './comparables.js';
import { listingPage } from './listing-page.js';
import { sectionPrices } from './section-prices.js';

/** Answers questions about one game's seats. */
@Injectable()
@Dependencies(Viewpoints, Boards, Answers)
export class SeatFinder {
  constructor(viewpoints, boards, answers) {
    this.viewpoints = viewpoints;
    this.boards = boards;
    this.answers = answers;
  }

  async listingsJson(viewer, gameId, { sectionId, quantity, cursor }) {
    const { view, game, board } = await this.#open(viewer, gameId);
    const { listings, version } = sectionId
      ? board.section(view.catalog.section(game, sectionId)?.label)
      : board.all;
    return this.answers.remember(['listings', gameId, sectionId, quantity, cursor], view, version, () =>
      listingPage(listings, view, { quantity, cursor }),
    );
  }

  async sectionsJson(viewer, gameId, quantity) {
    const { view, venue, board } = await this.#open(viewer, gameId);
    return this.answers.remember(['sections', gameId, quantity], view, board.all.version, () =>
      wholeList(sectionPrices(board, view, venue, quantity)),
    );
  }

  async comparables(viewer, gameId, sectionId) {
    const { view, game, venue, board } = await this.#open(viewer, gameId);
    return comparables(board, venue, view.catalog.section(game, sectionId)?.zone, viewer);
  }

  async #open(viewer, gameId) {
    const view = await this.viewpoints.of(viewer);
    const game = view.game(gameId);
    const board = isOnSale(game, view.now) ? await this.boards.of(gameId) : EMPTY_BOARD;
    return { view, game, board, venue: view.catalog.venues.get(game.venueId) };
  }
}
