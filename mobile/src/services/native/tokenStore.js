import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';

const service = 'com.beehiveseats.app.session';

export const tokenStore = {
  async load() {
    const entry = await getGenericPassword({ service });
    return entry ? entry.password : null;
  },

  async save(token) {
    await setGenericPassword('session', token, {
      service,
      // iOS may start the app while the phone is locked, and a backup must not carry a session to another phone.
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
  },

  async clear() {
    await resetGenericPassword({ service });
  },
};
