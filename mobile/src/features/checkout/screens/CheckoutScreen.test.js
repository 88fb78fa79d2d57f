import { MINUTE } from '@beehive-seats/core/time';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { aListing } from '../../../../test/browseFixtures';
import { aQuote, anOrder, fromNow } from '../../../../test/orderFixtures';
import { fill, press } from '../../../../test/actions';
import { NO_ANSWER, aUser, disk, refusal, renderApp } from '../../../../test/renderApp';

const ROUTE = ['Checkout', { listingId: 'l1', quantity: 2 }];
const QUOTE = 'GET /listings/l1/quote';
const PLACE = 'POST /orders';
const OPEN = { status: 'open', orderId: null, error: null };
const PLACED = { status: 'placed', orderId: 'o1', error: null };
const SOLD_OUT = refusal(409, 'sold_out', 'These seats just sold');

const keysSent = (app) => app.requests(PLACE).map(({ headers }) => headers['Idempotency-Key']);
const findOrderScreen = () => screen.findByText('Order 7K4M-2Q');

const openCheckout = (answers) =>
  renderApp({
    user: aUser(),
    route: ROUTE,
    answers: {
      'GET /listings/l1': aListing(),
      [QUOTE]: aQuote(),
      'POST /card-pages': { url: 'https://pay.example.com/card' },
      [PLACE]: anOrder(),
      'GET /orders/o1': anOrder(),
      ...answers,
    },
  });

async function addCard(app, button = 'Add card', cardToken = 'card-1') {
  await press(button);
  await app.postHostedMessage({ type: 'card', cardToken, brand: 'Visa', last4: '4242' });
}

async function readyToPay(answers) {
  const app = await openCheckout(answers);
  await addCard(app);
  return app;
}

/** Places an order that gets `answer`, while the server's record of its key becomes `record`. */
async function loseAnswer({ answer = NO_ANSWER, record }) {
  const app = await readyToPay();
  const setRecord = (value) => (app.answers[`GET /checkouts/${keysSent(app)[0]}`] = value);
  app.answers[PLACE] = () => {
    if (record) setRecord(record);
    return answer;
  };
  await press('Place order');
  return { ...app, setRecord };
}

it('shows the placed order even if the signal goes right after it', async () => {
  await readyToPay({ 'GET /orders/o1': NO_ANSWER });
  await press('Place order');
  expect(await findOrderScreen()).toBeOnTheScreen();
});

it('sends the total that the buyer saw, once, with its key already on disk', async () => {
  let savedWhenSent;
  const app = await readyToPay({
    async [PLACE]() {
      savedWhenSent = await disk.getItem('persist:state');
      return anOrder();
    },
  });
  await fill('Send my tickets to', ' Tickets@Example.com ');
  const button = screen.getByRole('button', { name: 'Place order' });
  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });

  await findOrderScreen();
  expect(app.requests(PLACE).map(({ body }) => body)).toEqual([
    {
      listingId: 'l1',
      quantity: 2,
      expectedTotalCents: 10800,
      expectedPerkCount: 0,
      cardToken: 'card-1',
      buyerTicketEmail: 'tickets@example.com',
    },
  ]);
  expect(savedWhenSent).toContain(keysSent(app)[0]);

  await app.navigate(...ROUTE);
  expect(await screen.findByLabelText('Send my tickets to')).toHaveDisplayValue('tickets@example.com');
});

it('keeps a mistyped email across the card page, and sends nothing until it is fixed', async () => {
  const app = await openCheckout();
  await fill('Send my tickets to', 'buyer@');
  await addCard(app);
  await press('Place order');

  await screen.findByText('Enter an email address like name@example.com.');
  expect(app.requests(PLACE)).toEqual([]);
});

it.each([
  [
    { gameDay: true, confirmByAt: fromNow(48 * MINUTE) },
    'Seller confirms by 12:48 PM MT today',
    /never charged/,
  ],
  [{ gameDay: true, transferByAt: fromNow(30 * MINUTE) }, 'Tickets sent by 12:30 PM MT today', /charged now/],
  [{}, 'Tickets sent by 12:00 PM MT tomorrow', /we hold the money/],
])('says when the card is charged (%#)', async (timing, title, message) => {
  await openCheckout({ [QUOTE]: aQuote(timing) });
  await screen.findByText(title);
  expect(screen.getByText(message)).toBeOnTheScreen();
});

it('shows a waived fee as $0.00, and why', async () => {
  await openCheckout({ [QUOTE]: aQuote({ feeWaived: true }) });
  await screen.findByText('$0.00');
  expect(screen.getByText(/The \$8 fee is on us/)).toBeOnTheScreen();
});

it('gives the reason for a decline, and takes another card under a new key', async () => {
  const app = await readyToPay({
    [PLACE]: refusal(402, 'card_declined', 'Your card has insufficient funds.'),
  });
  await press('Place order');
  await screen.findByText('Your card has insufficient funds.');

  app.answers[PLACE] = anOrder();
  await addCard(app, 'Change card', 'card-2');
  await press('Place order');
  await findOrderScreen();
  expect(new Set(keysSent(app)).size).toBe(2);
  expect(app.requests(PLACE)[1].body.cardToken).toBe('card-2');
});

it('leads from seats that just sold to the others for that game', async () => {
  const app = await readyToPay({ [PLACE]: SOLD_OUT });
  await press('Place order');
  await screen.findByText('These seats just sold');
  await press('See other seats');
  await waitFor(() => expect(app.currentRoute()).toMatchObject({ name: 'Game', params: { gameId: 'g1' } }));
});

