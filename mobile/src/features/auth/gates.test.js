import { after, SECOND } from '@beehive-seats/core/time';
import { act, screen, waitFor } from '@testing-library/react-native';
import { fill, press } from '../../../test/actions';
import { aListing } from '../../../test/browseFixtures';
import { aUser, NOW, refusal, renderApp } from '../../../test/renderApp';

const NEW_FAN = aUser({ phoneE164: null, phoneVerifiedAt: null, payoutStatus: 'none', bankLabel: null });
const BANK_PAGE = { url: 'https://pay.test/bank' };

const codeSent = (resendIn) => ({ phoneE164: '+18015550142', resendAt: after(NOW, resendIn) });
const expectRoute = (app, name) => waitFor(() => expect(app.currentRoute().name).toBe(name));

async function askForCode(phone = '801 555 0142') {
  await fill('Mobile number', phone);
  await press('Text me a code');
}

describe('buying', () => {
  const openListing = (user) =>
    renderApp({
      user,
      route: ['Listing', { listingId: 'l1' }],
      answers: {
        'GET /listings/l1': aListing(),
        'GET /me': NEW_FAN,
        'POST /sessions': { token: 'new-token', user: NEW_FAN },
        'POST /me/phone': codeSent(30 * SECOND),
        'POST /me/phone/verify': aUser(),
      },
    });

  test('takes a guest through sign-in and the phone code, on to checkout', async () => {
    const app = await openListing();
    await press('Buy 2 tickets');
    await fill('Email', 'buyer@example.com');
    await fill('Password', 'correct horse');
    await press('Sign in');
    await askForCode('\u202a1-801-555-0142\u202c');
    await fill('6-digit code', '123 456');

    await expectRoute(app, 'Checkout');
    expect(app.requests('POST /me/phone')[0].body).toEqual({ phone: '+18015550142' });
    expect(app.requests('POST /me/phone/verify').map(({ body }) => body)).toEqual([{ code: '123456' }]);
  });

  test('goes no further when a gate is closed', async () => {
    const app = await openListing(NEW_FAN);
    await press('Buy 2 tickets');
    expect(await screen.findByText(/Reply STOP to end texts/)).toBeOnTheScreen();
    await press('Close');
    expect(app.currentRoute().name).toBe('Listing');
  });
});

describe('the phone screen', () => {
  const openPhone = (answers, user = NEW_FAN) => renderApp({ user, route: ['PhoneVerify'], answers });

  test('holds back a resend until the time that the server gave', async () => {
    const app = await openPhone({ 'POST /me/phone': codeSent(0) });
    await askForCode();
    app.answers['POST /me/phone'] = codeSent(600 * SECOND);
    await press('Resend code');

    expect(await screen.findByRole('button', { name: /Resend code in/ })).toBeDisabled();
    expect(app.requests('POST /me/phone')).toHaveLength(2);
  });

  test('lets a wrong code be typed over', async () => {
    await openPhone({
      'POST /me/phone': codeSent(0),
      'POST /me/phone/verify': refusal(400, 'wrong_code', 'That code isn’t right.'),
    });
    await askForCode();
    await fill('6-digit code', '000000');
    expect(await screen.findByText('That code isn’t right.')).toBeOnTheScreen();

    await fill('6-digit code', '0000007');
    expect(screen.getByLabelText('6-digit code')).toHaveDisplayValue('7');
  });

  test('says when the number is locked', async () => {
    await openPhone({
      'POST /me/phone': codeSent(0),
      'POST /me/phone/verify': refusal(429, 'phone_locked', 'Too many tries. Wait 15 minutes.'),
    });
    await askForCode();
    await fill('6-digit code', '000000');
    expect(await screen.findByText('Too many tries. Wait 15 minutes.')).toBeOnTheScreen();
  });

  test('asks for the password before replacing a verified number', async () => {
    const app = await openPhone({ 'POST /me/phone': codeSent(0) }, aUser());
    await askForCode();
    expect(screen.getByText('Enter your password.')).toBeOnTheScreen();

    await fill('Password', 'correct horse');
    await press('Text me a code');
    expect(app.requests('POST /me/phone').map(({ body }) => body.password)).toEqual(['correct horse']);
  });
});

describe('the bank screen', () => {
  const openBank = (answers, user = NEW_FAN) =>
    renderApp({ user, route: ['Bank'], answers: { 'POST /me/bank': BANK_PAGE, ...answers } });

  test('explains a pending bank, and closes once it is confirmed', async () => {
    const app = await openBank({ 'POST /me/bank/refresh': aUser({ payoutStatus: 'pending' }) });
    await press('Add bank');
    await app.postHostedMessage({ type: 'bank' });
    expect(await screen.findByText('Your bank is still pending')).toBeOnTheScreen();

    app.answers['POST /me/bank/refresh'] = aUser();
    await press('Check again');
    await expectRoute(app, 'Home');
  });

  test('tells a bank that refused a payout from one that is pending', async () => {
    await openBank({}, aUser({ payoutStatus: 'none' }));
    expect(await screen.findByText('This account can’t receive your payouts.')).toBeOnTheScreen();
  });

  test('offers another try when the provider’s page fails', async () => {
    await openBank();
    await press('Add bank');
    const page = await screen.findByTestId('hosted-page');
    await act(async () => page.props.onError());

    expect(screen.getByText('The bank page didn’t load. Try again.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Add bank' })).toBeEnabled();
  });

  test('asks for the password before replacing a bank', async () => {
    const app = await openBank({}, aUser());
    await press('Change bank');
    expect(screen.getByText('Enter your password.')).toBeOnTheScreen();

    await fill('Password', 'correct horse');
    await press('Change bank');
    expect(await screen.findByTestId('hosted-page')).toBeOnTheScreen();
    expect(app.requests('POST /me/bank').map(({ body }) => body)).toEqual([{ password: 'correct horse' }]);
  });
});
