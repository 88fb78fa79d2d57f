import { expect } from './fixtures.js';
import { button } from './locators.js';

export async function choosePhoto(page) {
  const [picker] = await Promise.all([
    page.waitForEvent('filechooser'),
    button(page, 'Choose a photo').click(),
  ]);
  await picker.setFiles({ name: 'screenshot.png', mimeType: 'image/png', buffer: await page.screenshot() });
  await expect(button(page, 'Change photo')).toBeVisible();
}
