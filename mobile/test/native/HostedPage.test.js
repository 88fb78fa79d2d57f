import { fireEvent, render, screen } from '@testing-library/react-native';
import { Linking, NativeModules } from 'react-native';
import { URL as PhoneURL } from 'react-native/Libraries/Blob/URL';
import { launch } from './launch';

const PAGE = 'https://pay.example.com/card?session=1';
const CARD = { type: 'card', cardToken: 'card_1', brand: 'Visa', last4: '4242' };

const { HostedPage } = launch().services;
const onMessage = jest.fn();
const onError = jest.fn();

const webView = () => screen.getByLabelText('Card details');
const emit = (name, nativeEvent) =>
  fireEvent(webView(), name, { nativeEvent, persist() {}, isDefaultPrevented: () => false });

function mayLoad(request) {
  emit('shouldStartLoadWithRequest', { lockIdentifier: 1, ...request });
  return NativeModules.RNCWebViewModule.shouldStartLoadWithLockIdentifier.mock.lastCall[0];
}

beforeEach(() => {
  // A phone has React Native's URL, which parses more loosely than Node's.
  global.URL = PhoneURL;
  jest.clearAllMocks();
  render(<HostedPage url={PAGE} title="Card details" onMessage={onMessage} onError={onError} />);
});

test('shows a spinner until the page has loaded', () => {
  expect(webView().props.newSource.uri).toBe(PAGE);
  expect(screen.getByLabelText('Loading')).toBeOnTheScreen();

  emit('loadingFinish', { url: PAGE });

  expect(screen.queryByLabelText('Loading')).toBeNull();
});

test.each([
  ['its address, as on iOS', PAGE],
  ['its origin, as on Android', 'https://pay.example.com'],
])('passes on a message from the page, named by %s', (_, url) => {
  emit('message', { url, data: JSON.stringify(CARD) });

  expect(onMessage.mock.calls).toEqual([[CARD]]);
});

test.each([
  'https://other.example.com/card',
  'https://pay.example.com.other.example/card',
  'https://pay.example.com@other.example/card',
  'https://other.example/@pay.example.com/',
  'https://pay.example.com:8443/card',
  'http://pay.example.com/card',
  'about:blank',
  'null',
])('neither hears nor goes to %s', (url) => {
  emit('message', { url, data: JSON.stringify(CARD) });

  expect(onMessage).not.toHaveBeenCalled();
  expect(mayLoad({ url, isTopFrame: true })).toBe(false);
});

test('ignores a message that is not JSON', () => {
  emit('message', { url: PAGE, data: 'ready' });

  expect(onMessage).not.toHaveBeenCalled();
});

test("moves within the page's origin and loads its frames", () => {
  expect(mayLoad({ url: 'https://pay.example.com/card/done', isTopFrame: true })).toBe(true);
  expect(mayLoad({ url: 'https://fields.example.com/number', isTopFrame: false })).toBe(true);
  expect(Linking.openURL).not.toHaveBeenCalled();
});

test.each([
  ['iOS', { isTopFrame: true }],
  ['Android', {}],
])('on %s, sends an outside web link to the browser and opens no other app', (_, frame) => {
  expect(mayLoad({ url: 'https://example.com/terms', ...frame })).toBe(false);
  expect(mayLoad({ url: 'otherapp://pay', ...frame })).toBe(false);

  expect(Linking.openURL.mock.calls).toEqual([['https://example.com/terms']]);
  expect(Linking.canOpenURL).not.toHaveBeenCalled();
});

test.each([
  ['loadingError', { domain: 'NSURLErrorDomain', code: -1009, description: 'Offline' }],
  ['httpError', { statusCode: 502 }],
  ['contentProcessDidTerminate', {}],
])('reports a %s and shows no raw error', (name, details) => {
  emit(name, { url: PAGE, ...details });

  expect(onError.mock.calls).toEqual([[]]);
  expect(screen.queryAllByText(/./)).toEqual([]);
});