it('asks before paying a total that the server says has changed', async () => {
  const quote = aQuote({ pricePerTicketCents: 6000 });
  const app = await readyToPay({
    [PLACE]: ({ body }) =>
      body.expectedTotalCents === 12800
        ? anOrder()
        : refusal(412, 'total_changed', 'The total changed.', { quote }),
  });
  await press('Place order');
  await screen.findByText('The total is now $128.00');
  expect(app.requests(PLACE)).toHaveLength(1);

  await press('Pay $128.00');
  await findOrderScreen();
  expect(new Set(keysSent(app)).size).toBe(2);
});

it('asks too when the total rose on screen', async () => {
  const app = await readyToPay();
  app.answers[QUOTE] = aQuote({ pricePerTicketCents: 6000 });
  await app.emit('listings', { gameId: 'g1' });
  await screen.findAllByText('$128.00');

  await press('Place order');
  await press('Not now');
  await screen.findByRole('button', { name: 'Place order' });
  expect(app.requests(PLACE)).toEqual([]);
});

it('sells nothing offline', async () => {
  const app = await readyToPay();
  await app.setOffline(true);
  expect(screen.getByRole('button', { name: 'Place order' })).toBeDisabled();
});

describe('an order that gets no answer', () => {
  it.each([
    ['a time-out', NO_ANSWER],
    ['a server fault', refusal(503, 'unavailable', 'Try again.')],
  ])('is found after %s without being sent again', async (what, answer) => {
    const app = await loseAnswer({ answer, record: PLACED });
    await findOrderScreen();
    expect(app.requests(PLACE)).toHaveLength(1);
  });

  it('is retried after a restart with the same key and request', async () => {
    const app = await loseAnswer({ record: NO_ANSWER });
    await screen.findByText('Checking on your order');

    app.setRecord(OPEN);
    app.answers[PLACE] = anOrder();
    await app.restart();
    await press('Finish order');
    await press('Try again');

    await findOrderScreen();
    const [first, second] = app.requests(PLACE);
    expect(second).toEqual(first);
  });

  async function expireThenSignInAs(user) {
    const app = await loseAnswer({ record: OPEN });
    await screen.findByText('Your order isn’t finished');
    app.answers['GET /me'] = refusal(401, 'sign_in_required', 'Sign in to continue.');
    await app.emit('account');
    await screen.findByText(/You were signed out/);

    Object.assign(app.answers, {
      'GET /me': user,
      'POST /sessions': { token: 'new', user },
      [PLACE]: anOrder(),
    });
    await fill('Email', user.email);
    await fill('Password', 'correct horse');
    await press('Sign in');
    await waitFor(() => expect(app.currentRoute().name).toBe('Checkout'));
    return app;
  }

  it('keeps its key when the session expires and the buyer signs in again', async () => {
    const app = await expireThenSignInAs(aUser());
    await screen.findByText('Your order isn’t finished');
    await press('Try again');

    await findOrderScreen();
    const [first, second] = keysSent(app);
    expect(second).toBe(first);
  });

  it('is forgotten when the session expires and someone else signs in', async () => {
    const app = await expireThenSignInAs(aUser({ id: 'user-2', email: 'other@example.com' }));

    await screen.findByRole('button', { name: 'Add card' });
    await waitFor(async () => expect(await disk.getItem('persist:state')).not.toContain(keysSent(app)[0]));
  });

  it('stands in the way of buying anything else', async () => {
    const app = await loseAnswer({ record: OPEN });
    await screen.findByText('Your order isn’t finished');

    Object.assign(app.answers, {
      'GET /listings/l2': aListing({ id: 'l2' }),
      'GET /listings/l2/quote': aQuote(),
    });
    await app.navigate('Checkout', { listingId: 'l2', quantity: 2 });
    await screen.findByText('Your order isn’t finished');
    expect(screen.queryByRole('button', { name: /Add card|Don’t place/ })).toBeNull();
  });

  it('is not given up just because a retry is refused', async () => {
    const app = await loseAnswer({ record: OPEN });
    await screen.findByText('Your order isn’t finished');
    app.answers[PLACE] = refusal(429, 'too_many_requests', 'Wait a minute, then try again.');
    await press('Try again');

    await screen.findByText('Wait a minute, then try again.');
    expect(screen.getByText('Your order isn’t finished')).toBeOnTheScreen();
  });

  it('shows the refusal that was lost on the way', async () => {
    await loseAnswer({
      record: { status: 'failed', error: { code: 'card_declined', message: 'Your card was declined.' } },
    });
    await screen.findByText('Your card was declined.');
    expect(screen.getByRole('button', { name: 'Add card' })).toBeEnabled();
  });

  it('ends when it never arrived and the seats have sold since', async () => {
    const app = await loseAnswer({});
    await screen.findByText('Your order didn’t reach us');
    app.answers[PLACE] = SOLD_OUT;
    await press('Try again');
    expect(await screen.findByText('These seats just sold')).toBeOnTheScreen();
  });

  it('can be dropped if it never arrived', async () => {
    await loseAnswer({});
    await press('Don’t place this order');
    expect(await screen.findByRole('button', { name: 'Add card' })).toBeEnabled();
  });

  it('is shown, not dropped, if it arrives at the last moment', async () => {
    const app = await loseAnswer({});
    const drop = await screen.findByRole('button', { name: 'Don’t place this order' });
    app.setRecord(PLACED);
    fireEvent.press(drop);
    expect(await findOrderScreen()).toBeOnTheScreen();
  });
});
