import { HOUR } from '@beehive-seats/core/time';
import { screen } from '@testing-library/react-native';
import { anOrder, fromNow } from '../../../../test/orderFixtures';
import { fill, press } from '../../../../test/actions';
import { NO_ANSWER, aUser, refusal, renderApp } from '../../../../test/renderApp';

const ORDER = 'GET /orders/o1';
const DUE = { role: 'seller', actions: ['mark-sent', 'decline'] };
const SENT = { status: 'transfer_sent', transferSentAt: fromNow(0), actions: ['receive', 'report'] };
const REPORTED = {
  ...SENT,
  status: 'reported',
  answerByAt: fromNow(48 * HOUR),
  actions: ['receive', 'withdraw-report'],
};
const COMPLETED = { status: 'completed', closedAt: fromNow(0), payment: 'settled', actions: [] };

async function openOrder(changes, answers) {
  const app = await renderApp({
    user: aUser(),
    route: ['Order', { orderId: 'o1' }],
    answers: { [ORDER]: anOrder(changes), ...answers },
  });
  await screen.findByText('Order 7K4M-2Q');
  const leadsTo = (action, result) =>
    (app.answers[`POST /orders/o1/${action}`] = () => (app.answers[ORDER] = anOrder(result)));
  return { ...app, leadsTo };
}

it('gives the seller the transfer steps only once the buyer has paid', async () => {
  const app = await openOrder({ role: 'seller', capturedAt: null, payment: 'authorized', actions: [] });
  expect(screen.getByText('Don’t transfer yet')).toBeOnTheScreen();
  expect(screen.queryByText('Choose Transfer.')).toBeNull();

  app.answers[ORDER] = anOrder(DUE);
  await app.emit('order', { orderId: 'o1' });
  await screen.findByText('Transfer by 12:00 PM MT tomorrow');
  expect(screen.getByText(/You receive \$100\.00/)).toBeOnTheScreen();
  expect(screen.getByText('Choose Transfer.')).toBeOnTheScreen();

  await press('Copy buyer’s email');
  await screen.findByText('Buyer’s email copied');
  expect(app.services.clipboard.copy).toHaveBeenCalledWith('buyer@example.com');
});

it('offers only the actions that the server sends, and none offline', async () => {
  const app = await openOrder({ ...SENT, actions: ['report', 'an-action-from-a-newer-server'] });
  expect(screen.queryByRole('button', { name: 'Tickets received' })).toBeNull();
  expect(screen.getByRole('button', { name: 'Report not received' })).toBeEnabled();

  await app.setOffline(true);
  expect(screen.getByRole('button', { name: 'Report not received' })).toBeDisabled();
});

it('asks before releasing the money', async () => {
  const app = await openOrder(SENT);
  app.leadsTo('receive', COMPLETED);
  await press('Tickets received');
  await press('Not yet');
  expect(app.requests('POST /orders/o1/receive')).toEqual([]);

  await press('Tickets received');
  await press('Yes, I have them');
  await screen.findByText('You paid $108.00');
});

it('withdraws a report at once while the buyer could still report again', async () => {
  const app = await openOrder(REPORTED);
  app.leadsTo('withdraw-report', SENT);
  await press('Withdraw report');
  expect(await screen.findByText('You can report until 11:00 PM MT on Fri, Jan 15.')).toBeOnTheScreen();
});

it('warns when withdrawing would complete the order', async () => {
  const app = await openOrder({ ...REPORTED, reportByAt: fromNow(-HOUR) });
  await press('Withdraw report');
  await screen.findByText(/withdrawing pays the seller \$100\.00/);
  expect(app.requests('POST /orders/o1/withdraw-report')).toEqual([]);
});

it('says when an action failed, and leaves it on offer', async () => {
  await openOrder(REPORTED, { 'POST /orders/o1/withdraw-report': NO_ANSWER });
  await press('Withdraw report');
  await screen.findByText(/taking longer than it should/);
  expect(screen.getByRole('button', { name: 'Withdraw report' })).toBeEnabled();
});

it('keeps the seller’s answer and screenshot through a failed upload', async () => {
  const disputed = { ...REPORTED, role: 'seller', actions: ['answer-report'] };
  const app = await openOrder(disputed, {
    'POST /photos': refusal(503, 'unavailable', 'We’re having trouble.'),
  });
  app.services.photoPicker.pick.mockResolvedValue({ uri: 'file:///transfer.jpg', file: 'bytes' });
  app.leadsTo('answer-report', {
    ...disputed,
    actions: [],
    answer: { note: 'Sent at noon.', imageUrl: '/api/photos/p1' },
  });

  await press('Answer the report');
  await press('Send answer');
  await screen.findByText('Say when and where you sent the tickets.');
  await fill('What happened', 'Sent at noon.');
  await press('Choose a photo');
  await screen.findByLabelText('The photo you chose');
  await press('Send answer');
  await screen.findByText('We’re having trouble.');

  app.answers['POST /photos'] = { id: 'p1' };
  await press('Send answer');
  await screen.findByText('Your answer, with a screenshot');
  expect(app.requests('POST /orders/o1/answer-report')).toMatchObject([
    { body: { note: 'Sent at noon.', photoId: 'p1' } },
  ]);
});
