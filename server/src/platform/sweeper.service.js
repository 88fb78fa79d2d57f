import { setTimeout as sleep } from 'node:timers/promises';
import { SECOND } from '@beehive-seats/core/time';
import { Dependencies, Injectable } from '@nestjs/common';
import { CLOCK, LOGGER } from './tokens.js';

/**
 * Does whatever has come due by the clock. Every process sweeps, so a step must be safe to run twice at once.
 * Steps run apart from each other: a slow provider delays no deadline.
 */
@Injectable()
@Dependencies(CLOCK, LOGGER)
export class Sweeper {
  #steps = [];
  #loops = [];
  #stop = new AbortController();

  constructor(clock, logger) {
    this.clock = clock;
    this.logger = logger;
  }

  /** `work(now)` does one batch and returns how much it did; it is called again at once until that is 0. */
  add(name, work, { every = SECOND } = {}) {
    this.#steps.push({ name, work, every, running: Promise.resolve() });
  }

  /** Runs one batch of every step now, and returns how much they did. */
  async sweep() {
    let done = 0;
    for (const step of this.#steps) done += await this.#run(step);
    return done;
  }

  onApplicationBootstrap() {
    this.#loops = this.#steps.map((step) => this.#repeat(step));
  }

  async beforeApplicationShutdown() {
    this.#stop.abort();
    await Promise.all(this.#loops);
  }

  #run(step) {
    const run = step.running.then(() => step.work(this.clock.now()));
    step.running = run.catch((error) => this.logger.error({ err: error, step: step.name }, 'Sweep failed'));
    return run;
  }

  async #repeat(step) {
    const signal = AbortSignal.any([this.#stop.signal]);
    while (!signal.aborted) {
      const done = await this.#run(step).catch(() => 0);
      if (!done) await sleep(step.every, null, { signal }).catch(() => {});
    }
  }
}
