import { tapSection } from './seatMap.js';

/** From the Sell tab to the price step: the first Jazz game, section 7, row 12, seats 5 and 6. */
export async function pickSeats(page) {
  await page.getByRole('tab', { name: 'Sell' }).tap();
  await page.getByRole('button', { name: /^Utah Jazz/ }).tap();
  await page.getByRole('button', { name: /vs Chicago Bulls/ }).tap();
  await tapSection(page, '7');
  await page.getByRole('radio', { name: 'Row 12' }).tap();
  await page.getByRole('textbox', { name: 'First seat' }).fill('5');
  await page.getByRole('button', { name: 'Next: set your price' }).tap();
}

export async function publishAt(page, price) {
  await page.getByRole('textbox', { name: 'Price per ticket' }).fill(price);
  await page.getByRole('button', { name: 'Publish' }).tap();
}
