import { isGameDay, isOnSale } from '@beehive-seats/core/games';
import { HOUR, after, denverDate, denverInstant, inDenver } from '@beehive-seats/core/time';
import { Database } from '../../server/src/platform/database.service.js';
import { apiClient } from '../server/api-client.js';
import { castFor } from '../server/cast.js';
import { fillGame, listSeasonSeats } from './listings.js';
import { DEMO_LOGINS, DEMO_PASSWORD as password } from './logins.js';
import { placeDemoOrders } from './orders.js';
import { verify } from './verifications.js';

const DEMO_OPPONENT = 'Demo Visitors';
const LISTINGS_IN_NEXT_GAMES = [14, 9, 0, 5, 3];
const ORGANIZER = { email: 'organizer@example.com', password, displayName: 'Demo Organizer' };
const CROWD = ['Aspen', 'Bonneville', 'Canyon', 'Uinta'].map((name) => ({
  email: `${name.toLowerCase()}@example.com`,
  password,
  displayName: `Demo ${name}`,
}));

const staysOnSale = (game, now) => isOnSale(game, now) && isOnSale(game, after(now, HOUR));

async function loadOnce(cast, now) {
  const [buyer, seller, staff] = DEMO_LOGINS.map(({ label, email }) => ({
    email,
    password,
    displayName: `Demo ${label}`,
  }));
  const people = {
    buyer: await cast.newBuyer(buyer),
    seller: await cast.newSeller(seller),
    staff: await cast.newStaff(staff),
    crowd: await Promise.all(CROWD.map(cast.newSeller)),
  };
  await cast.newStaff(ORGANIZER);

  const { items: teams } = await cast.guest.ok.get('/api/teams');
  for (const team of teams) {
    const { items } = await cast.guest.ok.get(`/api/teams/${team.id}/games`);
    const games = items.filter((game) => staysOnSale(game, now));
    await Promise.all(
      games.map((game, index) => fillGame(people.crowd, game, LISTINGS_IN_NEXT_GAMES[index])),
    );
    const [holder] = people.crowd;
    if (games.length > 0) await verify(people.staff, holder, await listSeasonSeats(holder, games[0]));
  }
  await placeDemoOrders({ cast, ...people, opponent: DEMO_OPPONENT });
}

/** Seven in the evening or, later in the day, about three hours from now. */
function laterToday(now) {
  const at = (time) => denverInstant(denverDate(now), time);
  const soon = inDenver(now).add(4, 'hours').startOf('hour');
  return new Date(Math.min(Math.max(at('19:00'), soon), at('23:59')));
}

async function addGameToday({ cast, url, now }) {
  const { items: games } = await cast.guest.ok.get('/api/teams/utah-jazz/games');
  const startsAt = laterToday(now);
  if (startsAt <= now || games.some((game) => game.opponent === DEMO_OPPONENT && isGameDay(game, now)))
    return;

  const signIn = async (account) =>
    apiClient(url, (await cast.guest.ok.post('/api/sessions', account)).token);
  const [organizer, ...crowd] = await Promise.all([ORGANIZER, ...CROWD].map(signIn));
  const game = await organizer.ok.post('/api/staff/games', {
    teamId: 'utah-jazz',
    opponent: DEMO_OPPONENT,
    startsAt,
  });
  const listings = await fillGame(crowd, game, 18);
  const confirmToday = (seller, { id }) => seller.ok.post(`/api/listings/${id}/confirm-today`);
  await confirmToday(crowd[0], await listSeasonSeats(crowd[0], game));
  await confirmToday(crowd[1], listings[1]);
}

/** Fills a new database through the API, and sees to it at each start that there is a game later today. */
export async function loadDemo(server) {
  const cast = castFor(server);
  const database = server.app.get(Database);
  if (!(await database.row('SELECT FROM users LIMIT 1'))) await loadOnce(cast, server.clock.now());
  const hasDemo = await database.row('SELECT FROM users WHERE email = $1', [ORGANIZER.email]);
  if (hasDemo) await addGameToday({ cast, url: server.url, now: server.clock.now() });
}
