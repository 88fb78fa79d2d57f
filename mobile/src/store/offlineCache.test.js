import { offlineSnapshot } from './offlineCache';

function snapshotOf(entries) {
  const byKey = (valueOf) => Object.fromEntries(entries.map((entry) => [entry.key, valueOf(entry)]));
  return offlineSnapshot({
    queries: byKey(({ at = 0, data = {}, error }) => ({ fulfilledTimeStamp: at, data, error })),
    provided: { keys: byKey(({ type = 'Game' }) => [{ type }]) },
  }).queries;
}

test('only the 60 newest answers are saved', () => {
  const saved = snapshotOf(Array.from({ length: 100 }, (_, at) => ({ key: `game-${at}`, at })));
  expect(Object.keys(saved)).toHaveLength(60);
  expect(saved).toHaveProperty('game-40');
  expect(saved).not.toHaveProperty('game-39');
});

test('answers off the allowlist, and those since refused, are not saved', () => {
  const saved = snapshotOf([
    { key: 'earnings', type: 'Payouts' },
    { key: 'gone', error: { status: 404 } },
    { key: 'unanswered', error: { status: null } },
  ]);
  expect(Object.keys(saved)).toEqual(['unanswered']);
});

test('a long list is saved as its first page', () => {
  const saved = snapshotOf([{ key: 'rows', data: { pages: ['one', 'two'], pageParams: [null, 'cursor'] } }]);
  expect(saved.rows.data).toEqual({ pages: ['one'], pageParams: [null] });
});
