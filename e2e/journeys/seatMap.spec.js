import { expect, expectAccessible, test } from '../support/fixtures.js';
import { listingRows, shown } from '../support/locators.js';
import { centerOf, moveFingers, pinchOpen, seatMap, sectionShape, tapSection } from '../support/seatMap.js';

const TRACING = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 1500 2000">
  <rect x="450" y="500" width="600" height="1000" fill="#EBCB98"/>
  <rect id="Section 7" x="50" y="500" width="350" height="1000"/>
  <rect id="Section 18" x="1100" y="500" width="350" height="1000"/>
  <path id="Section T4" d="M450 450Q750 -250 1050 450Z"/>
</svg>`;

const widthOf = async (page, label) => (await sectionShape(page, label).boundingBox()).width;

async function openGameWith({ server, openApp }, sectionLabels) {
  const [seller, game] = [await server.newSeller(), await server.newGame()];
  for (const sectionLabel of sectionLabels) await server.list(seller, game, { sectionLabel });
  const page = await openApp({ path: `/games/${game.id}` });
  await expect(listingRows(page).first()).toBeVisible();
  return page;
}

test('acceptance check 5: tapping a section filters the list, and tapping it again clears', async ({
  server,
  openApp,
}) => {
  const page = await openGameWith({ server, openApp }, ['7', '18', '112']);
  await expect(listingRows(page)).toHaveCount(3);
  await expect(seatMap(page).getByText('$54')).toHaveCount(3);

  await tapSection(page, '7');
  await expect(listingRows(page)).toHaveText([/Section 7 ·/]);
  await expectAccessible(page);

  await tapSection(page, '7');
  await expect(listingRows(page)).toHaveCount(3);
});

test('the section list makes the same choice as the map', async ({ server, openApp }) => {
  const page = await openGameWith({ server, openApp }, ['7', '18']);

  await page.getByRole('button', { name: 'Section list' }).tap();
  await expectAccessible(page);
  await page.getByRole('radio', { name: /^Section 18, .*\$108 for 2/ }).tap();

  await expect(listingRows(page)).toHaveText([/Section 18 ·/]);
  await expect(seatMap(page)).toHaveAccessibleName(/section 18 highlighted/);
});

test('a pinch zooms about the fingers, and taps stay accurate after it and after a pan', async ({
  server,
  openApp,
}) => {
  const page = await openGameWith({ server, openApp }, ['6', '7', '8', '9']);
  const fingers = await centerOf(sectionShape(page, '7'));
  const wholeWidth = await widthOf(page, '7');
  const frame = await seatMap(page).boundingBox();

  await pinchOpen(page, fingers);
  await expect.poll(() => widthOf(page, '7')).toBeGreaterThan(wholeWidth * 1.5);
  const zoomed = await centerOf(sectionShape(page, '7'));
  expect(Math.hypot(zoomed.x - fingers.x, zoomed.y - fingers.y)).toBeLessThan(10);
  await expect(seatMap(page)).not.toHaveAccessibleName(/highlighted/);

  await tapSection(page, '8');
  await expect(listingRows(page)).toHaveText([/Section 8 ·/]);

  await moveFingers(page, [fingers, { x: fingers.x - 60, y: fingers.y - 60 }]);
  await expect.poll(async () => (await centerOf(sectionShape(page, '7'))).y).toBeLessThan(fingers.y - 30);
  expect(await seatMap(page).boundingBox(), 'the page stays put').toEqual(frame);
  await expect(seatMap(page)).toHaveAccessibleName(/section 8 highlighted/);

  await tapSection(page, '6');
  await expect(listingRows(page)).toHaveText([/Section 6 ·/]);

  await page.getByRole('button', { name: 'Reset zoom' }).tap();
  await expect.poll(() => widthOf(page, '7')).toBe(wholeWidth);
  await tapSection(page, '6');
  await expect(listingRows(page)).toHaveCount(4);
  await moveFingers(page, [fingers, { x: fingers.x, y: fingers.y - 120 }]);
  await expect
    .poll(async () => (await seatMap(page).boundingBox()).y, 'the page scrolls')
    .toBeLessThan(frame.y);
});

test('a drag with a mouse pans the chart without choosing a section', async ({ server, openApp }) => {
  const page = await openGameWith({ server, openApp }, ['7', '8']);
  const start = await centerOf(sectionShape(page, '7'));
  await pinchOpen(page, start);

  await page.mouse.move(start.x, start.y);
  await page.mouse.down();
  await page.mouse.move(start.x + 60, start.y, { steps: 10 });
  await page.mouse.up();
  await expect.poll(async () => (await centerOf(sectionShape(page, '7'))).x).toBeGreaterThan(start.x + 30);
  await expect(seatMap(page)).not.toHaveAccessibleName(/highlighted/);

  await page.mouse.click(start.x + 60, start.y);
  await expect(listingRows(page)).toHaveText([/Section 7 ·/]);
});

test('a chart that staff trace takes over, and listings keep their sections', async ({ server, openApp }) => {
  const page = await openGameWith({ server, openApp }, ['7', 'T4']);
  await expect(shown(page, 'Approximate layout')).toBeVisible();

  const staff = await server.newStaff();
  await staff.ok.put('/api/staff/venues/delta-center-basketball/chart', TRACING, {
    'content-type': 'image/svg+xml',
  });
  await page.reload();

  await expect(sectionShape(page, 'T4')).toBeVisible();
  await expect(shown(page, 'Approximate layout')).toBeHidden();
  await tapSection(page, 'T4');
  await expect(listingRows(page)).toHaveText([/Section T4 ·/]);
});
