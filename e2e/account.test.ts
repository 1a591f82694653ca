import { expect, test } from 'vitest';
import { eventually, startWorld } from '../server/test/support/world.ts';
import { fill, openPhone, see, signIn, tap } from './support/phone.ts';

const world = await startWorld();

const savedKeys = (page) => page.evaluate(() => Object.keys(localStorage).filter((key) => key !== 'preferences'));
const seeTabs = (page) => page.getByRole('tab', { name: 'Catalog' }).waitFor();

test('check 2: the sign-in screen has no registration control', async () => {
  const page = await openPhone(world.url);
  await see(page, 'apply to the operator');
  const controls = page.locator('a, button, input, select, [role=button], [role=link]');
  const labels = await controls.evaluateAll((all) => all.map((control) => control.ariaLabel));
  expect(labels).toEqual(['Username or e-mail', 'Password', 'Show', 'Sign in']);
});

test('check 12: a device revoked from Sessions is signed out on its next action, and forgets the account', async () => {
  const reseller = await world.reseller();
  const other = await openPhone(world.url, { path: '/settings', as: await world.signIn(reseller.login, 'Old tablet') });
  // Without its socket the device cannot be told, and has to find out.
  await other.routeWebSocket(/live/, (socket) => socket.onMessage(() => socket.send('{"type":"ready"}')));
  await other.reload();
  await eventually(async () => expect(await savedKeys(other)).toContain(`cache:${reseller.id}`));

  const page = await openPhone(world.url, { as: reseller, path: '/account' });
  await tap(page, 'Settings');
  await tap(page, 'Active sessions');
  await tap(page, 'Revoke Old tablet');
  await tap(page, 'Revoke');
  await see(page, 'No other device is signed in.');

  await tap(other, 'Active sessions');
  await see(other, 'Your session has ended. Sign in again.');
  await eventually(async () => expect(await savedKeys(other)).toEqual([]));
  await signIn(other, reseller);
  await seeTabs(other);
});

test('a disabled account is signed out at once, and told why', async () => {
  const reseller = await world.reseller();
  const page = await openPhone(world.url, { as: reseller });
  await seeTabs(page);
  await world.staff.api('PATCH /admin/users/{id}', { params: { id: reseller.id }, body: { status: 'disabled' } });
  await see(page, 'Account disabled; contact the operator');
});

test('a link opened while signed out is followed after signing in', async () => {
  const page = await openPhone(world.url, { path: '/sessions' });
  await signIn(page, await world.customer());
  await see(page, 'This device');
  await tap(page, 'Back');
  await seeTabs(page);
});

test('a refused password change keeps the form, leaving it asks first, and the new password signs in', async () => {
  const reseller = await world.reseller();
  const page = await openPhone(world.url, { as: reseller, path: '/settings' });
  await tap(page, 'Change password');
  await fill(page, 'Current password', 'not my password');
  await fill(page, 'New password', 'a much better one');
  await tap(page, 'Save');
  await see(page, 'Wrong password.');
  await tap(page, 'Back');
  await tap(page, 'Keep editing');
  await fill(page, 'Current password', reseller.password);
  await tap(page, 'Save');
  await see(page, 'Password changed');

  await tap(page, 'Sign out');
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await signIn(page, { login: reseller.email, password: 'a much better one' });
  await seeTabs(page);
  await expect(reseller.api('GET /me')).rejects.toMatchObject({ code: 'session_ended' });
});

test('a cold start without the server shows the banner and disables writes, and the app recovers by itself', async () => {
  const reseller = await world.reseller();
  const page = await openPhone(world.url, { as: reseller, path: '/settings' });
  await page.route('**/api/**', (route) => route.abort());
  await page.reload();
  await see(page, 'Offline');
  expect(await page.getByRole('switch', { name: 'Order updates' }).isDisabled()).toBe(true);

  await page.unrouteAll();
  await tap(page, 'Order updates', 'switch');
  await eventually(async () => expect(await reseller.api('GET /me')).toMatchObject({ notifyOrders: false }));
  expect(await page.getByText('Offline').count()).toBe(0);
});

test.each(['stays open', 'is started again'])(
  'a sign-out without the server reaches it later, when the app %s',
  async (app) => {
    const reseller = await world.reseller();
    const page = await openPhone(world.url, { as: reseller, path: '/settings' });
    await page.route('**/api/**', (route) => route.abort());
    await page.reload();
    await see(page, 'Offline');
    await tap(page, 'Sign out');
    await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
    await page.getByRole('button', { name: 'Sign in' }).waitFor();
    expect(await reseller.api('GET /me')).toMatchObject({ email: reseller.email });

    await page.unrouteAll();
    if (app === 'is started again') await page.reload();
    await eventually(() => expect(reseller.api('GET /me')).rejects.toMatchObject({ code: 'session_ended' }));
    await eventually(async () =>
      expect(await page.evaluate('JSON.stringify(localStorage)')).not.toContain(reseller.token),
    );
  },
);

test('a customer has no selling screens, and staff are sent to the back office', async () => {
  const page = await openPhone(world.url, { as: await world.customer(), path: '/account', locale: 'tr-TR' });
  await see(page, 'Ekstre');
  expect(await page.getByText(/Entegrasyonlar|Fiyat kuralları|Raporlar/).count()).toBe(0);
  await see(await openPhone(world.url, { as: world.staff }), 'Staff work in the back office.');
});
