import { createHash, randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, rename, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { notFound } from '@reseller/core';
import { sql } from 'kysely';
import { v4 as uuidOf } from 'uuid';
import type { FileReply } from '../../http/handlers.ts';
import type { Context } from '../../infra/context.ts';
import { type Rendition, reencodePicture } from '../../infra/pictures.ts';
import type { ImageSize } from './image-urls.ts';

const SIZES: Record<ImageSize, Rendition> = {
  'thumb.webp': { format: 'webp', longestSidePx: 240 },
  'large.webp': { format: 'webp', longestSidePx: 1080 },
  'full.jpg': { format: 'jpeg', longestSidePx: 2000 },
};

const pathOf = (ctx: Context, id: string, size: string) =>
  join(ctx.config.dataDir, 'images', id.slice(0, 2), `${id}-${size}`);

/**
 * Checks a picture, makes its sizes and answers its id. The id comes from the bytes, so a picture met again costs
 * nothing. It is loose until a product shows it, and `prunePictures` deletes it if none ever does.
 */
export async function storePicture(ctx: Context, bytes: Buffer): Promise<string> {
  const id = uuidOf({ random: createHash('sha256').update(bytes).digest() });
  await sql`insert into loose_pictures (id) values (${id}) on conflict (id) do update set since = now()`.execute(
    ctx.db,
  );
  for (const [size, rendition] of Object.entries(SIZES)) {
    const path = pathOf(ctx, id, size);
    if (existsSync(path)) continue;
    const [encoded, draft] = [await reencodePicture(bytes, rendition), `${path}.${randomUUID()}`];
    await mkdir(dirname(path), { recursive: true });
    await writeFile(draft, encoded);
    await rename(draft, path);
  }
  return id;
}

export async function removePicture(ctx: Context, id: string): Promise<void> {
  await Promise.all(Object.keys(SIZES).map((size) => rm(pathOf(ctx, id, size), { force: true })));
}

export function pictureFile(ctx: Context, id: string, size: string): FileReply {
  if (!Object.hasOwn(SIZES, size)) throw notFound('picture size');
  const contentType = `image/${SIZES[size as ImageSize].format}`;
  return { contentType, content: { path: pathOf(ctx, id, size) }, cacheForever: true };
}
