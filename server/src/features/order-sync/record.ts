import { serialize } from 'node:v8';
import { sql } from 'kysely';
import type { Context } from '../../infra/context.ts';
import type { OrderPart } from '../../platforms/orders.ts';
import { DAY_MS, MINUTE_MS } from '../../platforms/time.ts';
import type { Connection } from '../integrations/index.ts';
import { identifierFor } from './our-goods.ts';
import { type Identify, isOurs, isPaidFor, type KnownPart, unfinished, variantsMoved, withCopy } from './parts.ts';
import { readParts } from './sale.ts';

/** An order that has not ended by then is followed only when the platform reports a change. */
const FOLLOWED_FOR_MS = 60 * DAY_MS;
const MOST_OPEN_ORDERS = 10_000;

export const ordersOfShop = (ctx: Context, { platform, shopId, userId }: Connection) =>
  ctx.db.selectFrom('platformOrders').where((is) => is.and({ platform, shopId, userId }));

export async function openParts(ctx: Context, connection: Connection): Promise<KnownPart[]> {
  const rows = await ordersOfShop(ctx, connection)
    .select('parts')
    .where(sql<boolean>`is_open`)
    .where('placedAt', '>', new Date(Date.now() - FOLLOWED_FOR_MS))
    .orderBy('placedAt', 'desc')
    .limit(MOST_OPEN_ORDERS)
    .execute();
  return rows.flatMap(({ parts }) => unfinished(readParts(parts)));
}

/** Some platforms give an order's time to the minute. */
const predates = ({ placedAt }: OrderPart, { createdAt }: Connection) =>
  placedAt.getTime() < Math.floor(createdAt.getTime() / MINUTE_MS) * MINUTE_MS;

/** Postgres takes neither a NUL nor half a surrogate pair, and buyers have typed both. */
export const storableJson = (value: unknown): string =>
  JSON.stringify(value, (_key, text) => (typeof text === 'string' ? text.replaceAll('\0', '').toWellFormed() : text));

/** A page's copies of one order's parts, beside what was stored of that order. */
interface Sighting {
  number: string;
  copies: OrderPart[];
  before: KnownPart[];
  movedVariantIds: string[];
}

const merged = ({ before, copies }: Sighting, identify: Identify, now: Date): KnownPart[] =>
  copies.reduce((parts, copy) => withCopy(parts, copy, identify, now), before);

/** Leaves out orders that predate the connection, or were imported for the shop's former member. */
async function sightingsIn(ctx: Context, connection: Connection, page: OrderPart[]): Promise<Sighting[]> {
  const { platform, shopId } = connection;
  const copiesByNumber = Map.groupBy(page, ({ orderNumber }) => orderNumber);
  const rows = await ctx.db
    .selectFrom('platformOrders')
    .select(['number', 'userId', 'parts', 'movedVariantIds'])
    .where((is) => is.and({ platform, shopId }))
    .where(sql<boolean>`number = any(${[...copiesByNumber.keys()]})`)
    .execute();
  const rowsByNumber = new Map(rows.map((row) => [row.number, row]));
  return [...copiesByNumber].flatMap(([number, copies]) => {
    const row = rowsByNumber.get(number);
    if (row ? row.userId !== connection.userId : copies.some((copy) => predates(copy, connection))) return [];
    return { number, copies, before: row ? readParts(row.parts) : [], movedVariantIds: row?.movedVariantIds ?? [] };
  });
}

async function store(ctx: Context, { platform, shopId, userId }: Connection, sighting: Sighting, identify: Identify) {
  const { number, copies, before } = sighting;
  const now = new Date();
  const parts = merged(sighting, identify, now);
  const news = parts.filter((part) => !before.includes(part) && isOurs(part) && isPaidFor(part));
  const recipient = copies.findLast((copy) => news.some(({ id }) => id === copy.id))?.recipient;
  const changes = {
    parts: serialize(parts),
    isOpen: unfinished(parts).length > 0,
    movedVariantIds: [...new Set([...sighting.movedVariantIds, ...variantsMoved(before, parts)])],
    changedAt: parts.some(isOurs) ? now : null,
    ...(recipient && { recipient: storableJson(recipient) }),
  };
  await ctx.db
    .insertInto('platformOrders')
    .values({ platform, shopId, number, userId, placedAt: new Date(Number(copies[0]?.placedAt) || now), ...changes })
    .onConflict((conflict) => conflict.columns(['platform', 'shopId', 'number']).doUpdateSet(changes))
    .execute();
}

/** Most of a page has been read before. Telling that needs no look-up, since a line that is known keeps its goods. */
const hasNews = (sighting: Sighting) => merged(sighting, () => ({ variantId: null }), new Date()) !== sighting.before;

/** Stores what a page says that is new, and marks those orders for `settle`. Nothing else happens here. */
export async function recordParts(ctx: Context, connection: Connection, page: OrderPart[]): Promise<void> {
  if (page.length === 0) return;
  const changed = (await sightingsIn(ctx, connection, page)).filter(hasNews);
  if (changed.length === 0) return;
  const copies = changed.flatMap((sighting) => sighting.copies);
  const identify = await identifierFor(ctx, connection, copies);
  for (const sighting of changed) await store(ctx, connection, sighting, identify);
}
