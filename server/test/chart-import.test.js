import { afterAll, beforeAll, expect, test } from 'vitest';
import { startTestServer } from './support/test-server.js';

let server, staff;

beforeAll(async () => {
  server = await startTestServer();
  staff = await server.newStaff();
});
afterAll(() => server.close());

const send = async (text, venueId = 'maverik-stadium', query = '') =>
  (await staff.put(`/api/staff/venues/${venueId}/chart${query}`, text, { 'content-type': 'image/svg+xml' }))
    .body;
const venue = (id = 'maverik-stadium') => server.guest.ok.get(`/api/venues/${id}`);

async function traced(text) {
  expect(await send(text)).toMatchObject({ preview: false });
  return venue();
}

const svg = (content, page = 'viewBox="0 0 200 100"') =>
  `<svg xmlns="http://www.w3.org/2000/svg" ${page}>\n${content}</svg>`;
const square = (label, x = 0) => `<rect data-section="${label}" x="${x}" width="20" height="20"/>`;

test('a tracing replaces the chart, and listings keep their sections by label', async () => {
  const id = 'america-first-field';
  const [game, seller, before] = [
    await server.newGame({ teamId: 'real-salt-lake' }),
    await server.newSeller(),
    await venue(id),
  ];
  const listings = [];
  for (const sectionLabel of ['7', '8', 'Suite 1'])
    listings.push(await server.list(seller, game, { sectionLabel }));
  const chart = svg(square('suite 1') + square('10', 30) + square('07', 60));

  expect(await send(chart, id, '?preview')).toMatchObject({
    sectionCount: 3,
    addedSections: ['SUITE 1'],
    listedButMissing: [{ label: '8', listingCount: 1 }],
  });
  expect(await venue(id)).toEqual(before);
  await server.guest.ok.get(`/api/games/${game.id}/listings`);

  await send(chart, id);
  await send(chart, id);
  const { rows, zone } = before.sections.find(({ label }) => label === '7');
  expect(await venue(id)).toMatchObject({
    approximate: false,
    chartVersion: 1,
    width: 200,
    height: 100,
    sections: [
      { id: `${id}:7`, pathData: 'M60 0H80V20H60Z', labelX: 70, labelY: 10, rows, zone },
      { label: '10', generalAdmission: true },
      { label: 'SUITE 1', rows: [], zone: null, generalAdmission: false },
    ],
  });
  const { items } = await server.guest.ok.get(`/api/games/${game.id}/listings`);
  const sectionIds = listings.map((listing) => items.find((item) => item.id === listing.id).sectionId);
  expect(sectionIds).toEqual([`${id}:7`, null, `${id}:SUITE 1`]);
  expect(await server.guest.ok.get(`/api/games/${game.id}`)).toMatchObject({ chartVersion: 1 });

  const twin = await server.startTwin();
  expect(await (await fetch(`${twin.url}/api/venues/${id}`)).json()).toEqual(await venue(id));
  await twin.stop();
});

test('reads Inkscape’s labels, styles, nested transforms and page offset', async () => {
  const { sections, chartSvg } = await traced(`<?xml version="1.0" encoding="UTF-8"?>
    <svg width="210mm" height="105mm" viewBox="-100 50 200 100" version="1.1" inkscape:version="1.3"
         xmlns="http://www.w3.org/2000/svg" xmlns:inkscape="urn:inkscape" xmlns:sodipodi="urn:sodipodi">
      <sodipodi:namedview pagecolor="#ffffff"/><defs id="defs1"/>
      <g inkscape:label="Layer 1" id="g1" transform="translate(-90,60)">
        <text x="5" y="9" style="font-size:4px;font-family:'Open Sans';fill:#888;marker:none">Field &lt;N&gt;</text>
        <g transform="matrix(2,0,0,2,40,0)">
          <path id="path12" inkscape:label="W12" transform="rotate(90)" d="m 0,0 h 10 v 10 h -10 z"/>
        </g>
      </g>
      <g style="display:none"><path inkscape:label="W13" d="m 0,0 h 10 v 10 z"/></g>
    </svg>`);

  expect(sections).toMatchObject([
    { label: 'W12', pathData: 'M50 10L50 30 30 30 30 10Z', labelX: 40, labelY: 20 },
  ]);
  expect(chartSvg).toBe(
    '<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 200 100"><g transform="translate(100 -50)">' +
      '<g transform="translate(-90 60)"><text x="5" y="9" font-size="4" fill="#888">Field &lt;N&gt;</text>' +
      '<g transform="matrix(2 0 0 2 40 0)"></g></g></g></svg>',
  );
});

