import { deviceName, modelName } from 'expo-device';
import { Platform } from 'react-native';

/** How this device appears in the member's list of sessions. */
export const deviceIdentity = {
  deviceName: (modelName ?? deviceName ?? Platform.OS).slice(0, 100),
  platform: Platform.OS,
};
