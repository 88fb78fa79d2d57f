import { formatMoney } from '@beehive-seats/core/money';
import { newOrder } from '@beehive-seats/core/schemas/orders';
import { useState } from 'react';
import { useSelector } from 'react-redux';
import { ActionBar } from '../../../components/ActionBar';
import { useConfirm } from '../../../components/ConfirmProvider';
import { IndependenceNote } from '../../../components/IndependenceNote';
import { Notice } from '../../../components/Notice';
import { Screen } from '../../../components/Screen';
import { useIsOffline } from '../../../store/useIsOffline';
import { useNow } from '../../../store/useNow';
import { useSubmitForm } from '../../../utils/useSubmitForm';
import { EmailField } from '../../auth/components/EmailField';
import { useMe } from '../../auth/useMe';
import { TicketsCard } from '../../orders/components/TicketsCard';
import { selectTicketEmail } from '../checkoutSlice';
import { newTotalQuestion, paymentNotice } from '../checkoutWording';
import { useCardEntry } from '../useCardEntry';
import { CardField } from './CardField';
import { CardPage } from './CardPage';
import { OrderBill } from './OrderBill';

const delivery = newOrder.pick({ buyerTicketEmail: true });

export function CheckoutForm({ listing: { id: listingId, game, sectionLabel, row }, quote, purchase }) {
  const { quantity, seats, perks, totalCents } = quote;
  const tickets = { game, sectionLabel, row, seats, perks, quantity };
  const me = useMe();
  const confirm = useConfirm();
  const offline = useIsOffline();
  const entry = useCardEntry();
  const lastEmail = useSelector((state) => selectTicketEmail(state, game.teamId));
  // The quote is live, so the total can rise just as the buyer's thumb comes down.
  const [firstTotalCents] = useState(totalCents);
  const { message, ...notice } = paymentNotice(quote, useNow());

  const form = useSubmitForm({
    schema: delivery,
    defaultValues: { buyerTicketEmail: lastEmail ?? me.email },
    async onSubmit({ buyerTicketEmail }) {
      if (totalCents > firstTotalCents && !(await confirm(newTotalQuestion(firstTotalCents, totalCents))))
        return;
      await purchase.buy(
        {
          listingId,
          quantity,
          expectedTotalCents: totalCents,
          expectedPerkCount: perks.length,
          cardToken: entry.card.cardToken,
          buyerTicketEmail,
        },
        tickets,
      );
    },
  });

  function acceptCard(card) {
    entry.accept(card);
    purchase.setRefusal(null);
  }

  if (entry.pageUrl)
    return <CardPage url={entry.pageUrl} onCard={acceptCard} onError={entry.fail} onClose={entry.close} />;

  const failure = entry.failure ?? purchase.refusal?.message;
  const canPay = entry.card && purchase.refusal?.code !== 'card_declined';
  const button = canPay
    ? { title: 'Place order', icon: 'lock', busy: purchase.sending, onPress: form.submit }
    : { title: entry.card ? 'Change card' : 'Add card', busy: entry.opening, onPress: entry.open };
  const footer = (
    <>
      {failure && (
        <Notice tone="danger" title={failure}>
          You haven’t been charged.
        </Notice>
      )}
      <ActionBar caption="All-in total" amount={formatMoney(totalCents)} disabled={offline} {...button} />
    </>
  );

  return (
    <Screen title="Checkout" needsConnection footer={footer}>
      <TicketsCard tickets={tickets} />
      <Notice {...notice}>{message}</Notice>
      <EmailField
        control={form.control}
        name="buyerTicketEmail"
        label="Send my tickets to"
        hint={`The email of your ${game.teamShortName} ticket account.`}
        textContentType="emailAddress"
        readOnly={purchase.sending}
      />
      <CardField entry={entry} disabled={offline || purchase.sending} />
      <OrderBill price={quote} />
      <IndependenceNote />
    </Screen>
  );
}
