import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';

const SESSION = 'com.beehiveseats.app.session';
const SIGNED_OUT = 'com.beehiveseats.app.signed-out';

async function read(service) {
  const entry = await getGenericPassword({ service });
  return entry ? entry.password : null;
}

async function write(service, secret) {
  await setGenericPassword('session', secret, {
    service,
    // iOS may start the app while the phone is locked, and a backup must not carry a session to another phone.
    accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
  });
}

export const tokenStore = {
  load: () => read(SESSION),
  save: (token) => write(SESSION, token),
  clear: () => resetGenericPassword({ service: SESSION }),
  loadSignedOut: async () => JSON.parse(await read(SIGNED_OUT)) ?? [],
  saveSignedOut: (tokens) => write(SIGNED_OUT, JSON.stringify(tokens)),
};
