import { act, screen, waitFor } from '@testing-library/react-native';
import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';
import { queryClient, repliesOf } from '../src/api/index.ts';
import { currentRoute, goTo, leaveFor, press, signIn, startApp } from './support/phone.tsx';
import { fakeServer } from './support/server.ts';

const GRANTED = { granted: true, canAskAgain: true };
const tapped = (data) => ({ notification: { request: { content: { data } } } });

test('permission is asked after sign-in, and the token goes to the server', async () => {
  const server = fakeServer({ 'PUT /device-token': () => ({}) });
  Notifications.getPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: true });
  Notifications.requestPermissionsAsync.mockImplementation(async () => {
    Notifications.getPermissionsAsync.mockResolvedValue(GRANTED);
    return GRANTED;
  });
  Notifications.getExpoPushTokenAsync.mockResolvedValue({ data: 'ExponentPushToken[abc]' });
  await startApp({ signedIn: false });
  await signIn();
  await waitFor(() =>
    expect(server.callsTo('PUT /device-token')[0]?.body).toEqual({
      token: 'ExponentPushToken[abc]',
      platform: Platform.OS,
    }),
  );
});

test('when push is denied, a Settings row leads to the system settings and goes once it is allowed', async () => {
  fakeServer();
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  await startApp();
  await goTo('Settings');
  await press(/Notifications are turned off/);
  expect(openSettings).toHaveBeenCalled();

  Notifications.getPermissionsAsync.mockResolvedValue(GRANTED);
  Notifications.getExpoPushTokenAsync.mockResolvedValue({ data: 'ExponentPushToken[abc]' });
  await leaveFor(1000);
  await waitFor(() => expect(screen.queryByText('Notifications are turned off')).toBeNull());
});

test('a tapped notification opens its order or announcement, also when it starts the app', async () => {
  fakeServer();
  Notifications.getLastNotificationResponse.mockReturnValue(tapped({ type: 'order', id: 'order-7' }));
  await startApp();
  await waitFor(() => expect(currentRoute()).toMatchObject({ name: 'Order', params: { id: 'order-7' } }));

  const [listener] = Notifications.addNotificationResponseReceivedListener.mock.lastCall;
  await act(() => listener(tapped({ type: 'announcement', id: 'news-2' })));
  await act(() => listener(tapped({ type: 'something newer', id: 'other' })));
  expect(currentRoute()).toMatchObject({ name: 'Announcement', params: { id: 'news-2' } });
});

test('without a push token, the open app shows what arrives over the socket, and nothing older', async () => {
  const notice = (id, kind) => ({ id, kind, params: { number: `S-${id}` }, targetId: `order-${id}`, read: false });
  const items = [notice('1', 'order_new')];
  const server = fakeServer({ 'GET /notifications': () => ({ items, nextCursor: null }) });
  Notifications.getPermissionsAsync.mockResolvedValue(GRANTED);
  Notifications.getExpoPushTokenAsync.mockRejectedValue(new Error('No project id'));
  await startApp();
  await waitFor(() => expect(queryClient.getQueriesData(repliesOf('GET /notifications'))[0]?.[1]).toBeDefined());
  await goTo('Settings');
  await screen.findByText('Security');

  items.unshift(notice('2', 'order_shipped'));
  await act(() => server.announce({ type: 'notification' }));
  await waitFor(() => expect(Notifications.scheduleNotificationAsync).toHaveBeenCalled());
  expect(Notifications.scheduleNotificationAsync.mock.calls).toEqual([
    [{ content: { body: 'Order S-2 has been shipped.', data: { type: 'order', id: 'order-2' } }, trigger: null }],
  ]);
});
