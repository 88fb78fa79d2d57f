import { Notice } from '../../../components/Notice';
import { useNow } from '../../../store/useNow';
import { OrderBill } from '../../checkout/components/OrderBill';
import { moneyStatus } from '../wording/moneyStatus';
import { orderFacts } from '../wording/orderFacts';
import { timelineSteps } from '../wording/timelineSteps';
import { NextStepCard } from './NextStepCard';
import { PayoutBill } from './PayoutBill';
import { Timeline } from './Timeline';

function SellerAnswer({ answer: { note, imageUrl }, isBuyer }) {
  const ownTitle = imageUrl ? 'Your answer, with a screenshot' : 'Your answer';
  return (
    <Notice icon="message-text-outline" title={isBuyer ? 'The seller’s answer' : ownTitle}>
      {note}
    </Notice>
  );
}

export function OrderDetails({ order }) {
  const facts = orderFacts(order, useNow());
  const { isBuyer, stage, answer, game } = facts;
  const money = moneyStatus(facts);

  return (
    <>
      <NextStepCard facts={facts} />
      {game.status === 'postponed' && stage !== 'failed' && (
        <Notice tone="warning" icon="calendar-clock" title="This game is postponed">
          Your order stands. We’ll tell you when there’s a new date.
        </Notice>
      )}
      {answer && <SellerAnswer answer={answer} isBuyer={isBuyer} />}
      {money && (
        <Notice tone={money.tone} icon={money.icon} title={money.title}>
          {money.message}
        </Notice>
      )}
      <Timeline steps={timelineSteps(facts)} />
      {isBuyer ? <OrderBill price={order} /> : stage !== 'failed' && <PayoutBill price={order} />}
    </>
  );
}
