import { authenticateAsync, hasHardwareAsync, isEnrolledAsync } from 'expo-local-authentication';

export type BiometricSupport = 'ready' | 'notEnrolled' | 'unsupported';

export async function biometricSupport(): Promise<BiometricSupport> {
  if (!(await hasHardwareAsync())) return 'unsupported';
  return (await isEnrolledAsync()) ? 'ready' : 'notEnrolled';
}

/** `unavailable` covers a sensor that has locked itself, and a member who asks for the password. */
export async function checkBiometrics(words: {
  promptMessage: string;
  cancelLabel: string;
}): Promise<'passed' | 'failed' | 'cancelled' | 'unavailable'> {
  // The fallback is the account's password, not the phone's passcode, which others may know.
  const result = await authenticateAsync({ ...words, disableDeviceFallback: true, fallbackLabel: '' });
  if (result.success) return 'passed';
  if (['user_cancel', 'app_cancel', 'system_cancel'].includes(result.error)) return 'cancelled';
  return ['authentication_failed', 'unable_to_process', 'timeout'].includes(result.error) ? 'failed' : 'unavailable';
}
