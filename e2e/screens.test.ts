import { expect, test } from 'vitest';
import { resellerWithEverything } from '../server/test/support/every-resource.ts';
import { readyProduct } from '../server/test/support/ready-products.ts';
import { eventually, startWorld } from '../server/test/support/world.ts';
import { seriousFaults } from './support/axe.ts';
import { openPhone } from './support/phone.ts';

const world = await startWorld();
await world.staff.api('PATCH /admin/settings', {
  body: { iban: 'TR33 0006 1005 1978 6457 8413 26', accountName: 'Örnek Depo' },
});
const { reseller, shop, product, ids } = await resellerWithEverything(world);
const name = 'Paslanmaz Çelik Çift Cidarlı Sızdırmaz Termos Kupa, Hediye Kutulu';
const variants = ['S', 'XL'].map((Beden) => ({
  sku: `TERMOS-${Beden}`,
  options: { Beden },
  resellerPrice: '13920.43',
  stock: 4,
}));
const dear = await readyProduct(world, ['trendyol'], { name, variants });
await shop.list([dear], '18999.90');
const waiting = await reseller.order(dear);
await shop.seller.call('PUT', `/rivals/${product.variants[0].barcode}`, { price: '350' });
await reseller.api('POST /integrations/{platform}/sync', { params: { platform: 'trendyol' } });
await eventually(async () => expect((await reseller.api('GET /buybox')).items).toHaveLength(3));

const PATHS = [
  ...[
    '/',
    '/catalog',
    `/products/${dear.id}`,
    `/products/${dear.id}/order`,
    '/bulk-price',
    '/publish',
    '/jobs',
    `/jobs/${ids.job}`,
  ],
  ...[
    '/integrations',
    '/integrations/trendyol',
    '/listings',
    '/price-rules',
    '/price-rules/trendyol',
    '/buybox',
    `/buybox/${ids.listing}`,
  ],
  ...[
    '/orders',
    `/orders/${waiting.id}`,
    `/orders/${ids.shippedOrder}`,
    '/statement',
    '/top-up',
    '/top-ups',
    `/top-ups/${ids.topUp}`,
  ],
  ...[
    '/reports',
    '/announcements',
    `/announcements/${ids.announcement}`,
    '/notifications',
    '/account',
    '/settings',
    '/sessions',
    '/password',
  ],
];

/** `LOOKS=tr-TR:430:dark:1.4 SCREENSHOTS=/tmp/screens npm test -- screens` saves pictures of other looks. */
const LOOKS = (process.env.LOOKS ?? 'de-DE:360:light:1,ar:360:dark:1').split(',');

/** Grows text and nothing else, as a phone's own setting does. */
function enlargeText(scale) {
  const texts = [...document.querySelectorAll('[dir=auto], span, input, textarea')].map((text) => [
    text,
    getComputedStyle(text),
  ]);
  const sizes = texts.map(([text, { fontSize, lineHeight }]) => [text, parseFloat(fontSize), parseFloat(lineHeight)]);
  for (const [{ style }, size, height] of sizes)
    Object.assign(style, { fontSize: `${size * scale}px`, lineHeight: `${height * scale}px` });
}

async function untilStill(page) {
  let before = '';
  const isStill = async () => {
    const [earlier, now] = [before, await page.locator('#root').innerHTML()];
    before = now;
    return now === earlier;
  };
  await expect.poll(isStill, { interval: 250, timeout: 30_000 }).toBe(true);
}

test.each(LOOKS)('every screen in %s is worded, fits its width and passes axe', { timeout: 600_000 }, async (look) => {
  const [locale, width, colorScheme, textScale] = look.split(':');
  const page = await openPhone(world.url, { as: reseller, locale, colorScheme, width: Number(width) });
  const faults = [];
  for (const [index, path] of PATHS.entries()) {
    await page.goto(path);
    await page.getByRole('heading').first().waitFor();
    await untilStill(page);
    await page.evaluate(enlargeText, Number(textScale));
    const { SCREENSHOTS } = process.env;
    if (SCREENSHOTS)
      await page.screenshot({
        path: `${SCREENSHOTS}/${look.replaceAll(':', '_')}-${String(index).padStart(2, '0')}.png`,
      });
    const unworded =
      (await page.locator('body').innerText()).match(/\{\{|undefined|NaN|\b(common|errors|orders|catalog)\.[a-z]/g) ??
      [];
    const overflows = await page.evaluate(() => document.documentElement.scrollWidth > innerWidth);
    const found = [...(await seriousFaults(page)), ...unworded, ...(overflows ? ['wider than the phone'] : [])];
    faults.push(...found.map((fault) => `${path}: ${fault}`));
  }
  expect(faults).toEqual([]);
  expect(await page.evaluate(() => getComputedStyle(document.querySelector('h1')).direction)).toBe(
    locale === 'ar' ? 'rtl' : 'ltr',
  );
});
