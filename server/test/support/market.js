import { randomUUID } from 'node:crypto';
import { DAY, HOUR, MINUTE, after } from '@beehive-seats/core/time';
import { TEST_BANKS, TEST_CARDS } from '../../../dev/payments/test-numbers.js';
import { atOnce } from './at-once.js';

const STARTS = [40 * MINUTE, 3 * HOUR, 6 * HOUR, 30 * HOUR, 4 * DAY];

/** Buyers, sellers and staff who act at random. Each move resolves to the API's answers. */
export async function openMarket(server, { pick, random }) {
  const fans = await atOnce(6, () => server.newSeller());
  const staff = await server.newStaff();
  const fan = (id) => fans.find((each) => each.id === id);
  const anyOf = async (sql) => pick(await server.database.rows(sql));
  const anyGame = (where) =>
    anyOf(`SELECT * FROM games WHERE opponent LIKE 'Visitors%' AND ${where} ORDER BY opponent`);
  const anyListing = (status) => anyOf(`SELECT * FROM listings WHERE status = '${status}' ORDER BY "row"`);
  const anyOrder = (where) => anyOf(`SELECT * FROM orders WHERE ${where} ORDER BY "row", seats, created_at`);
  const anyPrice = () => 100 + Math.floor(random() * 30_000);
  const perhapsTwice = (send) => atOnce(pick([1, 1, 2]), send);
  const requestFor = (...purchase) => server.orderRequest(...purchase).catch(() => null);
  let rowNumber = 0;

  async function list() {
    const game =
      (random() < 0.8 && (await anyGame(`status = 'scheduled'`))) ||
      (await server.newGame({ startsIn: pick(STARTS) }));
    return pick(fans).post('/api/listings', {
      gameId: game.id,
      sectionLabel: '7',
      row: String(++rowNumber),
      seats: [1, 2, 3, 4, 5, 6, 7, 8].slice(0, pick([2, 4, 8])),
      splitRule: pick(['any', 'any', 'pairs', 'all']),
      pricePerTicketCents: anyPrice(),
    });
  }

  async function buy() {
    const listing = await anyListing('active');
    if (!listing) return list();
    const [buyer, key] = [pick(fans), randomUUID()];
    const card = (random() < 0.8 ? TEST_CARDS[0] : pick(TEST_CARDS)).number;
    const quantity = { any: 1, pairs: 2, all: listing.quantityAvailable }[listing.splitRule];
    const request = await requestFor(buyer, listing, { quantity, card });
    return request && perhapsTwice(() => server.checkOut(buyer, request, key));
  }

  // The losers' cards are authorized before they find the seats gone.
  async function rush() {
    const listing = await anyListing('active');
    if (!listing) return list();
    const buyers = fans.filter(({ id }) => id !== listing.sellerId).slice(0, 3);
    const requests = await Promise.all(buyers.map((buyer) => requestFor(buyer, listing)));
    return Promise.all(
      buyers.flatMap((buyer, index) => (requests[index] ? server.checkOut(buyer, requests[index]) : [])),
    );
  }

  // Chance alone almost never ends an order while its capture has no answer.
  async function cancelDuringCapture() {
    const game = await server.newGame();
    const listing = await server.list(pick(fans), game).catch(() => null);
    const buyer = pick(fans);
    const request = listing && (await requestFor(buyer, listing));
    if (!request) return null;
    await server.payments.configure({
      faults: [
        { method: 'capture', fault: pick(['lost-answer', 'lost-answer', 'timeout']) },
        { method: 'find', fault: 'timeout' },
      ],
    });
    return [
      await server.checkOut(buyer, request),
      await staff.patch(`/api/staff/games/${game.id}`, { status: 'cancelled' }),
    ];
  }

  async function actOnOrder() {
    const order = await anyOrder('closed_at IS NULL');
    if (!order) return buy();
    const party = fan(pick([order.buyerId, order.sellerId, order.sellerId]));
    const { actions } = await party.ok.get(`/api/orders/${order.id}`);
    // Steps that keep an order open are favoured, so that the later states get their share.
    const onward = actions.filter((action) => ['confirm', 'mark-sent', 'report'].includes(action));
    const action = pick([...actions, ...onward, ...onward]) ?? 'report';
    return perhapsTwice(() => party.post(`/api/orders/${order.id}/${action}`, { note: 'I sent them.' }));
  }

  async function decide() {
    const action = pick(['uphold', 'reject', 'refund']);
    const order = await anyOrder(`status = '${action === 'refund' ? 'completed' : 'reported'}'`);
    return order && perhapsTwice(() => staff.post(`/api/staff/orders/${order.id}/${action}`));
  }

  async function closeDebt() {
    const order = await anyOrder(`id IN (SELECT order_id FROM payouts WHERE reclaim = 'open')`);
    return order && staff.post(`/api/staff/orders/${order.id}/${pick(['settle', 'write-off'])}`);
  }

  async function editListing() {
    const listing = await anyListing(pick(['active', 'paused']));
    const changes = { status: 'active', pricePerTicketCents: anyPrice() };
    return listing && fan(listing.sellerId).patch(`/api/listings/${listing.id}`, changes);
  }

  async function changeGame() {
    const game = await anyGame(`status IN ('scheduled', 'postponed')`);
    const moved = { startsAt: after(server.clock.now(), pick(STARTS)) };
    const changes = pick([moved, moved, { status: 'postponed' }, { status: 'cancelled' }]);
    return game && staff.patch(`/api/staff/games/${game.id}`, changes);
  }

  const changeFee = () => staff.put('/api/staff/config', { serviceFeeCents: pick([0, 800, 1250]) });
  const changeBank = () =>
    pick(fans).post('/dev/banks', pick([...TEST_BANKS, ...Array(5).fill(TEST_BANKS[0])]));

  const weighted = [
    [list, 4],
    [buy, 8],
    [rush, 1],
    [cancelDuringCapture, 1],
    [actOnOrder, 24],
    [decide, 3],
    [editListing, 2],
    [closeDebt, 1],
    [changeGame, 1],
    [changeFee, 1],
    [changeBank, 2],
  ];
  const moves = weighted.flatMap(([move, weight]) => Array(weight).fill(move));
  return { fans, staff, move: async () => [(await pick(moves)()) ?? []].flat() };
}
