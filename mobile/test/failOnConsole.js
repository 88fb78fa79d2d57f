import { format } from 'node:util';

let unexpected = [];

// Throwing on the spot would not do: React catches what a render throws.
for (const level of ['error', 'warn']) {
  console[level] = (...parts) => unexpected.push(new Error(`console.${level}: ${format(...parts)}`));
}

/** Asserts that something matching `pattern` has been logged, and excuses it. */
export function expectLogged(pattern) {
  expect(unexpected.map(({ message }) => message)).toContainEqual(expect.stringMatching(pattern));
  unexpected = unexpected.filter(({ message }) => !pattern.test(message));
}

afterEach(() => {
  const [first] = unexpected.splice(0);
  if (first) throw first;
});
