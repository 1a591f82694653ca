import type * as Phone from './notifications.ts';

// In a browser, notifications are read in the app's own list.

export const readPushPermission: typeof Phone.readPushPermission = async () => 'unsupported';
export const askPushPermission: typeof Phone.askPushPermission = async () => 'unsupported';
export const readPushToken: typeof Phone.readPushToken = () => Promise.reject(new Error('A browser has no push token'));
export const showNotification: typeof Phone.showNotification = async () => undefined;
export const onNotificationOpened: typeof Phone.onNotificationOpened = () => () => undefined;
