import { MINUTE } from '@beehive-seats/core/time';
import { Dependencies, Injectable } from '@nestjs/common';
import { LRUCache } from 'lru-cache';
import { Changes } from '../platform/changes.service.js';
import { Database } from '../platform/database.service.js';
import { Board } from './board.js';

const MAX_LISTINGS_HELD = 25_000;

/** The boards of the games being browsed, kept in step with every server's changes. */
@Injectable()
@Dependencies(Database, Changes)
export class Boards {
  #boards = new LRUCache({
    maxSize: MAX_LISTINGS_HELD,
    // A game with more listings than the limit is still held, alone.
    sizeCalculation: ({ size }) => Math.min(size + 1, MAX_LISTINGS_HELD),
    // Only a safety net, for a change that nobody announced.
    ttl: 5 * MINUTE,
    memoMethod: (gameId) => ({ board: new Board(this.database, gameId), size: 0 }),
  });

  constructor(database, changes) {
    this.database = database;
    changes.on('listing', (change) => this.#boards.peek(change.gameId)?.board.noteChange(change));
    changes.on('seller', (change) => this.#boards.forEach(({ board }) => board.noteChange(change)));
    changes.on('missed', () => this.#boards.clear());
  }

  /** The game's board, with every change announced before this call. */
  async of(gameId) {
    const held = this.#boards.memo(gameId);
    const { board } = held;
    await board.catchUp();
    // The cache weighs an entry only as it is set. A board that it dropped meanwhile has missed changes.
    if (board.size !== held.size && this.#boards.peek(gameId) === held) {
      this.#boards.set(gameId, { board, size: board.size }, { noUpdateTTL: true });
    }
    return board;
  }
}