test('reads Illustrator’s escaped names', async () => {
  const { sections } = await traced(
    '<!DOCTYPE svg PUBLIC "-//W3C//DTD SVG 1.1//EN" "svg11.dtd">' +
      svg(
        `<polygon id="_x31_01" points="0,0 20,0 20,20 0,20 "/><circle id="_7" data-name="7" cx="50" cy="50" r="9"/>`,
        'x="0px" y="0px" width="200px" height="100px" style="enable-background:new 0 0 200 100;" xml:space="preserve"',
      ),
  );
  expect(sections).toMatchObject([
    { label: '7', labelX: 50, labelY: 50 },
    { label: '101', labelX: 10, labelY: 10 },
  ]);
});

test('reads Figma’s named groups, and doesn’t take its lettering for sections', async () => {
  const { sections, chartSvg } = await traced(
    svg(
      `<g id="Section 5" transform="translate(10 10)"><path id="Vector 1" d="M0 0H20V20H0Z" fill="#D9D9D9"/></g>
       <path id="50" d="M90 40H95V45Z" fill="black"/>`,
      'width="200" height="100" viewBox="0 0 200 100" fill="none"',
    ),
  );
  expect(sections).toMatchObject([{ label: '5', labelX: 20, labelY: 20 }]);
  expect(chartSvg).toContain('M90 40H95V45Z');
});

test('the label of a curved stand lies inside it', async () => {
  const horseshoe = 'M10 90A80 80 0 0 1 170 90H150A60 60 0 0 0 30 90Z';
  const [{ labelX, labelY }] = (await traced(svg(`<path id="section-1" d="${horseshoe}"/>`))).sections;
  expect(Math.abs(Math.hypot(labelX - 90, labelY - 90) - 70)).toBeLessThan(3);
});

test.each([
  ['Line 2: <script> is not a drawing element', '<script>alert(1)</script>'],
  ['<foreignObject> is not', '<g display="none"><foreignObject/></g>'],
  ['<image> is not a drawing element. Delete the picture', '<image href="chart.png"/>'],
  ['<style> is not a drawing element. Export with presentation', '<defs><style>.a{fill:red}</style></defs>'],
  ['<clipPath> is not', '<g clip-path="url(#a)"/><defs><clipPath id="a"/></defs>'],
  ['<svg> is not', '<svg x="40"/>'],
  ['“onclick” on <rect> is not a drawing attribute', '<rect onclick="alert(1)"/>'],
  ['“fill” on <rect> can’t be “url(#a)”', '<rect fill="url(#a)"/>'],
  ['“transform” on <g> is not a drawing style', '<g style="transform: scale(2)"/>'],
  ['“transform-origin” on <g>', '<g transform="scale(2)" transform-origin="center"/>'],
  ['“transform” on <g> can’t be “rotate(45deg)”', '<g transform="rotate(45deg)"/>'],
  ['“width” on <rect> can’t be “50%”', '<rect width="50%"/>'],
  ['“d” on <path> can’t be', '<path d="M0 0 L oops"/>'],
  ['Section 1 is drawn twice', square('01', 40)],
  ['Section “2” runs off the page', square('2', 190)],
  ['Section “2” encloses no area', '<path data-section="2" d="M0 0H50"/>'],
  ['Section “2” encloses no area', '<rect data-section="2"/>'],
  ['Section “2” is a group of 2 shapes', '<g id="Section 2"><path d="M0 0H9V9Z"/><path d="M0 0V9H9Z"/></g>'],
  ['Section “2” has over 200 points', `<path data-section="2" d="M0 0${'h0.1v0.1'.repeat(101)}"/>`],
  ['needs a label as on a ticket', square('&lt;b&gt;')],
  ['nest 20 deep', `${'<g>'.repeat(21)}${'</g>'.repeat(21)}`],
  ['not well-formed', '<g>'],
  ['not well-formed', '<text>&undeclared;</text>'],
])('refuses with: %s', async (message, content) => {
  const before = await venue();
  expect(await send(svg(square('1') + content))).toMatchObject({
    code: 'invalid_file',
    message: expect.stringContaining(message),
  });
  expect(await venue()).toEqual(before);
});

test.each([
  ['No shape is labeled', svg('<path id="path12" d="M0 0H9V9Z"/>')],
  ['needs a viewBox', svg(square('1'), 'width="210mm" height="297mm"')],
  ['not an SVG', '<html></html>'],
  ['not well-formed', 'opponent,date,time'],
])('refuses with: %s', async (message, text) => {
  expect((await send(text)).message).toContain(message);
});
