import { Linking } from 'react-native';

/** Opens this app's page in the system settings; undefined where there is none. */
export const openSettings: (() => Promise<void>) | undefined = () => Linking.openSettings();
