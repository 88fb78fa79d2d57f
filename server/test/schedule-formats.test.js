import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { startTestServer } from './support/test-server.js';

let server, staff;

beforeAll(async () => {
  server = await startTestServer();
  staff = await server.newStaff();
});
afterAll(() => server.close());

const previewAs = (type) => async (text) =>
  (await staff.post('/api/staff/teams/utah-football/schedule?preview', text, { 'content-type': type })).body;

const EVENING = { opponent: 'Wyoming', startsAt: '2027-09-19T01:00:00.000Z', timeTba: false };
const UNANNOUNCED = { opponent: 'Wyoming', startsAt: '2027-09-19T05:59:00.000Z', timeTba: true };

describe('CSV', () => {
  const preview = previewAs('text/csv; charset=utf-8');
  const csv = (...rows) => ['opponent,date,time', ...rows].join('\n');

  test.each([
    '\ufeffOpponent;Date;Time\r\nWyoming;2027-09-18;19:00\r\n;;\r\n',
    'TIME\tOPPONENT\tGame Date\tTV\n19:00\tWyoming\t2027-09-18\tESPN',
    'Utah’s "home" games, 2027,,\n\n"opponent","date","time (MT)"\n" Wyoming ", "2027-09-18","19:00",,',
    'opponent,date\nvs. #12 Wyoming,2027-09-18 19:00',
    csv('Wyoming at Utah,2027-09-18 00:00:00,19:00:00'),
    csv('Wyoming,9/18/2027,7:00 PM'),
    csv('Wyoming,09/18/27,7pm'),
    csv('Wyoming,Sep 18 2027,7 p.m. MT'),
    csv('Wyoming,"Saturday, September 18th, 2027",7:00\u202fPM'),
    csv('Wyoming,18-Sep-27,19.00'),
    csv('Wyoming,18.09.2027,1900'),
  ])('reads %j', async (text) => {
    expect(await preview(text)).toMatchObject({ added: [EVENING] });
  });

  test.each([
    'Wyoming,2027-09-18,',
    'Wyoming,2027-09-18',
    'Wyoming,2027-09-18,tba',
    'Wyoming,9/18/2027 0:00,TBD',
  ])('reads %j as unannounced', async (row) => {
    expect(await preview(csv(row))).toMatchObject({ added: [UNANNOUNCED] });
  });

  test('another date in the file settles which number is the month', async () => {
    const { added } = await preview(csv('Wyoming,9/18/2027,19:00', 'Baylor,10/02/2027,Noon'));
    expect(added[1].startsAt).toBe('2027-10-02T18:00:00.000Z');
  });

  test('leaves out away, neutral-site and repeated rows', async () => {
    const { added, skipped } = await preview(`Opponent,Date,Time,Location
      Wyoming,2027-09-18,19:00,"Salt Lake City, UT"
      at Baylor,2027-09-25,,
      @TCU,2027-10-02,,
      Houston,2027-10-09,,Away
      Miami,2027-10-16,,Allegiant Stadium
      Wyoming,2027-09-18,19:00,Home`);
    expect(added).toMatchObject([EVENING]);
    expect(skipped.map(({ reason }) => reason)).toEqual([
      ...Array(3).fill('Away game'),
      'Played at “Allegiant Stadium”',
      'Repeats line 2',
    ]);
  });

  test.each([
    [
      'Line 2: “10/02/2027” can be read two ways. Write Oct 2 2027 or Feb 10 2027.',
      csv('Baylor,10/02/2027,'),
    ],
    ['Line 2: “7:00” could be morning or evening. Write 7:00 AM or 7:00 PM.', csv('Baylor,2027-10-02,7:00')],
    ['Line 2: “7 PM ET” is not a time in Denver', csv('Baylor,2027-10-02,7 PM ET')],
    ['Line 2: “12:00 AM” is midnight', csv('Baylor,2027-10-02,12:00 AM')],
    ['Line 2: “Oct 2” is not a date', csv('Baylor,Oct 2,')],
    ['Line 2: “Fri Oct 2 2027” falls on a Saturday', csv('Baylor,Fri Oct 2 2027,')],
    ['Line 2: “19:00” is under no heading', csv('Baylor,Oct 2, 2027,19:00')],
    ['Line 2: This row has no opponent', csv(',2027-10-02,')],
    ['Line 3: This row has no date', csv('Baylor,2027-10-02,', 'Total: 1')],
    ['Use 80 characters or fewer', csv(`${'x'.repeat(81)},2027-10-02,`)],
    ['Line 3: A quotation mark', csv('Baylor,2027-10-02,', '"TCU,2027-10-09,', 'UCF,2027-10-16,')],
    ['Line 3: Line 2 has a different home game', csv('Baylor,2027-10-02,', 'TCU,2027-10-02,')],
    ['“Time (ET)” but no “time”', 'Opponent,Date,Time (ET)\nBaylor,2027-10-02,21:00'],
    ['no header row', 'Baylor,2027-10-02,19:00'],
    ['no Utah football games', csv()],
    ['2000 rows at most', csv(...Array(2001).fill('Baylor,2027-10-02,'))],
    ['Save it as UTF-8', Buffer.from(csv('San José State,2027-10-02,'), 'latin1')],
  ])('refuses with: %s', async (message, text) => {
    expect(await preview(text)).toMatchObject({
      code: 'invalid_file',
      message: expect.stringContaining(message),
    });
  });
});

