import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';

/**
 * What a payment provider must do. `open()` gives the provider in its test mode, with the means to set it up:
 *   cardToken(kind)         a token for a card that 'succeeds' or is 'declined'
 *   addBank(account, kind)  a bank that 'pays', is 'under review', is 'slow' or 'bounces'
 *   letBanksFinish()        brings about those banks' later results
 */
export function providerContract(open) {
  const request = (fields) => ({ key: randomUUID(), reference: randomUUID(), amountCents: 10800, ...fields });

  async function authorized() {
    const { provider, cardToken } = await open();
    const authorization = request({ cardToken: await cardToken('succeeds') });
    const { ref: paymentRef } = await provider.authorize(authorization);
    const statusOf = async (kind, fields) =>
      (await provider[kind](request({ paymentRef, reference: authorization.reference, ...fields }))).status;
    return { provider, authorization, statusOf };
  }

  async function banked(kind) {
    const { provider, addBank, letBanksFinish } = await open();
    const { accountId } = await provider.createAccount({ key: randomUUID() });
    await addBank(accountId, kind);
    async function laterChanges() {
      const { cursor } = await provider.changes({ cursor: null });
      await letBanksFinish();
      return (await provider.changes({ cursor })).items;
    }
    return { provider, accountId, laterChanges };
  }

  test('a repeated key gives the first result and moves nothing again', async () => {
    const { provider, authorization, statusOf } = await authorized();
    const result = await provider.authorize(authorization);
    expect(result).toMatchObject({ status: 'succeeded', ref: expect.any(String) });
    expect(await provider.find({ key: authorization.key })).toEqual(result);
    const key = randomUUID();
    expect([await statusOf('capture', { key }), await statusOf('capture', { key })]).toEqual([
      'succeeded',
      'succeeded',
    ]);

    const { items } = await provider.operations({ cursor: null });
    expect(items.filter(({ reference }) => reference === authorization.reference)).toMatchObject([
      { kind: 'authorize', status: 'succeeded', amountCents: 10800 },
      { kind: 'capture', status: 'succeeded', amountCents: 10800 },
    ]);
  });

  test('a key that never arrived is not found', async () => {
    const { provider } = await open();
    expect(await provider.find({ key: randomUUID() })).toBeNull();
  });

  test('a decline is a result with a reason fit to show, not an error', async () => {
    const { provider, cardToken } = await open();
    const result = await provider.authorize(request({ cardToken: await cardToken('declined') }));
    expect(result).toMatchObject({ status: 'failed', reason: expect.stringMatching(/\w+ \w+/) });
  });

  test('a released hold can’t be captured', async () => {
    const { statusOf } = await authorized();
    expect([await statusOf('release'), await statusOf('capture')]).toEqual(['succeeded', 'failed']);
  });

  test('only what was captured is refunded, once', async () => {
    const { statusOf } = await authorized();
    const statuses = [];
    for (const kind of ['refund', 'capture', 'refund', 'refund']) statuses.push(await statusOf(kind));
    expect(statuses).toEqual(['failed', 'succeeded', 'succeeded', 'failed']);
  });

  test('a seller has one account, and both pages have an address', async () => {
    const { provider } = await open();
    const key = randomUUID();
    const account = await provider.createAccount({ key });
    expect(await provider.createAccount({ key })).toEqual(account);
    expect(await provider.account(account)).toMatchObject({ status: 'none', label: null });
    for (const { url } of [await provider.bankPage(account), await provider.cardPage({ userId: key })]) {
      expect(URL.canParse(url)).toBe(true);
    }
  });

  test('a payout to a good bank succeeds', async () => {
    const { provider, accountId } = await banked('pays');
    expect(await provider.payout(request({ accountId }))).toMatchObject({ status: 'succeeded' });
  });

  test('a bank’s approval comes through the changes, with a higher revision', async () => {
    const { provider, accountId, laterChanges } = await banked('under review');
    const before = await provider.account({ accountId });
    expect(await laterChanges()).toContainEqual({ accountId });
    const now = await provider.account({ accountId });
    expect([before.status, now.status, now.revision > before.revision]).toEqual(['pending', 'active', true]);
  });

  test.each([
    ['slow', 'pending', 'succeeded', 'active'],
    ['bounces', 'succeeded', 'failed', 'none'],
  ])('%s: a payout that was %s has later %s', async (kind, first, last, accountStatus) => {
    const { provider, accountId, laterChanges } = await banked(kind);
    const payout = request({ accountId });
    expect(await provider.payout(payout)).toMatchObject({ status: first });
    expect(await laterChanges()).toContainEqual({ key: payout.key });
    expect(await provider.find({ key: payout.key })).toMatchObject({ status: last });
    expect(await provider.account({ accountId })).toMatchObject({ status: accountStatus });
  });
}
