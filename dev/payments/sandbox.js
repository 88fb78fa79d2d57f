import { randomUUID } from 'node:crypto';
import { DAY, MINUTE } from '@beehive-seats/core/time';
import { TEST_BANKS, TEST_CARDS } from './test-numbers.js';

const PAGE_SIZE = 5000;
const SUCCEEDED = { status: 'succeeded' };
const CLOSED_ACCOUNT = 'The bank account is closed.';
const failed = (reason) => ({ status: 'failed', reason });
const resultOf = ({ status, reason, key }) => ({ status, reason, ref: `ref_${key}` });
const timeOut = () => Promise.reject(new Error('The payment provider timed out'));

/**
 * An in-memory payment provider. `records` are what an earlier run passed to `save(collection, id, record)`.
 * The methods from `configure` on are not a provider's: they stand for its pages, its banks and its bad days.
 */
export class PaymentsSandbox {
  #store = { operations: new Map(), accounts: new Map(), changes: new Map(), scheduled: new Map() };
  #save;
  #saved = Promise.resolve();
  #options = { pagesUrl: '', faults: [], faultRate: 0, random: Math.random };
  #now = Date.now();

  constructor({ records = [], save = () => {} } = {}) {
    for (const { collection, id, record } of records) this.#store[collection].set(id, record);
    this.#save = save;
  }

  async cardPage() {
    return { url: `${this.#options.pagesUrl}/card` };
  }

