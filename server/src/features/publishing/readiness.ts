import type { ReplyOf } from '@reseller/core/api';
import { sql } from 'kysely';
import { type Context, rowsOf } from '../../infra/context.ts';
import { chunked } from '../../platforms/replies.ts';
import { LISTED_STATES } from '../listings/index.ts';
import { findObstacles } from '../mappings/index.ts';
import { getSettings } from '../settings/index.ts';
import { partsOf } from './selection.ts';
import type { Mode, Part, Selection } from './tables.ts';

type Readiness = ReplyOf<'POST /publish-checks'>['platforms'][number];
type ObstacleName = Readiness['obstacles'][number]['obstacle'];

export const PRODUCTS_PER_STEP = 1000;
const EXAMPLES = 3;

/** A product with one of these is skipped. Any other obstacle fails it, so that a retry finds it once it is put right. */
export const SKIPPING: ObstacleName[] = ['not_in_store', 'out_of_stock', 'not_listed', 'inactive'];
const RESELLERS_OWN: ObstacleName[] = ['not_in_store', 'out_of_stock', 'not_listed'];

interface Assessed {
  productId: string;
  name: string;
  obstacles: { obstacle: ObstacleName; detail?: string | null }[];
}

/** What keeps each product of a part from being published now. */
export async function assess(ctx: Context, userId: string, mode: Mode, part: Part): Promise<Assessed[]> {
  const { stockBuffer } = await getSettings(ctx);
  const variants = sql`variants v where v.product_id = p.id and v.active`;
  const firstObstacle = {
    create: sql`case
      when not exists (select from store_items where user_id = ${userId} and product_id = p.id) then 'not_in_store'
      when not p.active or not exists (select from ${variants}) then 'inactive'
      when not exists (select from ${variants} and v.stock > ${stockBuffer}) then 'out_of_stock' end`,
    update: sql`case when not exists (
      select from variants v join listings l on l.variant_id = v.id
      where v.product_id = p.id and l.integration_id = ${part.integrationId} and l.state = any(${LISTED_STATES}))
      then 'not_listed' end`,
  }[mode];
  const rows = await rowsOf(
    ctx,
    sql<{ productId: string; name: string; obstacle: ObstacleName | null }>`
      select id as product_id, name, ${firstObstacle} as obstacle from products p
      where id = any(${part.productIds}::uuid[]) order by id`,
  );
  const candidates = rows.flatMap(({ productId, obstacle }) => (obstacle ? [] : productId));
  const operators = mode === 'create' ? await findObstacles(ctx, part.platform, candidates) : undefined;
  return rows.map(({ obstacle, ...product }) => ({
    ...product,
    obstacles: obstacle ? [{ obstacle }] : (operators?.get(product.productId) ?? []),
  }));
}

async function readinessOf(ctx: Context, userId: string, mode: Mode, part: Part): Promise<Readiness> {
  const found = new Map<ObstacleName, Readiness['obstacles'][number]>();
  let ready = 0;
  for (const productIds of chunked(part.productIds, PRODUCTS_PER_STEP)) {
    for (const { name, obstacles } of await assess(ctx, userId, mode, { ...part, productIds })) {
      if (obstacles.length === 0) ready++;
      for (const obstacle of new Set(obstacles.map(({ obstacle }) => obstacle))) {
        const owner = RESELLERS_OWN.includes(obstacle) ? 'reseller' : 'operator';
        const { count = 0, examples = [] } = found.get(obstacle) ?? {};
        found.set(obstacle, { obstacle, owner, count: count + 1, examples: [...examples, name].slice(0, EXAMPLES) });
      }
    }
  }
  return { platform: part.platform, total: part.productIds.length, ready, obstacles: [...found.values()] };
}

export async function checkReadiness(ctx: Context, userId: string, selection: Selection) {
  const parts = await partsOf(ctx, userId, selection);
  return { platforms: await Array.fromAsync(parts, (part) => readinessOf(ctx, userId, selection.mode, part)) };
}
