import { View } from 'react-native';
import { shapeTap } from '../src/services/native/shapeTap';

function HostedPage({ title, ...props }) {
  return <View accessible aria-label={title} testID="hosted-page" {...props} />;
}

export function createStandInServices(savedToken) {
  let token = savedToken;
  let signedOut = [];
  return {
    HostedPage,
    shapeTap,
    tokenStore: {
      load: jest.fn(async () => token),
      save: jest.fn(async (newToken) => void (token = newToken)),
      clear: jest.fn(async () => void (token = null)),
      loadSignedOut: async () => signedOut,
      saveSignedOut: async (tokens) => void (signedOut = tokens),
    },
    photoPicker: { pick: jest.fn(async () => ({ uri: 'file:///photo.jpg', file: new Blob(['photo']) })) },
    clipboard: { copy: jest.fn() },
    push: {
      registerToken: jest.fn(async () => 'push-token'),
      show: jest.fn(),
      onNotification: jest.fn(() => () => {}),
      openSettings: jest.fn(),
    },
  };
}
