import { readdirSync, readFileSync } from 'node:fs';
import { expect } from 'vitest';
import { openPhone } from '../support/phone.ts';

const HEIGHT = 780;
const TALLEST_PICTURE = 2400;

const flatten = (words, key) =>
  typeof words === 'string'
    ? [[key, words]]
    : Object.entries(words).flatMap(([name, inner]) => flatten(inner, `${key}.${name}`));

function wordsOf(locale) {
  const folder = `${import.meta.dirname}/../../app/src/i18n/locales/${locale.split('-')[0]}`;
  const files = readdirSync(folder).filter((file) => file.endsWith('.json'));
  return new Map(
    files.flatMap((file) => flatten(JSON.parse(readFileSync(`${folder}/${file}`, 'utf8')), file.slice(0, -5))),
  );
}

const chosenTabsAreInView = () =>
  [...document.querySelectorAll('[role=tab][aria-selected=true]')]
    .map((tab) => tab.getBoundingClientRect())
    .every(({ left, right }) => left > -1 && right < innerWidth + 1);

/** One member's phone in one look. Text is enlarged by the browser's own font size, which the app follows. */
export async function openVisitor(url, member, { locale, width, colorScheme, textScale }) {
  const page = await openPhone(url, { as: member, locale, colorScheme, width, height: HEIGHT, path: '/favicon.ico' });
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Page.setFontSizes', { fontSizes: { standard: Math.round(16 * textScale) } });
  const words = wordsOf(locale);
  const pending = new Set();
  page.on('request', (request) => pending.add(request));
  page.on('response', (response) => pending.delete(response.request()));
  page.on('requestfailed', (request) => pending.delete(request));

  async function untilStill() {
    let before = '';
    async function motion() {
      const [now, animations] = await page.evaluate(() => [document.body.innerHTML, document.getAnimations().length]);
      const earlier = before;
      before = now;
      return { changed: now !== earlier, animations, requests: [...pending].map((request) => request.url()) };
    }
    await expect
      .poll(motion, { interval: 100, timeout: 30_000 })
      .toEqual({ changed: false, animations: 0, requests: [] });
  }

  const see = (key) => page.getByText(words.get(key)).filter({ visible: true }).first().waitFor();
  const hands = {
    page,
    see,
    press: (key, role = 'button') =>
      page
        .getByRole(role, { name: words.get(key) })
        .first()
        .click(),
    type: (key, text) => page.getByLabel(words.get(key), { exact: true }).fill(text),
    async goOffline() {
      await untilStill();
      await page.context().setOffline(true);
      await see('common.offlineHint');
    },
  };

  /** Starting the app is most of a stop's cost, so it is started again only to change its preferences. */
  let isRunning = false;

  async function start(path, preferences = {}) {
    await page.context().setOffline(false);
    await page.evaluate((saved) => localStorage.setItem('preferences', saved), JSON.stringify(preferences));
    await page.goto(path, { waitUntil: 'commit' });
    pending.clear();
  }

  async function follow(path) {
    await page.keyboard.press('Escape');
    await page.evaluate(async (address) => {
      history.replaceState(null, '', address);
      dispatchEvent(new PopStateEvent('popstate'));
      await new Promise(requestAnimationFrame);
    }, path);
  }

  return {
    page,
    phrases: [...words.values()],
    async visit({ path, preferences = undefined, act = undefined }) {
      await page.setViewportSize({ width, height: HEIGHT });
      await (isRunning && !preferences ? follow(path) : start(path, preferences));
      isRunning = !preferences;
      await page.getByRole('heading').first().waitFor();
      await act?.(hands);
      await untilStill();
      await page.waitForFunction(chosenTabsAreInView);
    },
    /** The phone is stretched until nothing is left to scroll to, unless a sheet is open. */
    async photograph(path) {
      const hidden = await page.evaluate(() => {
        const views = [
          ...document.querySelectorAll(document.querySelector('[aria-modal]') ? '[aria-modal] div' : 'div'),
        ];
        const scrollers = views.filter(
          (view) => getComputedStyle(view).overflowY === 'auto' && !view.closest('[aria-hidden=true]'),
        );
        return Math.max(0, ...scrollers.map((view) => view.scrollHeight - view.clientHeight));
      });
      if (hidden > 0) {
        await page.setViewportSize({ width, height: Math.min(HEIGHT + hidden, TALLEST_PICTURE) });
        await untilStill();
      }
      await page.screenshot({ path });
    },
  };
}
