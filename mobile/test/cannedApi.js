import { AxiosError } from 'axios';

export const NOW = new Date('2027-01-07T19:00:00Z');
export const NO_ANSWER = Symbol('no answer');

class Refusal {
  constructor(status, data) {
    Object.assign(this, { status, data });
  }
}

export const refusal = (status, code, message, details) => new Refusal(status, { code, message, ...details });
export const listOf = (items, extras) => ({ items, nextCursor: null, ...extras });

export const aUser = (changes) => ({
  id: 'user-1',
  email: 'buyer@example.com',
  displayName: 'Test Buyer',
  role: 'fan',
  phoneE164: '+18015550142',
  phoneVerifiedAt: '2026-11-02T17:00:00.000Z',
  payoutStatus: 'active',
  bankLabel: 'Checking ending 6789',
  feeCreditCount: 0,
  fulfilledSalesCount: 0,
  alerts: { sales: true, transfers: true, priceDrops: true, reminders: true },
  suspended: false,
  lastActiveAt: NOW.toISOString(),
  createdAt: '2026-11-02T17:00:00.000Z',
  ...changes,
});

export const defaultAnswers = (user) => ({
  'GET /config': { serviceFeeCents: 800, supportUrl: null, termsUrl: null, privacyUrl: null },
  'GET /teams': listOf([]),
  'GET /me/listings': listOf([]),
  'GET /me/notifications': listOf([], { unreadCount: 0 }),
  'GET /me/verifications': listOf([]),
  'GET /orders': listOf([]),
  'GET /watches': listOf([]),
  'PUT /sessions/current/push-token': null,
  'DELETE /sessions/current': null,
  ...(user && { 'GET /me': user }),
});

/** An axios adapter that answers from `answers`, keyed by "METHOD /path", and records what it was asked. */
export function createCannedApi({ answers, now }) {
  const server = { requests: [], reachable: true };

  server.adapter = async (config) => {
    if (!server.reachable) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);

    const route = `${config.method.toUpperCase()} ${config.url}`;
    const body = typeof config.data === 'string' ? JSON.parse(config.data) : config.data;
    const request = { body, params: config.params ?? {}, headers: config.headers.toJSON() };
    server.requests.push({ route, request });

    const canned = route in answers ? answers[route] : refusal(404, 'not_found', `No answer for ${route}.`);
    const answer = await (typeof canned === 'function' ? canned(request) : canned);
    const headers = { 'x-server-time': new Date(now).toISOString() };
    if (answer === NO_ANSWER) throw new AxiosError('Timed out', AxiosError.ETIMEDOUT, config);
    if (answer instanceof Refusal)
      throw new AxiosError('Refused', null, config, null, { ...answer, headers });
    return { status: 200, data: JSON.stringify(answer), headers, config };
  };

  return server;
}
