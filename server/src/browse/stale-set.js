/**
 * What a cache has to read again. Nothing is read until someone needs it, one `refresh(keys)` runs at a time,
 * and everyone who waits meanwhile shares the next.
 */
export class StaleSet {
  #keys = new Set();
  #latest = Promise.resolve();
  #isQueued = false;

  constructor(refresh) {
    this.refresh = refresh;
  }

  add(key) {
    this.#keys.add(key);
  }

  /** Resolves once every key added so far has been read by a refresh that began after it was added. */
  catchUp() {
    if (this.#keys.size > 0 && !this.#isQueued) {
      this.#isQueued = true;
      const run = () => this.#run();
      this.#latest = this.#latest.then(run, run);
    }
    return this.#latest;
  }

  async #run() {
    const keys = this.#keys;
    this.#keys = new Set();
    this.#isQueued = false;
    try {
      await this.refresh([...keys]);
    } catch (error) {
      for (const key of keys) this.add(key);
      throw error;
    }
  }
}
