import { type Minor, toDecimal } from '@reseller/core';
import type { SimulatedOrder } from '@reseller/sandbox';
import { sql } from 'kysely';
import { auditBooks } from '../server/src/features/audit/index.ts';
import { countProcesses } from '../server/src/infra/bus.ts';
import { type Context, rowsOf } from '../server/src/infra/context.ts';
import { listingsIn, salesIn } from './buyers-work.ts';
import { type Reseller, type Shop, TERMS } from './market.ts';
import type { Scene } from './scene.ts';
import { checkWrites, differ } from './write-checks.ts';

type Check = (ctx: Context, scene: Scene) => Promise<string[]>;

const inEveryShop =
  (check: (ctx: Context, scene: Scene, reseller: Reseller, shop: Shop) => Promise<string[]>): Check =>
  async (ctx, scene) => {
    const shops = scene.market.resellers.flatMap((reseller) => reseller.shops.map((shop) => ({ reseller, shop })));
    const found = await Array.fromAsync(shops, async ({ reseller, shop }) =>
      (await check(ctx, scene, reseller, shop)).map((problem) => `${shop.platform}: ${problem}`),
    );
    return found.flat();
  };

const checkBooks: Check = async (ctx) =>
  (await auditBooks(ctx)).map(
    ({ check, subject, stored, recomputed }) => `${check}: ${subject} has ${stored}, not ${recomputed}`,
  );

interface Imported {
  number: string;
  status: string;
  flag: string | null;
  lines: SimulatedOrder['lines'];
}

const unitsOf = (lines: SimulatedOrder['lines']) =>
  lines.flatMap(({ barcode, qty }) => Array(qty).fill(barcode)).sort();

function compareSale(sale: SimulatedOrder, [order, ...others]: Imported[]): string[] {
  // A sale that was cancelled before we first saw it is never imported.
  if (!order && sale.status === 'cancelled') return [];
  if (!order || others.length > 0) return [`Sale ${sale.number} is ${order ? others.length + 1 : 0} orders`];
  // Its goods have left, so it stays as it was until staff decide.
  if (order.flag === 'cancelled_after_handover') return [];
  const held = order.status === 'cancelled' ? [] : order.lines;
  const sold = sale.status === 'cancelled' ? [] : sale.lines;
  return differ(`The ${order.status} order of sale ${sale.number}`, `[${unitsOf(held)}]`, `[${unitsOf(sold)}]`);
}

const checkSales = inEveryShop(async (ctx, _scene, reseller, shop) => {
  const orders = await rowsOf(
    ctx,
    sql<Imported>`
      select platform_number as number, status, flag, json_agg(json_build_object('barcode', barcode, 'qty', qty)) as lines
      from orders o join order_lines l on l.order_id = o.id join variants v on v.id = l.variant_id
      where o.user_id = ${reseller.id} and o.platform = ${shop.platform} group by o.id`,
  );
  const imported = Map.groupBy(orders, ({ number }) => number);
  const sales = await salesIn(shop);
  const unsold = new Set(imported.keys()).difference(new Set(sales.map(({ number }) => number)));
  return [
    ...sales.flatMap((sale) => compareSale(sale, imported.get(sale.number) ?? [])),
    ...[...unsold].map((number) => `Order ${number} was never sold`),
  ];
});

const checkJobs: Check = async (ctx, { receipts }) => {
  const jobs = await rowsOf(
    ctx,
    sql<{ id: string; total: number; ended: number }>`
      select job_id as id, sum(total)::int as total, sum(done + failed + skipped)::int as ended from publish_parts group by job_id`,
  );
  const stored = new Set(jobs.map(({ id }) => id));
  return [
    ...jobs.flatMap(({ id, total, ended }) => differ(`The progress of job ${id}`, ended, total)),
    ...receipts.jobs.filter((id) => !stored.has(id)).map((id) => `Job ${id} is missing`),
  ];
};

/** No listing is there twice, and none that a job counted as done is missing. */
const checkListings = inEveryShop(async (ctx, _scene, reseller, shop) => {
  const published = await rowsOf(
    ctx,
    sql<{ barcode: string }>`
      select distinct v.barcode from publish_items i join publish_jobs j on j.id = i.job_id join variants v using (product_id)
      where j.user_id = ${reseller.id} and i.platform = ${shop.platform} and i.outcome = 'done'`,
  );
  const held = Map.groupBy(await listingsIn(shop), ({ barcode }) => barcode);
  const barcodes = new Set([...held.keys(), ...published.map(({ barcode }) => barcode)]);
  return [...barcodes].flatMap((barcode) =>
    differ(`The count of listings of ${barcode}`, held.get(barcode)?.length ?? 0, 1),
  );
});

/** Shares no code with the server's pricing. */
function safePrice(salePrice: Minor, cost: Minor, reportedBps: number | null | undefined): Minor {
  const keptBps = 10_000n - BigInt(reportedBps ?? TERMS.commissionPct * 100n);
  const floor = ((cost + TERMS.cargoCost + TERMS.parcelFee) * 10_000n + keptBps - 1n) / keptBps;
  return salePrice > floor ? salePrice : floor;
}

const checkOffers = inEveryShop(async (ctx, { market }, reseller, shop) => {
  // A platform may report a commission above the shop's own, with its service fees, and the floor then follows that.
  const rows = await rowsOf(
    ctx,
    sql<{ id: string; stock: number; commissionBps: number | null }>`
      select v.id, v.stock, l.commission_bps from variants v
      left join listings l on l.variant_id = v.id and l.user_id = ${reseller.id} and l.platform = ${shop.platform}`,
  );
  const stored = new Map(rows.map((row) => [row.id, row]));
  const wanted = new Map(
    market.variants.map(({ id, productId, barcode, cost }) => {
      const stock = Math.min(stored.get(id)?.stock ?? 0, shop.stockCap);
      const price = safePrice(reseller.salePrices.get(productId) ?? 0n, cost, stored.get(id)?.commissionBps);
      return [barcode, `${stock} at ${toDecimal(price)}`];
    }),
  );
  return (await listingsIn(shop)).flatMap(({ barcode, stock, price }) =>
    differ(`The offer of ${barcode}`, `${stock} at ${price}`, wanted.get(barcode)),
  );
});

/** A process that did not hear the others would serve stale sockets and ended sessions. The soak's own is the fifth. */
const checkBus: Check = async ({ pool }) => differ('The count of listening processes', await countProcesses(pool), 5);

/** Each answers what is wrong. */
export const CHECKS = {
  books: checkBooks,
  writes: checkWrites,
  sales: checkSales,
  jobs: checkJobs,
  listings: checkListings,
  offers: checkOffers,
  bus: checkBus,
} satisfies Record<string, Check>;
