import { TEST_BANKS } from '../../dev/payments/test-numbers.js';
import { expect } from './fixtures.js';
import { button, field } from './locators.js';

export async function signIn(page, { email, password }) {
  await field(page, 'Email').fill(email);
  await field(page, 'Password').fill(password);
  await button(page, 'Sign in').click();
}

export async function signUp(page, { displayName, email, password = 'correct horse' }) {
  await page.getByRole('tab', { name: 'Create account' }).click();
  await field(page, 'Full name').fill(displayName);
  await field(page, 'Email').fill(email);
  await field(page, 'Password').fill(password);
  await button(page, 'Create account').click();
}

export async function verifyPhone(page, server, phone) {
  await field(page, 'Mobile number').fill(phone);
  await button(page, 'Text me a code').click();
  await expect(field(page, '6-digit code')).toBeVisible();
  await field(page, '6-digit code').fill(await server.lastCode(`+1${phone.replace(/\D/g, '').slice(-10)}`));
}

export async function fillBankPage(page, accountNumber = TEST_BANKS[0].number) {
  const hosted = page.getByTitle('Bank details').contentFrame();
  await expect(hosted.getByRole('button', { name: 'Use this account' })).toBeEnabled();
  await hosted.getByLabel('Routing number').fill('110000000');
  await hosted.getByLabel('Account number').fill(accountNumber);
  await hosted.getByRole('button', { name: 'Use this account' }).click();
}

export async function addBank(page, accountNumber) {
  await button(page, 'Add bank').click();
  await fillBankPage(page, accountNumber);
}
