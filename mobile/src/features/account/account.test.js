import { act, fireEvent, screen } from '@testing-library/react-native';
import { fill, press } from '../../../test/actions';
import { aUser, listOf, NO_ANSWER, refusal, renderApp } from '../../../test/renderApp';

const open = (route, answers, user = aUser()) => renderApp({ user, route: [route], answers });

test('a guest is offered sign-in and help, and told that we are independent', async () => {
  await renderApp({ route: ['Account'] });
  expect(await screen.findByRole('button', { name: 'Sign in or join' })).toBeOnTheScreen();
  expect(screen.getByText('How it works')).toBeOnTheScreen();
  expect(screen.getByText(/independent resale marketplace/)).toBeOnTheScreen();
  expect(screen.queryByText('Delete account')).toBeNull();
});

test('a guest who follows a link to a private screen is asked to sign in', async () => {
  const app = await renderApp({ route: ['Devices'] });
  expect(await screen.findByText('You’re signed out')).toBeOnTheScreen();
  expect(app.requests('GET /sessions')).toEqual([]);
});

test('a member sees their phone, bank and fee credits', async () => {
  await open('Account', {}, aUser({ feeCreditCount: 2, payoutStatus: 'pending' }));
  expect(await screen.findByText(/You have 2 fee credits/)).toBeOnTheScreen();
  expect(screen.getByText('(801) 555-0142 · verified')).toBeOnTheScreen();
  expect(screen.getByText('Checking ending 6789')).toBeOnTheScreen();
  expect(screen.getByText('Pending')).toBeOnTheScreen();
});

test('an edited name is not dropped without asking', async () => {
  const app = await open('EditName');
  await fill('Full name', 'Renamed Fan');
  await press('Back');
  await press('Keep editing');
  expect(screen.getByLabelText('Full name')).toHaveDisplayValue('Renamed Fan');

  await press('Back');
  await press('Discard');
  expect(app.currentRoute().name).toBe('Home');
});

test('an alert toggle that could not be saved goes back and says so', async () => {
  const app = await open('AlertSettings', { 'PATCH /me': NO_ANSWER });
  const toggle = () => screen.getByRole('switch', { name: 'Price drops' });
  await act(async () => fireEvent(toggle(), 'valueChange', false));

  expect(await screen.findByText(/taking longer than it should/)).toBeOnTheScreen();
  expect(app.requests('PATCH /me')[0].body).toEqual({ alerts: { priceDrops: false } });
  expect(toggle()).toBeChecked();
});

test('season seats show where each request stands, and a rejected one is sent again without retyping', async () => {
  const seats = { teamId: 'utah-jazz', teamName: 'Utah Jazz', sectionLabel: '7', reason: null };
  const app = await open('SeasonSeats', {
    'GET /me/verifications': listOf([
      { ...seats, id: 'v1', row: '1', status: 'pending' },
      { ...seats, id: 'v2', row: '2', status: 'approved' },
      { ...seats, id: 'v3', row: '3', status: 'rejected', reason: 'The row is cut off.' },
    ]),
    'POST /photos': { id: 'photo-1' },
    'POST /me/verifications': {},
  });
  expect(await screen.findByText('In review')).toBeOnTheScreen();
  expect(screen.getByText('Season verified')).toBeOnTheScreen();
  expect(screen.getByText('The row is cut off.')).toBeOnTheScreen();

  await press('Send a new photo');
  await press('Send for review');
  expect(screen.getByText('Add a screenshot of your season account.')).toBeOnTheScreen();

  await press('Choose a photo');
  await press('Send for review');
  expect(await screen.findByText('Sent for review')).toBeOnTheScreen();
  expect(app.currentRoute().name).toBe('SeasonSeats');
  expect(app.requests('POST /me/verifications')[0].body).toEqual({
    teamId: 'utah-jazz',
    sectionLabel: '7',
    row: '3',
    photoId: 'photo-1',
  });
});

test('a suspended member is told what a deletion keeps', async () => {
  await open('DeleteAccount', {}, aUser({ suspended: true }));
  expect(await screen.findByText('Your suspension stays for a year')).toBeOnTheScreen();
});

test('a deletion that is blocked gives the reason and keeps the user signed in', async () => {
  const app = await open('DeleteAccount', {
    'DELETE /me': refusal(409, 'account_in_use', 'A payout is on its way.'),
  });
  await press('Delete my account');
  expect(app.requests('DELETE /me')).toEqual([]);
  await press('Delete for good');

  expect(await screen.findByText('A payout is on its way.')).toBeOnTheScreen();
  expect(app.services.tokenStore.clear).not.toHaveBeenCalled();
});
