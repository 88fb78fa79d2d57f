import { actionsFor } from '@beehive-seats/core/orderSteps';
import { ORDER_TABLE } from '@beehive-seats/core/orderTable';
import { publicName } from '@beehive-seats/core/wording';
import { photoUrl } from '../photos/photo-url.js';

const SEEN_BY_ALL = `id code status listingId gameId buyerId sellerId sectionLabel row seats perks quantity
  pricePerTicketCents sellerAmountCents serviceFeeCents feeWaived totalCents gameDay createdAt confirmByAt
  confirmedAt capturedAt transferByAt transferSentAt receivedAt reportByAt reportedAt answerByAt closedAt
  cancelReason sellerFault`.split(/\s+/);

/** Adds what `orderView` needs to `orders`, a table or subquery of them. */
export const selectForView = (orders) => `
  SELECT o.*, buyer.display_name AS buyer_name, seller.display_name AS seller_name,
    payout.status AS payout_status, payout.paid_at, payout.reclaim,
    EXISTS (SELECT FROM provider_calls WHERE checkout_id = o.id AND kind IN ('refund', 'release')
            AND status = 'succeeded') AS money_returned,
    ARRAY(SELECT json_build_array(action, status, at) FROM order_events WHERE order_id = o.id ORDER BY id) AS events
  FROM ${orders} o
  JOIN users buyer ON buyer.id = o.buyer_id
  JOIN users seller ON seller.id = o.seller_id
  LEFT JOIN payouts payout ON payout.order_id = o.id`;

export function roleOf(viewer, order) {
  if (viewer.id === order.buyerId) return 'buyer';
  return viewer.id === order.sellerId ? 'seller' : null;
}

function paymentOf({ status, capturedAt, moneyReturned }) {
  if (status === 'completed') return 'settled';
  if (status === 'refunded') return moneyReturned ? 'refunded' : 'refunding';
  if (moneyReturned) return 'released';
  return capturedAt ? 'held' : 'authorized';
}

const payoutOf = ({ payoutStatus: status, sellerAmountCents, paidAt, reclaim }) =>
  status && {
    status,
    amountCents: sellerAmountCents,
    paidAt,
    owedBack: status === 'paid' && reclaim === 'open',
  };

/** An order as its buyer, its seller or staff may see it. */
export function orderView(order, role, { games, teams }) {
  const game = games.get(order.gameId);
  const { ticketSystem, transferSteps } = teams.get(game.teamId);
  const transferAtStake =
    order.status === 'reported' || (order.status === 'awaiting_transfer' && order.capturedAt);
  const seesBuyer = role !== 'seller' || transferAtStake;
  // The screenshot may show a barcode.
  const imageUrl = role !== 'buyer' && order.answerPhotoId ? photoUrl(order.answerPhotoId) : null;

  const view = {
    role,
    game,
    sellerName: role === 'buyer' ? publicName(order.sellerName) : order.sellerName,
    buyerName: seesBuyer ? order.buyerName : null,
    buyerTicketEmail: seesBuyer ? order.buyerTicketEmail : null,
    transfer: { ticketSystem, steps: transferSteps },
    answer: order.answeredAt ? { note: order.answerNote, imageUrl, at: order.answeredAt } : null,
    payment: paymentOf(order),
    payout: role === 'buyer' ? null : payoutOf(order),
    timeline: order.events.map(([action, status, at]) => ({
      action,
      actor: ORDER_TABLE[action].actor,
      status,
      at: new Date(at),
    })),
    actions: actionsFor(order, role),
  };
  for (const field of SEEN_BY_ALL) view[field] = order[field] ?? null;
  return view;
}
