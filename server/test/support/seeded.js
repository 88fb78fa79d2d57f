import { hash } from 'node:crypto';

/** Repeatable chance: `random()` is in [0, 1), and `pick(list)` is one of its items. */
export function seeded(seed) {
  let draws = 0;
  const random = () => hash('sha256', `${seed}:${draws++}`, 'buffer').readUInt32BE() / 2 ** 32;
  return { random, pick: (list) => list[Math.floor(random() * list.length)] };
}
