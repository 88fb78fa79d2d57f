import { isOnSale } from '@beehive-seats/core/games';
import { canSell } from '@beehive-seats/core/seats';
import { Dependencies, Injectable } from '@nestjs/common';
import { wholeList } from '../http/paging.js';
import { Viewpoints } from '../listings/viewpoints.service.js';
import { Answers } from './answers.service.js';
import { Boards } from './boards.service.js';
import { comparables } from './comparables.js';
import { listingPage } from './listing-page.js';
import { sectionPrices } from './section-prices.js';

const CLOSED_BOARD = { version: 'closed', listings: [] };

const selling = (listings, quantity) =>
  quantity ? listings.filter((each) => canSell(each, quantity)) : listings;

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
    const question = ['listings', gameId, sectionId, quantity, cursor];
    return this.answers.remember(question, view, board.version, () => {
      const label = view.catalog.section(game, sectionId)?.label;
      const listings = sectionId
        ? board.listings.filter((each) => each.sectionLabel === label)
        : board.listings;
      return listingPage(selling(listings, quantity), view, { quantity, cursor });
    });
  }

  async sectionsJson(viewer, gameId, quantity) {
    const { view, venue, board } = await this.#open(viewer, gameId);
    return this.answers.remember(['sections', gameId, quantity], view, board.version, () =>
      wholeList(sectionPrices(selling(board.listings, quantity), view, venue, quantity)),
    );
  }

  async comparables(gameId, sectionId) {
    const { view, game, venue, board } = await this.#open(null, gameId);
    return comparables(board.listings, venue, view.catalog.section(game, sectionId)?.zone);
  }

  async #open(viewer, gameId) {
    const view = await this.viewpoints.of(viewer);
    const game = view.game(gameId);
    const board = isOnSale(game, view.now) ? await this.boards.of(gameId) : CLOSED_BOARD;
    return { view, game, board, venue: view.catalog.venues.get(game.venueId) };
  }
}
