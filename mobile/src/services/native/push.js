import AsyncStorage from '@react-native-async-storage/async-storage';
import { nanoid } from '@reduxjs/toolkit';
import { Linking, Platform } from 'react-native';
import notifee, { AndroidImportance, AndroidStyle, AuthorizationStatus } from 'react-native-notify-kit';
import { listenForTaps } from './notificationTaps';

const CHANNEL = {
  id: 'alerts',
  name: 'Orders and price drops',
  importance: AndroidImportance.HIGH,
  sound: 'default',
};
const TOKEN_KEY = 'pushToken';

/** With no push vendor the token only names this installation. It is no APNs or FCM address and wakes nothing. */
async function installationToken() {
  const token = (await AsyncStorage.getItem(TOKEN_KEY)) ?? `installation:${nanoid()}`;
  await AsyncStorage.setItem(TOKEN_KEY, token);
  return token;
}

// On Android the library reads a notification's words as HTML, and they can hold a section that a seller typed.
const literal = (text) =>
  Platform.OS === 'android' ? text.replaceAll('&', '&amp;').replaceAll('<', '&lt;') : text;

/** Call before the app is registered: a tap can be reported before anything has rendered. */
export function createPush() {
  const onTap = listenForTaps();

  return {
    async registerToken() {
      const { authorizationStatus } = await notifee.requestPermission();
      return authorizationStatus >= AuthorizationStatus.AUTHORIZED ? installationToken() : null;
    },

    async show(notification) {
      const body = literal(notification.body);
      await notifee.createChannel(CHANNEL);
      await notifee.displayNotification({
        id: String(notification.id),
        title: literal(notification.title),
        body,
        // The library refuses null values in `data`.
        data: { json: JSON.stringify(notification) },
        android: {
          channelId: CHANNEL.id,
          smallIcon: 'ic_notification',
          style: { type: AndroidStyle.BIGTEXT, text: body },
        },
        ios: { sound: 'default' },
      });
    },

    onNotification: (handler) => onTap(({ data }) => handler(JSON.parse(data.json))),

    // The library's own shortcut does nothing on iOS.
    openSettings: () =>
      Platform.OS === 'android' ? notifee.openNotificationSettings() : Linking.openSettings(),
  };
}
