import { Notice } from '../../../components/Notice';
import { Intro } from './Intro';

export function BankStatus({ user, checkAgain }) {
  if (!user.bankLabel) {
    return (
      <>
        <Intro icon="bank-outline" title="Where should we send your money?">
          You get 100% of your asking price, sent to your bank after each sale.
        </Intro>
        <Notice tone="good" title="Your numbers stay private">
          You enter them on our payment provider’s secure page. We never see or store them.
        </Notice>
      </>
    );
  }

  if (user.payoutStatus === 'active') {
    return (
      <Intro icon="bank-check" tone="good" title={user.bankLabel}>
        Payouts are on. 100% of your asking price goes here after each sale.
      </Intro>
    );
  }

  if (user.payoutStatus === 'none') {
    return (
      <>
        <Intro icon="bank-off-outline" tone="danger" title={user.bankLabel}>
          This account can’t receive your payouts.
        </Intro>
        <Notice tone="good" title="Your money is safe">
          Change your bank, and everything we owe you goes out in full.
        </Notice>
      </>
    );
  }

  return (
    <>
      <Intro icon="bank-outline" tone="warning" title={user.bankLabel}>
        Our payment provider hasn’t confirmed this account yet.
      </Intro>
      <Notice tone="warning" icon="clock-outline" title="Your bank is still pending" action={checkAgain}>
        You can publish listings as soon as it’s confirmed. Anything you’ve earned is kept for you until then.
      </Notice>
    </>
  );
}
