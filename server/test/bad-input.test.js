import fc from 'fast-check';
import { afterAll, expect, test } from 'vitest';
import { callRoute, everyRoute, fingerprint, setScene } from './support/every-route.js';
import { refusalOf } from './support/shared-server.js';
import { startTestServer } from './support/test-server.js';

const server = await startTestServer();
afterAll(server.close);
const scene = await setScene(server);
const routes = await everyRoute(scene);
const { paths } = await server.guest.ok.get('/api/openapi.json');

const UNKNOWN_ID = '00000000-0000-4000-8000-000000000000';
const cursorOf = (key) => Buffer.from(JSON.stringify(key)).toString('base64url');
const BAD_TEXT = [
  ' ',
  'a\u0000b',
  `'); DROP TABLE users; --`,
  '%_\\',
  '__proto__',
  '-1',
  '1e400',
  '9'.repeat(40),
  'x'.repeat(3000),
  '😀\u202e',
  '0000-00-00',
  UNKNOWN_ID,
];
const BAD_CURSORS = [
  ['2027-02-30T00:00:00Z', UNKNOWN_ID],
  [true, 1e30, UNKNOWN_ID],
  [1e30],
  [-1],
  ['\u0000'],
  {},
].map(cursorOf);
const BAD_VALUES = [
  ...BAD_TEXT,
  '',
  '\ud800',
  undefined,
  null,
  true,
  -1,
  0.5,
  2 ** 31,
  1e308,
  [],
  [null],
  {},
  ...fc.sample(fc.jsonValue({ maxDepth: 2 }), { seed: 1, numRuns: 6 }),
];

/** Copies of `value` with one part, at any depth, replaced by something bad. */
function* corruptions(value) {
  yield* BAD_VALUES;
  if (typeof value !== 'object') return;
  for (const [key, inner] of Object.entries(value)) {
    for (const bad of corruptions(inner)) yield Object.assign(structuredClone(value), { [key]: bad });
  }
}

function* badRequests(route) {
  const [method, pattern] = route.route.split(' ');
  for (const { name, in: place } of paths[`/api${pattern}`][method].parameters) {
    for (const text of [...BAD_TEXT, ...BAD_CURSORS]) {
      if (place === 'path') yield [{ ...route, subject: { ...route.subject, [name]: text } }];
      if (place === 'query') yield [route, `?${name}=${encodeURIComponent(text)}`];
    }
    if (place === 'query') yield [route, `?${name}=1&${name}=2`];
  }
  if (typeof route.body === 'string') {
    for (const text of BAD_TEXT) yield [{ ...route, body: route.body.replace('7', text) }];
  } else if (route.body) {
    for (const body of corruptions(route.body)) yield [{ ...route, body }];
  }
}

test.for(routes.filter((route) => !badRequests(route).next().done))(
  '$route never fails on bad input, and a refusal changes nothing',
  async (route) => {
    const caller = scene.callers[route.who.includes('stranger') ? 'stranger' : route.who[0]];
    let before = await fingerprint(server);
    for (const [request, query] of badRequests(route)) {
      const { status, body } = await callRoute(caller, request, query);
      const label = JSON.stringify([request.subject?.id, query, request.body]).slice(0, 300);
      expect(status, label).toBeLessThan(500);
      if (status >= 400) {
        expect(body, label).toMatchObject({ code: expect.any(String), message: expect.any(String) });
        if (request.body) expect(await fingerprint(server), label).toEqual(before);
      } else if (!route.route.startsWith('get')) {
        await server.settle();
        before = await fingerprint(server);
      }
    }
  },
);

test.for([
  ['too large', JSON.stringify({ text: 'x'.repeat(40_000) }), '413 too_large'],
  ['nested too deep', `${'['.repeat(10_000)}${']'.repeat(10_000)}`, '400 invalid_input'],
  ['cut short', '{"screen":', '400 invalid_input'],
  ['after the prototype', '{"__proto__":{"role":"staff"}}', '400 invalid_input'],
])('a body that is %s is refused', async ([, body, refusal]) => {
  expect(
    refusalOf(await server.guest.post('/api/feedback', body, { 'content-type': 'application/json' })),
  ).toBe(refusal);
});
