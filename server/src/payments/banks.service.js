import { Dependencies, Injectable } from '@nestjs/common';
import { Passwords } from '../accounts/passwords.service.js';
import { userView } from '../accounts/user-view.js';
import { User } from '../accounts/user.entity.js';
import { Database } from '../platform/database.service.js';
import { Payouts } from './payouts.service.js';
import { Provider } from './provider.service.js';

/** A seller's bank lives with the provider; we keep only whether it can be paid, and its label. */
@Injectable()
@Dependencies(Database, Provider, Payouts, Passwords)
export class Banks {
  constructor(database, provider, payouts, passwords) {
    this.database = database;
    this.provider = provider;
    this.payouts = payouts;
    this.passwords = passwords;
  }

  async openPage(user, password) {
    if (user.bankLabel) await this.passwords.confirm(user, password);
    const { url } = await this.provider.ask('bankPage', { accountId: await this.#accountOf(user) });
    return { url };
  }

  async refreshFor({ id, payoutAccountId }) {
    if (payoutAccountId) await this.refresh(payoutAccountId);
    return userView(await this.database.of(User).findOneBy({ id }));
  }

  async refresh(accountId) {
    const { status, label, revision } = await this.provider.ask('account', { accountId });
    await this.database.transaction(async (tx) => {
      // A seller who deleted their account is still owed a payout that bounces, but their bank goes unnamed.
      const seller = await tx.row(
        `UPDATE users SET payout_status = $2, bank_revision = $4,
           bank_label = CASE WHEN deleted_at IS NULL THEN coalesce($3, bank_label) END
         WHERE payout_account_id = $1 AND bank_revision < $4 RETURNING id`,
        [accountId, status, label, revision],
      );
      if (!seller) return;
      if (status === 'active') await this.payouts.sendWaiting(tx, seller.id);
      tx.announce('account', { userId: seller.id });
    });
  }

  async #accountOf({ id, payoutAccountId }) {
    if (payoutAccountId) return payoutAccountId;
    const { accountId } = await this.provider.ask('createAccount', { key: id });
    await this.database.of(User).update({ id }, { payoutAccountId: accountId });
    return accountId;
  }
}
