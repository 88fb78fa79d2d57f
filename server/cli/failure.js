export const EXIT = { refused: 1, usage: 2, unreachable: 3, mismatch: 4 };

/** Ends a command with one line for the person who ran it. */
export class Failure extends Error {
  constructor(exitCode, message) {
    super(message);
    this.exitCode = exitCode;
  }
}
