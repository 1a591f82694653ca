import { PAGE_SIZE } from '@reseller/core';
import { expect, test } from 'vitest';
import { LIST_WINDOW } from '../app/src/ui/list-window.ts';
import { insertProducts, insertVariants } from '../server/src/features/catalog/index.ts';
import { transaction } from '../server/src/infra/context.ts';
import { newId } from '../server/src/infra/db.ts';
import { eventually, startWorld } from '../server/test/support/world.ts';
import { openPhone, see, tap } from './support/phone.ts';

const world = await startWorld({ worker: false });

const listOf = (row) =>
  row.evaluateHandle((element) => {
    let list = element;
    while (getComputedStyle(list).overflowY !== 'auto') list = list.parentElement;
    return list;
  });

/** Faster than a finger can fling. */
const FLING = { points: 4000, ms: 100 };
/** FlashList also draws as far ahead as the list will move in one frame. */
const LOOKAHEAD = (FLING.points / FLING.ms) * 16;

/** Runs in the page. Flings to the last product, and notes every change in the rows that are mounted. */
async function flingToEnd(list, { points, ms, last }) {
  // The list judges its speed by this clock, so a busy machine can make a fling seem slower but never faster.
  const now = Date.now;
  let added = 0;
  Date.now = () => now() + added;
  addEventListener('scroll', () => (added += ms), { capture: true });

  const mounted = () => list.textContent.match(/Koli \d+/g) ?? [];
  const counts = [];
  new MutationObserver(() => counts.push(mounted().length)).observe(list, {
    childList: true,
    subtree: true,
    characterData: true,
  });
  while (!mounted().includes(last)) {
    list.scrollTop += points;
    await new Promise(requestAnimationFrame);
  }
  return { counts, viewHeight: list.clientHeight, listHeight: list.scrollHeight };
}

test('from the first of 10,000 products to the last, no more rows are mounted than the window allows', {
  timeout: 300_000,
}, async () => {
  const { id: categoryId } = await world.category('Toptan');
  const products = Array.from({ length: 10_000 }, (_, n) => ({
    id: newId(),
    name: `Koli ${n}`,
    categoryId,
    shippingCost: 0n,
  }));
  await transaction(world.ctx, async (tx) => {
    await insertProducts(tx, products);
    const variant = ({ id }, n) => ({ id: newId(), productId: id, sku: `KOLI-${n}`, resellerPrice: 100n, stock: 1 });
    await insertVariants(tx, products.map(variant));
  });
  const page = await openPhone(world.url, { as: await world.reseller(), path: '/catalog' });
  await tap(page, 'Toptan', 'radio');
  await page.getByRole('radio', { name: 'Toptan', checked: true }).waitFor();
  const newest = page.getByRole('button', { name: /^Koli 9999\D/ });
  const rowHeight = (await newest.boundingBox()).height;

  const { counts, viewHeight, listHeight } = await (await listOf(newest)).evaluate(flingToEnd, {
    ...FLING,
    last: 'Koli 0',
  });

  const drawnHeight = viewHeight + 2 * LIST_WINDOW.drawDistance + LOOKAHEAD;
  // A row at each end is only partly inside.
  const ceiling = Math.ceil(drawnHeight / rowHeight) + 1 + LIST_WINDOW.spareRows;
  expect(listHeight / rowHeight).toBeGreaterThan(products.length * 0.99);
  expect(counts.length).toBeGreaterThan(listHeight / FLING.points / 2);
  expect(Math.max(...counts)).toBeLessThanOrEqual(ceiling);
  expect(ceiling).toBeLessThan(PAGE_SIZE);
});

test('far down the orders, a change rereads two pages and moves nothing, and the top is fresh on returning', async () => {
  const reseller = await world.reseller({ balance: '100000.00' });
  const product = await world.product({ stock: 1000 });
  const orders = [];
  for (let count = 0; count < 5 * PAGE_SIZE; count++) orders.unshift(await reseller.order(product));
  const page = await openPhone(world.url, { as: reseller, path: '/orders' });
  const row = ({ number }) => page.getByText(`${number} ·`);
  const list = await listOf(row(orders[0]));
  const scrollTo = (order, points) =>
    eventually(async () => {
      if (!(await row(order).count())) await list.evaluate((element, by) => element.scrollBy(0, by), points);
      expect(await row(order).count()).toBe(1);
    });
  const [watched, cancelled] = orders.slice(3.5 * PAGE_SIZE);
  await scrollTo(watched, 1000);
  await row(watched).evaluate((element) => element.scrollIntoView({ block: 'center' }));
  await row(cancelled).waitFor();
  const place = await row(watched).boundingBox();

  const pagesRead = new Set();
  page.on('request', (request) => /\/orders\?/.test(request.url()) && pagesRead.add(request.url()));
  const latest = await reseller.order(product);
  await reseller.api('POST /orders/{id}/cancel', { params: { id: cancelled.id } });
  await row(cancelled).waitFor({ state: 'detached' });
  expect(await row(watched).boundingBox()).toEqual(place);
  expect([...pagesRead].filter((url) => !url.includes('cursor='))).toEqual([]);
  // The fifth page starts one order later once the fourth has lost one.
  expect(pagesRead.size).toBeLessThanOrEqual(3);

  await list.evaluate((element) => element.scrollTo(0, 0));
  await see(page, latest.number);
});
