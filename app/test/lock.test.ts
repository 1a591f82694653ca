import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen, waitFor } from '@testing-library/react-native';
import { authenticateAsync, isEnrolledAsync } from 'expo-local-authentication';
import { enableAppSwitcherProtectionAsync, preventScreenCaptureAsync } from 'expo-screen-capture';
import { Alert, Platform } from 'react-native';
import { secureStorage } from '../src/device/secure-storage';
import { goTo, leaveFor, press, signIn, startApp, type } from './support/phone.tsx';
import { fakeServer, refuse, SESSION } from './support/server.ts';

const MINUTE_MS = 60_000;
const sensorSays = (error?) => authenticateAsync.mockResolvedValue({ success: !error, error });
const seesApp = () => screen.findByRole('tab', { name: 'Orders' });

beforeEach(() => {
  fakeServer({
    'POST /me/password-checks': ({ body }) =>
      body.password === 'secret words' ? {} : refuse('invalid_input', { password: 'wrong_password' }),
  });
});

test('unlock is offered after sign-in, and then locks after five minutes away but not four', async () => {
  isEnrolledAsync.mockResolvedValue(true);
  sensorSays();
  await startApp({ signedIn: false });
  await signIn();
  await waitFor(() => expect(Alert.alert).toHaveBeenCalled());
  const [title, , buttons] = Alert.alert.mock.lastCall;
  expect(title).toBe('Unlock with your fingerprint or face?');
  await act(async () => buttons.find(({ text }) => text === 'Turn on').onPress());

  sensorSays('user_cancel');
  await leaveFor(4 * MINUTE_MS);
  expect(screen.queryByText('Locked')).toBeNull();
  await leaveFor(5 * MINUTE_MS);
  expect(screen.getByText('Locked')).toBeOnTheScreen();

  sensorSays();
  await press('Unlock');
  await seesApp();
});

test('a cold start is locked, and three failures lead to the password', async () => {
  sensorSays('authentication_failed');
  await startApp({ biometric: true });
  await screen.findByText("You weren't recognised. Try again.");
  expect(screen.queryByRole('tab')).toBeNull();
  await press('Unlock');
  expect(screen.queryByLabelText('Password')).toBeNull();
  await press('Unlock');
  await screen.findByLabelText('Password');
  expect(authenticateAsync).toHaveBeenCalledTimes(3);

  await type('Password', 'a guess');
  await press('Unlock');
  await screen.findByText('Wrong password.');
  await type('Password', 'secret words');
  await press('Unlock');
  await seesApp();
});

test('a sensor that has locked itself leads straight to the password', async () => {
  sensorSays('lockout');
  await startApp({ biometric: true });
  expect(await screen.findByLabelText('Password')).toBeOnTheScreen();
});

test('with nothing enrolled there is no offer and no lock, and the toggle says why', async () => {
  await startApp({ signedIn: false });
  await signIn();
  await seesApp();
  await leaveFor(60 * MINUTE_MS);
  await goTo('Settings');
  await screen.findByText("Add a fingerprint or face in your phone's settings to use this.");
  expect(screen.getByRole('switch', { name: 'Fingerprint or face unlock' })).toBeDisabled();
  expect(Alert.alert).not.toHaveBeenCalled();
});

test('reinstalling the app, which forgets the lock but not the keychain, does not let anyone in', async () => {
  await secureStorage.set('session', JSON.stringify(SESSION));
  await AsyncStorage.clear();
  await startApp({ signedIn: false });
  expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});

test('the app switcher shows nothing of the app', async () => {
  await startApp();
  expect(Platform.OS === 'ios' ? enableAppSwitcherProtectionAsync : preventScreenCaptureAsync).toHaveBeenCalled();
});
