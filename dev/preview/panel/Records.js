import { formatMoney } from '@beehive-seats/core/money';
import { CopyButton, List, Section } from './parts.js';

const PAYMENT_KINDS = {
  authorize: 'Card authorized',
  capture: 'Card charged',
  release: 'Hold released',
  refund: 'Buyer refunded',
  payout: 'Seller paid',
};

const latest = (records, count) => records.slice(-count).reverse();

function TextMessage({ to, body }) {
  const [code] = /\b\d{6}\b/.exec(body) ?? [];
  return (
    <>
      <div>
        <strong>
          {to} {code && <mark>{code}</mark>}
        </strong>
        <p>{body}</p>
      </div>
      {code && <CopyButton key={code} text={code} />}
    </>
  );
}

export function Texts({ texts }) {
  return (
    <Section title="Latest texts">
      <List items={latest(texts, 3)} empty="Verification codes and sale texts appear here.">
        {(text) => <TextMessage {...text} />}
      </List>
    </Section>
  );
}

export function Payments({ payments }) {
  return (
    <Section title="Latest payments">
      <List items={latest(payments, 5)} empty="Nothing has been charged yet.">
        {({ kind, amountCents }) => (
          <>
            <span>{PAYMENT_KINDS[kind] ?? kind}</span>
            <strong>{formatMoney(amountCents)}</strong>
          </>
        )}
      </List>
    </Section>
  );
}
