import { afterAll, expect, test } from 'vitest';
import { apiClient } from '../../dev/server/api-client.js';
import { createLogger } from '../src/platform/logger.js';
import { callRoute, everyRoute, fingerprint, setScene } from './support/every-route.js';
import { startTestServer } from './support/test-server.js';

const log = [];
const server = await startTestServer({ logger: createLogger('info', { write: (line) => log.push(line) }) });
afterAll(server.close);
const scene = await setScene(server);
const routes = await everyRoute(scene);
const { callers } = scene;

function secretsKeptFrom(name) {
  const { buyer, seller } = callers;
  const never = ['passwordHash', 'argon2', 'tokenHash', 'paymentRef', buyer.token, seller.token];
  const ofSeller = [seller.email, seller.phone, scene.photo.id, scene.verification.id];
  const ofBuyer = [buyer.phone, scene.watch.id];
  const ofBoth = [...ofSeller, ...ofBuyer, buyer.email, scene.order.id];
  return [...never, ...({ staff: [], buyer: ofSeller, seller: ofBuyer }[name] ?? ofBoth)];
}

test('the table has every route', async () => {
  const { paths } = await server.guest.ok.get('/api/openapi.json');
  const served = Object.entries(paths).flatMap(([path, methods]) =>
    Object.keys(methods).map((method) => `${method} ${path.replace('/api', '')}`),
  );
  expect(routes.map(({ route }) => route).sort()).toEqual(served.sort());
});

test('nobody reads or changes what is not theirs', async () => {
  await server.settle();
  const before = await fingerprint(server);
  for (const route of routes) {
    for (const name of Object.keys(callers).filter((each) => !route.who.includes(each))) {
      const { status, body } = await callRoute(callers[name], route);
      const isStaffRoute = route.route.includes('/staff/');
      const refusals = name === 'guest' ? [401] : isStaffRoute ? [403] : [400, 404, 409];
      expect(refusals, `${name}: ${route.route}`).toContain(status);
      expect(['code', 'message', 'fields']).toEqual(expect.arrayContaining(Object.keys(body)));
    }
  }
  expect(await fingerprint(server)).toEqual(before);
});

test('those who may call a route get through, and learn nothing private of the others', async () => {
  for (const route of routes) {
    for (const name of route.who) {
      // The last routes end the caller's session, so each gets one of its own.
      const { token } = route.route.startsWith('delete')
        ? await server.guest.ok.post('/api/sessions', callers[name])
        : callers[name];
      const { status, body } = await callRoute(apiClient(server.url, token), route);
      const label = `${name}: ${route.route}`;
      expect([401, 404, 500], label).not.toContain(status);
      expect(body.code, label).not.toBe('staff_only');
      const answer = JSON.stringify(body);
      expect(
        secretsKeptFrom(name).filter((secret) => answer.includes(secret)),
        label,
      ).toEqual([]);
      if (name === 'guest') expect(answer, label).not.toContain('Sellersurname');
    }
  }
});

test('the log of all that holds no token, code, password, email or phone number', () => {
  const codes = server.texts.sent.flatMap(({ body }) => body.match(/\b\d{6}\b/) ?? []);
  const { guest, ...users } = callers;
  const secrets = Object.values(users).flatMap(({ token, password, email }) => [token, password, email]);
  const logged = log
    .map((line) => JSON.stringify({ ...JSON.parse(line), time: null, pid: null, userId: null }))
    .join();
  expect(log.length).toBeGreaterThan(routes.length);
  expect([...secrets, ...codes, '801555'].filter((secret) => logged.includes(secret))).toEqual([]);
});
