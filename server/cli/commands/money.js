import { countOf } from '@beehive-seats/core/wording';
import { api } from '../api.js';
import { toCents } from '../arguments.js';
import { EXIT } from '../failure.js';
import { answering, dollars, inWords, table } from '../output.js';

const MISMATCH_COLUMNS = {
  Order: ({ orderId }) => orderId,
  Check: ({ check }) => inWords(check),
  Expected: ({ expectedCents }) => dollars(expectedCents),
  Ledger: ({ ledgerCents }) => dollars(ledgerCents),
  Provider: ({ providerCents }) => dollars(providerCents),
};

const showOrSetFee = (amount) =>
  amount === undefined
    ? api('GET', '/config')
    : api('PUT', '/staff/config', { json: { serviceFeeCents: toCents(amount) } });

async function reconcile() {
  const result = await api('GET', '/staff/reconciliation');
  if (result.mismatches.length > 0) process.exitCode = EXIT.mismatch;
  return result;
}

const describeReconciliation = ({ checkedCount, mismatches }) =>
  table(
    MISMATCH_COLUMNS,
    `Checked ${countOf(checkedCount, 'order')}. Every cent agrees.`,
  )({ items: mismatches });

export function addMoneyCommands(program) {
  program
    .command('fee [dollars]')
    .description('show the service fee, or set it for orders from now on')
    .action(
      answering(
        showOrSetFee,
        ({ serviceFeeCents }) => `The service fee is ${dollars(serviceFeeCents)} an order.`,
      ),
    );

  program
    .command('reconcile')
    .description('compare the orders, the ledger and the payment provider')
    .action(answering(reconcile, describeReconciliation));
}
