import { screen, waitFor } from '@testing-library/react-native';
import { press } from '../../../../test/actions';
import { GAME } from '../../../../test/browseFixtures';
import { NOW, aUser, listOf, renderApp } from '../../../../test/renderApp';

const STATES = ['paid', 'on_its_way', 'held', 'failed', 'stopped', 'owed_back'];

function openEarnings(sales) {
  const totalOf = (state) => {
    const sale = sales.find((each) => each.state === state);
    return [state, { count: sale ? 1 : 0, cents: sale?.amountCents ?? 0 }];
  };
  const earnings = listOf(sales, { totals: Object.fromEntries(STATES.map(totalOf)) });
  return renderApp({ user: aUser(), route: ['Earnings'], answers: { 'GET /me/earnings': earnings } });
}

it('shows where the money of each sale is, and how to fix a failed payout', async () => {
  const app = await openEarnings(
    STATES.map((state, index) => {
      const cents = 1000 * (index + 1);
      return {
        orderId: state,
        game: GAME,
        quantity: 1,
        pricePerTicketCents: cents,
        amountCents: cents,
        state,
        at: NOW,
      };
    }),
  );

  expect(await screen.findByTestId('earnings-summary')).toHaveTextContent(
    /Paid to your bank\$10\.00.*on 1 sale.*On its way\$20\.00Held until delivery\$30\.00/,
  );
  for (const label of ['Paid', 'Held', 'Failed', 'Stopped', 'Owed back']) await screen.findByText(label);
  expect(screen.getByText('$40.00 couldn’t reach your bank')).toBeOnTheScreen();
  expect(screen.getByText('$60.00 is owed back')).toBeOnTheScreen();

  await press('Fix bank');
  await waitFor(() => expect(app.currentRoute().name).toBe('Bank'));
});

it('leads someone with no sales to selling', async () => {
  const app = await openEarnings([]);
  await press('Sell tickets');
  await waitFor(() => expect(app.currentRoute().name).toBe('Sell'));
});
