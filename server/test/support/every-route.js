import { randomUUID } from 'node:crypto';
import { blankImage, photoForm } from './photos.js';
import { aVerification, anAnsweredReport } from './staff-cases.js';

/** A seller and a buyer in a dispute, with one of everything that a user can own. */
export async function setScene(server) {
  const { seller, buyer, order, photo } = await anAnsweredReport(server, {
    displayName: 'Test Sellersurname',
  });
  const listing = await server.list(seller, order.game, { seats: [1, 2, 3, 4, 5, 6, 7, 8] });
  return {
    callers: {
      guest: server.guest,
      stranger: await server.newSeller(),
      staff: await server.newStaff(),
      buyer,
      seller,
    },
    order,
    photo,
    listing,
    purchase: await server.orderRequest(buyer, listing, { quantity: 1 }),
    verification: await aVerification(seller),
    watch: await buyer.ok.post('/api/watches', { listingId: listing.id }),
    session: (await seller.ok.get('/api/sessions')).items[0],
    checkout: await server.database.row('SELECT key AS id FROM checkouts'),
  };
}

const CHART = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 90 90"><path id="7" d="M0 0H40V40H0Z"/></svg>`;
const MEMBERS = ['stranger', 'staff', 'buyer', 'seller'];
const ANYONE = ['guest', ...MEMBERS];

