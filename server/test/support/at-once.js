/** Starts `call(index)` that many times together, and gives the results. */
export const atOnce = (count, call) => Promise.all(Array.from({ length: count }, (_, index) => call(index)));