  async authorize(request) {
    const card = TEST_CARDS.find(({ number }) => request.cardToken.startsWith(`card_${number.slice(-4)}_`));
    if (card?.timesOut && !this.#store.operations.has(request.key)) {
      this.#options.faults.push(
        { method: 'authorize', fault: 'lost-answer' },
        { method: 'find', fault: 'timeout' },
      );
    }
    return this.#operate('authorize', request, () => {
      if (!card || card.declines)
        return failed(card?.declines ?? 'We couldn’t read that card. Enter it again.');
      return { ...SUCCEEDED, hold: 'open', declinesCapture: card.declinesCapture };
    });
  }

  capture(request) {
    return this.#operate('capture', request, () =>
      this.#paymentOf(request)?.declinesCapture
        ? failed('Your card was declined.')
        : this.#moveHold(request, 'open', 'captured'),
    );
  }

  release(request) {
    return this.#operate('release', request, () => this.#moveHold(request, 'open', 'released'));
  }

  refund(request) {
    return this.#operate('refund', request, () => this.#moveHold(request, 'captured', 'refunded'));
  }

  payout(request) {
    return this.#operate('payout', request, () => {
      const account = this.#store.accounts.get(request.accountId);
      if (account?.status !== 'active') return failed('The bank account isn’t ready for payouts.');
      const { id: accountId, revision, outcome } = account;
      if (outcome === 'refused') {
        this.#changeAccount(accountId, { status: 'none' });
        return failed(CLOSED_ACCOUNT);
      }
      if (outcome) this.#schedule(DAY, { outcome, key: request.key, accountId, revision });
      return outcome === 'slow' ? { status: 'pending' } : SUCCEEDED;
    });
  }

  async find({ key }) {
    if (this.#nextFault('find')) return timeOut();
    await this.#saved;
    const operation = this.#store.operations.get(key);
    return operation ? resultOf(operation) : null;
  }

  async createAccount({ key }) {
    const id = `acct_${key}`;
    if (!this.#store.accounts.has(id))
      await this.#put('accounts', id, { id, status: 'none', label: null, revision: 0 });
    return { accountId: id };
  }

  async bankPage({ accountId }) {
    return { url: `${this.#options.pagesUrl}/bank?account=${accountId}` };
  }

  async account({ accountId }) {
    const { status, label, revision } = this.#store.accounts.get(accountId);
    return { status, label, revision };
  }

  async changes({ cursor }) {
    const { changes } = this.#store;
    return { items: [...changes.values()].slice(Number(cursor)), cursor: String(changes.size) };
  }

  async operations({ cursor }) {
    const all = [...this.#store.operations.values()];
    const end = Number(cursor) + PAGE_SIZE;
    const items = all.slice(Number(cursor), end).map(({ key, reference, kind, status, amountCents }) => ({
      key,
      reference,
      kind,
      status,
      amountCents,
    }));
    return { items, nextCursor: end < all.length ? String(end) : null };
  }

  /**
   * Each of `faults`, `{method, fault}`, strikes that method's next call: 'declined', 'timeout' (nothing happened)
   * or 'lost-answer' (it took effect). `faultRate` strikes at random.
   */
  async configure(options) {
    Object.assign(this.#options, options);
  }

  /** What took effect, oldest first. */
  async statement() {
    return [...this.#store.operations.values()]
      .filter(({ status }) => status === 'succeeded')
      .map(({ kind, amountCents, reference }) => ({ kind, amountCents, reference }));
  }

  async enterCard({ number }) {
    if (!TEST_CARDS.some((card) => card.number === number)) return null;
    const last4 = number.slice(-4);
    return { cardToken: `card_${last4}_${randomUUID()}`, brand: 'Visa', last4 };
  }

  async enterBank({ accountId, number }) {
    const bank = TEST_BANKS.find((each) => each.number === number);
    if (!bank || !this.#store.accounts.has(accountId)) return false;
    const { reviewMinutes, outcome } = bank;
    const label = `Checking ending ${number.slice(-4)}`;
    const revision = this.#changeAccount(accountId, {
      status: reviewMinutes ? 'pending' : 'active',
      label,
      outcome,
    });
    if (reviewMinutes) this.#schedule(reviewMinutes * MINUTE, { outcome: 'reviewed', accountId, revision });
    await this.#saved;
    return true;
  }

  /** Delivers the results that banks take time over. */
  async passTime({ now }) {
    this.#now = now;
    for (const [id, { at, done, outcome, key, accountId, revision }] of this.#store.scheduled) {
      if (done || at > now) continue;
      this.#put('scheduled', id, { done: true });
      if (key) {
        this.#put('operations', key, outcome === 'slow' ? SUCCEEDED : failed(CLOSED_ACCOUNT));
        this.#put('changes', randomUUID(), { key });
      }
      if (outcome !== 'slow' && this.#store.accounts.get(accountId).revision === revision) {
        this.#changeAccount(accountId, { status: outcome === 'reviewed' ? 'active' : 'none' });
      }
    }
    await this.#saved;
  }

  async #operate(kind, { key, reference, amountCents }, decide) {
    const fault = this.#nextFault(kind);
    if (fault === 'timeout') return timeOut();
    if (!this.#store.operations.has(key)) {
      const outcome = fault === 'declined' ? failed('The bank declined it.') : decide();
      this.#put('operations', key, { key, reference, kind, amountCents, ...outcome });
    }
    await this.#saved;
    return fault === 'lost-answer' ? timeOut() : resultOf(this.#store.operations.get(key));
  }

  #nextFault(method) {
    const { faults, faultRate, random } = this.#options;
    const index = faults.findIndex((each) => each.method === method);
    if (index >= 0) return faults.splice(index, 1)[0].fault;
    return random() < faultRate ? ['declined', 'timeout', 'lost-answer'][Math.floor(random() * 3)] : null;
  }

  #paymentOf({ paymentRef }) {
    return this.#store.operations.get(paymentRef.replace('ref_', ''));
  }

  #moveHold(request, from, to) {
    const payment = this.#paymentOf(request);
    if (payment?.hold !== from) return failed(`The payment is not ${from}.`);
    if (payment.amountCents !== request.amountCents) return failed('That is not the amount authorized.');
    this.#put('operations', payment.key, { hold: to });
    return SUCCEEDED;
  }

  #changeAccount(accountId, changes) {
    const revision = this.#store.accounts.get(accountId).revision + 1;
    this.#put('accounts', accountId, { ...changes, revision });
    this.#put('changes', randomUUID(), { accountId });
    return revision;
  }

  #schedule(delay, event) {
    this.#put('scheduled', randomUUID(), { at: this.#now + delay, ...event });
  }

  #put(collection, id, changes) {
    const record = { ...this.#store[collection].get(id), ...changes };
    this.#store[collection].set(id, record);
    const save = () => this.#save(collection, id, record);
    this.#saved = this.#saved.then(save, save);
    return this.#saved;
  }
}
