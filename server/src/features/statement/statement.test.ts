import { monthBefore, monthOf, startOfDay, today } from '@reseller/core';
import { parse } from 'csv-parse/sync';
import { afterEach, expect, test, vi } from 'vitest';
import { allItems, refusal } from '../../../test/support/client.ts';
import { topUpByCard } from '../../../test/support/top-ups.ts';
import { startWorld } from '../../../test/support/world.ts';
import { moveMoney, withWallet } from '../wallet/index.ts';

const world = await startWorld({ worker: false });
const [MARCH, APRIL] = [monthOf('2026-03-01'), monthOf('2026-04-01')];

afterEach(() => {
  world.travelTo();
  vi.unstubAllEnvs();
});

function adjustAt(moment, { id }, amount, reason = 'Correction') {
  world.travelTo(moment);
  return world.staff.api('POST /admin/users/{id}/adjustments', { params: { id }, body: { amount, reason } });
}

const statementOf = (member, query) => member.api('GET /statement', { query });
const csvOf = async (member, query) =>
  Buffer.from(await (await member.api('GET /statement.csv', { query })).bytes()).toString();
const linesOf = (csv) => csv.slice(1).trimEnd().split('\r\n');

test("check 9: last month's CSV has the header and a row for each transaction, and closes as the screen does", async () => {
  const member = await world.reseller();
  const lastMonth = monthBefore(today());
  await adjustAt(startOfDay(monthBefore(lastMonth.from).to), member, '40');
  world.travelTo(startOfDay(lastMonth.to));
  await topUpByCard(member, '1250.50');
  const order = await member.order(await world.product());
  await adjustAt(new Date(), member, '5');

  const screen = await statementOf(member, lastMonth);
  expect(screen).toMatchObject({ opening: '40.00', credits: '1250.50', debits: '110.00', closing: '1180.50' });
  const csv = await csvOf(member, { ...lastMonth, locale: 'tr-TR' });
  const date = lastMonth.to.split('-').reverse().join('.');
  expect(csv[0]).toBe('\uFEFF');
  expect(linesOf(csv)).toEqual([
    'Tarih;İşlem;Referans;Borç;Alacak;Bakiye',
    `${date};Bakiye yükleme;${screen.items[0].ref};0,00;1250,50;1290,50`,
    `${date};Sipariş;${order.number};110,00;0,00;1180,50`,
  ]);
});

test.each(['UTC', 'America/Los_Angeles', 'Pacific/Kiritimati'])(
  'in %s, a past month is unchanged by later entries and closes as the next one opens',
  async (zone) => {
    vi.stubEnv('TZ', zone);
    const member = await world.customer();
    await adjustAt('2026-02-28T23:58:00+03:00', member, '1');
    await adjustAt('2026-03-01T00:00:00+03:00', member, '20');
    await adjustAt('2026-03-31T23:58:00+03:00', member, '300');
    const march = await statementOf(member, MARCH);
    await adjustAt('2026-04-01T00:00:00+03:00', member, '-50');
    // A server whose clock is behind cannot write into a month that the ledger has left.
    await adjustAt('2026-03-31T23:00:00+03:00', member, '4000');

    expect(march).toMatchObject({
      opening: '1.00',
      closing: '321.00',
      items: [{ credit: '20.00' }, { credit: '300.00' }],
    });
    expect(await statementOf(member, MARCH)).toEqual(march);
    expect(await statementOf(member, APRIL)).toMatchObject({ opening: '321.00', debits: '50.00', closing: '4271.00' });
    expect(await statementOf(member, monthOf('2026-05-01'))).toMatchObject({
      opening: '4271.00',
      closing: '4271.00',
      items: [],
    });
    const dates = linesOf(await csvOf(member, { ...MARCH, locale: 'en-GB' })).map((line) => line.split(',')[0]);
    expect(dates).toEqual(['Date', '01/03/2026', '31/03/2026']);
  },
);

