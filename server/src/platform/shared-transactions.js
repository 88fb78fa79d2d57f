import { setImmediate as nextTurn, setTimeout as sleep } from 'node:timers/promises';
import { isDatabaseAway } from './database-errors.js';

// A group that is stuck on a lock must not hold up those behind it.
const LONGEST_WAIT_MS = 25;

/**
 * Runs work of one kind that arrives together in one transaction, which shares its round trips and its commit.
 * Work that arrives alone starts at once; the rest gathers while the group before it runs.
 */
export class SharedTransactions {
  #gathering;
  #previous;

  constructor(database) {
    this.database = database;
  }

  /**
   * Like `Database.transaction`. A row lock doesn't keep out the rest of its own transaction, so `keys` must
   * cover every row that `work` reads in order to change it. Work with a key in common never shares.
   */
  async run(keys, work) {
    const group = (this.#gathering ??= this.#gather());
    if (keys.some((key) => group.keys.has(key))) return this.database.transaction(work);

    const member = { firstKey: keys[0], work };
    group.members.push(member);
    for (const key of keys) group.keys.add(key);
    try {
      await group.committed;
      return member.result;
    } catch (error) {
      if (group.members.length === 1 || isDatabaseAway(error)) throw error;
      // One member's failure undid them all, so each now succeeds or fails by itself.
      return this.database.transaction(work);
    }
  }

  #gather() {
    const members = [];
    return { members, keys: new Set(), committed: this.#commitInTurn(members) };
  }

  async #commitInTurn(members) {
    await this.#previous;
    await nextTurn();
    this.#gathering = null;
    // Groups that lock rows in the same order don't deadlock.
    members.sort((one, other) => (one.firstKey < other.firstKey ? -1 : 1));
    const committed = this.database.transaction(async (tx) => {
      const runs = members.map(async (member) => (member.result = await member.work(tx)));
      // Work still running after a rollback would write outside the transaction.
      await Promise.allSettled(runs);
      await Promise.all(runs);
    });
    this.#previous = Promise.race([committed.catch(() => {}), sleep(LONGEST_WAIT_MS)]);
    await committed;
  }
}