describe('calendars', () => {
  const preview = previewAs('text/calendar');
  const event = (summary, ...lines) => ['BEGIN:VEVENT', `SUMMARY:${summary}`, ...lines, 'END:VEVENT'];
  const calendar = (...events) => ['BEGIN:VCALENDAR', ...events.flat(), 'END:VCALENDAR'].join('\r\n');
  const START = 'DTSTART:20270919T010000Z';

  test.each([
    ['Wyoming @ Utah', START, 'LOCATION:Rice-Eccles Stadium'],
    ['🏈 Utah Utes vs. Wyo\r\n ming - Homecoming', START, 'LOCATION;LANGUAGE=en:Salt Lake City\\, Utah'],
    ['Wyoming vs Utah', START, 'LOCATION:Rice Eccles Stadium'],
    ['University of Utah Football vs Wyoming', 'DTSTART;TZID=America/New_York:20270918T210000'],
    ['Week 3: Wyoming at Utah', 'DTSTART;TZID="Mountain Standard Time":20270918T190000'],
    ['vs Wyoming', 'DTSTART:20270918T190000'],
  ])('reads %j, %s', async (...lines) => {
    expect(await preview(calendar(event(...lines)))).toMatchObject({ added: [EVENING] });
  });

  test.each([
    ['Utah vs Wyoming', 'DTSTART;VALUE=DATE:20270918'],
    ['Utah vs Wyoming', 'DTSTART;TZID=America/Denver:20270918T000000'],
    ['Wyoming @ Utah (Time TBD)', 'DTSTART:20270918T040000Z'],
    ['Utah vs Wyoming - TBA', START],
  ])('reads %j, %s as unannounced', async (...lines) => {
    expect(await preview(calendar(event(...lines)))).toMatchObject({ added: [UNANNOUNCED] });
  });

  test('takes only this team’s home games from a league’s feed', async () => {
    const { added, skipped } = await preview(
      calendar(
        event('Wyoming @ Utah', START, 'UID:same'),
        event('Nevada @ Utah State', START, 'UID:same'),
        event('Idaho @ Utah Tech', START),
        event('Utah @ Baylor', START),
        event('TCU vs Utah', START),
        event('Vegas Bowl: Iowa @ Utah', START, 'LOCATION:Allegiant Stadium'),
        event('Army @ Utah', START, 'DESCRIPTION:Neutral Site'),
        event('Navy @ Utah', START, 'STATUS:CANCELLED'),
      ),
    );
    expect(added).toMatchObject([EVENING]);
    expect(skipped.map(({ opponent, reason }) => `${opponent}: ${reason}`)).toEqual([
      'Baylor: Away game',
      'TCU: Away game',
      'Iowa: Played at “Allegiant Stadium”',
      'Army: Neutral site',
      'Navy: Called off in the file',
    ]);
  });

  const homeGame = (...lines) => calendar(event('Utah @ Baylor', START), event('Utah vs Wyoming', ...lines));

  test.each([
    ['Line 6: “20270231” is not a date', homeGame('DTSTART:20270231T010000Z')],
    ['Line 6: “20270919T250000Z” is not a start', homeGame('DTSTART:20270919T250000Z')],
    ['Line 6: “” is not a start', homeGame()],
    ['Line 6: We don’t know the time zone', homeGame('DTSTART;TZID=Somewhere:20270918T190000')],
    ['Line 6: “Utah vs Wyoming” repeats', homeGame(START, 'RRULE:FREQ=WEEKLY')],
    ['cut short', homeGame(START).slice(0, -30)],
    ['no calendar events', '<html>Not found</html>'],
    ['no Utah football games', calendar(event('Jazz vs Suns', START))],
    ['2000 events at most', calendar(...Array(2001).fill(event('Utah vs Wyoming', START)))],
  ])('refuses with: %s', async (message, text) => {
    expect(await preview(text)).toMatchObject({
      code: 'invalid_file',
      message: expect.stringContaining(message),
    });
  });
});

test('a file must be of a schedule’s type, and no other route takes one', async () => {
  expect(await previewAs('image/svg+xml')('<svg/>')).toMatchObject({ code: 'unsupported_type' });
  expect(await previewAs('application/json')('{}')).toMatchObject({ code: 'unsupported_type' });
  expect((await staff.patch('/api/me', 'a,b', { 'content-type': 'text/csv' })).status).toBe(415);
});

test('a file over a megabyte is refused', async () => {
  const { statusCode } = await server.app.inject({
    method: 'POST',
    url: '/api/staff/teams/utah-jazz/schedule',
    headers: { authorization: `Bearer ${staff.token}`, 'content-type': 'text/csv' },
    payload: 'x'.repeat(1024 * 1024 + 1),
  });
  expect(statusCode).toBe(413);
});
