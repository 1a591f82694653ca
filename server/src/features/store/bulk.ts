import {
  type Bps,
  flatCargo,
  highestOf,
  invalidField,
  type Minor,
  priceByFormula,
  profitAt,
  salePriceProblem,
  toDecimal,
} from '@reseller/core';
import type { BodyOf, ReplyOf } from '@reseller/core/api';
import { sql } from 'kysely';
import { type Context, rowsOf, transaction } from '../../infra/context.ts';
import { LOWEST_ID } from '../../infra/cursor.ts';
import { categoryAndBelow, requireCategory } from '../catalog/index.ts';
import { headlineCommission } from '../pricing/index.ts';
import { lockStore, savePrices } from './items.ts';

type BulkPricing = BodyOf<'POST /store/bulk'>;
type Preview = ReplyOf<'POST /store/bulk-previews'>;

const CHUNK_PRODUCTS = 1000;
const SAMPLES = 5;

interface Chosen {
  productId: string;
  name: string;
  shippingCost: Minor;
  /** Cheapest first. Amounts are minor units as text. */
  variants: [id: string, cost: string, salePrice: string | null][];
}

/** A condition on the product `p`. */
async function selectionOf(ctx: Context, userId: string, { productIds, categoryId, allMyStore }: BulkPricing) {
  if ([productIds, categoryId, allMyStore].filter(Boolean).length !== 1)
    throw invalidField('productIds', 'invalid', 'or "categoryId" or "allMyStore" must be given, and only one of them');
  if (productIds) return sql`p.id = any(${productIds})`;
  if (!categoryId) return sql`p.id in (select product_id from store_items where user_id = ${userId})`;
  await requireCategory(ctx, categoryId, 'categoryId');
  return sql`p.category_id = any(array${categoryAndBelow(categoryId)})`;
}

/** Each variant is priced from its own cost. */
function plan({ variants, ...product }: Chosen, input: BulkPricing, commissionBps: Bps) {
  const prices = variants.map(([variantId, costText, oldText]) => {
    const terms = { cost: BigInt(costText), commissionBps, parcelFee: 0n, cargo: flatCargo(product.shippingCost) };
    const oldPrice = oldText === null ? null : BigInt(oldText);
    const salePrice = (input.keepPrices && oldPrice) || priceByFormula(input, terms);
    const { profit } = profitAt(salePrice, terms);
    return { productId: product.productId, variantId, cost: terms.cost, oldPrice, salePrice, profit };
  });
  const outcome = (): 'added' | 'repriced' | 'unchanged' | 'overLimit' => {
    if (prices.every(({ oldPrice, salePrice }) => oldPrice === salePrice)) return 'unchanged';
    if (prices.some(({ salePrice, cost }) => salePriceProblem(salePrice, cost))) return 'overLimit';
    return prices.some(({ oldPrice }) => oldPrice === null) ? 'added' : 'repriced';
  };
  return { ...product, prices, outcome: outcome() };
}

type Plan = ReturnType<typeof plan>;

const isChange = ({ outcome }: Plan) => outcome === 'added' || outcome === 'repriced';

/** Plans the chosen products that are on sale, a chunk at a time. `settle` is handed a way to plan the next chunk. */
async function walk(
  ctx: Context,
  userId: string,
  input: BulkPricing,
  settle: (planChunk: (ctx: Context) => Promise<Plan[]>) => Promise<Plan[]>,
): Promise<Preview> {
  const selection = await selectionOf(ctx, userId, input);
  const commissionBps = await headlineCommission(ctx, userId);
  const selectAfter = (after: string) => sql<Chosen>`
    select p.id as product_id, name, shipping_cost, variants
    from products p cross join lateral (
      select json_agg(json_build_array(v.id, reseller_price::text, (
        select sale_price::text from store_prices where user_id = ${userId} and product_id = p.id and variant_id = v.id
      )) order by reseller_price, v.id) as variants
      from variants v where v.product_id = p.id and v.active) offered
    where ${selection} and p.active and p.id > ${after} and variants is not null
    order by p.id limit ${sql.lit(CHUNK_PRODUCTS)}`;

  const totals: Preview = { added: 0, repriced: 0, unchanged: 0, overLimit: 0, losing: 0, samples: [] };
  for (let after: string | undefined = LOWEST_ID; after; ) {
    const query = selectAfter(after);
    const plans = await settle(async (ctx) => (await rowsOf(ctx, query)).map((row) => plan(row, input, commissionBps)));
    for (const planned of plans) tally(totals, planned);
    after = plans[CHUNK_PRODUCTS - 1]?.productId;
  }
  return totals;
}

function tally(totals: Preview, planned: Plan): void {
  const { productId, name, outcome, prices } = planned;
  const [cheapest] = prices;
  totals[outcome] += 1;
  if (outcome !== 'overLimit' && prices.some(({ profit }) => profit < 0n)) totals.losing += 1;
  if (!cheapest || !isChange(planned) || totals.samples.length === SAMPLES) return;
  totals.samples.push({
    productId,
    name,
    resellerPrice: toDecimal(cheapest.cost),
    oldPrice: cheapest.oldPrice === null ? null : toDecimal(cheapest.oldPrice),
    newPrice: toDecimal(cheapest.salePrice),
    profit: toDecimal(cheapest.profit),
  });
}

export const previewBulkPricing = (ctx: Context, userId: string, input: BulkPricing) =>
  walk(ctx, userId, input, (planChunk) => planChunk(ctx));

export async function applyBulkPricing(ctx: Context, userId: string, input: BulkPricing) {
  const { samples: _, ...counts } = await walk(ctx, userId, input, (planChunk) =>
    transaction(ctx, async (tx) => {
      await lockStore(tx, userId);
      const plans = await planChunk(tx);
      // A product takes its dearest variant's price, which a variant added later is the least likely to lose on.
      const changes = plans.filter(isChange).map(({ productId, prices }) => {
        const salePrice = highestOf(0n, ...prices.map((price) => price.salePrice));
        return { productId, salePrice, singles: prices.filter((price) => price.salePrice !== salePrice) };
      });
      if (changes.length > 0) await savePrices(tx, userId, changes);
      return plans;
    }),
  );
  return counts;
}
