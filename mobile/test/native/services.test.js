import { NativeModules } from 'react-native';
import { launch } from './launch';
import { keychainItems } from './phone';

const { name, apiUrl, services } = launch();

test("the entry point registers the app with the build's server address", () => {
  expect(name).toBe('BeehiveSeats');
  expect(apiUrl).toBe('https://api.beehiveseats.test');
});

test('copying puts the text on the clipboard', () => {
  services.clipboard.copy('fan@example.com');

  expect(jest.requireMock('@react-native-clipboard/clipboard').setString).toHaveBeenCalledWith(
    'fan@example.com',
  );
});

describe('the token store', () => {
  const { tokenStore } = services;
  beforeEach(() => keychainItems.clear());

  test('holds the latest token until it is cleared', async () => {
    expect(await tokenStore.load()).toBeNull();

    await tokenStore.save('first');
    await tokenStore.save('second');
    expect(await tokenStore.load()).toBe('second');

    await tokenStore.clear();
    expect(await tokenStore.load()).toBeNull();
  });

  test('holds signed-out tokens apart from the session', async () => {
    expect(await tokenStore.loadSignedOut()).toEqual([]);

    await tokenStore.saveSignedOut(['first', 'second']);
    expect(await tokenStore.load()).toBeNull();

    await tokenStore.save('third');
    await tokenStore.clear();
    expect(await tokenStore.loadSignedOut()).toEqual(['first', 'second']);
  });

  test('keeps the token on this phone, readable without a biometric prompt', async () => {
    await tokenStore.save('secret');

    expect([...keychainItems.values()]).toMatchObject([
      {
        password: 'secret',
        accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
        storage: 'KeystoreAESGCM_NoAuth',
      },
    ]);
  });
});

describe('the photo picker', () => {
  const { launchImageLibrary } = NativeModules.ImagePicker;

  function pick(response) {
    launchImageLibrary.mockImplementation((options, answer) => answer(response));
    return services.photoPicker.pick();
  }

  test('hands over a bounded photo, never HEIC, as a form part', async () => {
    const uri = 'file:///cache/seats.jpg';

    const photo = await pick({
      assets: [{ uri, fileName: 'seats.jpg', type: 'image/jpeg', width: 946, height: 2048 }],
    });

    expect(photo).toEqual({ uri, file: { uri, name: 'seats.jpg', type: 'image/jpeg' } });
    expect(launchImageLibrary.mock.lastCall[0]).toMatchObject({
      mediaType: 'photo',
      selectionLimit: 1,
      maxWidth: 2048,
      maxHeight: 2048,
      assetRepresentationMode: 'compatible',
    });
  });

  test('gives nothing when the fan backs out', async () => {
    expect(await pick({ didCancel: true })).toBeNull();
  });

  test.each([
    [{ errorCode: 'permission' }, 'Allow Beehive Seats to use your photos in Settings, then try again.'],
    [
      { errorCode: 'others', errorMessage: 'java.io.IOException' },
      "We couldn't open that photo. Try another one.",
    ],
    [{ assets: [] }, "We couldn't open that photo. Try another one."],
  ])('explains the answer %j', async (response, message) => {
    await expect(pick(response)).rejects.toThrow(new Error(message));
  });
});
