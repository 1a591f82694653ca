import { enableAppSwitcherProtectionAsync, preventScreenCaptureAsync } from 'expo-screen-capture';
import { Platform } from 'react-native';

const FULL_BLUR = 1;

/** Keeps amounts out of the app switcher. Android's means of doing so also rules out screenshots. */
export const coverInAppSwitcher = (): Promise<void> =>
  Platform.OS === 'ios' ? enableAppSwitcherProtectionAsync(FULL_BLUR) : preventScreenCaptureAsync();
