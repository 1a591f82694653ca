import { act, cleanup, fireEvent, render, screen, userEvent, waitFor } from '@testing-library/react-native';
import * as Biometrics from 'expo-local-authentication';
import * as Notifications from 'expo-notifications';
import { Alert, AppState } from 'react-native';
import { App } from '../../src/App.tsx';
import { endSession } from '../../src/api/index.ts';
import { secureStorage } from '../../src/device/secure-storage';
import { navigationRef } from '../../src/navigation/open-target.ts';
import { savePreferences } from '../../src/state/preferences.ts';
import { SESSION } from './server.ts';

const user = userEvent.setup({ advanceTimers: (ms) => pass(ms) });
const appStateListeners = new Set();

beforeEach(() => {
  jest.clearAllMocks();
  jest.spyOn(Alert, 'alert').mockImplementation(() => undefined);
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
  Biometrics.hasHardwareAsync.mockResolvedValue(true);
  Biometrics.isEnrolledAsync.mockResolvedValue(false);
  Notifications.getPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: false });
  Notifications.getLastNotificationResponse.mockReturnValue(null);
});

afterEach(async () => {
  await cleanup();
  await endSession(null);
});

/** A cold start of the whole app, on a phone where a member is already signed in unless `signedIn` is false. */
export async function startApp({ signedIn = true, ...preferences } = {}) {
  if (signedIn) await secureStorage.set('session', JSON.stringify(SESSION));
  await savePreferences(preferences);
  await render(<App />);
  await waitFor(() => expect(navigationRef.isReady()).toBe(true));
}

export const pass = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));

export const goTo = (name) => act(() => navigationRef.navigate(name));

export const currentRoute = () => navigationRef.getCurrentRoute();

export const press = async (name, role = 'button') => user.press(await screen.findByRole(role, { name }));

export const type = (label, text) => fireEvent.changeText(screen.getByLabelText(label), text);

export async function signIn() {
  await type('Username or e-mail', 'ayse');
  await type('Password', 'secret words');
  await press('Sign in');
}

export async function leaveFor(awayMs) {
  const becomes = (state) => act(() => [...appStateListeners].map((listener) => listener(state)));
  await becomes('background');
  const clock = jest.spyOn(Date, 'now').mockReturnValue(Date.now() + awayMs);
  await becomes('active');
  clock.mockRestore();
}
