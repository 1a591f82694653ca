import { createApiClient } from '@reseller/core';
import { openPage } from './browser.ts';

/** The app on a phone-sized page. With `as`, a member from the test world, it starts in that member's session. */
export async function openPhone(
  url,
  { as = undefined, path = '/', locale = 'en-GB', colorScheme = 'light', width = 390, height = 844 } = {},
) {
  const localStorage = [];
  if (as) {
    const user = await createApiClient(url, () => as.token)('GET /me');
    localStorage.push({ name: 'session', value: JSON.stringify({ token: as.token, sessionId: as.sessionId, user }) });
  }
  const page = await openPage({
    baseURL: url,
    locale,
    colorScheme,
    viewport: { width, height },
    hasTouch: true,
    permissions: ['clipboard-read', 'clipboard-write'],
    storageState: { cookies: [], origins: [{ origin: url, localStorage }] },
  });
  await page.goto(path);
  return page;
}

/** Waits for words on the screen in front. Screens further down the stack stay in the page, hidden. */
export const see = (page, words) => page.getByText(words).filter({ visible: true }).first().waitFor();

export const tap = (page, name, role = 'button') => page.getByRole(role, { name, exact: true }).click();

export const fill = (page, label, text) => page.getByLabel(label, { exact: true }).filter({ visible: true }).fill(text);

export async function signIn(page, { login, password }) {
  await fill(page, 'Username or e-mail', login);
  await fill(page, 'Password', password);
  await tap(page, 'Sign in');
}
