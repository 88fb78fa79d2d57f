export const seatMap = (page) => page.getByRole('img', { name: /^Seat map of/ });

export const sectionShape = (page, label) => seatMap(page).getByTestId(`section-${label}`);

export async function centerOf(locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

/** Touches the screen where the section is drawn, whatever is on top there. */
export async function tapSection(page, label) {
  await seatMap(page).scrollIntoViewIfNeeded();
  const { x, y } = await centerOf(sectionShape(page, label));
  await page.touchscreen.tap(x, y);
}

const STEPS = 12;
const REST_SECONDS = 0.2;

/** Real touches through the browser's input pipeline. Each finger is `[from, to]`. */
export async function moveFingers(page, ...fingers) {
  const session = await page.context().newCDPSession(page);
  const touch = (type, touchPoints, timestamp) =>
    session.send('Input.dispatchTouchEvent', { type, touchPoints, timestamp });
  const pointsAt = (progress) =>
    fingers.map(([from, to], id) => ({
      id,
      x: from.x + (to.x - from.x) * progress,
      y: from.y + (to.y - from.y) * progress,
    }));

  await touch('touchStart', pointsAt(0));
  for (let step = 1; step <= STEPS; step++) await touch('touchMove', pointsAt(step / STEPS));
  // Fingers that lift while moving start a fling, and Chromium spends the next tap on stopping it.
  await touch('touchEnd', [], Date.now() / 1000 + REST_SECONDS);
  await session.detach();
}

/** Spreads two fingers diagonally about a point. */
export function pinchOpen(page, { x, y }) {
  const finger = (side) => [15, 50].map((reach) => ({ x: x + side * reach, y: y + side * reach }));
  return moveFingers(page, finger(-1), finger(1));
}
