import { expect, test } from 'vitest';
import { startWorld } from '../server/test/support/world.ts';
import { openPhone, see, tap } from './support/phone.ts';

const world = await startWorld({ worker: false });

const LATER_SCREENS = /\/screens-\w+\.js$/;
/** Words that only the validation library and the numbering plans contain. */
const HEAVY_LIBRARIES = ['jitless', 'country_calling_codes'];

const openBlank = async () =>
  openPhone(world.url, { as: await world.reseller({ balance: '75.00' }), path: 'about:blank' });

test('the dashboard needs no other screen or its libraries, and screens that could not be fetched follow by themselves', async () => {
  const page = await openBlank();
  const scripts = [];
  page.on('response', (response) => response.url().endsWith('.js') && scripts.push(response.text()));
  const librariesLoaded = async () => {
    const code = (await Promise.all(scripts)).join();
    return HEAVY_LIBRARIES.filter((words) => code.includes(words));
  };
  await page.route(LATER_SCREENS, (route) => route.abort());
  await page.goto('/');
  await see(page, '75');
  expect(await librariesLoaded()).toEqual([]);

  await page.context().setOffline(true);
  await tap(page, 'Account', 'tab');
  await see(page, 'It will appear when the connection is back.');
  await page.unrouteAll();
  await page.context().setOffline(false);
  await see(page, 'Settings');
  expect(await librariesLoaded()).toEqual(HEAVY_LIBRARIES);
});

test('a screen that was never opened is there when the connection drops', async () => {
  const page = await openBlank();
  const fetchedAhead = page.waitForResponse(LATER_SCREENS);
  await page.goto('/');
  await (await fetchedAhead).finished();
  await page.context().setOffline(true);
  await see(page, 'Offline');
  await tap(page, 'Account', 'tab');
  await see(page, 'Settings');
});

test('a browser fetches the faces of only the scripts that it shows', async () => {
  const page = await openPhone(world.url, { locale: 'el-GR' });
  await page.getByRole('textbox').first().waitFor();
  const fetched = await page.evaluate(async () => {
    await document.fonts.ready;
    return performance
      .getEntriesByType('resource')
      .flatMap(({ name }) => /source-sans-3-([a-z-]+)-\d00-normal/.exec(name)?.[1] ?? []);
  });
  expect(new Set(fetched)).toEqual(new Set(['greek', 'latin']));
});
