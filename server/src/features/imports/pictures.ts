import { ApiError, LIMITS } from '@reseller/core';
import { sql } from 'kysely';
import { errors } from 'undici';
import { ForbiddenAddressError } from '../../infra/address-guard.ts';
import { type Context, type Job, rowsOf, transaction } from '../../infra/context.ts';
import { storePicture, updateProducts } from '../catalog/index.ts';
import { download, RefusedDownload } from './download.ts';

const PRODUCTS_AT_ONCE = 4;
const PICTURE_LIMITS = { timeoutMs: 20_000, maxReplyBytes: LIMITS.imageBytes };
/** Tries are 10 minutes apart at first, and then four times as far each time: some 14 hours in all. */
const RETRIES = { most: 5, firstWait: sql`interval '10 minutes'`, growth: 4 };

interface Due {
  productId: string;
  imageUrls: string[];
  pictureAttempts: number;
}

const isHopeless = (error: unknown) =>
  error instanceof ApiError ||
  error instanceof ForbiddenAddressError ||
  error instanceof errors.ResponseExceededMaxSizeError ||
  (error instanceof RefusedDownload && error.status === 410);

/** Answers the picture's id, null when the address will never give one, and undefined when it may later. */
async function fetchPicture(ctx: Context, address: string): Promise<string | null | undefined> {
  const [met] = await rowsOf(
    ctx,
    sql<{ imageId: string | null }>`select image_id from fetched_pictures where url = ${address}`,
  );
  if (met) return met.imageId;
  if (!URL.canParse(address)) return null;
  // Many feeds still write http for hosts that serve both, and only https leaves this server.
  const url = new URL(address.replace(/^http:/i, 'https:'));
  let imageId: string | null = null;
  try {
    const body = await download(ctx, url, PICTURE_LIMITS);
    imageId = await storePicture(ctx, Buffer.from(await body.arrayBuffer()));
  } catch (error) {
    ctx.log.warn({ host: url.host, path: url.pathname, why: String(error) }, "could not fetch a product's picture");
    if (!isHopeless(error)) return undefined;
  }
  await sql`insert into fetched_pictures values (${address}, ${imageId}) on conflict do nothing`.execute(ctx.db);
  return imageId;
}

async function fetchProductPictures(ctx: Context, due: Due, stopping: AbortSignal): Promise<void> {
  const results: (string | null | undefined)[] = [];
  for (const address of due.imageUrls) {
    if (stopping.aborted) return;
    results.push(await fetchPicture(ctx, address));
  }
  const imageIds = [...new Set(results.flatMap((id) => id ?? []))];
  const isOver = !results.includes(undefined) || due.pictureAttempts >= RETRIES.most;
  await transaction(ctx, async (tx) => {
    // The product is locked first, as an import does.
    await sql`select from products where id = ${due.productId} for no key update`.execute(tx.db);
    const [isCurrent] = await rowsOf(
      tx,
      sql`update supplied_products set pictures_due_at = ${isOver ? sql`null` : sql`pictures_due_at`}
      where product_id = ${due.productId} and image_urls = ${due.imageUrls} returning product_id`,
    );
    if (isCurrent && imageIds.length > 0) await updateProducts(tx, [{ id: due.productId, imageIds }]);
  });
}

/** Taking a product sets the time of its next try, so one that a killed worker held comes round again. */
const takeDue = (ctx: Context) =>
  rowsOf(
    ctx,
    sql<Due>`
    update supplied_products set picture_attempts = picture_attempts + 1,
      pictures_due_at = ${ctx.now()}::timestamptz + ${RETRIES.firstWait} * power(${RETRIES.growth}, least(picture_attempts, ${RETRIES.most}))
    where product_id = (
      select product_id from supplied_products where pictures_due_at <= ${ctx.now()}
      order by pictures_due_at limit 1 for update skip locked)
    returning product_id, image_urls, picture_attempts`,
  );

export const fetchPictures: Job = {
  name: 'fetch-pictures',
  lane: { name: 'pictures', concurrency: 1 },
  everyMs: ({ sandbox }) => (sandbox ? 2000 : 30_000),
  async run(ctx, _data, stopping) {
    async function takeTurns() {
      while (!stopping.aborted) {
        const [due] = await takeDue(ctx);
        if (!due) return;
        await fetchProductPictures(ctx, due, stopping);
      }
    }
    await Promise.all(Array.from({ length: PRODUCTS_AT_ONCE }, takeTurns));
  },
};
