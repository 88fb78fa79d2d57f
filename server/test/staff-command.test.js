import { execFile } from 'node:child_process';
import { mkdtemp, readFile, rm, stat, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { aVerification, anAnsweredReport } from './support/staff-cases.js';
import { startTestServer } from './support/test-server.js';

let server, folder, account;

/** Runs a command as if it were typed in `folder`. Each `home` keeps a session of its own. */
function run(script, args, { input = '', home = 'home', ...environment } = {}) {
  const path = fileURLToPath(new URL(`../cli/${script}.js`, import.meta.url));
  const env = { TZ: 'Asia/Tokyo', INIT_CWD: folder, XDG_CONFIG_HOME: join(folder, home), ...environment };
  return new Promise((resolve) => {
    const done = (error, out, err) => resolve({ code: error?.code ?? 0, out, err });
    execFile(process.execPath, [path, ...args], { env }, done).stdin.end(input);
  });
}

const signIn = ({ email, password }, { url = server.url, home } = {}) =>
  run('staff', ['login', email, '--server', url], { input: `${password}\n`, home });

async function staff(...args) {
  const { code, out, err } = await run('staff', args);
  expect({ code, err }).toEqual({ code: 0, err: '' });
  return out;
}

beforeAll(async () => {
  [server, folder] = await Promise.all([startTestServer(), mkdtemp(join(tmpdir(), 'staff-'))]);
  account = await server.newStaff();
  await signIn(account);
});
afterAll(() => Promise.all([server.close(), rm(folder, { recursive: true })]));

test('the role is granted on the server, and lasts until it is revoked', async () => {
  const user = await server.signUp();
  const home = 'newcomer';
  const setRole = (change, email) => run('staff-role', [change, email], { DATABASE_URL: server.databaseUrl });
  expect(await signIn(user, { home })).toMatchObject({
    code: 1,
    err: expect.stringContaining('is not staff'),
  });
  expect(await setRole('grant', 'nobody@example.com')).toMatchObject({ code: 1 });

  expect(await setRole('grant', user.email.toUpperCase())).toMatchObject({
    out: `${user.email} is staff.\n`,
  });
  expect(await signIn(user, { home })).toMatchObject({ code: 0 });
  const file = join(folder, home, 'beehive-seats/staff.json');
  expect((await stat(file)).mode & 0o777).toBe(0o600);
  expect(await readFile(file, 'utf8')).not.toContain(user.password);

  await setRole('revoke', user.email);
  expect(await run('staff', ['queue'], { home })).toMatchObject({
    code: 1,
    err: 'Only staff can do that.\n',
  });
  expect(await staff('log', user.id)).toMatch(/the server +role\.revoke[^]+the server +role\.grant/);

  await run('staff', ['logout'], { home });
  expect((await user.ok.get('/api/sessions')).items).toHaveLength(1);
  expect((await run('staff', ['queue'], { home })).err).toContain('Sign in first');
});

test('a verification goes from upload through the queue’s commands to the badge', async () => {
  const seller = await server.newSeller();
  const listing = await server.list(seller, await server.newGame(), { row: '12' });
  const verification = await aVerification(seller);

  const queue = await staff('queue');
  const offered = (start) => new RegExp(`> (${start} .+)`).exec(queue)[1].split(' ');
  await staff(...offered('photo'), 'seats.jpg');
  expect(await readFile(join(folder, 'seats.jpg'))).toEqual(await seller.ok.get(verification.imageUrl));
  await staff(...offered('verification approve'));

  expect(await server.guest.ok.get(`/api/listings/${listing.id}`)).toMatchObject({ seasonVerified: true });
  expect(await staff('queue')).toBe('Nothing needs a person.\n');
});

test('an order is shown in Denver time and dollars, and decided by its code', async () => {
  const { order } = await anAnsweredReport(server);
  const shown = await staff('order', 'show', order.code.toLowerCase().replace('-', ''));
  expect(shown).toMatch(/Payment +\$108\.00 \(fee \$8\.00\), held/);
  expect(shown).toContain('Fri Jan 8 2027, 10:00 AM  report (buyer)');

  expect(await staff('order', 'uphold', order.code, '--reason', 'Wrong email')).toContain(
    'refunding $108.00',
  );
  await server.settle();
  expect(await staff('log', order.id)).toMatch(new RegExp(`${account.email} +order.uphold[^]+Wrong email`));
  expect(await staff('reconcile')).toContain('Every cent agrees');

  await server.payments.authorize({
    key: 'stray',
    reference: order.id,
    amountCents: 1,
    cardToken: 'card_4242_',
  });
  expect(await run('staff', ['reconcile'])).toMatchObject({ code: 4, out: expect.stringContaining('$0.01') });
});

test('what fans wrote reaches the terminal without control characters', async () => {
  const text = 'Hi\u001b[2J\u009b31m\u202eereht\r\u0007';
  const { id } = await server.guest.ok.post('/api/feedback', { screen: 'game', text: 'Hi' });
  await server.database.rows('UPDATE feedback SET text = $2, screen = $2 WHERE id = $1', [id, text]);

  const [shown, json] = [await staff('feedback'), await staff('feedback', '--json')];
  expect(shown).toContain('ereht');
  expect(shown + json).not.toMatch(/(?!\n)[\p{Cc}\p{Cf}]/u);
  expect(JSON.parse(json).items).toMatchObject([{ text }]);
});

test('a schedule and a chart are only shown until --save is added', async () => {
  await writeFile(join(folder, 'games.csv'), 'Opponent,Date,Time\nWyoming,9/18/2027,7:00 PM\n');
  expect(await staff('game', 'import', 'utah-football', 'games.csv')).toMatch(
    /2 +added +Wyoming +Sat Sep 18 2027, 7:00 PM[^]+Nothing was saved/,
  );
  expect(await staff('game', 'import', 'utah-football', 'games.csv', '--save')).toContain('1 added');
  expect(await staff('game', 'list', 'utah-football')).toContain('Utah vs Wyoming');

  await writeFile(join(folder, 'chart.svg'), '<svg viewBox="0 0 50 50"><path id="A1" d="M0 0H9V9Z"/></svg>');
  expect(await staff('venue', 'chart', 'maverik-stadium', 'chart.svg')).toContain('Nothing was saved');
  expect(await staff('venue', 'chart', 'maverik-stadium', 'chart.svg', '--save')).toMatch(/New +A1/);
  await staff('venue', 'section', 'maverik-stadium', 'a1', '--rows', 'AA, 1,2', '--zone', 'Club');
  expect(await staff('venue', 'show', 'maverik-stadium')).toMatch(/traced chart[^]+A1 +Club +AA 1 2/);
});

test('a game is added and moved in Denver time, and canceled only with --yes', async () => {
  const game = JSON.parse(await staff('--json', 'game', 'add', 'byu-football', 'Rice', '2027-10-09', 'TBA'));
  const current = () => server.guest.ok.get(`/api/games/${game.id}`);
  expect(game.timeTba).toBe(true);

  await staff('game', 'move', game.id, 'Oct 9 2027', '1:30pm', '--yes');
  expect(await run('staff', ['game', 'cancel', game.id])).toMatchObject({ code: 2 });
  expect(await current()).toMatchObject({ startsAt: '2027-10-09T19:30:00.000Z', status: 'scheduled' });
  await staff('game', 'cancel', game.id, '--yes');
  expect(await current()).toMatchObject({ status: 'cancelled' });
});

test('the fee is typed in dollars', async () => {
  expect(await staff('fee', '$7.35')).toBe('The service fee is $7.35 an order.\n');
  expect(await server.guest.ok.get('/api/config')).toMatchObject({ serviceFeeCents: 735 });
});

test.each([
  ['order show NOPE', 1, 'We couldn’t find that order.'],
  ['game import utah-jazz missing.csv', 1, 'missing.csv'],
  ['game move any 2020-01-15 7pm', 2, 'Wed Jan 15 2020, 7:00 PM has passed'],
  ['fee eight', 2, '“eight” is not an amount'],
  ['user suspend someone', 2, '--reason'],
  ['login a@example.com --server ftp://127.0.0.1', 2, 'https://'],
])('“%s” exits with %i', async (line, code, message) => {
  expect(await run('staff', line.split(' '))).toEqual({
    code,
    out: '',
    err: expect.stringContaining(message),
  });
});

test('a server that is down is named', async () => {
  const twin = await server.startTwin();
  await signIn(account, { url: twin.url, home: 'twin' });
  await twin.stop();
  expect(await run('staff', ['queue'], { home: 'twin' })).toMatchObject({
    code: 3,
    err: expect.stringContaining(`No answer from ${twin.url}`),
  });
});
