import { expect, onTestFinished } from 'vitest';
import { seriousFaults } from './axe.ts';
import { openPage } from './browser.ts';

/** The back office's sign-in page at a desk. Anything that the content policy refuses fails the test. */
export async function openBackOffice({ url }, path = '/', options = {}) {
  const page = await openPage({ viewport: { width: 1360, height: 860 }, locale: 'en-GB', ...options });
  const refused = [];
  page.on('console', (message) => /Content.Security.Policy/i.test(message.text()) && refused.push(message.text()));
  onTestFinished(() => expect(refused).toEqual([]));
  const visit = (to) => page.goto(`${url}/admin${to}`);
  await visit(path);
  return Object.assign(page, {
    visit,
    field: (label) => page.getByLabel(label, { exact: true }).and(page.locator('input, textarea, select')),
    /** In the open dialog, if there is one. */
    async push(name) {
      const dialog = page.getByRole('dialog');
      await ((await dialog.count()) > 0 ? dialog : page).getByRole('button', { name, exact: true }).first().click();
    },
    see: (text) => page.getByText(text).first().waitFor(),
    row: (text) => page.getByRole('row').filter({ hasText: text }),
  });
}

export async function enterCredentials(page, { login, password }) {
  await page.locator('[autocomplete=username]').fill(login);
  await page.locator('[autocomplete=current-password]').fill(password);
  await page.keyboard.press('Enter');
}

/** `place` is a world, or any `{url, staff: {login, password}}`. */
export async function signInAsStaff(place, path = '/', options = {}) {
  const page = await openBackOffice(place, path, options);
  await enterCredentials(page, place.staff);
  await page.getByRole('navigation').waitFor();
  return page;
}

/** Types as a barcode scanner does: into whatever has the focus, ending with Enter. */
export async function scan(page, code) {
  await page.keyboard.type(code);
  await page.keyboard.press('Enter');
}

export async function untilLoaded(page) {
  await page.getByRole('heading', { level: 1 }).waitFor();
  await page.waitForFunction(() => !document.querySelector('[aria-busy=true]'));
}

/** Goes to another page as Back and Forward do, which spares loading the program again. */
export async function moveTo(page, path) {
  const left = await page.getByRole('heading', { level: 1 }).textContent();
  await page.evaluate((address) => {
    history.pushState(null, '', address);
    dispatchEvent(new PopStateEvent('popstate'));
  }, `/admin${path}`);
  await page.waitForFunction((title) => (document.querySelector('h1')?.textContent ?? title) !== title, left);
  await untilLoaded(page);
}

/** Checks every rule in light colours, and in dark ones the two that depend on colour. */
export async function seriousAccessFaults(page) {
  const faults = [];
  for (const [colorScheme, runOnly] of [['light'], ['dark', ['color-contrast', 'link-in-text-block']]]) {
    await page.emulateMedia({ colorScheme });
    await page.locator(`html[data-mantine-color-scheme=${colorScheme}]`).waitFor({ state: 'attached' });
    const found = await seriousFaults(page, runOnly);
    faults.push(...found.map((fault) => `${colorScheme} ${fault}`));
  }
  return faults;
}

/** On the Import page: uploads CSV lines as a file, which opens its preview. */
export async function uploadCatalog(page, name, lines, { full = false } = {}) {
  await page.push('Import a file');
  const buffer = Buffer.from(lines.join('\n'));
  await page.locator('input[type=file]').setInputFiles({ name, mimeType: 'text/csv', buffer });
  if (full) await page.getByRole('radio', { name: 'whole catalog' }).check();
  await page.push('Preview');
  await page.getByRole('heading', { name }).waitFor();
}

export async function applyImport(page) {
  await page.push('Apply');
  await page.getByRole('link', { name: 'Open the catalog' }).waitFor();
}

/** On a platform's mapping page: takes the first suggestion, and gives each required attribute a value. */
export async function mapCategory(page, name) {
  await page.row(name).getByRole('button', { name: 'Map' }).click();
  await page.getByRole('radio').first().check();
  await page.push('Save');
  await page.see('Choose a field or a value');
  for (const fallback of await page.getByRole('dialog').locator('input[aria-label$=otherwise]').all()) {
    await fallback.click();
    await page.getByRole('option').first().click();
  }
  await page.push('Save');
}