/** Every route, with `who` may call it on the scene's `subject`, and a request that makes sense. */
export async function everyRoute({
  callers,
  order,
  photo,
  listing,
  purchase,
  verification,
  watch,
  session,
  checkout,
}) {
  const { game } = order;
  const [team, venue] = [{ id: game.teamId }, { id: game.venueId }];
  const login = { email: 'newcomer@example.com', password: 'correct horse' };
  const seats = { sectionLabel: '8', row: '1' };
  const why = { reason: 'Because.' };
  const forUsers = (who, rows) =>
    rows.map(([route, subject, body, headers]) => ({ route, who, subject, body, headers }));

  return [
    ...forUsers(ANYONE, [
      ...['health', 'ready', 'config', 'teams'].map((name) => [`get /${name}`]),
      ...['', '/listings', '/sections', '/comparables'].map((part) => [`get /games/{id}${part}`, game]),
      ['get /teams/{id}/games', team],
      ['get /venues/{id}', venue],
      ['get /listings/{id}', listing],
      ['get /listings/{id}/quote', listing],
      ['post /accounts', null, { ...login, displayName: 'Test Newcomer' }],
      ['post /sessions', null, login],
      ['post /password-resets', null, { email: login.email }],
      ['post /password-resets/confirm', null, { ...login, code: '123456' }],
      ['post /feedback', null, { screen: 'game', text: 'Hello.', listingId: listing.id }],
    ]),
    ...forUsers(MEMBERS, [
      ...['', '/listings', '/notifications', '/payouts', '/earnings', '/verifications'].map((part) => [
        `get /me${part}`,
      ]),
      ...['sessions', 'orders', 'watches'].map((name) => [`get /${name}`]),
      ...['me/notifications/read', 'me/bank/refresh', 'card-pages'].map((name) => [`post /${name}`]),
      ['patch /me', null, { displayName: 'Test Sellersurname', alerts: { sales: false } }],
      ['put /me/password', null, { currentPassword: login.password, password: login.password }],
      ['post /me/phone', null, { phone: '801-555-0142', password: login.password }],
      ['post /me/phone/verify', null, { code: '123456' }],
      ['post /me/bank', null, { password: login.password }],
      ['put /sessions/current/push-token', null, { token: 'a-phone' }],
      ['post /photos', null, photoForm(await blankImage().png().toBuffer())],
      ['post /watches', null, { gameId: game.id, sectionId: listing.sectionId }],
      [
        'post /listings',
        null,
        {
          gameId: game.id,
          ...seats,
          seats: ['1'],
          pricePerTicketCents: 100,
          splitRule: 'any',
          perks: [{ type: 'other', note: 'Aisle' }],
        },
      ],
      [
        'post /orders',
        null,
        { ...purchase, buyerTicketEmail: login.email },
        () => ({ 'idempotency-key': randomUUID() }),
      ],
    ]),
    ...forUsers(['buyer', 'seller'], [['get /orders/{id}', order]]),
    ...forUsers(['seller', 'staff'], [['get /photos/{id}', photo]]),
    ...forUsers(
      ['buyer'],
      [
        ['get /checkouts/{key}', checkout],
        ['post /orders/{id}/{action}', { ...order, action: 'withdraw-report' }],
        ['delete /watches/{id}', watch],
      ],
    ),
    ...forUsers(
      ['seller'],
      [
        ['post /orders/{id}/answer-report', order, { note: 'Sent.', photoId: photo.id }],
        ['post /me/verifications', null, { teamId: team.id, ...seats, photoId: photo.id }],
        ['patch /listings/{id}', listing, { pricePerTicketCents: 4000, status: 'paused' }],
        ['post /listings/{id}/confirm-today', listing],
        ['get /listings/{id}/copies', listing],
        ['post /listings/{id}/copies', listing, { games: [{ gameId: game.id, pricePerTicketCents: 100 }] }],
        ['delete /listings/{id}', listing],
      ],
    ),
    ...forUsers(
      ['staff'],
      [
        ...['users', 'feedback', 'games', 'log', 'reconciliation', 'queue'].map((name) => [
          `get /staff/${name}`,
        ]),
        ['get /staff/orders/{id}', order],
        ...['uphold', 'reject', 'refund', 'settle', 'write-off', 'retry-payout', 'retry-payment'].map(
          (action) => [`post /staff/orders/{id}/${action}`, order, why],
        ),
        ['post /staff/verifications/{id}/approve', verification],
        ['post /staff/verifications/{id}/reject', verification, why],
        ['post /staff/listings/{id}/remove', listing, why],
        ['post /staff/users/{id}/suspend', callers.stranger, why],
        ['post /staff/users/{id}/reinstate', callers.stranger],
        ['put /staff/config', null, { serviceFeeCents: 900 }],
        ['patch /staff/teams/{id}', team, { name: 'Jazz', color: '#000000', transferSteps: ['Send them.'] }],
        [
          'patch /staff/venues/{id}',
          venue,
          { name: 'Arena', sections: [{ label: '7', rows: ['A'], zone: 'Floor' }] },
        ],
        ['post /staff/games', null, { teamId: team.id, opponent: 'Guests', startsAt: '2027-08-01' }],
        [
          'patch /staff/games/{id}',
          game,
          { opponent: 'Renamed', startsAt: '2027-08-02', status: 'scheduled' },
        ],
        [
          'post /staff/teams/{id}/schedule',
          team,
          'opponent,date,time\nOthers,2027-08-09,7pm',
          () => ({ 'content-type': 'text/csv' }),
        ],
        ['put /staff/venues/{id}/chart', venue, CHART, () => ({ 'content-type': 'image/svg+xml' })],
      ],
    ),
    ...forUsers(['seller'], [['delete /sessions/{id}', session]]),
    ...forUsers(MEMBERS, [['delete /sessions/current'], ['delete /me']]),
  ];
}

export function callRoute(caller, { route, subject, body, headers }, query = '') {
  const [method, pattern] = route.split(' ');
  const path = pattern.replace(/{(\w+)}/g, (_, name) => encodeURIComponent(subject[name] ?? subject.id));
  return caller[method](`/api${path}${query}`, body, headers?.());
}

const RECORDS =
  `users sessions listings seat_claims orders payouts ledger_entries watches notifications photos
  season_verifications feedback games teams config`.split(/\s+/);

/** Changes whenever anything that belongs to anyone does. */
export async function fingerprint({ database }) {
  const tables = RECORDS.map((table) => `SELECT record::text FROM ${table} record`).join(' UNION ALL ');
  const venues = 'SELECT name || chart_version FROM venues';
  return database.row(`SELECT sum(hashtext(record)) FROM (${tables} UNION ALL ${venues}) records`);
}
