import { DAY } from '@beehive-seats/core/time';
import { afterAll } from 'vitest';
import { providerContract } from '../../server/test/support/provider-contract.js';
import { startSandboxProcess } from './provider.js';

const CARDS = { succeeds: '4242424242424242', declined: '4000000000000002' };
const BANKS = {
  pays: '000123456789',
  'under review': '000222222227',
  slow: '000333333335',
  bounces: '000111111116',
};

const { payments, stop } = await startSandboxProcess();
await payments.configure({ pagesUrl: 'http://127.0.0.1/pages' });
let now = Date.now();
afterAll(stop);

providerContract(() => ({
  provider: payments,
  cardToken: async (kind) => (await payments.enterCard({ number: CARDS[kind] })).cardToken,
  addBank: (accountId, kind) => payments.enterBank({ accountId, number: BANKS[kind] }),
  letBanksFinish: () => payments.passTime({ now: (now += 2 * DAY) }),
}));
