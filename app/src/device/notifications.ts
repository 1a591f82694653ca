import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

/** `askable`: not granted, but the system would still show its question. */
export type PushPermission = 'granted' | 'askable' | 'denied' | 'unsupported';

Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

function permissionOf({ granted, canAskAgain }: Notifications.NotificationPermissionsStatus): PushPermission {
  if (granted) return 'granted';
  return canAskAgain ? 'askable' : 'denied';
}

export async function readPushPermission(channelName: string): Promise<PushPermission> {
  // Android asks for permission, and gives a token, only once a channel exists.
  if (Platform.OS === 'android') {
    await Notifications.setNotificationChannelAsync('default', {
      name: channelName,
      importance: Notifications.AndroidImportance.HIGH,
    });
  }
  return permissionOf(await Notifications.getPermissionsAsync());
}

export const askPushPermission = async (): Promise<PushPermission> =>
  permissionOf(await Notifications.requestPermissionsAsync());

/** Rejects in a build without push credentials, and when Expo's service cannot be reached. */
export const readPushToken = async (): Promise<string> => (await Notifications.getExpoPushTokenAsync()).data;

export async function showNotification(body: string, data: Record<string, unknown>): Promise<void> {
  await Notifications.scheduleNotificationAsync({ content: { body, data }, trigger: null });
}

/** Hands over the data of each tapped notification, beginning with the one that started the app. */
export function onNotificationOpened(open: (data: Record<string, unknown>) => void): () => void {
  function handle(response: Notifications.NotificationResponse | null) {
    if (!response) return;
    Notifications.clearLastNotificationResponse();
    open(response.notification.request.content.data ?? {});
  }
  handle(Notifications.getLastNotificationResponse());
  const subscription = Notifications.addNotificationResponseReceivedListener(handle);
  return () => subscription.remove();
}
