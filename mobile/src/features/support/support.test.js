import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { fill, press } from '../../../test/actions';
import { NO_ANSWER, renderApp } from '../../../test/renderApp';

const SEND = 'POST /feedback';

test('feedback names its screen, and a failed send loses nothing', async () => {
  const app = await renderApp({ answers: { [SEND]: NO_ANSWER } });
  await press('Give feedback');
  await fill('Your message', 'Add the Royals, please.');
  await press('Send feedback');
  expect(await screen.findByRole('alert')).toHaveTextContent(/Try again/);

  app.answers[SEND] = { id: 'f1' };
  await press('Send feedback');
  await press('Done');

  expect(app.requests(SEND).at(-1).body).toEqual({ screen: 'home', text: 'Add the Royals, please.' });
  expect(app.currentRoute().name).toBe('Home');
});

test('a blank message is not sent', async () => {
  const app = await renderApp({ route: ['Feedback', { screen: 'game' }] });
  await fill('Your message', '   ');
  await press('Send feedback');

  await screen.findByText('Tell us what’s on your mind.');
  expect(app.requests(SEND)).toEqual([]);
});

test('closing over an unsent message asks first', async () => {
  const app = await renderApp({ route: ['Feedback', { screen: 'home' }] });
  await fill('Your message', 'Half a thought');

  await press('Close');
  await press('Keep editing');
  expect(screen.getByDisplayValue('Half a thought')).toBeOnTheScreen();

  await press('Close');
  await press('Discard');
  expect(app.currentRoute().name).toBe('Home');
});

test.each([
  ['listing', 'Report this listing', 'Send report'],
  ['order', 'Problem with this order', 'Send message'],
])('a report from the %s screen carries its listing', async (from, title, submit) => {
  const params = { screen: from, listingId: '0b9f1d0e-5a57-4c1b-9d55-3f1f6f3f8a11' };
  const app = await renderApp({ route: ['Feedback', params], answers: { [SEND]: { id: 'f1' } } });
  await screen.findByText(title);
  await fill('Your message', 'Row 99 does not exist.');
  await press(submit);

  await screen.findByRole('button', { name: 'Done' });
  expect(app.requests(SEND)[0].body).toEqual({ ...params, text: 'Row 99 does not exist.' });
});

test('How it works offers the links that are set, and shows an address that no app can open', async () => {
  Linking.openURL.mockRejectedValueOnce(new Error('No handler'));
  const config = {
    serviceFeeCents: 800,
    supportUrl: 'mailto:help@example.com',
    termsUrl: null,
    privacyUrl: null,
  };
  await renderApp({ route: ['HowItWorks'], answers: { 'GET /config': config } });

  await screen.findByText('$108.00');
  expect(screen.getAllByRole('link')).toHaveLength(1);
  await press('Contact support', 'link');

  expect(Linking.openURL).toHaveBeenCalledWith('mailto:help@example.com');
  await screen.findByText('No app on this phone can open help@example.com');
});
