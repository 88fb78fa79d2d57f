import { Socket } from 'node:net';
import pg from 'pg';

/** Sends statements without waiting for the one before, and those of one tick in one packet. */
export class PipelinedClient extends pg.Client {
  #socket;

  constructor(options) {
    const socket = new Socket();
    super({ ...options, pipeline: true, stream: () => socket });
    this.#socket = socket;
  }

  query(...statement) {
    if (!this.#socket.writableCorked) {
      this.#socket.cork();
      process.nextTick(() => this.#socket.uncork());
    }
    const answer = super.query(...statement);
    if (statement[0] !== 'START TRANSACTION') return answer;
    // TypeORM would wait for this. It fails only with its connection, and then so does the next statement.
    answer.catch(() => {});
    return Promise.resolve();
  }
}
