import { ApiError, LIMITS } from '@reseller/core';
import { sql } from 'kysely';
import { errors } from 'undici';
import { ForbiddenAddressError } from '../../infra/address-guard.ts';
import { type Context, type Job, rowsOf, transaction } from '../../infra/context.ts';
import { storePicture, updateProducts } from '../catalog/index.ts';
import { causeOf, download, RefusedDownload } from './download.ts';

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

type Fetched = { imageId: string } | { url: string; detail: string; mayPass: boolean };

async function fetchPicture(ctx: Context, url: string): Promise<Fetched> {
  const [met] = await rowsOf(
    ctx,
    sql<{ imageId: string | null; detail: string }>`
    select image_id, coalesce(failure, 'It holds no usable picture') as detail from fetched_pictures where url = ${url}`,
  );
  if (met) return met.imageId ? { imageId: met.imageId } : { url, detail: met.detail, mayPass: false };
  // Many feeds still write http for hosts that serve both, and only https leaves this server.
  const secure = URL.parse(url.replace(/^http:/i, 'https:'));
  if (!secure) return { url, detail: 'It is not a whole address', mayPass: false };
  const remember = (imageId: string | null, failure: string | null) =>
    sql`insert into fetched_pictures values (${url}, ${imageId}, ${failure}) on conflict do nothing`.execute(ctx.db);
  try {
    const body = await download(ctx, secure, PICTURE_LIMITS);
    const imageId = await storePicture(ctx, Buffer.from(await body.arrayBuffer()));
    await remember(imageId, null);
    return { imageId };
  } catch (error) {
    const detail = causeOf(error).slice(0, 300).toWellFormed();
    if (isHopeless(error)) await remember(null, detail);
    return { url, detail, mayPass: !isHopeless(error) };
  }
}

async function fetchProductPictures(ctx: Context, due: Due, stopping: AbortSignal): Promise<void> {
  const results: Fetched[] = [];
  for (const url of due.imageUrls) {
    if (stopping.aborted) return;
    results.push(await fetchPicture(ctx, url));
  }
  const imageIds = [...new Set(results.flatMap((result) => ('imageId' in result ? result.imageId : [])))];
  const failures = results
    .filter((result) => 'url' in result)
    .map(({ url, detail, mayPass }) => ({ url, detail, willRetry: mayPass && due.pictureAttempts < RETRIES.most }));
  const isOver = !failures.some(({ willRetry }) => willRetry);
  await transaction(ctx, async (tx) => {
    // The product is locked first, as an import does.
    await sql`select from products where id = ${due.productId} for no key update`.execute(tx.db);
    const [isCurrent] = await rowsOf(
      tx,
      sql`update supplied_products set pictures_due_at = ${isOver ? sql`null` : sql`pictures_due_at`},
        picture_failures = ${failures.length > 0 ? JSON.stringify(failures) : null}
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
