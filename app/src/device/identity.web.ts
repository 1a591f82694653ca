import { osName } from 'expo-device';

export const deviceIdentity = { deviceName: osName ? `Web · ${osName}` : 'Web', platform: 'web' };
