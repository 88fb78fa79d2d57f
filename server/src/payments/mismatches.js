/** What each account's balance should be, from the state of the order and its payout alone. */
function expectedBalances({
  status,
  totalCents,
  sellerAmountCents,
  capturedAt,
  closedAt,
  payoutStatus,
  reclaim,
}) {
  const paid = payoutStatus === 'paid';
  const entitled = status === 'completed' || reclaim === 'settled' || (paid && reclaim === 'written_off');
  return {
    held: capturedAt && !closedAt ? -totalCents : 0,
    fees: status === 'completed' ? sellerAmountCents - totalCents : 0,
    seller: (paid ? sellerAmountCents : 0) - (entitled ? sellerAmountCents : 0),
  };
}

/** The differences for one checkout between its `books` and what the provider `moved`. */
export function mismatchesOf(books, moved = {}) {
  const { id, checkoutStatus, status, totalCents, sellerAmountCents, capturedAt, closedAt, inFlight } = books;
  const { authorize = 0, capture = 0, release = 0, refund = 0, payout = 0 } = moved;
  const ledger = (account, kind = '') =>
    books.entries
      .filter((entry) => entry[1] === account && entry[0].startsWith(kind))
      .reduce((sum, [, , cents]) => sum + cents, 0);

  const mismatches = [];
  // While a call is in flight the provider may or may not have moved its amount yet.
  function compare(check, { expectedCents, ledgerCents = null, providerCents = null, alsoFine = [] }) {
    const ledgerAgrees = (ledgerCents ?? expectedCents) === expectedCents;
    const providerAgrees = [null, expectedCents, ...alsoFine].includes(providerCents);
    if (ledgerAgrees && providerAgrees) return;
    mismatches.push({ orderId: id, check, expectedCents, ledgerCents, providerCents });
  }
  const ifInFlight = (kind, cents) => (inFlight.includes(kind) ? [cents] : []);

  compare('hold', {
    expectedCents: status && !capturedAt && !closedAt ? totalCents : 0,
    providerCents: authorize - capture - release,
    alsoFine:
      checkoutStatus === 'open' || inFlight.includes('capture') || inFlight.includes('release')
        ? [0, totalCents]
        : [],
  });
  compare('capture', {
    expectedCents: capturedAt ? totalCents : 0,
    ledgerCents: ledger('provider', 'capture'),
    providerCents: capture,
    alsoFine: ifInFlight('capture', totalCents),
  });
  compare('refund', {
    expectedCents: status === 'refunded' && !inFlight.includes('refund') ? totalCents : 0,
    ledgerCents: 0 - ledger('provider', 'refund'),
    providerCents: refund,
    alsoFine: ifInFlight('refund', totalCents),
  });
  const payoutMissing = status === 'completed' && !books.payoutStatus;
  compare('payout', {
    expectedCents: books.payoutStatus === 'paid' || payoutMissing ? sellerAmountCents : 0,
    ledgerCents: 0 - ledger('provider', 'payout'),
    providerCents: payout,
    alsoFine: ifInFlight('payout', sellerAmountCents),
  });
  for (const [account, expectedCents] of Object.entries(expectedBalances(books))) {
    compare(`${account} balance`, { expectedCents, ledgerCents: ledger(account) });
  }
  return mismatches;
}