test('the CSV follows the locale, in the Gregorian calendar and Latin digits, or else English', async () => {
  const member = await world.reseller();
  await adjustAt('2026-03-09T12:00:00Z', member, '1250.50');
  const expected = {
    'en-US': /^03\/09\/2026,Adjustment,Correction,0\.00,1250\.50,1250\.50$/,
    tr_TR: /^09\.03\.2026;Düzeltme;Correction;0,00;1250,50;1250,50$/,
    'de-DE': /^09\.03\.2026;.*;1250,50$/,
    'fa-IR': /^2026\/03\/09,.*,1250\.50$/,
    'ar-EG': /^09\/03\/2026,.*,1250\.50$/,
    xx: /^03\/09\/2026,Adjustment,/,
    'not a locale': /^03\/09\/2026,Adjustment,/,
  };
  for (const [locale, row] of Object.entries(expected)) {
    expect(linesOf(await csvOf(member, { ...MARCH, locale }))[1], locale).toMatch(row);
  }
});

test('a reference that starts like a formula stays text, and a number stays a number', async () => {
  const member = await world.reseller();
  const formulas = ['=SUM(A1:A9)', '+90 532', '-2+3', '@home'];
  const harmless = ['-12,50', '100001', 'Said "hi"; left', 'one,=two'];
  for (const reason of [...formulas, ...harmless]) await adjustAt('2026-03-09T12:00:00Z', member, '1', reason);
  const csv = await csvOf(member, { ...MARCH, locale: 'tr' });
  const references = parse(csv, { bom: true, delimiter: ';', from: 2 }).map((row) => row[2]);
  expect(references).toEqual([...formulas.map((formula) => `'${formula}`), ...harmless]);
  expect(csv).toContain(';"one,=two";');
});

test('a long statement comes whole, in pages and in the CSV', async () => {
  const member = await world.reseller();
  await withWallet(world.ctx, member.id, (tx, wallet) => {
    for (let at = 0; at < 1010; at++)
      moveMoney(tx, wallet, { type: 'adjustment', amount: 100n, cause: `bulk:${at}`, ref: 'Bonus' });
  });
  const query = { from: '2000-01-01', to: '2999-12-31' };
  const balances = Array.from({ length: 1010 }, (_, at) => `${at + 1}.00`);
  expect((await allItems(member.api, 'GET /statement', { query })).map((item) => item.balanceAfter)).toEqual(balances);
  expect(parse(await csvOf(member, query), { bom: true, from: 2 }).map((row) => row[5])).toEqual(balances);
});

test("staff read a member's statement; a backward period and an unknown member are refused", async () => {
  const member = await world.reseller();
  await adjustAt('2026-03-09T12:00:00Z', member, '7');
  const asStaff = (route, id) => world.staff.api(route, { params: { id }, query: MARCH });
  expect(await asStaff('GET /admin/users/{id}/statement', member.id)).toEqual(await statementOf(member, MARCH));
  expect(await (await asStaff('GET /admin/users/{id}/statement.csv', member.id)).text()).toContain('7.00,7.00');
  expect((await refusal(asStaff('GET /admin/users/{id}/statement.csv', crypto.randomUUID()))).code).toBe('not_found');
  expect((await refusal(statementOf(member, { from: MARCH.to, to: MARCH.from }))).fields).toEqual({
    to: 'invalid_date',
  });
});

test("the month's summary explains the change in all balances, and shows when it cannot", async () => {
  const [first, second, product] = [await world.reseller(), await world.customer(), await world.product()];
  await adjustAt('2025-05-20T12:00:00Z', first, '500');
  await adjustAt('2025-06-02T12:00:00Z', first, '-25');
  await topUpByCard(second, '300');
  await first.order(product, 2);
  await second.api('POST /orders/{id}/cancel', { params: { id: (await second.order(product)).id } });
  const summary = () => world.staff.api('GET /admin/summary', { query: { day: '2025-06-15' } });
  expect(await summary()).toEqual({
    ...monthOf('2025-06-01'),
    opening: '500.00',
    topUps: '300.00',
    orderDebits: '320.00',
    refunds: '110.00',
    adjustments: '-25.00',
    closing: '565.00',
    difference: '0.00',
  });

  await world.ctx.pool.query(`
    set local session_replication_role = replica;
    update ledger_entries set amount = -2400 where user_id = '${first.id}' and amount = -2500`);
  expect((await summary()).difference).toBe('-1.00');
});
